const LOCK = 'mandarin-reading-study';
// A reloaded page holds the lock for a moment longer, which is no reason to say anything.
const PATIENCE_MS = 600;

/**
 * Holds a lock for the page's life: the learner's records allow one writer. Rejects where
 * the browser has no locks to give, as on a page served over plain HTTP from another machine.
 */
export function becomeSoleWindow(onWaiting: () => void): Promise<void> {
  const patience = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(LOCK, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  }).finally(() => clearTimeout(patience));
}
