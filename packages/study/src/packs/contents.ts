import { LEVELS, READING_PACK_ID, withoutDeleted, type Membership, type Pack, type Snapshot } from '../records';
import { withDistinctNames } from './names';

type Packs = Pick<Snapshot, 'packs' | 'memberships'>;

export const levelPackId = (level: number): string => `level-${level}`;

/** The level of a level pack, and null for any other. */
export const levelOfPack = (packId: string): number | null =>
  LEVELS.find((level) => levelPackId(level) === packId) ?? null;

/** The learner's own packs, by name. Every device numbers the same one of two that share a name. */
export const ownPacks = (packs: Snapshot['packs']): Pack[] =>
  withDistinctNames(withoutDeleted(packs).sort((a, b) => (a.id < b.id ? -1 : 1))).sort((a, b) =>
    a.name.localeCompare(b.name),
  );

/** True of "Saved from reading" and of an own pack that hasn't been deleted. */
const takesCharacters = (packs: Snapshot['packs'], packId: string): boolean =>
  packId === READING_PACK_ID || packs.get(packId)?.deleted === false;

/** What is saved in one pack or in all, in the order of saving. A membership counts only while its pack exists. */
export const savedMemberships = ({ packs, memberships }: Packs, onlyIn: string | null = null): Membership[] =>
  withoutDeleted(memberships)
    .filter(({ packId }) => packId === (onlyIn ?? packId) && takesCharacters(packs, packId))
    .sort((a, b) => a.updatedAt - b.updatedAt);

/** The ids of the characters in each pack that holds any, in the order of saving. Level packs are not among them. */
export function savedByPack(records: Packs): Map<string, string[]> {
  const byPack = new Map<string, string[]>();
  for (const { packId, characterId } of savedMemberships(records)) {
    const characterIds = byPack.get(packId) ?? [];
    characterIds.push(characterId);
    byPack.set(packId, characterIds);
  }
  return byPack;
}
