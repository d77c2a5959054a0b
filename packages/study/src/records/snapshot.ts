import type { Card, Membership, Pack, Profile, ReadingLog, RecordOf, SessionLog, StudyRecord } from './schemas';

/**
 * Every record but the review logs, which are too many to keep in memory. The maps are by id and include deleted
 * records. A field keeps its identity until one of its records changes.
 */
export interface Snapshot {
  profile: Profile | null;
  entitlement: RecordOf<'entitlement'> | null;
  packs: ReadonlyMap<string, Pack>;
  memberships: ReadonlyMap<string, Membership>;
  cards: ReadonlyMap<string, Card>;
  /** In no particular order. */
  readingLogs: readonly ReadingLog[];
  sessionLogs: readonly SessionLog[];
  /** Goes up whenever review logs are added. */
  reviewLogVersion: number;
}

export const EMPTY_SNAPSHOT: Snapshot = {
  profile: null,
  entitlement: null,
  packs: new Map(),
  memberships: new Map(),
  cards: new Map(),
  readingLogs: [],
  sessionLogs: [],
  reviewLogVersion: 0,
};

function mapWith<Item extends StudyRecord>(items: ReadonlyMap<string, Item>, changed: readonly Item[]) {
  if (changed.length === 0) return items;
  const next = new Map(items);
  for (const item of changed) next.set(item.id, item);
  return next;
}

function listWith<Item extends StudyRecord>(items: readonly Item[], changed: readonly Item[]) {
  if (changed.length === 0) return items;
  const changedIds = new Set(changed.map(({ id }) => id));
  return items.filter(({ id }) => !changedIds.has(id)).concat(changed);
}

/** The snapshot in which `changed` replace the records of the same ids. */
export function snapshotWith(snapshot: Snapshot, changed: readonly StudyRecord[]): Snapshot {
  const ofType = <Type extends StudyRecord['type']>(type: Type) =>
    changed.filter((record): record is RecordOf<Type> => record.type === type);
  return {
    profile: ofType('profile').at(-1) ?? snapshot.profile,
    entitlement: ofType('entitlement').at(-1) ?? snapshot.entitlement,
    packs: mapWith(snapshot.packs, ofType('pack')),
    memberships: mapWith(snapshot.memberships, ofType('membership')),
    cards: mapWith(snapshot.cards, ofType('card')),
    readingLogs: listWith(snapshot.readingLogs, ofType('readingLog')),
    sessionLogs: listWith(snapshot.sessionLogs, ofType('sessionLog')),
    reviewLogVersion: snapshot.reviewLogVersion + ofType('reviewLog').length,
  };
}

export const withoutDeleted = <Item extends { deleted: boolean }>(items: ReadonlyMap<string, Item>): Item[] =>
  [...items.values()].filter(({ deleted }) => !deleted);
