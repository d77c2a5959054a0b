const LOCK = 'mandarin-reading-study';
// A reloaded page holds the lock for a moment longer, which is no reason to say anything.
const PATIENCE_MS = 600;

/** Holds a lock for the page's life: SQLite on the web and the learner's records each allow one writer. */
export function becomeSoleWindow(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const patience = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks
      .request(LOCK, () => {
        clearTimeout(patience);
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
}
