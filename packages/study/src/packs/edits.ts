import {
  cardId,
  editedAt,
  membershipId,
  MODES,
  type Card,
  type Membership,
  type Pack,
  type Snapshot,
  type StudyRecord,
} from '../records';
import { newCard } from '../review/stages';
import { ownPacks, savedByPack, savedMemberships } from './contents';
import { checkPackName } from './names';

export interface SavedCharacter {
  characterId: string;
  /** The traditional form that the learner saw, or null if they saw the simplified one. */
  form: string | null;
}

/** Says whether a level pack holds a character. */
export type IsTaught = (characterId: string) => boolean;

const edited = <Item extends Pack | Membership | Card>(item: Item, edit: Partial<Item>, now: number): Item => ({
  ...item,
  ...edit,
  updatedAt: editedAt(item, now),
});

/** Creates the pack `id` or renames it. `reservedNames` are those of the system packs. Throws `PackNameError`. */
export function namePack(
  { packs }: Snapshot,
  { id, name: typed }: Pick<Pack, 'id' | 'name'>,
  reservedNames: readonly string[],
  now: number,
): Pack {
  const others = ownPacks(packs).filter((pack) => pack.id !== id);
  const name = checkPackName(typed, [...reservedNames, ...others.map((pack) => pack.name)]);
  return { type: 'pack', id, name, updatedAt: editedAt(packs.get(id), now), deleted: false };
}

/** Whether the character has its recognise card, in this form. */
export function hasCardFor(cards: Snapshot['cards'], { characterId, form }: SavedCharacter): boolean {
  const card = cards.get(cardId(characterId, 'recognise'));
  return card !== undefined && !card.deleted && (form === null || form === card.form);
}

/** Saving again resets nothing: a card that was dropped comes back at the stage that it had. */
function savedCard(cards: Snapshot['cards'], { characterId, form }: SavedCharacter, now: number): Card {
  const held = cards.get(cardId(characterId, 'recognise'));
  if (!held) return newCard(characterId, 'recognise', now, form);
  return edited(held, { deleted: false, form: form ?? held.form }, now);
}

/** Puts characters in a pack, and gives each its recognise card. */
export function addToPack(
  { cards, memberships }: Snapshot,
  packId: string,
  characters: readonly SavedCharacter[],
  now: number,
): StudyRecord[] {
  const distinct = new Map(characters.map((character) => [character.characterId, character]));
  return [...distinct.values()].flatMap((character, position) => {
    const { characterId } = character;
    const id = membershipId(packId, characterId);
    const held = memberships.get(id);
    // A millisecond apart, so that the pack keeps this order on every device.
    const updatedAt = editedAt(held, now - distinct.size + 1 + position);
    const added: Membership = { type: 'membership', id, packId, characterId, updatedAt, deleted: false };
    const card = hasCardFor(cards, character) ? [] : [savedCard(cards, character, now)];
    return held?.deleted === false ? card : [...card, added];
  });
}

/** Takes characters out of a pack, and drops the cards of those that no other pack holds, level packs included. */
export function removeFromPack(
  snapshot: Snapshot,
  packId: string,
  characterIds: readonly string[],
  isTaught: IsTaught,
  now: number,
): StudyRecord[] {
  const elsewhere = savedMemberships(snapshot).filter((membership) => membership.packId !== packId);
  const savedElsewhere = new Set(elsewhere.map(({ characterId }) => characterId));
  return characterIds.flatMap((characterId) => {
    const membership = snapshot.memberships.get(membershipId(packId, characterId));
    if (!membership || membership.deleted) return [];
    const keepsCards = isTaught(characterId) || savedElsewhere.has(characterId);
    const cards = keepsCards ? [] : MODES.flatMap((mode) => snapshot.cards.get(cardId(characterId, mode)) ?? []);
    return [membership, ...cards].filter(({ deleted }) => !deleted).map((item) => edited(item, { deleted: true }, now));
  });
}

export function deletePack(snapshot: Snapshot, packId: string, isTaught: IsTaught, now: number): StudyRecord[] {
  const pack = snapshot.packs.get(packId);
  if (!pack || pack.deleted) return [];
  const characterIds = savedByPack(snapshot).get(packId) ?? [];
  return [...removeFromPack(snapshot, packId, characterIds, isTaught, now), edited(pack, { deleted: true }, now)];
}
