import { pinyinLetters, zhuyinToPinyin } from '../pinyin';
import { cleanText, hanGlyphs } from '../text';
import { askedFor, englishPhrase, type EnglishPhrase } from './english-words';
import { typedPinyin, type TypedPinyin } from './reading-key';

/** In code points. */
export const MAX_QUERY_LENGTH = 500;

export const isTooLong = (text: string): boolean =>
  text.length > 2 * MAX_QUERY_LENGTH || [...text].length > MAX_QUERY_LENGTH;

/** No headword has more characters, syllables or pattern pieces than this. */
export const LONGEST_WORD = 24;

export type PatternPiece =
  | { kind: 'glyphs'; text: string }
  | { kind: 'pinyin'; pinyin: TypedPinyin }
  | { kind: 'any-one' }
  | { kind: 'any-run' };

export interface ChineseQuery {
  kind: 'chinese';
  /** With its punctuation, which a sentence is split by. */
  text: string;
  /** Set when the text also has wildcards or pinyin. */
  pattern: PatternPiece[] | null;
}

export interface LatinQuery {
  kind: 'latin';
  text: string;
  /** Set when the text has wildcards. */
  pattern: PatternPiece[] | null;
  pinyin: TypedPinyin | null;
  english: EnglishPhrase | null;
  /** It has tones, ü or a syllable's apostrophe. So have "mp3" and "café", but those spell no Chinese word. */
  looksLikePinyin: boolean;
}

export type Query = { kind: 'blank' } | { kind: 'too-long' } | ChineseQuery | LatinQuery;

const ZHUYIN = /[ㄅ-ㄩ]/;
const PIECE = /\*+|\?|\p{Script=Han}+|[\p{Script=Latin}\d][\p{Script=Latin}\d\p{M}\s:'’-]*/gu;
// A colon stays, for "nu:".
const STRAY_SIGNS = /[^\p{L}\p{N}\p{M}:]+|(?<!u):/giu;

/** Passports spell lü and nü as lyu and nyu. */
const PASSPORT_U = /(?<![a-z\P{ASCII}])([ln])yu/giu;

export function parsePinyin(text: string): TypedPinyin | null {
  const letters = pinyinLetters(text.replace(STRAY_SIGNS, ' ').replace(PASSPORT_U, '$1v').trim());
  return letters?.length ? typedPinyin(letters) : null;
}

function parsePiece(text: string): PatternPiece | null {
  if (text.startsWith('*')) return { kind: 'any-run' };
  if (text === '?') return { kind: 'any-one' };
  if (hanGlyphs(text).length) return { kind: 'glyphs', text };
  const pinyin = parsePinyin(text);
  return pinyin && { kind: 'pinyin', pinyin };
}

function parsePattern(text: string): PatternPiece[] | null {
  const pieces = (text.match(PIECE) ?? []).map(parsePiece);
  const isPattern = pieces.length <= LONGEST_WORD && pieces.some((piece) => piece?.kind !== 'glyphs');
  return isPattern && pieces.every((piece) => piece !== null) ? pieces : null;
}

function parseLatin(text: string, isZhuyin: boolean): LatinQuery {
  // The question mark of "how much?" is punctuation, and "tele*" is just unfinished.
  const hasWildcard = /[*?]/.test(text.replace(/(?<=[^*?])(\*+|\?+)\W*$/, ''));
  const pattern = hasWildcard ? parsePattern(text) : null;
  const pinyin = parsePinyin(text);
  const english = englishPhrase(text.includes(' ') ? askedFor(text) : text);
  // Any other lone letter is the start of some pinyin, whatever "rock 'n' roll" may hold.
  const isEnglish = !isZhuyin && english.words.length > 0 && !/^[b-hj-z]$/i.test(text);
  const looksLikePinyin = pinyin !== null && (pinyin.hasTones || /ü|u:|['’][aeo]/i.test(text));
  return { kind: 'latin', text, pattern, pinyin, english: isEnglish ? english : null, looksLikePinyin };
}

/** A zhuyin keyboard's short way, ㄓㄍ for 中国. Signs that are all whole syllables, as ㄓㄕ for 知识, are taken as those. */
const FIRST_SOUNDS = /^(?=.*[ㄅ-ㄒ])[ㄅ-ㄙ]{2,}$/;

function fromZhuyin(typed: string): string {
  // Zhuyin that was copied from the app has unseen joiners.
  const pinyin = zhuyinToPinyin(typed.replace(/\p{Cf}/gu, ''));
  return FIRST_SOUNDS.test(typed.trim()) ? pinyin.replaceAll('i', '') : pinyin;
}

/** Decides what a text can mean, without the dictionary. */
export function parseQuery(typed: string): Query {
  if (isTooLong(typed)) return { kind: 'too-long' };
  const isZhuyin = ZHUYIN.test(typed);
  // Zhuyin comes first, because cleaning takes its tone signs apart.
  const text = cleanText(isZhuyin ? fromZhuyin(typed) : typed);
  if (!text) return { kind: 'blank' };
  return hanGlyphs(text).length ? { kind: 'chinese', text, pattern: parsePattern(text) } : parseLatin(text, isZhuyin);
}
