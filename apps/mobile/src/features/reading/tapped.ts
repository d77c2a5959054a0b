import { lookUpCharacter, type Gloss, type LookUp, type ReadableText, type Section } from '@mandarin/content/passages';
import type { Spelling } from '@mandarin/content/text';
import { sentenceAround } from './sentence';
import type { TextPlace } from './types';

export const lookUpPlace = ({ titleTokens, tokens, meanings }: Section, { token, offset }: TextPlace): LookUp | null =>
  lookUpCharacter(titleTokens[token] ?? tokens[token - titleTokens.length], offset, meanings);

/** As it is stored, and as it travels in the rating's address. The first section goes without saying. */
export const encodePlace = ({ section, token, offset }: TextPlace): string =>
  `${section > 0 ? `${section}.` : ''}${token}.${offset}`;

/** A title is no sentence. */
export const sentenceAt = ({ titleTokens, tokens }: Section, { token }: TextPlace): Spelling | undefined =>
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

/** Each form and reading that was tapped, once, followed by its word. What the text has no character for is ignored. */
export async function tappedItems(
  text: Pick<ReadableText, 'readSection'>,
  encodedPlaces: string,
): Promise<TappedItem[]> {
  const items: TappedItem[] = [];
  const sections = new Map<number, Section>();
  for (const [, index = '0', token, offset] of encodedPlaces.matchAll(/(?:(\d+)\.)?(\d+)\.(\d+)/g)) {
    const place = { section: Number(index), token: Number(token), offset: Number(offset) };
    const section = sections.get(place.section) ?? (await text.readSection(place.section));
    sections.set(place.section, section);
    const lookUp = lookUpPlace(section, place);
    for (const gloss of [lookUp?.character, lookUp?.word]) {
      if (!gloss || items.some((item) => isSameItem(item.gloss, gloss))) continue;
      items.push({ gloss, isWord: gloss === lookUp?.word, sentence: sentenceAt(section, place) });
    }
  }
  return items;
}
