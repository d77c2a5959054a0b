import type { ContentPack } from '../pack';
import { SENTENCE_LEVELS_PART, sentencesPart, unpackPlaces, unpackSentence, type SentenceRow } from './schema';
import type { Sentence } from './sentence';

/** A character or a word to find examples of. */
export interface ExampleSubject {
  simplified: string;
  /** Only where it is written so in traditional script: 麵 leaves out the 面 of 面前. */
  traditional?: string;
  /** Only where it is read so. Numbered. */
  pinyin?: string;
}

const MATCHES_SUBJECT = 'word = ?1 AND (?2 IS NULL OR form = ?2) AND (?3 IS NULL OR pinyin = ?3)';

export const storedForm = (simplified: string, traditional: string): string =>
  traditional === simplified ? '' : traditional;

const paramsOf = ({ simplified, traditional, pinyin }: ExampleSubject) => [
  simplified,
  traditional === undefined ? null : storedForm(simplified, traditional),
  pinyin?.toLowerCase() ?? null,
];

/** By reading, the levels that have examples of a subject, in rising order, whether they are downloaded or not. */
export async function levelsWithExamples(pack: ContentPack, subject: ExampleSubject): Promise<Map<string, number[]>> {
  const database = await pack.database(SENTENCE_LEVELS_PART);
  const rows = await database.all<{ pinyin: string; levels: number }>(
    `SELECT pinyin, levels FROM usage WHERE ${MATCHES_SUBJECT}`,
    paramsOf(subject),
  );
  const masks = new Map<string, number>();
  for (const { pinyin, levels } of rows) masks.set(pinyin, levels | (masks.get(pinyin) ?? 0));
  const bitsOf = (mask: number) => [...mask.toString(2)].reverse().flatMap((bit, at) => (bit === '1' ? [at] : []));
  return new Map([...masks].map(([pinyin, mask]) => [pinyin, bitsOf(mask)]));
}

async function examplesInLevel(
  pack: ContentPack,
  subject: ExampleSubject,
  level: number,
  most: number,
): Promise<Sentence[]> {
  const database = await pack.database(sentencesPart(level));
  const lists = await database.all<{ places: Uint8Array }>(
    `SELECT places FROM usage WHERE ${MATCHES_SUBJECT}`,
    paramsOf(subject),
  );
  const places = lists
    .flatMap((list) => unpackPlaces(list.places, most))
    .sort((a, b) => a.order - b.order || a.rank - b.rank);
  const ranks = [...new Set(places.map(({ rank }) => rank))].slice(0, most);
  const rows = await database.all<SentenceRow>(
    'SELECT sentence.* FROM json_each(?) AS wanted CROSS JOIN sentence ON rank = wanted.value ORDER BY wanted.key',
    [JSON.stringify(ranks)],
  );
  return rows.map((row) => unpackSentence(row, level));
}

/** Up to `most` examples from these levels in turn, the most useful of each first. A level is opened only if needed. */
export async function examplesOf(
  pack: ContentPack,
  subject: ExampleSubject,
  levels: readonly number[],
  most: number,
): Promise<Sentence[]> {
  const examples: Sentence[] = [];
  for (const level of levels) {
    if (examples.length >= most) break;
    examples.push(...(await examplesInLevel(pack, subject, level, most - examples.length)));
  }
  return examples;
}
