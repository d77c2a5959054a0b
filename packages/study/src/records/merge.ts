import { mergeEntitlements } from '../entitlement/entitlement';
import { LAST_INSTANT } from './fields';
import type { StudyRecord } from './schemas';

export const recordKey = ({ type, id }: Pick<StudyRecord, 'type' | 'id'>): string => `${type}/${id}`;

/** Records are flat, so listing the fields in order makes equal records equal text. */
const canonical = (record: StudyRecord) => JSON.stringify(record, Object.keys(record).sort());

export const sameRecord = (a: StudyRecord, b: StudyRecord): boolean => a === b || canonical(a) === canonical(b);

/** Compared in order; the greater wins. */
const PRECEDENCE: readonly ((record: StudyRecord) => number | string)[] = [
  // Saving 好 on a new phone must not wipe the stage that it has on the old one.
  (record) => Number(record.type === 'card' && record.lastReviewedAt !== null),
  (record) => ('updatedAt' in record ? record.updatedAt : 0),
  (record) => Number('deleted' in record && record.deleted),
  // Arbitrary, but the same on every device and on the server.
  canonical,
];

/**
 * Picks one of two versions of a record, and `held` itself when they are equal. It takes the maximum of a total order,
 * so the order, grouping and repetition of merges make no difference. Logs never change, so for them this is a union.
 */
export function mergeRecord<Version extends StudyRecord>(held: Version | undefined, incoming: Version): Version {
  if (!held) return incoming;
  if (held.type === 'entitlement' && incoming.type === 'entitlement') {
    return mergeEntitlements(held, incoming) === held ? held : incoming;
  }
  for (const rank of PRECEDENCE) {
    const [ofHeld, ofIncoming] = [rank(held), rank(incoming)];
    if (ofHeld !== ofIncoming) return ofIncoming > ofHeld ? incoming : held;
  }
  return held;
}

/** The winning version of each record. */
export function mergeRecords(records: Iterable<StudyRecord>): StudyRecord[] {
  const winners = new Map<string, StudyRecord>();
  for (const record of records) {
    const key = recordKey(record);
    winners.set(key, mergeRecord(winners.get(key), record));
  }
  return [...winners.values()];
}

/** The `updatedAt` of an edit. It beats the version that it replaces even when the clock has gone back. */
export const editedAt = (previous: { updatedAt: number } | null | undefined, now: number): number =>
  Math.min(LAST_INSTANT, Math.max(now, (previous?.updatedAt ?? -1) + 1));
