/**
 * Text under keys. A single value is written whole or not at all. Nothing more is assumed of `setMany` and
 * `removeMany`, since on iOS they can stop part of the way.
 */
export interface KeyValue {
  get(key: string): Promise<string | null>;
  /** In the order of `keys`. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly KeyValueEntry[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

export type KeyValueEntry = [key: string, value: string];

/** Keeps its values in `values`, for tests and tools. */
export const memoryKeyValue = (values = new Map<string, string>()): KeyValue => ({
  get: async (key) => values.get(key) ?? null,
  getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
  setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
  removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  keys: async () => [...values.keys()],
});
