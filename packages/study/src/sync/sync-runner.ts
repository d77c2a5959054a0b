import type { Schedule } from './api-call';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * 60_000;

/** Doubles with each failure. The jitter keeps devices that lost the server together from all returning together. */
const retryDelay = (failures: number, random: number): number =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - random / 2);

export interface SyncRunner {
  /** Runs now, or once more after the run that is under way. Resolves when that is over, and never rejects. */
  run(): Promise<void>;
  /** Runs in `ms`, unless a run or a retry is already on its way. */
  runLater(ms: number): void;
  /** Ends this runner for good. Resolves once the run under way can touch nothing more. */
  stop(): Promise<void>;
}

interface RunnerOptions {
  /** Resolves with whether it succeeded. */
  attempt: (signal: AbortSignal) => Promise<boolean>;
  schedule: Schedule;
  random: () => number;
}

/** Runs one sync at a time, and after a failure tries again with backoff. */
export function createSyncRunner({ attempt, schedule, random }: RunnerOptions): SyncRunner {
  const life = new AbortController();
  let failures = 0;
  let current: Promise<void> | undefined;
  let next: Promise<void> | undefined;
  let cancelTimer: (() => void) | undefined;

  function clearTimer(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  function runLater(ms: number): void {
    if (!life.signal.aborted) cancelTimer ??= schedule(() => void run(), ms);
  }

  async function runOnce(): Promise<void> {
    clearTimer();
    if (life.signal.aborted) return;
    failures = (await attempt(life.signal)) ? 0 : failures + 1;
    if (failures === 0) return;
    clearTimer();
    runLater(retryDelay(failures, random()));
  }

  function run(): Promise<void> {
    if (!current) return (current = runOnce().finally(() => (current = undefined)));
    return (next ??= current.then(() => {
      next = undefined;
      return run();
    }));
  }

  return {
    run,
    runLater,
    async stop() {
      life.abort();
      clearTimer();
      await current;
    },
  };
}
