import type { AnyRecord } from './any-record';
import { LAST_INSTANT, REMEMBERED_VERSIONS } from './fields';

/** Clocks that differ by less than this are both right. */
export const CLOCK_SLACK_MS = 10 * 60_000;

/** The `updatedAt` of an edit. It beats the version that it replaces even when the clock has gone back. */
export const editedAt = (previous: { updatedAt?: number } | null | undefined, now: number): number =>
  Math.min(LAST_INSTANT, Math.max(now, (previous?.updatedAt ?? -1) + 1));

/** Tells the versions of a record apart, whatever times they are given later. */
const madeAt = (version: AnyRecord): number => version.madeAt ?? version.updatedAt ?? 0;

const withAncestor = ({ replaces = [] }: AnyRecord, ancestor: AnyRecord) =>
  [...replaces, madeAt(ancestor)].slice(-REMEMBERED_VERSIONS);

/** The next version of a record. Fields that this app doesn't know stay as they are. */
export const edited = <Version extends AnyRecord>(held: Version, edit: Partial<Version>, now: number): Version => ({
  ...held,
  ...edit,
  updatedAt: editedAt(held, now),
  madeAt: undefined,
  replaces: withAncestor(held, held),
});

/** A record that may be new: `fields` as they are, or as an edit of `held`. */
export const written = <Version extends AnyRecord>(held: Version | undefined, fields: Version, now: number): Version =>
  held ? edited(held, fields, now) : fields;

/** The same version under another `updatedAt`. */
export const retimed = <Version extends AnyRecord>(version: Version, updatedAt: number): Version =>
  updatedAt === version.updatedAt ? version : { ...version, updatedAt, madeAt: madeAt(version) };

export const isSameVersion = (a: AnyRecord, b: AnyRecord): boolean => madeAt(a) === madeAt(b);

export const followsFrom = (version: AnyRecord, earlier: AnyRecord): boolean =>
  version.replaces?.includes(madeAt(earlier)) ?? false;

/** `winner` as a version that beats `loser` on every device. */
export function overruling<Version extends AnyRecord>(winner: Version, loser: AnyRecord): Version {
  const later = retimed(winner, editedAt(loser, winner.updatedAt ?? 0));
  return followsFrom(later, loser) ? later : { ...later, replaces: withAncestor(later, loser) };
}
