import { entriesByRank, spellingKey, type Dictionary } from '../dictionary';
import { ranksSpelled } from './by-characters';
import type { Found } from './found';
import { parsePinyin } from './query';
import { readingKey } from './reading-key';

/** The word, perhaps its other spelling, and then its pinyin or English, as word lists and flashcard files give them. */
const GLOSS_AFTER =
  /^(\p{Script=Han}+)(?:( ?[ ([,;|/] ?)([\p{Script=Han}-]*\p{Script=Han}-*|-+(?=\]))[)\]]?)?(?:[ ([:=,;|/-](\P{Script=Han}*))?$/u;
const GLOSS_BEFORE = /^(\P{Script=Han}+)[ ,;:=|(-](\p{Script=Han}+)\)?$/u;
const LONGEST_READING = 8;
const FIELD_END = /[,;:=|/()[\]]| - /;

export interface GlossedWord {
  word: string;
  /** Its entries, in the reading that the text gives. */
  found: Found;
  /** The text also gives its pinyin or its other spelling, and so can be nothing else. */
  isSure: boolean;
}

/** The word in a text that also glosses it: "好 hǎo", "银行 (bank)", "上午,shàng wǔ,morning", "学习[學習]". */
export async function glossedWord(dictionary: Dictionary, text: string): Promise<GlossedWord | null> {
  const [, glossBefore = '', last] = GLOSS_BEFORE.exec(text) ?? [];
  const [, word = last, between = '', twin = '', gloss = glossBefore] = GLOSS_AFTER.exec(text) ?? [];
  if (!word) return null;
  const keyOf = (spelling: string) => spellingKey(spelling, dictionary.simplifiedGlyphs);
  // Some lists write a dash for each character that both scripts share.
  const other = [...twin].map((glyph, at) => (glyph === '-' ? [...word][at] : glyph)).join('');
  const hasGloss = /\p{L}/u.test(gloss);
  // 好 好 alone is the word 好好.
  const isTwin = keyOf(other) === keyOf(word) && (other !== word || hasGloss || /[([]/.test(between));
  if (twin ? !isTwin : !hasGloss) return null;

  const entries = [...(await entriesByRank(dictionary, await ranksSpelled(dictionary, word)))];
  // A tab was cleaned to a space, so the pinyin may also be just the first words of a field.
  const readings = gloss
    .split(FIELD_END)
    .flatMap((field) =>
      field
        .trim()
        .split(' ', LONGEST_READING)
        .map((_, at, words) => words.slice(0, at + 1).join(' ')),
    )
    .flatMap((field) => parsePinyin(field) ?? []);
  const fit = (pinyin: string) => {
    const { letters, shape } = readingKey(pinyin);
    const spelled = readings.filter((typed) => typed.letters === letters);
    const isToned = spelled.some(({ shapeGlobs }) => new RegExp(shapeGlobs.join('').replaceAll('?', '.')).test(shape));
    return Number(spelled.length > 0) + Number(isToned);
  };
  const fitting = entries.map(([rank, { pinyin }]) => ({ rank, fit: fit(pinyin) })).sort((a, b) => b.fit - a.fit);
  const found: Found = { kind: 'characters', ranks: fitting.map(({ rank }) => rank), exactCount: fitting.length };
  return { word, found, isSure: isTwin || fitting.some((one) => one.fit > 0) };
}
