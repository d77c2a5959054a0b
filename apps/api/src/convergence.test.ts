import { DAY_MS } from '@mandarin/study/days';
import { savedByPack } from '@mandarin/study/packs';
import { CLOCK_SLACK_MS, GRADES, READING_PACK_ID, type ReviewLog } from '@mandarin/study/records';
import type { Answer } from '@mandarin/study/review';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newCredentials } from './test-support/api-user';
import * as act from './test-support/acts';
import { ENGINES } from './test-support/databases';
import { byKey, Device } from './test-support/device';
import { FAULTS, Network } from './test-support/network';
import { standInOn, type StandIn } from './test-support/stand-in';

/** No grade of these is undone. */
const STEADY = ['好', '东西|東西|dong1 xi5'];
const UNDOABLE = ['面', '面|麵|mian4'];
const SUBJECTS = [...STEADY, ...UNDOABLE];
const YEAR_MS = 365 * DAY_MS;

// A stalled request ends as a lost one does, once its timer has run.
const fault = fc.option(fc.constantFrom(...FAULTS.filter((name) => name !== 'stalled')), { freq: 3 });
const does = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('grade', 'grade', 'undo', 'grade while syncing') },
  { weight: 2, arbitrary: fc.constantFrom('save', 'add', 'remove', 'rename', 'delete', 'set goal') },
  { weight: 2, arbitrary: fc.constantFrom('set clock', 'restart', 'deliver late', 'wait') },
  { weight: 3, arbitrary: fc.constant('sync') },
);
const step = fc.record({
  device: fc.nat(2),
  does,
  subjectId: fc.constantFrom(...SUBJECTS),
  grade: fc.constantFrom(...GRADES),
  skewMs: fc.constantFrom(0, 0, 60_000, 3 * DAY_MS, -3 * DAY_MS, YEAR_MS, -YEAR_MS),
  faults: fc.array(fault, { maxLength: 3 }),
});

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** One learner with three devices, and a note of all that they did. */
class Learner {
  readonly credentials = newCredentials();
  /** As they should be in the end. */
  readonly logs = new Map<string, ReviewLog>();
  /** To "Saved from reading", from which nothing is removed. */
  readonly saved = new Set<string>();
  private readonly undoable = new Map<Device, Answer>();

  constructor(
    private readonly api: StandIn,
    readonly devices: Device<Network>[],
    readonly skews: number[],
  ) {}

  async begin(): Promise<void> {
    await act.name(this.devices[0], 'Food');
    await this.devices[0].enter('sign-up', this.credentials);
  }

  private async grade(device: Device, { subjectId, grade }: Step): Promise<void> {
    const answer = await act.grade(device, subjectId, grade);
    this.logs.set(answer.records[1].id, answer.records[1]);
    if (UNDOABLE.includes(subjectId)) this.undoable.set(device, answer);
  }

  private async undo(device: Device): Promise<void> {
    const answer = this.undoable.get(device);
    if (!answer) return;
    this.undoable.delete(device);
    await act.undo(device, answer);
    this.logs.set(answer.records[1].id, { ...answer.records[1], undone: true });
  }

  /** The other devices start as guests, and a 401 can sign any of them out. */
  private async sync(device: Device): Promise<void> {
    if (device.client.state().status === 'signed-in') await device.client.sync();
    else await device.enter('sign-in', this.credentials).catch(() => undefined);
  }

  async take(step: Step): Promise<void> {
    const { device: index, does, subjectId } = step;
    const device = this.devices[index];
    const { network } = device;
    network.faults = [...step.faults];
    this.api.pass(1000);

    if (does === 'grade') await this.grade(device, step);
    if (does === 'undo') await this.undo(device);
    if (does === 'grade while syncing') {
      network.beforeReply = () => ((network.beforeReply = undefined), this.grade(device, step));
      await this.sync(device);
    }
    if (does === 'save') await device.save(subjectId).then(() => this.saved.add(subjectId));
    if (does === 'add') await device.save(subjectId, act.PACK_ID);
    if (does === 'remove') await act.remove(device, subjectId);
    if (does === 'rename') await act.name(device, `Food ${index}`);
    if (does === 'delete') await act.discard(device);
    if (does === 'set goal') await act.set(device, { dailyGoal: 30 + index });
    if (does === 'set clock') this.skews[index] = step.skewMs;
    if (does === 'restart') await device.launch();
    if (does === 'deliver late') await network.deliverLate();
    if (does === 'wait') this.api.pass(DAY_MS);
    if (does === 'sync') await this.sync(device);

    await device.idle();
    network.beforeReply = undefined;
  }

  /** The network recovers, though what it held back still arrives. */
  async settle(): Promise<void> {
    for (const isLastRound of [false, false, true]) {
      for (const device of this.devices) {
        device.network.faults = [];
        await this.sync(device);
        if (!isLastRound) await device.network.deliverLate();
      }
    }
  }
}

describe.each(ENGINES)('three devices on $engine', ({ open }) => {
  const api = standInOn(open);

  async function converges(steps: Step[]): Promise<void> {
    const skews = [0, 0, 0];
    const now = () => api.services.now().getTime();
    const devices = await Promise.all(
      skews.map((_, at) => Device.onboarded(new Network(api.send), () => now() + skews[at])),
    );
    const learner = new Learner(api, devices, skews);
    await learner.begin();
    for (const next of steps) await learner.take(next);
    await learner.settle();

    const [first] = devices;
    const agreed = byKey(JSON.parse(await first.client.exportAccount()).records);
    for (const device of devices) {
      expect(device.client.state()).toMatchObject({ status: 'signed-in', fault: null });
      expect(await device.records()).toEqual(agreed);
    }
    const logs = [...learner.logs.values()];
    for (const log of logs) expect(agreed[`reviewLog/${log.id}`]).toEqual(log);
    expect(new Set(savedByPack(first.store.snapshot()).get(READING_PACK_ID))).toEqual(learner.saved);
    for (const subjectId of SUBJECTS) {
      const { id, stage, lastReviewedAt } = first.card(subjectId) ?? { stage: 0 };
      const given = logs.filter(({ cardId }) => cardId === id);
      if (stage > 0)
        expect(given).toContainEqual(expect.objectContaining({ stageAfter: stage, reviewedAt: lastReviewedAt }));
      // A card is new again only by an undo.
      else expect(given.length === 0 || given.some(({ undone }) => undone)).toBe(true);
    }

    // Whatever the clocks did, nothing is left that outranks a later review.
    for (const { updatedAt = 0 } of Object.values(agreed)) expect(updatedAt).toBeLessThan(now() + 2 * CLOCK_SLACK_MS);
    skews.fill(0);
    for (const device of devices) {
      api.pass(2 * CLOCK_SLACK_MS);
      for (const subjectId of SUBJECTS) await act.grade(device, subjectId, 'good');
    }
    await learner.settle();
    for (const subjectId of SUBJECTS) expect(first.card(subjectId)?.lastReviewedAt).toBe(now());
  }

  it('converge through grades, undos, pack edits, wrong clocks and a faulty network, and lose no review', async () => {
    const steps = fc.array(step, { minLength: 20, maxLength: 60, size: 'max' });
    await fc.assert(fc.asyncProperty(steps, converges), { seed: 9, numRuns: 30 });
  });
});
