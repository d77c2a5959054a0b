import { isEveryday, type Dictionary } from '../dictionary';
import { SYLLABLES } from '../pinyin';
import { bySpelledNumber, ranksSpelled } from './by-characters';
import { byEnglish, type EnglishFindings } from './by-english';
import { byPattern } from './by-pattern';
import { byPhrasebook } from './by-phrasebook';
import { byInitials, byPinyin, byPinyinSentence } from './by-pinyin';
import { byPinyinAndEnglish } from './by-pinyin-and-english';
import { byEnglishTypo, byPinyinTypo } from './by-typo';
import { numberInChinese } from './figures';
import type { Found, Plan } from './found';
import type { LatinQuery } from './query';

/** A match that is commoner than this is taken at its word, with no search for a typo. */
const TRUSTED_RANK = { english: 30_000, other: 5000 };
/** A slip in a text this long would hardly spell another word. */
const TRUSTED_LENGTH = 11;
/** The most that a correction may cost, to be shown beside a rare English word or ahead of a split into words. */
const LIKELY_COST = { overEnglishWord: 8000, overSplit: 10_000 };
/** A correction in one language hides one in the other that is this many times less likely. */
const LANGUAGE_MARGIN = 8;
/** Up to this length, a text is more likely a beginning than a rare word. */
const BEGINNING_LETTERS = 2;

/** The words up to this rank make up most sentences. */
const PLAIN_WORD_RANK = 300;
const BORROWED_WORD_MARGIN = 3;
const GLANCED_ROWS = 5;

const isSyllable = ({ pinyin }: LatinQuery) => SYLLABLES.has(pinyin?.letters ?? '');
const hasOnlyPlainWords = ({ ranks }: Found) => ranks.every((rank) => rank <= PLAIN_WORD_RANK);
const isExact = (found: Found) => found.exactCount > 0;

/** Some rare definition spells out nearly every syllable, which should not cut short that syllable's own words. */
const isObscureEnglish = (found: Found, query: LatinQuery) =>
  found.kind === 'english' && isSyllable(query) && found.ranks[0] > TRUSTED_RANK.english;

/** 2 for an everyday word matched in full, 1 for a rare one or part of an everyday one, 0 for part of a rare one. */
const strengthOf = (found: Found) => Number(isExact(found)) + Number(isEveryday(found.ranks[0]));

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
    found.ranks[0],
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

async function corrections(dictionary: Dictionary, query: LatinQuery, mostCost: number) {
  const { pinyin, english } = query;
  const all = await Promise.all([
    pinyin && byPinyinTypo(dictionary, pinyin.letters),
    english && !query.looksLikePinyin ? byEnglishTypo(dictionary, english.words.join(' ')) : null,
  ]);
  const likely = all
    .filter((correction) => correction !== null)
    .filter(({ cost }) => cost < mostCost)
    .sort((a, b) => a.cost - b.cost);
  return likely.filter(({ cost }) => cost <= likely[0].cost * LANGUAGE_MARGIN);
}

/** What else a text that found little may mean: a word with a mistake in it, or several words. */
async function guesses(dictionary: Dictionary, query: LatinQuery, readings: readonly Found[], wordByWord?: Found) {
  const bestRank = Math.min(...readings.flatMap(({ ranks }) => ranks.slice(0, GLANCED_ROWS)));
  const exact = readings.find(isExact);
  // A learner who types a real English word nearly always means it, though not with "calender".
  const isEnglishWord = exact?.kind === 'english';
  if (bestRank <= (isEnglishWord ? TRUSTED_RANK.english : TRUSTED_RANK.other)) return [];
  if (exact && query.text.length >= TRUSTED_LENGTH) return [];

  const [corrected, sentence] = await Promise.all([
    corrections(dictionary, query, isEnglishWord ? LIKELY_COST.overEnglishWord : bestRank),
    query.pinyin && (!exact || query.text.includes(' ')) ? byPinyinSentence(dictionary, query.pinyin) : null,
  ]);
  const split =
    sentence?.ranks.length && (!exact || hasOnlyPlainWords(sentence)) ? sentence : exact ? undefined : wordByWord;
  // "zongguo" is more likely 中国 than 总 and 过, but "henhao" is 很 and 好 before it is 封号.
  const likely = corrected.filter(({ cost }) => !split?.ranks.length || cost <= LIKELY_COST.overSplit);
  return [...likely.map(({ found }) => found), ...(split ? [split] : [])];
}

/** A number in figures, after the slang word that it may also be: 88, 996. */
async function planNumber(dictionary: Dictionary, figures: string, chinese: string, limit: number): Promise<Plan> {
  const [slang, said] = await Promise.all([
    ranksSpelled(dictionary, figures),
    bySpelledNumber(dictionary, chinese, limit),
  ]);
  if (said.kind === 'characters') return { rivals: [{ ...said, ranks: [...slang, ...said.ranks] }] };
  return { rivals: [{ kind: 'characters', ranks: slang, exactCount: slang.length }, said] };
}

/** Very common words, typed apart, are likelier than a rare word that they spell or begin: "wo de", "qu guo". */
const isPlainSplit = (found: Found, best: Found | undefined, query: LatinQuery) =>
  query.text.includes(' ') &&
  best !== undefined &&
  !isEveryday(best.ranks[0]) &&
  (found.kind === 'english-sentence'
    ? !isExact(best) && best.kind === 'english'
    : found.kind === 'pinyin-sentence' && hasOnlyPlainWords(found));

/** Text without characters is tried as pinyin, English and initials at once. Only a poor result leads to guesses. */
export async function planLatin(dictionary: Dictionary, query: LatinQuery, limit: number): Promise<Plan> {
  const patterned = query.pattern && (await byPattern(dictionary, query.pattern, limit));
  if (patterned?.ranks.length) return { rivals: [patterned] };

  const number = numberInChinese(query.text);
  if (number) return planNumber(dictionary, query.text, number, limit);

  const pinyin = query.pinyin && (await byPinyin(dictionary, query.pinyin, limit));
  const isSurelyPinyin = query.looksLikePinyin && Boolean(pinyin?.ranks.length);
  const [english, initials, spelled] = await Promise.all([
    query.english && !isSurelyPinyin ? byEnglish(dictionary, query.english, limit) : null,
    query.pinyin && byInitials(dictionary, query.pinyin),
    // Some words are written with digits and letters: 3Q.
    query.pinyin ? [] : ranksSpelled(dictionary, query.text),
  ]);
  const literal: Found = { kind: 'characters', ranks: spelled, exactCount: spelled.length };
  const sole = isSurelyPinyin ? pinyin : onlyPinyin(query, pinyin, english?.found);
  const all = sole ? [sole] : [pinyin, english?.found, initials, literal];
  const readings = likeliestFirst(
    all.flatMap((found) => (found?.ranks.length ? [found] : [])),
    query,
    english,
  );
  const [best] = readings;
  const shown = readings.filter((found) => found === best || isWorthShowing(found, best));
  const isRival = (found: Found) =>
    found === best ||
    (isExact(found) && isExact(best) && !isObscureEnglish(found, query)) ||
    (found.kind !== 'initials' && strengthOf(found) >= strengthOf(best));

  const isWord = best !== undefined && isExact(best);
  const phrase = isWord && best.kind === 'pinyin' ? null : byPhrasebook(dictionary, query);
  const meant = phrase ?? (isWord ? null : await byPinyinAndEnglish(dictionary, query.text));
  if (meant) return { rivals: [meant], afterwards: shown.filter(({ kind }) => kind !== meant.kind) };

  const guessed = await guesses(dictionary, query, readings, english?.wordByWord);
  const split = guessed.find((found) => isPlainSplit(found, best, query));
  if (split) return { rivals: [split], afterwards: shown };
  return { rivals: [...shown.filter(isRival), ...guessed], afterwards: shown.filter((found) => !isRival(found)) };
}
