import type { Entry } from '@mandarin/content/dictionary';
import type { Phrase } from '@mandarin/content/phrases';
import { isTelling, stemsOf, type EnglishForms } from '@mandarin/content/search';
import { isSingleGlyph } from '../entries/draft';
import { isMeasureWord } from './written-usage';

/** English has no word for these inside a phrase. */
const UNTRANSLATED = ['的', '地', '了', '很'];

/**
 * Whether the dictionary agrees with a mined pair, word for word. Counting alone also pairs "nobody knows" with 人知道,
 * which only ever follows 没.
 */
export function isBorneOut(
  { tokens, english }: Phrase,
  entries: ReadonlyMap<string, Entry>,
  forms: EnglishForms,
): boolean {
  const words = tokens.flatMap(({ entryId }) => entries.get(entryId ?? '') ?? []);
  const stems = stemsOf(english, forms);
  const senses = words.map((word) => stemsOf(word.senses.join(' ').replace(/\([^)]*\)/g, ''), forms));
  const isSaid = (word: Entry, at: number) =>
    senses[at].some((stem) => stems.includes(stem) && isTelling(stem)) ||
    (at > 0 && at < words.length - 1 && (UNTRANSLATED.includes(word.simplified) || isMeasureWord(word)));
  // A measure word at either end has lost its number or its noun: 杯水, 喜欢这首.
  const edges = [words[0], words[words.length - 1]];
  if (words.length === 1 ? isSingleGlyph(words[0]) : edges.some(({ wordClasses }) => wordClasses[0] === 'q'))
    return false;
  return words.every(isSaid) && stems.filter(isTelling).every((stem) => senses.some((own) => own.includes(stem)));
}
