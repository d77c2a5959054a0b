import type { Spelling } from '../text';
import type { Passage } from './passage';

/** The tokens from `start` up to, but not including, `end`. */
export interface TokenSpan {
  start: number;
  end: number;
}

/** As much of a text as is annotated, drawn and spoken at once. */
export interface Section extends Pick<
  Passage,
  'titleTokens' | 'tokens' | 'translations' | 'meanings' | 'englishTitle'
> {
  paragraphs: readonly TokenSpan[];
}

/** What the Reader shows: a passage, which is one section, or a text of the learner's own. */
export interface ReadableText {
  /** Ratings refer to it. */
  id: string;
  title: Spelling;
  characterCount: number;
  /** The length of each section, by which the Reader leaves room for those that it has not drawn. */
  sectionLengths: readonly number[];
  /** The sections that need no reading, from the first. */
  atHand: readonly Section[];
  readSection(index: number): Promise<Section>;
}

export function readablePassage(passage: Passage): ReadableText {
  const { id, title, characterCount, tokens, translations, isDialogue } = passage;
  const section = { ...passage, paragraphs: isDialogue ? translations : [{ start: 0, end: tokens.length }] };
  return {
    id,
    title,
    characterCount,
    sectionLengths: [characterCount],
    atHand: [section],
    readSection: async () => section,
  };
}
