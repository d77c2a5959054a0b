import { DAY_MS, HOUR_MS } from '@mandarin/study/days';
import { ownPacks, savedByPack, unsavedSubjects } from '@mandarin/study/packs';
import { recordKey, type Grade } from '@mandarin/study/records';
import { isDue } from '@mandarin/study/review';
import { LATER_RECORDS } from '@mandarin/study/test-support';
import { describe, expect, it } from 'vitest';
import * as act from './test-support/acts';
import { newCredentials } from './test-support/api-user';
import { ENGINES } from './test-support/databases';
import { Device } from './test-support/device';
import { Network } from './test-support/network';
import { standInOn } from './test-support/stand-in';

const YEAR_MS = 365 * DAY_MS;

describe.each(ENGINES)('two devices on $engine', ({ open }) => {
  const api = standInOn(open);
  const now = () => api.services.now().getTime();

  /** Both are signed in and hold the pack Food with 饕 and 米. The clock of `a` can be set wrong. */
  async function pair() {
    const credentials = newCredentials();
    const clock = { skewMs: 0 };
    const a = await Device.onboarded(new Network(api.send), () => now() + clock.skewMs);
    const b = await Device.onboarded(new Network(api.send), now);
    await act.name(a, 'Food');
    for (const subjectId of '米饕') await later(() => a.save(subjectId, act.PACK_ID));
    await a.enter('sign-up', credentials);
    await b.enter('sign-in', credentials);
    return { a, b, clock, credentials };
  }

  const later = <Result>(task: () => Promise<Result>) => (api.pass(HOUR_MS), task());

  async function grade(device: Device, ...grades: Grade[]) {
    for (const given of grades.slice(0, -1)) await later(() => act.grade(device, '我', given));
    return later(() => act.grade(device, '我', grades[grades.length - 1]));
  }

  describe.each(['a', 'b'])('when %s syncs first', (first) => {
    /** Resolves with what both then hold. */
    async function synced(a: Device, b: Device) {
      api.pass(HOUR_MS);
      for (const device of first === 'a' ? [a, b, a] : [b, a, b]) await device.client.sync();
      expect(await a.records()).toEqual(await b.records());
      return a.store.snapshot();
    }

    it('adding a character to a pack leaves the stage that it reached elsewhere', async () => {
      const { a, b } = await pair();
      await grade(a, 'good');
      await synced(a, b);
      await grade(a, 'easy');
      await later(() => b.save('我'));
      await synced(a, b);
      expect(b.card('我')?.stage).toBe(3);
    });

    it('a card that one adds to a second pack while the other removes it from the first lives', async () => {
      const { a, b } = await pair();
      await later(() => b.save('饕'));
      await later(() => act.remove(a, '饕'));
      expect(unsavedSubjects(await synced(a, b)).size).toBe(0);
    });

    it.each([
      ['whole if that came later', ['delete', 'edit'], ['Meals'], ['米', '饕', '面']],
      ['gone if that came earlier', ['edit', 'delete'], [], undefined],
    ])('a deleted pack that the other adds to and renames is %s', async (_, order, names, subjects) => {
      const { a, b } = await pair();
      const edit = () => b.save('面', act.PACK_ID).then(() => act.name(b, 'Meals'));
      for (const step of order) await later(step === 'edit' ? edit : () => act.discard(a));
      const snapshot = await synced(a, b);
      expect(ownPacks(snapshot.packs).map(({ name }) => name)).toEqual(names);
      expect(savedByPack(snapshot).get(act.PACK_ID)).toEqual(subjects);
    });

    it('a change of script on one and of the goal on the other both stand', async () => {
      const { a, b } = await pair();
      await later(() => act.set(a, { script: 'traditional' }));
      await later(() => act.set(b, { dailyGoal: 50 }));
      expect((await synced(a, b)).profile).toMatchObject({ script: 'traditional', dailyGoal: 50 });
    });

    it('zhuyin chosen on one and Taiwan’s usage on the other both stand', async () => {
      const { a, b } = await pair();
      await later(() => act.set(a, { notation: 'zhuyin' }));
      await later(() => act.set(b, { region: 'taiwan' }));
      expect((await synced(a, b)).profile).toMatchObject({ notation: 'zhuyin', region: 'taiwan' });
    });

    it.each([false, true])('edits from a year ahead lose to later ones (synced while wrong: %s)', async (syncs) => {
      const { a, b, clock } = await pair();
      clock.skewMs = YEAR_MS;
      await grade(a, 'easy', 'easy');
      await act.set(a, { dailyGoal: 30 });
      if (syncs) await a.client.sync();
      clock.skewMs = 0;
      expect(isDue(a.card('我')!, now())).toBe(true);
      await grade(b, 'good');
      await act.set(b, { dailyGoal: 50 });
      expect((await synced(a, b)).profile?.dailyGoal).toBe(50);
      expect(a.card('我')?.stage).toBe(1);
    });

    it.each([1, 8])('%i grades from a year ahead still count where nothing else happened', async (count) => {
      const { a, b, clock } = await pair();
      await grade(b, 'good');
      await synced(a, b);
      clock.skewMs = YEAR_MS;
      await grade(a, ...Array(count).fill('again'));
      clock.skewMs = 0;
      await synced(a, b);
      expect(b.card('我')).toMatchObject({ lapses: count });
    });

    it.each([false, true])('an undo restores the card everywhere (after a sync: %s)', async (syncs) => {
      const { a, b } = await pair();
      await grade(a, 'easy');
      const answer = await grade(a, 'again');
      if (syncs) await synced(a, b);
      await later(() => act.undo(a, answer));
      await synced(a, b);
      expect(b.card('我')).toMatchObject({ stage: 2, lapses: 0, dueAt: answer.before.dueAt });
      expect((await b.records())[recordKey(answer.records[1])]).toMatchObject({ undone: true });
    });

    it.each(['before', 'after'])('an undo leaves a grade that the other gave %s the undone one', async (when) => {
      const { a, b } = await pair();
      if (when === 'before') await grade(b, 'easy');
      const answer = await grade(a, 'again');
      if (when === 'after') await grade(b, 'easy');
      await later(() => act.undo(a, answer));
      await synced(a, b);
      expect(a.card('我')).toMatchObject({ stage: 2, lapses: 0 });
    });
  });

  it.each(['good', 'again'] as const)('a guest’s %s on a new card leaves the account’s stage 6', async (given) => {
    const { a, credentials } = await pair();
    await grade(a, 'easy', 'easy', 'easy');
    await a.client.sync();
    const phone = await Device.onboarded(new Network(api.send), now);
    await grade(phone, given);
    await phone.enter('sign-in', credentials);
    await a.client.sync();
    expect([a.card('我')?.stage, phone.card('我')?.stage]).toEqual([6, 6]);
  });

  it('passes on the types and fields of a later version, through the server and an edit', async () => {
    const { a, b } = await pair();
    await a.store.importRecords(LATER_RECORDS.map((record) => ({ ...record, updatedAt: now() })));
    for (const device of [a, b]) await device.client.sync();
    await later(() => act.grade(b, '学', 'good'));
    for (const device of [b, a]) await device.client.sync();
    expect(a.card('学')).toMatchObject({ stage: 3, ease: [2.5] });
    expect((await b.records())['mnemonic/好']).toMatchObject({ story: { parts: ['女', '子'] } });
  });
});
