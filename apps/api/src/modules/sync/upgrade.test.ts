import { readFileSync } from 'node:fs';
import { readBackup } from '@mandarin/study/backup';
import { savedByPack } from '@mandarin/study/packs';
import { EMPTY_SNAPSHOT, snapshotWith, type AnyRecord } from '@mandarin/study/records';
import { signedInSchema } from '@mandarin/study/sync';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { accounts, records } from '../../db/schema';
import { bearer, post, pullAll } from '../../test-support/api-user';
import { ENGINES } from '../../test-support/databases';
import { standInOn } from '../../test-support/stand-in';

// Servers hold rows like these. The samples are never edited or made again.
const sample = (format: number) =>
  readFileSync(new URL(`../../test-support/fixtures/database-format-${format}.sql`, import.meta.url), 'utf8');

describe.each(ENGINES)('a stored account on $engine', ({ open }) => {
  const api = standInOn(open);
  const run = (statement: string) => api.services.db.execute(sql.raw(statement));

  async function signedInTo(format: number) {
    await api.services.db.delete(accounts);
    for (const statement of sample(format).trim().split(/;$/m).slice(0, -1)) await run(statement);
    const credentials = { email: 'learner@example.com', password: '好好学习 every day' };
    return signedInSchema.parse(await (await post(api.send, '/auth/sign-in', credentials)).json());
  }

  async function expectWhole(held: AnyRecord[]) {
    const snapshot = snapshotWith(EMPTY_SNAPSHOT, held);
    expect(Object.fromEntries([...snapshot.cards].map(([id, { stage }]) => [id, stage]))).toEqual({
      '面:recognise': 3,
      '面:recall': 1,
      '面|麵|mian4:recognise': 3,
      '面|麵|mian4:recall': 1,
      '鱼:recognise': 0,
      '饕:recognise': 0,
      '我:recognise': 6,
    });
    expect([...savedByPack(snapshot)]).toEqual([['food', ['面', '面|麵|mian4', '鱼']]]);
    expect(snapshot).toMatchObject({
      profile: {
        script: 'traditional',
        notation: 'pinyin',
        region: 'mainland',
        startLevel: 2,
        dailyGoal: 30,
        timezone: 'Asia/Taipei',
      },
      entitlement: { plan: 'yearly' },
      readingLogs: [{ comprehension: 75 }],
      sessionLogs: [{ cardsReviewed: 1 }],
      reviewLogVersion: 6,
    });
    const [{ storedBytes }] = await api.services.db.select().from(accounts);
    const rows = await api.services.db.select().from(records);
    expect(storedBytes).toBe(Buffer.byteLength(rows.map(({ json }) => json).join('')));
  }

  it.each([1, 2])('of format %i syncs whole, to two devices at once too', async (format) => {
    const user = await signedInTo(format);
    for (const held of await Promise.all([pullAll(api.send, user), pullAll(api.send, user)])) await expectWhole(held);
  });

  it('of format 1 is exported in format 2', async () => {
    const text = await (await api.send('/export', { headers: bearer(await signedInTo(1)) })).text();
    await expectWhole(await readBackup({ bytes: text.length, text: async () => text }));
  });

  it('of format 1 no longer has edits dated in the future', async () => {
    const user = await signedInTo(1);
    await run(`update records set json = replace(json, '"lastReviewedAt":179', '"lastReviewedAt":189')`);
    const times = (await pullAll(api.send, user))
      .filter(({ id }) => id === '我:recognise')
      .map((card) => card.updatedAt);
    expect(times).toEqual([api.services.now().getTime()]);
  });

  it.each([
    ['records', "key not like 'setting/%'"],
    ['accounts', 'record_format = 1'],
  ])('is upgraded again after a write to %s failed', async (table, rule) => {
    const user = await signedInTo(1);
    await run(`alter table ${table} add constraint failing check (${rule})`);
    await expect(pullAll(api.send, user)).rejects.toThrow(/^5/);
    await run(`alter table ${table} drop constraint failing`);
    await expectWhole(await pullAll(api.send, user));
  });
});
