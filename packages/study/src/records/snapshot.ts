import { isOfType, type AnyRecord } from './any-record';
import type {
  Card,
  Membership,
  OwnEntry,
  Pack,
  ReadingLog,
  RecordOf,
  RecordType,
  SessionLog,
  Setting,
} from './schemas';
import { profileSchema, type Profile } from './settings';

/**
 * Every record but the review logs, which are too many to keep in memory. The maps are by id and include deleted
 * records. A field keeps its identity until one of its records changes.
 */
export interface Snapshot {
  /** What the settings amount to. Null before onboarding. */
  profile: Profile | null;
  settings: ReadonlyMap<string, Setting>;
  entitlement: RecordOf<'entitlement'> | null;
  packs: ReadonlyMap<string, Pack>;
  memberships: ReadonlyMap<string, Membership>;
  ownEntries: ReadonlyMap<string, OwnEntry>;
  cards: ReadonlyMap<string, Card>;
  /** In no particular order. */
  readingLogs: readonly ReadingLog[];
  /** Without those that were undone. */
  sessionLogs: readonly SessionLog[];
  /** Goes up whenever review logs are added or undone. */
  reviewLogVersion: number;
}

export const EMPTY_SNAPSHOT: Snapshot = {
  profile: null,
  settings: new Map(),
  entitlement: null,
  packs: new Map(),
  memberships: new Map(),
  ownEntries: new Map(),
  cards: new Map(),
  readingLogs: [],
  sessionLogs: [],
  reviewLogVersion: 0,
};

function mapWith<Item extends AnyRecord>(items: ReadonlyMap<string, Item>, changed: readonly Item[]) {
  if (changed.length === 0) return items;
  const next = new Map(items);
  for (const item of changed) next.set(item.id, item);
  return next;
}

function listWith<Item extends AnyRecord>(items: readonly Item[], changed: readonly Item[]) {
  if (changed.length === 0) return items;
  const changedIds = new Set(changed.map(({ id }) => id));
  return items.filter(({ id }) => !changedIds.has(id)).concat(changed.filter((item) => !('undone' in item)));
}

const profileOf = (settings: Snapshot['settings']): Profile | null =>
  profileSchema.safeParse(Object.fromEntries([...settings].map(([name, { value }]) => [name, value]))).data ?? null;

/** The snapshot in which `changed` replace the records of the same ids. */
export function snapshotWith(snapshot: Snapshot, changed: readonly AnyRecord[]): Snapshot {
  const ofType = <Type extends RecordType>(type: Type) => changed.filter((record) => isOfType(record, type));
  const settings = mapWith(snapshot.settings, ofType('setting'));
  return {
    profile: settings === snapshot.settings ? snapshot.profile : profileOf(settings),
    settings,
    entitlement: ofType('entitlement').at(-1) ?? snapshot.entitlement,
    packs: mapWith(snapshot.packs, ofType('pack')),
    memberships: mapWith(snapshot.memberships, ofType('membership')),
    ownEntries: mapWith(snapshot.ownEntries, ofType('ownEntry')),
    cards: mapWith(snapshot.cards, ofType('card')),
    readingLogs: listWith(snapshot.readingLogs, ofType('readingLog')),
    sessionLogs: listWith(snapshot.sessionLogs, ofType('sessionLog')),
    reviewLogVersion: snapshot.reviewLogVersion + ofType('reviewLog').length,
  };
}

export const withoutDeleted = <Item extends { deleted: boolean }>(items: ReadonlyMap<string, Item>): Item[] =>
  [...items.values()].filter(({ deleted }) => !deleted);
