import { isEveryday, readText } from '../dictionary';
import { SYLLABLES } from '../pinyin';
import { bySentence, bySpelledNumber, ranksSpelled } from './by-characters';
import { patternsMeaning } from './by-grammar';
import { byPattern } from './by-pattern';
import { byPhrasePinyin } from './by-phrases';
import { byPinyinSentence } from './by-pinyin';
import { byPinyinAndEnglish } from './by-pinyin-and-english';
import { timeInChinese } from './clock-time';
import { englishPhraseGroups } from './english-phrase';
import { numberInChinese } from './figures';
import { foundHits, hasRows, isExact, type Found, type GroupOrder, type Scope } from './found';
import { guessesAt, hasOnlyPlainWords } from './latin-guesses';
import { bestRankOf, readingsOf, type Readings } from './latin-readings';
import type { LatinQuery } from './query';
import { stemsOf } from './stems';
import { firstPlan, type Strategy } from './strategy';

const isWordIn = (kind: Found['kind'], { all: [best] }: Readings) => best?.kind === kind && isExact(best);
const isWord = ({ all: [best] }: Readings) => best !== undefined && isExact(best);
const shownOf = ({ rivals, lesser }: Readings) => [...rivals, ...lesser];

/** "duoshaoqian" */
const asPhraseInPinyin: Strategy<Readings> = async ({ dictionary }, readings) => {
  const { pinyin } = readings.query;
  if (!pinyin || isWord(readings)) return null;
  const phrase = await byPhrasePinyin(dictionary, pinyin.letters);
  if (!hasRows(phrase)) return null;
  return { rivals: [phrase, await byPinyinSentence(dictionary, pinyin)], afterwards: shownOf(readings) };
};

/** "ma horse" */
const asPinyinWithMeaning: Strategy<Readings> = async ({ dictionary }, readings) => {
  const meant = isWord(readings) ? null : await byPinyinAndEnglish(dictionary, readings.query.text);
  return meant && { rivals: [meant], afterwards: shownOf(readings).filter(({ kind }) => kind !== meant.kind) };
};

/** "run out of battery" */
const asEnglishPhrase: Strategy<Readings> = async (scope, readings) => {
  const { query, english } = readings;
  if (!english || !query.english || query.english.words.length < 2 || isWordIn('pinyin', readings)) return null;
  // "wo men qu" is pinyin, though "men" is English, but that "running late" splits into syllables is chance.
  const isSyllables = query.english.words.every((word) => SYLLABLES.has(word)) && !isWordIn('english', readings);
  const guesses = english.unknown.length > 0 || isSyllables ? await guessesAt(scope.dictionary, readings) : null;
  if (guesses?.split) return null;
  const rivals = await englishPhraseGroups(scope, query.english, english, guesses?.corrected ?? []);
  return { rivals, afterwards: shownOf(readings).filter(({ kind }) => kind !== 'english') };
};

/** One word in either language, a word with a mistake in it, or a sentence in pinyin. */
const asWords: Strategy<Readings> = async ({ dictionary }, readings) => {
  const { query, all, rivals, lesser } = readings;
  const { corrected, split } = await guessesAt(dictionary, readings);
  // Very common words, typed apart, are likelier than a rare word that they spell or begin: "wo de", "qu guo".
  if (split && query.text.includes(' ') && all.length && !isEveryday(bestRankOf(all[0])) && hasOnlyPlainWords(split)) {
    return { rivals: [split], afterwards: shownOf(readings) };
  }
  const patterns = isWordIn('english', readings)
    ? await patternsMeaning(dictionary, stemsOf(query.text, dictionary))
    : null;
  return { rivals: [...rivals, ...corrected, split], afterwards: [patterns, ...lesser] };
};

/** "?hao", "tu*guan" */
const asWildcards: Strategy<LatinQuery> = async ({ dictionary, limit }, { pattern }) => {
  const found = pattern && (await byPattern(dictionary, pattern, limit));
  return hasRows(found) ? { rivals: [found] } : null;
};

/** A number in figures, after the slang word that it may also be: 88, 996. */
const asNumber: Strategy<LatinQuery> = async ({ dictionary, limit }, { text }) => {
  const chinese = numberInChinese(text);
  if (!chinese) return null;
  const [slang, said] = await Promise.all([
    ranksSpelled(dictionary, text),
    bySpelledNumber(dictionary, chinese, limit),
  ]);
  if (said.kind === 'characters') return { rivals: [{ ...said, ranks: [...slang, ...said.ranks] }] };
  return { rivals: [{ kind: 'characters', ranks: slang, exactCount: slang.length }, said] };
};

/** "half past three" */
const asTimeOfDay: Strategy<LatinQuery> = async ({ dictionary }, { text }) => {
  const chinese = timeInChinese(text);
  if (!chinese) return null;
  const phrase = { tokens: await readText(dictionary.pack, chinese), english: text };
  return { rivals: [foundHits('phrase', [{ type: 'phrase', phrase }]), await bySentence(dictionary, chinese)] };
};

/** These all start from what the text finds as one word. */
const asLanguage: Strategy<LatinQuery> = async (scope, query) =>
  firstPlan([asPhraseInPinyin, asPinyinWithMeaning, asEnglishPhrase, asWords], scope, await readingsOf(scope, query));

/** Text without characters. */
export const planLatin = (scope: Scope, query: LatinQuery): Promise<GroupOrder> =>
  firstPlan([asWildcards, asNumber, asTimeOfDay, asLanguage], scope, query);
