import { lookUpCharacter, type Gloss, type LookUp, type Passage } from '@mandarin/content/passages';
import type { Spelling } from '@mandarin/content/text';
import { sentenceAround } from './sentence';
import type { Place } from './types';

export const lookUpPlace = ({ titleTokens, tokens, meanings }: Passage, { token, offset }: Place): LookUp | null =>
  lookUpCharacter(titleTokens[token] ?? tokens[token - titleTokens.length], offset, meanings);

/** The tapped places travel in the rating's address, so that a reload keeps them. */
export const encodePlaces = (places: readonly Place[]): string =>
  [...new Set(places.map(({ token, offset }) => `${token}.${offset}`))].join('-');

/** A title is no sentence. */
export const sentenceAt = ({ titleTokens, tokens }: Passage, { token }: Place): Spelling | undefined =>
  token < titleTokens.length ? undefined : sentenceAround(tokens, token - titleTokens.length);

export interface TappedItem {
  gloss: Gloss;
  /** The word that a tapped character was part of. */
  isWord: boolean;
  sentence?: Spelling;
}

/** The 西 of 东西 has lost its tone, and is still the 西 of 西方. */
function isSameItem(a: Gloss, b: Gloss): boolean {
  const [one, other] = [a.pinyin ?? '', b.pinyin ?? ''];
  const isReadAlike = one === other || (one.slice(0, -1) === other.slice(0, -1) && `${one}${other}`.includes('5'));
  return a.simplified === b.simplified && a.traditional === b.traditional && isReadAlike;
}

/** Each form and reading that was tapped, once, followed by its word. What the passage has no character for is ignored. */
export function tappedItems(passage: Passage, encodedPlaces: string): TappedItem[] {
  const items: TappedItem[] = [];
  for (const [, token, offset] of encodedPlaces.matchAll(/(\d+)\.(\d+)/g)) {
    const place = { token: Number(token), offset: Number(offset) };
    const lookUp = lookUpPlace(passage, place);
    for (const gloss of [lookUp?.character, lookUp?.word]) {
      if (!gloss || items.some((item) => isSameItem(item.gloss, gloss))) continue;
      items.push({ gloss, isWord: gloss === lookUp?.word, sentence: sentenceAt(passage, place) });
    }
  }
  return items;
}
