import type { StudyStore } from '../store';
import type { SyncRunner } from './sync-runner';

/** Gathers the small changes of a sitting into one request. */
const GATHER_MS = 30_000;

/** Syncs at once after a finished review or reading, and a little after any other change. Returns what stops it. */
export function watchStore(store: StudyStore, runner: SyncRunner): () => void {
  let before = store.snapshot();

  async function onChange(): Promise<void> {
    const { sessionLogs, readingLogs } = store.snapshot();
    const isFinished = sessionLogs !== before.sessionLogs || readingLogs !== before.readingLogs;
    before = store.snapshot();
    // What came down from the server changes the store too, and is no reason to sync again.
    if ((await store.unsent(1)).length === 0) return;
    if (isFinished) await runner.run();
    else runner.runLater(GATHER_MS);
  }

  // If the store can't be read, the next sync will say so.
  return store.subscribe(() => void onChange().catch(() => undefined));
}
