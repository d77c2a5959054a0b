import { commonSortedRanks } from '../dictionary';
import { oncePerPack } from '../pack';
import { holdersOf, SENTENCE_INDEX_PART } from '../phrases';
import { sentencesPart, unpackSentence, type Sentence, type SentenceRow } from '../sentences';
import { isHan, type Token } from '../text';
import { foundHits, type Found, type Scope } from './found';
import { likeness } from './likeness';
import type { SentenceMatch } from './rows';
import { isTelling, stemsOf } from './stems';
import { stopIfOvertaken } from './strategy';

/** So many of each level's sentences that have the words are read, the most useful first. */
const CANDIDATES_PER_LEVEL = 20;
/** What is added to a sentence's likeness for having the words in a row. */
const IN_A_ROW = 0.15;
/** And what is taken off where both sides were translated from a third language, or quoted from old books. */
const LOOSE_CORPUS = 0.2;

const isTrusted = (corpus: Sentence['corpus']) => !['jec', 'covost', 'wiktionary-examples'].includes(corpus);

const levelSpans = oncePerPack(async (pack) =>
  (await pack.database(SENTENCE_INDEX_PART)).all<{ level: number; first: number; count: number }>(
    'SELECT * FROM level',
  ),
);

/** Some of the open sentences that have all these keys, and how many each other level has. */
async function sentencesWith(scope: Scope, keys: readonly string[]) {
  stopIfOvertaken(scope);
  const { pack } = scope.dictionary;
  const ids = commonSortedRanks(await holdersOf(await pack.database(SENTENCE_INDEX_PART), [...new Set(keys)]));
  const levels = (await levelSpans(pack))
    .map(({ level, first, count }) => ({
      level,
      ranks: ids.filter((id) => id >= first && id < first + count).map((id) => id - first),
    }))
    .filter(({ ranks }) => ranks.length > 0);
  const isOpen = ({ level }: { level: number }) => scope.sentenceLevels.includes(level);
  const sentences = await Promise.all(
    levels.filter(isOpen).map(async ({ level, ranks }) => {
      const database = await pack.database(sentencesPart(level));
      const rows = await database.all<SentenceRow>(
        'SELECT sentence.* FROM json_each(?) AS wanted CROSS JOIN sentence ON rank = wanted.value',
        [JSON.stringify(ranks.slice(0, CANDIDATES_PER_LEVEL))],
      );
      return rows.map((row) => unpackSentence(row, level));
    }),
  );
  const further = levels.filter((one) => !isOpen(one)).map(({ level, ranks }) => ({ level, count: ranks.length }));
  return { sentences: sentences.flat(), further };
}

const hitOf = (sentence: Sentence): SentenceMatch => ({
  type: 'sentence',
  sentence,
  matchedTokens: [],
  highlight: { words: [] },
});

/** The sentences whose translation has every telling word of some English, and how closely the best one says it. */
export async function sentencesByEnglish(scope: Scope, asked: readonly string[]) {
  const { dictionary, limit } = scope;
  const { sentences, further } = await sentencesWith(scope, asked.filter(isTelling));
  const phrase = ` ${asked.join(' ')} `;
  function scoreOf({ translation, corpus }: Sentence): number {
    const stems = stemsOf(translation, dictionary);
    return (
      likeness(asked, stems) +
      (` ${stems.join(' ')} `.includes(phrase) ? IN_A_ROW : 0) -
      (isTrusted(corpus) ? 0 : LOOSE_CORPUS)
    );
  }
  const best = sentences
    .map((sentence) => ({ sentence, score: scoreOf(sentence) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, limit);
  const hits = best.map(({ sentence }) => hitOf(sentence));
  const found: Found = { kind: 'examples', hits, ranks: [], exactCount: 0, further, sought: { stems: asked } };
  return { found, likeness: best.at(0)?.score ?? 0 };
}

/** The sentences that have all these Chinese words. Where some fit a pattern, it has just those, as its exact ones. */
export async function sentencesByChinese(scope: Scope, tokens: readonly Token[], fits: RegExp): Promise<Found> {
  const words = tokens.map(({ simplified }) => simplified);
  const { sentences, further } = await sentencesWith(scope, words);
  const fitting = sentences.filter(({ id }) => fits.test(id));
  // Single characters turn up apart in all sorts of sentences.
  if (!fitting.length && words.every(isHan)) return foundHits('examples', []);
  const hits = (fitting.length ? fitting : sentences).slice(0, scope.limit).map(hitOf);
  return { kind: 'examples', hits, ranks: [], exactCount: fitting.length, further, sought: { words } };
}
