import { oncePerPack, type ContentPack, type SqlValue } from '../pack';
import { isName } from '../senses';
import { hanGlyphs, type Token } from '../text';
import type { StoredPassage, Tier } from './passage';
import { runningWord, wordListOf, type RunningWord, type HskWordList } from './word-levels';

/** The HSK words, and the running words of every passage. It is apart from the catalogue, which opens at launch. */
export const WORDS_PART = 'passage-words';

export const WORDS_SCHEMA = `
  CREATE TABLE list (rows TEXT NOT NULL);
  CREATE TABLE passage (id TEXT NOT NULL, tier INTEGER NOT NULL, words TEXT NOT NULL)`;

/** A word is stored as its level and its parts: "1这+个". */
export const wordsRow = ({ id, tier, tokens }: StoredPassage, list: HskWordList): SqlValue[] => [
  id,
  tier,
  tokens
    .flatMap((token) => runningWord(token, list) ?? [])
    .map(({ level, parts }) => level + parts.join('+'))
    .join(' '),
];

export const openWordList = oncePerPack(async (pack): Promise<HskWordList> => {
  const [{ rows }] = await (await pack.database(WORDS_PART)).all<{ rows: string }>('SELECT rows FROM list');
  return wordListOf(JSON.parse(rows));
});

export interface WordKnowledge {
  /** The words of the levels below it are taken as known. */
  startLevel: number;
  /** The simplified spellings of the subjects whose cards are learned. */
  learned: ReadonlySet<string>;
  list: HskWordList;
}

/** The lists don't split the band 7-9, so no starting level is past it. */
const TOP_BAND = 7;

function knows({ level, parts }: Pick<RunningWord, 'level' | 'parts'>, knowledge: WordKnowledge): boolean {
  const { startLevel, learned, list } = knowledge;
  const firstNew = Math.min(startLevel, TOP_BAND);
  const knowsPart = (part: string) =>
    learned.has(part) || (parts.length > 1 && (list.get(part)?.level ?? TOP_BAND) < firstNew);
  return level < firstNew || learned.has(parts.join('')) || parts.every(knowsPart);
}

/** Whether the learner can be expected to read a word aloud. A name is new until it is learned, and a number is level 1. */
export function knowsToken(token: Token, knowledge: WordKnowledge): boolean {
  if (knowledge.learned.has(token.simplified)) return true;
  const word = runningWord(token, knowledge.list);
  if (word) return knows(word, knowledge);
  return !token.name && !isName(token) && knows({ level: 1, parts: hanGlyphs(token.simplified) }, knowledge);
}

/** For each passage of a tier, by id, the whole percentage of its running words that the learner knows. */
export async function knownShares(
  pack: ContentPack,
  tier: Tier,
  knowledge: WordKnowledge,
): Promise<Map<string, number>> {
  const part = await pack.database(WORDS_PART);
  const rows = await part.all<Record<'id' | 'words', string>>('SELECT id, words FROM passage WHERE tier = ?', [tier]);
  const verdicts = new Map<string, boolean>();
  function isKnown(stored: string): boolean {
    const known =
      verdicts.get(stored) ?? knows({ level: Number(stored[0]), parts: stored.slice(1).split('+') }, knowledge);
    verdicts.set(stored, known);
    return known;
  }
  return new Map(
    rows.map(({ id, words }) => {
      const running = words.split(' ');
      return [id, Math.floor((100 * running.filter(isKnown).length) / running.length)];
    }),
  );
}
