/* The pack's English quotes readings as printed pinyin. These find them again, to be written in another notation. */
import { markedPinyin, numberedPinyin } from '../pinyin';
import { zhuyinInitial, zhuyinWord } from './zhuyin';

const WORD = String.raw`[\p{Script=Latin}\p{M}]+(?:['’][\p{Script=Latin}\p{M}]+)*`;
export const LATIN_WORD = new RegExp(WORD, 'gu');
const TONE_MARK = /[\u0300\u0301\u0304\u030c]/;
/** Neutral syllables that are quoted alone, and are no English word. */
const PARTICLE = /^(ba|da|de|ge|guo|la|le|ma|na|ne|ya|zhe|zi)$/;
/** How the explanations of characters name a change of first sound. */
const SHIFT = /\b(?:[zcs]h|[a-z])(?= shifted to )|(?<= shifted to )(?:[zcs]h|[b-z])\b/g;
/** "环保 (huánbǎo)" and "also pr. yuán". A card's prompt may have blanked the character. */
const IN_A_SENSE = new RegExp(
  String.raw`(?<=[\p{Script=Han}＿][A-Z\d]* \()[^()]+(?=\))|(?<=(?<!Tai-lo )pr\. |pronounced )${WORD}(?:(?:, | or )${WORD})*`,
  'gu',
);

/** The numbered pinyin of a word that is spelt exactly as pinyin is, which "café" and "loan" are not. */
export function readPrinted(word: string): string | null {
  const numbered = numberedPinyin(word);
  return numbered && markedPinyin(numbered) === word.replaceAll("'", '’') ? numbered : null;
}

const respellWords = (text: string): string =>
  text.replace(LATIN_WORD, (word) => {
    const numbered = (TONE_MARK.test(word.normalize('NFD')) || PARTICLE.test(word)) && readPrinted(word);
    return numbered ? zhuyinWord(numbered) : word;
  });

/** For the app's own notes and explanations, where any word with a tone mark is a reading. */
export const proseInZhuyin = (text: string): string => respellWords(text).replace(SHIFT, zhuyinInitial);

/** A dictionary also has "résumé" and "Ōsaka", so only the places where it gives readings are respelt. */
export const senseInZhuyin = (sense: string): string =>
  sense.replace(IN_A_SENSE, (quoted) => (quoted === 'a' ? zhuyinWord('a5') : respellWords(quoted)));
