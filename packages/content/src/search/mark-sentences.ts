import { entriesKeyedAs, type Dictionary } from '../dictionary';
import { englishWords } from './english-words';
import type { Sought } from './found';
import type { ResultRow } from './rows';
import { isTelling, stemOf, stemsOf } from './stems';

/** A gloss with more telling words than this only mentions them. */
const LONGEST_GLOSS = 3;
const LEADING_SENSES = 6;

/** Marks what was sought in each sentence, and in the other language what the dictionary says it translates. */
export async function withMatchesMarked(dictionary: Dictionary, rows: readonly ResultRow[], sought: Sought) {
  const { words = [], stems = [] } = sought;
  const tokens = rows.flatMap((row) => (row.type === 'sentence' ? row.sentence.tokens : []));
  const ids = new Set(tokens.map(({ entryId }) => entryId));
  const entries = await entriesKeyedAs(dictionary, words.length ? words : tokens.map(({ simplified }) => simplified));
  const glossStems = (senses: readonly string[]) =>
    senses
      .slice(0, LEADING_SENSES)
      .flatMap((sense) => sense.replace(/\([^)]*\)/g, '').split(';'))
      .map((gloss) => stemsOf(gloss, dictionary).filter(isTelling))
      .flatMap((own) => (own.length <= LONGEST_GLOSS ? own : []));
  const stemsById = new Map<string | null, string[]>(
    entries.flatMap(({ entry }) => (ids.has(entry.id) ? [[entry.id, glossStems(entry.senses)]] : [])),
  );
  const meant = new Set(words.length ? [...stemsById.values()].flat() : stems);

  return rows.map((row): ResultRow => {
    if (row.type !== 'sentence') return row;
    const { tokens: own, translation } = row.sentence;
    const matchedTokens = own.flatMap(({ simplified, entryId }, place) =>
      (words.length ? words.includes(simplified) : stemsById.get(entryId)?.some((stem) => meant.has(stem)))
        ? place
        : [],
    );
    const matchedWords = englishWords(translation).filter((word) => meant.has(stemOf(word, dictionary)));
    return { ...row, matchedTokens, highlight: { words: matchedWords } };
  });
}
