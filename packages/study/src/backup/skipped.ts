import { takesSubjects } from '../packs';
import { editProfile } from '../profile';
import {
  edited,
  EMPTY_SNAPSHOT,
  isOfType,
  profileSchema,
  snapshotWith,
  type AnyRecord,
  type Membership,
  type Pack,
  type Setting,
  type Snapshot,
} from '../records';

/** The edits that bring back what an import skipped because the device had changed it since. */
export interface Skipped {
  packs: Pack[];
  memberships: Membership[];
  settings: Setting[];
}

const CHOICES = new Set(
  Object.keys(profileSchema.shape).filter((name) => name !== 'createdAt' && name !== 'accountId'),
);

/** `snapshot` is the one after the import of `imported`. */
export function skippedByImport(snapshot: Snapshot, imported: readonly AnyRecord[], now: number): Skipped {
  const file = snapshotWith(
    EMPTY_SNAPSHOT,
    imported.filter((record) => !isOfType(record, 'reviewLog')),
  );
  const broughtBack = <Item extends Pack | Membership>(held: ReadonlyMap<string, Item>, inFile: Iterable<Item>) =>
    [...inFile].flatMap(({ id, deleted }) => {
      const version = held.get(id);
      return !deleted && version?.deleted ? [{ ...edited(version, {}, now), deleted: false }] : [];
    });
  const inFilePacks = [...file.memberships.values()].filter(({ packId }) => takesSubjects(file.packs, packId));
  const current = new Map(Object.entries(snapshot.profile ?? {}));
  const choices = Object.entries(file.profile ?? {}).filter(
    ([name, value]) => CHOICES.has(name) && value !== current.get(name),
  );
  return {
    packs: broughtBack(snapshot.packs, file.packs.values()),
    memberships: broughtBack(snapshot.memberships, inFilePacks),
    settings: editProfile(snapshot, Object.fromEntries(choices), now),
  };
}
