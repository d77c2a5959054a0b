import { EVERYDAY_RANK, isEveryday } from '../dictionary';
import { SYLLABLES } from '../pinyin';
import { ranksSpelled } from './by-characters';
import { byEnglish, type EnglishFindings } from './by-english';
import { byInitials, byPinyin } from './by-pinyin';
import { hasRows, isExact, type Found, type Scope } from './found';
import type { LatinQuery } from './query';

/** The ways to read a text without characters as one word. */
export interface Readings {
  query: LatinQuery;
  /** The likeliest first. */
  all: Found[];
  /** Those that may each be what was meant. */
  rivals: Found[];
  /** Those that are worth showing below them. */
  lesser: Found[];
  /** Null where the text is surely pinyin. */
  english: EnglishFindings | null;
}

/** A rarer match of English may be chance. */
export const TRUSTED_ENGLISH_RANK = 30_000;
export const GLANCED_ROWS = 5;
/** Up to this length, a text is more likely a beginning than a rare word. */
const BEGINNING_LETTERS = 2;
const BORROWED_WORD_MARGIN = 3;

const isSyllable = ({ pinyin }: LatinQuery) => SYLLABLES.has(pinyin?.letters ?? '');

/** The rank of its best word. A written sense that no single word translates is as good as an everyday one. */
export const bestRankOf = (found: Found): number =>
  found.hits?.length ? Math.min(EVERYDAY_RANK, found.ranks[0] ?? Infinity) : found.ranks[0];

/** Some rare definition spells out nearly every syllable, which should not cut short that syllable's own words. */
const isObscureEnglish = (found: Found, query: LatinQuery) =>
  found.kind === 'english' && isSyllable(query) && bestRankOf(found) > TRUSTED_ENGLISH_RANK;

/** 2 for an everyday word matched in full, 1 for a rare one or part of an everyday one, 0 for part of a rare one. */
const strengthOf = (found: Found) => Number(isExact(found)) + Number(isEveryday(bestRankOf(found)));

/** Orders the ways of reading a text by strength, then by exactness, then by how common their best word is. */
function likeliestFirst(readings: readonly Found[], query: LatinQuery, english: EnglishFindings | null): Found[] {
  const isBeginning = query.text.length <= BEGINNING_LETTERS;
  // That "name" and "like" also split into syllables is chance, whereas every syllable is a word.
  const isPlainEnglish = english?.isBaseForm && !isSyllable(query);
  const keysOf = (found: Found) => [
    -strengthOf(found),
    isBeginning ? 0 : -Number(isExact(found)),
    Number(found.kind === 'initials'),
    -Number(found.kind === 'english' && isExact(found) && Boolean(isPlainEnglish)),
    bestRankOf(found),
  ];
  return readings
    .map((found) => ({ found, keys: keysOf(found) }))
    .sort((a, b) => a.keys.map((key, at) => key - b.keys[at]).find(Boolean) ?? 0)
    .map(({ found }) => found);
}

/** The pinyin reading, where it is the only one that makes sense. */
function onlyPinyin(query: LatinQuery, pinyin: Found | null, english: Found | undefined): Found | null {
  if (!pinyin?.ranks.length) return null;
  // "Beijing" and "baozi" are English only in that a definition spells out the word's own pinyin.
  const translations = english?.ranks.slice(0, isSyllable(query) ? 1 : GLANCED_ROWS);
  const borrowed = translations?.find((rank) => pinyin.ranks.includes(rank));
  if (borrowed === undefined || !isExact(pinyin)) return null;
  // Being known in English is enough to put 上海 before 伤害, but not 燕京 before 眼睛.
  const leads = english?.exactCount && !isSyllable(query) && borrowed < pinyin.ranks[0] * BORROWED_WORD_MARGIN;
  return leads ? { ...pinyin, ranks: [borrowed, ...pinyin.ranks] } : pinyin;
}

/** Leaves out a reading that only repeats the best one, or is mere noise beside it. */
function isWorthShowing(other: Found, best: Found): boolean {
  if (other.ranks[0] === best.ranks[0]) return false;
  return (
    !isExact(best) || isExact(other) || (strengthOf(other) > 0 && (other.kind === 'pinyin' || strengthOf(best) < 2))
  );
}

/** Tries the text as pinyin, English and initials at once. */
export async function readingsOf(scope: Scope, query: LatinQuery): Promise<Readings> {
  const { dictionary, limit } = scope;
  const asPinyin = query.pinyin && byPinyin(dictionary, query.pinyin, limit, scope.region);
  // Other texts need not wait for that answer, which saves a trip to SQLite's thread.
  const isSurelyPinyin = query.looksLikePinyin && hasRows(await asPinyin);
  const [pinyin, english, initials, spelled] = await Promise.all([
    asPinyin,
    query.english && !isSurelyPinyin ? byEnglish(dictionary, query.english, limit) : null,
    query.pinyin && byInitials(dictionary, query.pinyin),
    // Some words are written with digits and letters: 3Q, yyds.
    ranksSpelled(dictionary, query.text),
  ]);
  const literal: Found = { kind: 'characters', ranks: spelled, exactCount: spelled.length };
  const sole = isSurelyPinyin ? pinyin : onlyPinyin(query, pinyin, english?.found);
  const all = likeliestFirst(
    (sole ? [sole, literal] : [literal, pinyin, english?.found, initials]).filter(hasRows),
    query,
    english,
  );
  const [best] = all;
  const shown = all.filter((found) => found === best || isWorthShowing(found, best));
  const isRival = (found: Found) =>
    found === best ||
    (isExact(found) && isExact(best) && !isObscureEnglish(found, query)) ||
    (found.kind !== 'initials' && strengthOf(found) >= strengthOf(best));
  return { query, all, rivals: shown.filter(isRival), lesser: shown.filter((found) => !isRival(found)), english };
}
