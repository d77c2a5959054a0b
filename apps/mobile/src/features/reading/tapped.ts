import { lookUpCharacter, type Gloss, type LookUp, type Passage } from '@mandarin/content/passages';
import type { Place } from './types';

export const lookUpPlace = ({ titleTokens, tokens, meanings }: Passage, { token, offset }: Place): LookUp | null =>
  lookUpCharacter(titleTokens[token] ?? tokens[token - titleTokens.length], offset, meanings);

/** The tapped places travel in the rating's address, so that a reload keeps them. */
export const encodePlaces = (places: readonly Place[]): string =>
  [...new Set(places.map(({ token, offset }) => `${token}.${offset}`))].join('-');

/** Each tapped character once, as it was first tapped. What the passage has no character for is ignored. */
export function tappedCharacters(passage: Passage, encodedPlaces: string): Gloss[] {
  const characters = new Map<string, Gloss>();
  for (const [, token, offset] of encodedPlaces.matchAll(/(\d+)\.(\d+)/g)) {
    const character = lookUpPlace(passage, { token: Number(token), offset: Number(offset) })?.character;
    if (character && !characters.has(character.simplified)) characters.set(character.simplified, character);
  }
  return [...characters.values()];
}
