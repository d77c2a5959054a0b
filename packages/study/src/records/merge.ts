import { isOfType, type AnyRecord } from './any-record';
import { mergeEntitlements } from './entitlement';

export const recordKey = ({ type, id }: Pick<AnyRecord, 'type' | 'id'>): string => `${type}/${id}`;

const withSortedFields = (_key: string, value: unknown) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** Equal records give equal text. */
const canonical = (record: AnyRecord) => JSON.stringify(record, withSortedFields);

export const sameRecord = (a: AnyRecord, b: AnyRecord): boolean =>
  a === b ||
  (a.updatedAt === b.updatedAt && (JSON.stringify(a) === JSON.stringify(b) || canonical(a) === canonical(b)));

/** Compared in order; the greater wins. */
const PRECEDENCE: readonly ((record: AnyRecord) => number | string)[] = [
  (record) => record.updatedAt ?? 0,
  (record) => Number(('deleted' in record && record.deleted === true) || 'undone' in record),
  // Arbitrary, but the same on every device and on the server.
  canonical,
];

/**
 * Picks one of two versions of a record, and `held` itself when they are equal. It takes the maximum of a total order,
 * so the order, grouping and repetition of merges make no difference. For logs this is a union.
 */
export function mergeRecord<Version extends AnyRecord>(held: Version | undefined, incoming: Version): Version {
  if (!held) return incoming;
  if (isOfType(held, 'entitlement') && isOfType(incoming, 'entitlement')) {
    return mergeEntitlements(held, incoming) === held ? held : incoming;
  }
  for (const rank of PRECEDENCE) {
    const [ofHeld, ofIncoming] = [rank(held), rank(incoming)];
    if (ofHeld !== ofIncoming) return ofIncoming > ofHeld ? incoming : held;
  }
  return held;
}

/** The winning version of each record. */
export function mergeRecords<Version extends AnyRecord>(records: Iterable<Version>): Version[] {
  const winners = new Map<string, Version>();
  for (const record of records) {
    const key = recordKey(record);
    winners.set(key, mergeRecord(winners.get(key), record));
  }
  return [...winners.values()];
}
