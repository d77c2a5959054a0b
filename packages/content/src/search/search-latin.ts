import type { Dictionary } from '../dictionary';
import { SYLLABLES } from '../pinyin';
import { ranksSpelled } from './by-characters';
import { byEnglish, type EnglishFindings } from './by-english';
import { byInitials, byPinyin, byPinyinSentence } from './by-pinyin';
import { byEnglishTypo, byPinyinTypo } from './by-typo';
import { isEveryday, type Found, type Plan } from './found';
import type { LatinQuery } from './query';

/** A match that is commoner than this is taken at its word, with no search for a typo. */
const TRUSTED_RANK = 5000;
/** A correction must be this many times likelier than what was really found, and than the other language's. */
const CORRECTION_MARGIN = { overMatch: 2, betweenLanguages: 8 };
/** Up to this length, a text is more likely a beginning than a rare word. */
const BEGINNING_LETTERS = 2;

const isExact = (found: Found) => found.exactCount > 0;

/** 2 for an everyday word matched in full, 1 for a rare one or part of an everyday one, 0 for part of a rare one. */
const strengthOf = (found: Found) => Number(isExact(found)) + Number(isEveryday(found.ranks[0]));

/** Orders the ways of reading a text by strength, then by exactness, then by how common their best word is. */
function likeliestFirst(readings: readonly Found[], query: LatinQuery, english: EnglishFindings | null): Found[] {
  const isBeginning = query.text.length <= BEGINNING_LETTERS;
  // That "name" and "like" also split into syllables is chance, whereas every syllable is a word.
  const isPlainEnglish = english?.isBaseForm && !SYLLABLES.has(query.pinyin?.letters ?? '');
  const keysOf = (found: Found) => [
    -strengthOf(found),
    isBeginning ? 0 : -Number(isExact(found)),
    Number(found.kind === 'initials'),
    -Number(found.kind === 'english' && isExact(found) && Boolean(isPlainEnglish)),
    found.ranks[0],
  ];
  return readings
    .map((found) => ({ found, keys: keysOf(found) }))
    .sort((a, b) => a.keys.map((key, at) => key - b.keys[at]).find(Boolean) ?? 0)
    .map(({ found }) => found);
}

/** Leaves out a reading that only repeats the best one, or is mere noise beside it. */
function isWorthShowing(other: Found, best: Found): boolean {
  // "Beijing" and "baozi" are the same word in both languages.
  if (other.ranks[0] === best.ranks[0]) return false;
  return (
    !isExact(best) || isExact(other) || (strengthOf(other) > 0 && (other.kind === 'pinyin' || strengthOf(best) < 2))
  );
}

async function corrections(dictionary: Dictionary, { pinyin, english }: LatinQuery, bestRank: number) {
  const all = await Promise.all([
    pinyin && byPinyinTypo(dictionary, pinyin.letters),
    english && byEnglishTypo(dictionary, english.words.join(' ')),
  ]);
  const likely = all
    .filter((correction) => correction !== null)
    .filter(({ found }) => found.ranks[0] * CORRECTION_MARGIN.overMatch < bestRank)
    .sort((a, b) => a.cost - b.cost);
  return likely
    .filter(({ cost }) => cost <= likely[0].cost * CORRECTION_MARGIN.betweenLanguages)
    .map(({ found }) => found);
}

/** Text without characters is tried as pinyin, English and initials at once. Only a poor result is corrected. */
export async function planLatin(dictionary: Dictionary, query: LatinQuery, limit: number): Promise<Plan> {
  const [pinyin, english, initials, spelled] = await Promise.all([
    query.pinyin && byPinyin(dictionary, query.pinyin, limit),
    query.english && byEnglish(dictionary, query.english, limit),
    query.pinyin && byInitials(dictionary, query.pinyin),
    // Some words are written with digits: 88, 996, 3Q.
    query.pinyin ? [] : ranksSpelled(dictionary, query.text),
  ]);
  const literal: Found = { kind: 'characters', ranks: spelled, exactCount: spelled.length };
  const readings = [pinyin, english?.found, initials, literal].flatMap((found) => (found?.ranks.length ? [found] : []));
  const [best, ...others] = likeliestFirst(readings, query, english);
  const shown = others.filter((other) => isWorthShowing(other, best));
  const isRival = (other: Found) => (isExact(other) && isExact(best)) || strengthOf(other) >= strengthOf(best);
  const rivals = readings.length ? [best, ...shown.filter(isRival)] : [];
  const afterwards = shown.filter((other) => !isRival(other));

  const bestRank = Math.min(...readings.flatMap(({ ranks }) => ranks.slice(0, 2)));
  if (bestRank <= TRUSTED_RANK || (english && isExact(english.found))) return { rivals, afterwards };

  const isWord = readings.some(isExact);
  const [corrected, sentence] = await Promise.all([
    corrections(dictionary, query, bestRank),
    query.pinyin && !isWord ? byPinyinSentence(dictionary, query.pinyin) : null,
  ]);
  const wordByWord = sentence?.ranks.length ? sentence : isWord ? null : english?.wordByWord;
  return { rivals: [...rivals, ...corrected, ...(wordByWord ? [wordByWord] : [])], afterwards };
}
