import { memoryKeyValue, type KeyValue } from '../store';

interface Failure {
  /** Counts single values that are set or removed, from 0. */
  atWrite: number;
  /** The write takes effect although it reports a failure. */
  lands: boolean;
  /** Every later write fails too, as when the app is killed. */
  isFatal: boolean;
}

/** Writes one value at a time, as iOS does, and fails on cue. */
function failingStorage(values: Map<string, string>, { atWrite, lands, isFatal }: Failure) {
  let writes = 0;
  function write(apply: () => void) {
    const index = writes++;
    const fails = index === atWrite || (isFatal && index > atWrite);
    if (!fails || (lands && index === atWrite)) apply();
    if (fails) throw new Error('The disk is full');
  }
  const keyValue: KeyValue = {
    ...memoryKeyValue(values),
    setMany: async (entries) => entries.forEach(([key, value]) => write(() => values.set(key, value))),
    removeMany: async (keys) => keys.forEach((key) => write(() => values.delete(key))),
  };
  return { keyValue, hasFailed: () => writes > atWrite };
}

/** Runs `attempt` with a failure at each write in turn, until it gets through without meeting one. */
export async function atEveryWrite(
  stored: ReadonlyMap<string, string>,
  how: Omit<Failure, 'atWrite'>,
  attempt: (failing: KeyValue, healthy: KeyValue) => Promise<void>,
): Promise<number> {
  for (let atWrite = 0; ; atWrite++) {
    const values = new Map(stored);
    const { keyValue, hasFailed } = failingStorage(values, { ...how, atWrite });
    await attempt(keyValue, memoryKeyValue(values));
    if (!hasFailed()) return atWrite;
  }
}
