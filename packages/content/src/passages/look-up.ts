import { charactersOf, meaningInWord, type GlossedToken, type Meanings, type Reading } from '../senses';
import { isHan } from '../text';

export interface Gloss extends Reading {
  meaning: string | null;
}

/** A character as it is read in its word, and that word when it is longer. */
export interface LookUp {
  character: Gloss;
  word: GlossedToken | null;
}

/** Null when there is no Chinese character at that place. */
export function lookUpCharacter(token: GlossedToken | undefined, offset: number, meanings: Meanings): LookUp | null {
  const characters = token ? charactersOf(token) : [];
  const character = characters[offset];
  if (!token || !character || !isHan(character.simplified)) return null;
  return characters.length > 1
    ? { character: { ...character, meaning: meaningInWord(character, token.meaning, meanings) }, word: token }
    : { character: { ...character, meaning: token.meaning }, word: null };
}
