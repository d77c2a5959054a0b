import { commonSortedRanks, entriesKeyedAs } from '../dictionary';
import { oncePerPack } from '../pack';
import { holdersOf, SENTENCE_INDEX_PART } from '../phrases';
import { sentencesPart, unpackSentence, type Sentence, type SentenceRow } from '../sentences';
import type { Token } from '../text';
import { englishWords } from './english-words';
import type { Found, Scope } from './found';
import { likeness } from './likeness';
import type { SentenceMatch } from './rows';
import { isTelling, stemOf, stemsOf } from './stems';
import { stopIfOvertaken } from './strategy';

/** So many of each level's sentences that have the words are read, the most useful first. */
const CANDIDATES_PER_LEVEL = 20;
/** What is added to a sentence's likeness for having the words in a row. */
const IN_A_ROW = 0.15;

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
      const rows = await (
        await pack.database(sentencesPart(level))
      ).all<SentenceRow>('SELECT sentence.* FROM json_each(?) AS wanted CROSS JOIN sentence ON rank = wanted.value', [
        JSON.stringify(ranks.slice(0, CANDIDATES_PER_LEVEL)),
      ]);
      return rows.map((row) => unpackSentence(row, level));
    }),
  );
  const further = levels.filter((one) => !isOpen(one)).map(({ level, ranks }) => ({ level, count: ranks.length }));
  return { sentences: sentences.flat(), further };
}

/** By entry id, the senses of some words without their brackets, in lower case. */
async function sensesOf({ dictionary }: Scope, tokens: readonly Token[]): Promise<Map<string | null, string>> {
  const entries = await entriesKeyedAs(dictionary, [...new Set(tokens.map(({ simplified }) => simplified))]);
  return new Map(
    entries.map(({ entry }) => [
      entry.id,
      entry.senses
        .join(';')
        .replace(/\([^)]*\)/g, '')
        .toLowerCase(),
    ]),
  );
}

const placesOf = (tokens: readonly Token[], isMatch: (token: Token) => boolean) =>
  tokens.flatMap((token, place) => (isMatch(token) ? place : []));

function bestFirst(sentences: readonly Sentence[], scoreOf: (sentence: Sentence) => number, limit: number) {
  const scored = sentences.map((sentence) => ({ sentence, score: scoreOf(sentence) }));
  return scored.sort((a, b) => b.score - a.score).slice(0, limit);
}

/** The sentences whose translation has every telling word of some English, and how closely the best one says it. */
export async function sentencesByEnglish(scope: Scope, asked: readonly string[]) {
  const { dictionary, limit } = scope;
  const keys = asked.filter(isTelling);
  const { sentences, further } = await sentencesWith(scope, keys);
  const phrase = ` ${asked.join(' ')} `;
  function scoreOf({ translation }: Sentence): number {
    const stems = stemsOf(translation, dictionary);
    return likeness(asked, stems) + (` ${stems.join(' ')} `.includes(phrase) ? IN_A_ROW : 0);
  }
  const best = bestFirst(sentences, scoreOf, limit);
  const senses = await sensesOf(
    scope,
    best.flatMap(({ sentence }) => sentence.tokens),
  );
  // A gloss that is one of the words, or all but: "to afford", "battery", "can not afford".
  const translates = new RegExp(`(?:^|;) ?(?:\\w+ ){0,2}(?:${keys.join('|')})\\w{0,3} ?(?:\\w+ ?)?(?:;|$)`);
  const hits = best.map(({ sentence }): SentenceMatch => ({
    type: 'sentence',
    sentence,
    matchedTokens: placesOf(sentence.tokens, ({ entryId }) => translates.test(senses.get(entryId) ?? '')),
    highlight: { words: englishWords(sentence.translation).filter((word) => asked.includes(stemOf(word, dictionary))) },
  }));
  const found: Found = { kind: 'examples', hits, ranks: [], exactCount: 0, further };
  return { found, likeness: best.at(0)?.score ?? 0 };
}

/** The sentences that have all these Chinese words. Those that fit a pattern come first, and are its exact ones. */
export async function sentencesByChinese(scope: Scope, tokens: readonly Token[], fits: RegExp): Promise<Found> {
  const words = tokens.map(({ simplified }) => simplified);
  const [{ sentences, further }, senses] = await Promise.all([sentencesWith(scope, words), sensesOf(scope, tokens)]);
  const meant = new Set(tokens.flatMap(({ entryId }) => stemsOf(senses.get(entryId) ?? '', scope.dictionary)));
  const best = bestFirst(sentences, ({ id }) => Number(fits.test(id)), scope.limit);
  const hits = best.map(({ sentence }): SentenceMatch => ({
    type: 'sentence',
    sentence,
    matchedTokens: placesOf(sentence.tokens, ({ simplified }) => words.includes(simplified)),
    highlight: {
      words: englishWords(sentence.translation).filter((word) =>
        stemsOf(word, scope.dictionary).some((stem) => isTelling(stem) && meant.has(stem)),
      ),
    },
  }));
  return { kind: 'examples', hits, ranks: [], exactCount: best.filter(({ score }) => score > 0).length, further };
}
