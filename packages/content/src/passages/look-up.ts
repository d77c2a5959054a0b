import { isHan, type Spelling, type Token } from '../text';

/** Short meanings by `meaningKey`. They travel with the passages, so that a tap never waits for the dictionary. */
export type Meanings = ReadonlyMap<string, string>;

export interface Gloss extends Spelling {
  /** Numbered pinyin. */
  pinyin: string | null;
  meaning: string | null;
}

/** A character as it is read in its word, and that word when it is longer. */
export interface LookUp {
  character: Gloss;
  word: (Gloss & { entryId: string | null }) | null;
}

type Reading = Omit<Gloss, 'meaning'>;

/** The traditional form and the reading together tell senses apart: 發 fā from 髮 fà, and 行 háng from 行 xíng. */
export const meaningKey = ({ traditional, pinyin }: Reading): string => `${traditional} ${pinyin}`;

/** Each code point of a token, in both scripts and with its syllable. */
export function charactersOf(token: Token): Reading[] {
  const traditional = [...token.traditional];
  // A capital marks the word as a name. It says nothing of one character in it, unless that is the whole name.
  const syllables = (traditional.length > 1 ? token.pinyin?.toLowerCase() : token.pinyin)?.split(' ');
  return [...token.simplified].map((simplified, offset) => ({
    simplified,
    traditional: traditional[offset] ?? simplified,
    pinyin: syllables?.[offset] ?? null,
  }));
}

/** Null when there is no Chinese character at that place. */
export function lookUpCharacter(token: Token | undefined, offset: number, meanings: Meanings): LookUp | null {
  const characters = token ? charactersOf(token) : [];
  const character = characters[offset];
  if (!token || !character || !isHan(character.simplified)) return null;
  const glossed = <Text extends Reading>(text: Text) => ({ ...text, meaning: meanings.get(meaningKey(text)) ?? null });
  return { character: glossed(character), word: characters.length > 1 ? glossed(token) : null };
}

/** Every key that `lookUpCharacter` may ask for in these tokens. */
export const meaningKeys = (tokens: readonly Token[]): string[] => [
  ...new Set(tokens.flatMap((token) => (token.pinyin ? [token, ...charactersOf(token)].map(meaningKey) : []))),
];
