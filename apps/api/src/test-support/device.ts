import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { addToPack } from '@mandarin/study/packs';
import { newProfile, type OnboardingChoices } from '@mandarin/study/profile';
import { cardId, READING_PACK_ID, recordKey, type Grade, type AnyRecord } from '@mandarin/study/records';
import { cardFor, gradeCard } from '@mandarin/study/review';
import { memoryKeyValue, openStudyStore, type StudyStore } from '@mandarin/study/store';
import {
  openSyncClient,
  type Connection,
  type Credentials,
  type HeldTokens,
  type Kept,
  type PasswordReset,
  type WayIn,
  type Link,
  type SyncClient,
} from '@mandarin/study/sync';

const CHOICES: OnboardingChoices = { script: 'simplified', startLevel: 1, dailyGoal: 20, timezone: 'UTC' };

function inMemory<Value>(): Kept<Value> {
  let kept: Value | null = null;
  return { read: async () => kept, write: async (value) => void (kept = value) };
}

export const byKey = (records: readonly AnyRecord[]): Record<string, AnyRecord> =>
  Object.fromEntries(records.map((record) => [recordKey(record), record]));

/** The app without its screens: the real store and sync client, on storage in memory. */
export class Device<Line extends Connection = Connection> {
  store!: StudyStore;
  client!: SyncClient;
  readonly keptLink = inMemory<Link>();
  readonly keptTokens = inMemory<HeldTokens>();
  private readonly keyValue = memoryKeyValue();

  private constructor(
    readonly network: Line,
    readonly now: () => number,
  ) {}

  static async onboarded<Line extends Connection>(
    network: Line,
    now: () => number,
    choices?: Partial<OnboardingChoices>,
  ) {
    const device = new Device(network, now);
    await device.launch();
    await device.store.update(() => newProfile({ ...CHOICES, ...choices }, now()));
    return device;
  }

  /** Starts from what is stored, as the app does after it was killed. */
  async launch(): Promise<void> {
    const { network: connection, keptLink, keptTokens, now } = this;
    this.store = await openStudyStore(this.keyValue);
    this.client = await openSyncClient({ store: this.store, connection, keptLink, keptTokens, now, random: () => 0 });
  }

  /** Resolves when the sync that follows is over too. */
  async enter(way: WayIn, credentials: Credentials | PasswordReset): Promise<void> {
    if (await this.client.enter(way, credentials)) throw new Error('The sign-in waits for an answer');
    await this.idle();
  }

  /** Resolves once no sync is under way, nor about to start. */
  async idle(): Promise<void> {
    for (await setImmediate(); this.client.state().isSyncing; await setImmediate()) {
      await new Promise<void>((resolve) => {
        const stop = this.client.subscribe(() => (stop(), resolve()));
      });
    }
  }

  save(subjectId: string, packId = READING_PACK_ID): Promise<void> {
    return this.store.update((snapshot) => addToPack(snapshot, packId, [{ subjectId }], this.now()));
  }

  /** Resolves with the id of the log. */
  async review(subjectId: string, grade: Grade = 'good'): Promise<string> {
    const logId = randomUUID();
    await this.store.update(({ cards }) => gradeCard(cardFor(cards, subjectId, 'recognise'), grade, logId, this.now()));
    return logId;
  }

  finishSession(): Promise<void> {
    return this.store.update(() => [
      { type: 'sessionLog', id: randomUUID(), finishedAt: this.now(), cardsReviewed: 1 },
    ]);
  }

  card(subjectId: string) {
    return this.store.snapshot().cards.get(cardId(subjectId, 'recognise'));
  }

  async records(): Promise<Record<string, AnyRecord>> {
    return byKey(await this.store.allRecords());
  }
}
