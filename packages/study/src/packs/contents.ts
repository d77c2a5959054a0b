import {
  LEVELS,
  membershipId,
  READING_PACK_ID,
  withoutDeleted,
  type Membership,
  type Pack,
  type Snapshot,
} from '../records';
import { withDistinctNames } from './names';

type Packs = Pick<Snapshot, 'packs' | 'memberships'>;

export const levelPackId = (level: number): string => `level-${level}`;

/** The words of an HSK level, where `levelPackId` has its characters. */
export const wordPackId = (level: number): string => `words-${level}`;

/** The level of a level's pack of characters or words, and null for any other. */
export const levelOfPack = (packId: string): number | null =>
  LEVELS.find((level) => levelPackId(level) === packId || wordPackId(level) === packId) ?? null;

/** The learner's own packs, by name. Every device numbers the same one of two that share a name. */
export const ownPacks = (packs: Snapshot['packs']): Pack[] =>
  withDistinctNames(withoutDeleted(packs).sort((a, b) => (a.id < b.id ? -1 : 1))).sort((a, b) =>
    a.name.localeCompare(b.name),
  );

/** True of "Saved from reading" and of an own pack that hasn't been deleted. */
export const takesSubjects = (packs: Snapshot['packs'], packId: string): boolean =>
  packId === READING_PACK_ID || packs.get(packId)?.deleted === false;

/** What is saved in one pack or in all, in the order of saving. A membership counts only while its pack exists. */
export const savedMemberships = ({ packs, memberships }: Packs, onlyIn: string | null = null): Membership[] =>
  withoutDeleted(memberships)
    .filter(({ packId }) => packId === (onlyIn ?? packId) && takesSubjects(packs, packId))
    .sort((a, b) => a.savedAt - b.savedAt || (a.id < b.id ? -1 : 1));

/** The ids of the subjects in each pack that holds any, in the order of saving. Level packs are not among them. */
export function savedByPack(records: Packs): Map<string, string[]> {
  const byPack = new Map<string, string[]>();
  for (const { packId, subjectId } of savedMemberships(records)) {
    const subjectIds = byPack.get(packId) ?? [];
    subjectIds.push(subjectId);
    byPack.set(packId, subjectIds);
  }
  return byPack;
}

/**
 * The subjects that were saved and that no saved pack holds any more. Unless a level teaches them, their cards rest,
 * with their stages, until they are saved again.
 */
export function unsavedSubjects({ packs, memberships }: Packs): Set<string> {
  const unsaved = new Set<string>();
  const saved = new Set<string>();
  for (const { subjectId, packId, deleted } of memberships.values()) {
    (deleted || !takesSubjects(packs, packId) ? unsaved : saved).add(subjectId);
  }
  for (const subjectId of saved) unsaved.delete(subjectId);
  return unsaved;
}

/** The sentence that a subject was last saved with. */
export const sentenceOf = ({ packs, memberships }: Packs, subjectId: string): Membership['sentence'] =>
  [READING_PACK_ID, ...packs.keys()]
    .flatMap((packId) => memberships.get(membershipId(packId, subjectId)) ?? [])
    .sort((a, b) => b.savedAt - a.savedAt)
    .find(({ sentence }) => sentence)?.sentence;
