import {
  cardId,
  edited,
  membershipId,
  newCard,
  sentenceSchema,
  written,
  type Membership,
  type OwnEntry,
  type Pack,
  type Snapshot,
  type StudyRecord,
} from '../records';
import { ownPacks } from './contents';
import { checkPackName } from './names';

export interface SavedSubject {
  subjectId: string;
  /** The sentence that it was met in. One that a record can't hold is left out. */
  sentence?: Membership['sentence'];
  /** For what the dictionary lacks. */
  own?: Pick<OwnEntry, 'pinyin' | 'meaning'>;
}

/** Creates the pack `id` or renames it. `reservedNames` are those of the system packs. Throws `PackNameError`. */
export function namePack(
  { packs }: Snapshot,
  { id, name: typed }: Pick<Pack, 'id' | 'name'>,
  reservedNames: readonly string[],
  now: number,
): Pack {
  const others = ownPacks(packs).filter((pack) => pack.id !== id);
  const name = checkPackName(typed, [...reservedNames, ...others.map((pack) => pack.name)]);
  return written(packs.get(id), { type: 'pack', id, name, deleted: false, updatedAt: now }, now);
}

function ownEntryFor({ ownEntries }: Snapshot, { subjectId: id, own }: SavedSubject, now: number): OwnEntry[] {
  const held = ownEntries.get(id);
  if (!own || (held?.pinyin === own.pinyin && held.meaning === own.meaning)) return [];
  return [written(held, { type: 'ownEntry', id, ...own, updatedAt: now }, now)];
}

function membershipFor(held: Membership | undefined, fresh: Membership, now: number): Membership[] {
  const sentence = fresh.sentence ?? held?.sentence;
  if (held?.deleted !== false) return [written(held, { ...fresh, sentence }, now)];
  return sentence && !held.sentence ? [edited(held, { sentence }, now)] : [];
}

/** Puts subjects in a pack, and gives each its recognise card. A card that exists is never touched. */
export function addToPack(
  snapshot: Snapshot,
  packId: string,
  subjects: readonly SavedSubject[],
  now: number,
): StudyRecord[] {
  const distinct = new Map(subjects.map((subject) => [subject.subjectId, subject]));
  return [...distinct.values()].flatMap((subject, position) => {
    const { subjectId } = subject;
    const fresh: Membership = {
      type: 'membership',
      id: membershipId(packId, subjectId),
      packId,
      subjectId,
      // A millisecond apart, so that the pack keeps this order on every device.
      savedAt: now - distinct.size + 1 + position,
      sentence: subject.sentence && sentenceSchema.safeParse(subject.sentence).data,
      deleted: false,
      updatedAt: now,
    };
    return [
      ...ownEntryFor(snapshot, subject, now),
      ...(snapshot.cards.has(cardId(subjectId, 'recognise')) ? [] : [newCard(subjectId, 'recognise')]),
      ...membershipFor(snapshot.memberships.get(fresh.id), fresh, now),
    ];
  });
}

const removed = <Item extends Pack | Membership>(held: Item | undefined, now: number): Item[] =>
  held?.deleted === false ? [{ ...edited(held, {}, now), deleted: true }] : [];

export const removeFromPack = (
  { memberships }: Snapshot,
  packId: string,
  subjectIds: readonly string[],
  now: number,
): Membership[] => subjectIds.flatMap((subjectId) => removed(memberships.get(membershipId(packId, subjectId)), now));

export const deletePack = ({ packs }: Snapshot, packId: string, now: number): Pack[] => removed(packs.get(packId), now);
