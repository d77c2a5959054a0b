import type { KeyValue } from './key-value';

/** A storage whose writes can be taken back, so that an import which fills the device gives the space back. */
export function revertible(storage: KeyValue) {
  /** What each written key held before the running task. */
  let before: Map<string, string | null> | null = null;

  async function remember(keys: readonly string[]): Promise<void> {
    const held = before;
    const fresh = held ? keys.filter((key) => !held.has(key)) : [];
    if (fresh.length > 0) (await storage.getMany(fresh)).forEach((value, index) => held?.set(fresh[index], value));
  }

  /** The last write first, so that a page never outlives the mark that says it is unsent. */
  async function revert(values: ReadonlyMap<string, string | null>): Promise<void> {
    for (const [key, value] of [...values].reverse()) {
      if (value === null) await storage.removeMany([key]);
      else if ((await storage.get(key)) !== value) await storage.setMany([[key, value]]);
    }
  }

  const keyValue: KeyValue = {
    ...storage,
    setMany: (entries) => remember(entries.map(([key]) => key)).then(() => storage.setMany(entries)),
    removeMany: (keys) => remember(keys).then(() => storage.removeMany(keys)),
  };

  async function allOrNothing(task: () => Promise<void>): Promise<void> {
    const values = (before = new Map());
    try {
      await task();
    } catch (error) {
      await revert(values);
      throw error;
    } finally {
      before = null;
    }
  }

  return { keyValue, allOrNothing };
}
