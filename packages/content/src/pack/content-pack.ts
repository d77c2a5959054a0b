import { ContentPackError, type Manifest, type PartInfo } from './manifest';

export type SqlValue = string | number | null | Uint8Array;

/** A read-only SQLite file. Each is a connection of its own, and can't ATTACH another. */
export interface ContentDatabase {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Says that queries all over the file are about to come. Only where a read is slow is there anything to do. */
  readAhead?(): Promise<void>;
}

/** How one platform gets at the files of a pack. */
export interface PartLoader {
  openDatabase(name: string, part: PartInfo): Promise<ContentDatabase>;
  readBytes(name: string, part: PartInfo): Promise<Uint8Array>;
}

export interface ContentPack {
  manifest: Manifest;
  has(name: string): boolean;
  /** Opens a part on first use and keeps it open. */
  database(name: string): Promise<ContentDatabase>;
  /** Reads a part anew on each call. Keep what is derived from it with `oncePerPack`. */
  bytes(name: string): Promise<Uint8Array>;
}

interface Memory<Key, Value> {
  get(key: Key): Promise<Value> | undefined;
  set(key: Key, value: Promise<Value>): unknown;
  delete(key: Key): unknown;
}

/** A failure is forgotten, so that a retry loads again. */
function remember<Key, Value>(memory: Memory<Key, Value>, load: (key: Key) => Promise<Value>) {
  return (key: Key): Promise<Value> => {
    const known = memory.get(key);
    if (known) return known;
    const loading = load(key);
    memory.set(key, loading);
    loading.catch(() => memory.delete(key));
    return loading;
  };
}

/** Makes a loader run once for each pack: for tables and models that stay in memory. */
export const oncePerPack = <Value>(load: (pack: ContentPack) => Promise<Value>) =>
  remember(new WeakMap<ContentPack, Promise<Value>>(), load);

export function createContentPack(manifest: Manifest, loader: PartLoader): ContentPack {
  const has = (name: string) => Object.hasOwn(manifest.parts, name);
  const partNamed = (name: string) => {
    if (!has(name)) throw new ContentPackError('missing', name);
    return manifest.parts[name];
  };
  return {
    manifest,
    has,
    database: remember(new Map<string, Promise<ContentDatabase>>(), async (name: string) =>
      loader.openDatabase(name, partNamed(name)),
    ),
    bytes: async (name) => loader.readBytes(name, partNamed(name)),
  };
}
