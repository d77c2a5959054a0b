import type { Dictionary } from '../dictionary';
import { byPinyinSentence } from './by-pinyin';
import { byEnglishTypo, byPinyinTypo } from './by-typo';
import { hasRows, isExact, type Found } from './found';
import { bestRankOf, GLANCED_ROWS, TRUSTED_ENGLISH_RANK, type Readings } from './latin-readings';
import type { LatinQuery } from './query';

/** A match of pinyin or initials that is commoner than this is taken at its word, with no search for a typo. */
const TRUSTED_RANK = 5000;
/** A slip in a text this long would hardly spell another word. */
const TRUSTED_LENGTH = 11;
/** The most that a correction may cost, to be shown beside a rare English word or ahead of a split into words. */
const LIKELY_COST = { overEnglishWord: 8000, overSplit: 10_000 };
/** A correction in one language hides one in the other that is this many times less likely. */
const LANGUAGE_MARGIN = 8;
/** The words up to this rank make up most sentences. */
const PLAIN_WORD_RANK = 300;

export const hasOnlyPlainWords = ({ ranks }: Found): boolean => ranks.every((rank) => rank <= PLAIN_WORD_RANK);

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

/** What else a text that found little may mean: a word with a mistake in it, or several words in pinyin. */
export async function guessesAt(dictionary: Dictionary, { query, all, english }: Readings) {
  const bestRank = Math.min(...all.flatMap((found) => [bestRankOf(found), ...found.ranks.slice(0, GLANCED_ROWS)]));
  const exact = all.find(isExact);
  // A learner who types a real English word nearly always means it, though not with "calender".
  const isEnglishWord = exact?.kind === 'english';
  const isTrusted =
    bestRank <= (isEnglishWord ? TRUSTED_ENGLISH_RANK : TRUSTED_RANK) || (exact && query.text.length >= TRUSTED_LENGTH);
  if (isTrusted) return { corrected: [], split: null };

  const [corrected, sentence] = await Promise.all([
    corrections(dictionary, query, isEnglishWord ? LIKELY_COST.overEnglishWord : bestRank),
    query.pinyin && (!exact || query.text.includes(' ')) ? byPinyinSentence(dictionary, query.pinyin) : null,
  ]);
  const split = hasRows(sentence) && (!exact || hasOnlyPlainWords(sentence)) ? sentence : null;
  const isSplit = split !== null || (!exact && hasRows(english?.wordByWord));
  // "zongguo" is more likely 中国 than 总 and 过, but "henhao" is 很 and 好 before it is 封号.
  const likely = corrected.filter(({ cost }) => !isSplit || cost <= LIKELY_COST.overSplit);
  return { corrected: likely.map(({ found }) => found), split };
}
