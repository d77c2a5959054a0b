import { DAY_MS } from '@mandarin/study/days';
import { removeFromPack } from '@mandarin/study/packs';
import { editProfile } from '@mandarin/study/profile';
import { membershipId, mergeRecords, READING_PACK_ID, type StudyRecord } from '@mandarin/study/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newCredentials } from './test-support/api-user';
import { ENGINES } from './test-support/databases';
import { byKey, Device } from './test-support/device';
import { FAULTS, Network } from './test-support/network';
import { standInOn, type StandIn } from './test-support/stand-in';

/** Every device studies these, and none drops them. */
const SHARED = [...'好学水火'];
/** Saved and reviewed on the first device before the others join, and afterwards only ever dropped. */
const DROPPABLE = [...'龘靐齉'];

// A stalled request ends as a lost one does, once its timer has run.
const fault = fc.option(fc.constantFrom(...FAULTS.filter((name) => name !== 'stalled')), { freq: 3 });
const act = fc.oneof(
  fc.record({ does: fc.constantFrom('save', 'review', 'review while syncing'), glyph: fc.constantFrom(...SHARED) }),
  fc.record({ does: fc.constant('drop'), glyph: fc.constantFrom(...DROPPABLE) }),
  fc.record({ does: fc.constantFrom('finish', 'set goal', 'restart', 'deliver late', 'wait'), glyph: fc.constant('') }),
  { weight: 2, arbitrary: fc.record({ does: fc.constant('sync'), glyph: fc.constant('') }) },
);
const step = fc.record({ device: fc.nat(2), act, faults: fc.array(fault, { maxLength: 3 }) });
const skew = fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS });

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** One learner with three devices, and a note of all that they did. */
class Learner {
  readonly credentials = newCredentials();
  readonly logIds: string[] = [];
  readonly saved = new Set<string>();
  readonly reviewed = new Set<string>();
  readonly dropped = new Set<string>();
  readonly versions: StudyRecord[] = [];

  constructor(
    private readonly api: StandIn,
    readonly devices: Device<Network>[],
  ) {}

  async begin(): Promise<void> {
    const [first] = this.devices;
    for (const glyph of DROPPABLE) {
      await first.save(glyph);
      await this.review(first, glyph);
    }
    await first.enter('sign-up', this.credentials);
  }

  private async review(device: Device, glyph: string): Promise<void> {
    this.logIds.push(await device.review(glyph));
    this.reviewed.add(glyph);
  }

  /** The other devices start as guests, and a 401 can sign any of them out. */
  private async sync(device: Device): Promise<void> {
    if (device.client.state().status === 'signed-in') await device.client.sync();
    else await device.enter('sign-in', this.credentials).catch(() => undefined);
  }

  async take({ device: index, act: { does, glyph }, faults }: Step): Promise<void> {
    const device = this.devices[index];
    const { network, store, now } = device;
    network.faults = [...faults];
    this.api.pass(1000);

    if (does === 'save') await device.save(glyph).then(() => this.saved.add(glyph));
    if (does === 'review') await this.review(device, glyph);
    if (does === 'review while syncing') {
      network.beforeReply = () => ((network.beforeReply = undefined), this.review(device, glyph));
      await this.sync(device);
    }
    if (does === 'drop' && device.card(glyph)) {
      await store.update((snapshot) => removeFromPack(snapshot, READING_PACK_ID, [glyph], () => false, now()));
      this.dropped.add(glyph);
    }
    if (does === 'finish') await device.finishSession();
    if (does === 'set goal')
      await store.update(({ profile }) => [editProfile(profile!, { dailyGoal: 30 + index }, now())]);
    if (does === 'restart') await device.launch();
    if (does === 'deliver late') await network.deliverLate();
    if (does === 'wait') this.api.pass(DAY_MS);
    if (does === 'sync') await this.sync(device);

    await device.idle();
    network.beforeReply = undefined;
    this.versions.push(...(await device.store.allRecords()));
  }

  /** The network recovers, though what it held back still arrives. */
  async settle(): Promise<void> {
    for (const isLastRound of [false, true]) {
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

  async function converges(skews: number[], steps: Step[]): Promise<void> {
    const clock = (skewMs: number) => () => api.services.now().getTime() + skewMs;
    const devices = await Promise.all(skews.map((skewMs) => Device.onboarded(new Network(api.send), clock(skewMs))));
    const learner = new Learner(api, devices);
    await learner.begin();
    for (const next of steps) await learner.take(next);
    await learner.settle();

    const [first] = devices;
    const agreed = byKey(JSON.parse(await first.client.exportAccount()).records);
    for (const device of devices) {
      expect(device.client.state()).toMatchObject({ status: 'signed-in', fault: null });
      expect(await device.records()).toEqual(agreed);
    }
    // A guest's Profile is the one version that may be the latest and still lose.
    expect(agreed).toMatchObject(byKey(mergeRecords(learner.versions.filter(({ type }) => type !== 'profile'))));
    for (const id of learner.logIds) expect(agreed).toHaveProperty([`reviewLog/${id}`]);
    for (const glyph of learner.saved) {
      expect(agreed[`membership/${membershipId(READING_PACK_ID, glyph)}`]).toMatchObject({ deleted: false });
    }
    for (const glyph of learner.reviewed) expect(first.card(glyph)?.stage).toBeGreaterThan(0);
    for (const glyph of DROPPABLE) expect(first.card(glyph)?.deleted).toBe(learner.dropped.has(glyph));
  }

  it('converge through skewed clocks and a faulty network, and lose nothing', async () => {
    const steps = fc.array(step, { minLength: 20, maxLength: 60, size: 'max' });
    await fc.assert(fc.asyncProperty(fc.tuple(skew, skew, skew), steps, converges), { seed: 9, numRuns: 30 });
  });
});
