import {
  EVERYDAY_RANK,
  isEveryday,
  selectRanks,
  TAIWAN_READING_HANDICAP,
  unpackRanks,
  type Dictionary,
} from '../dictionary';
import type { Region } from '../text';
import { afterAllStartingWith, type Found } from './found';
import type { TypedPinyin } from './reading-key';

/** So many everyday words that the text begins may come before the rare words that it spells in full. */
const PROMOTED_COMPLETIONS = 3;
/** Where tones are typed, a syllable without one is probably neutral: "yǎnjing" is 眼睛 before 眼镜. */
const NOT_NEUTRAL_HANDICAP = 3;
const OTHER_SPLITS = { fromRow: 40, toRow: 4 };
const SENTENCE = { leastLetters: 4, mostLetters: 120, longestWord: 18, wordCost: 3 };

interface Reading {
  rank: number;
  shape: string;
}

/** Brings the best everyday word of each other split into view: "xian" has a dozen commoner words than 西安. */
function withEverySplit(readings: readonly Reading[]): number[] {
  const breaksOf = ({ shape }: Reading) => shape.replace(/\d/g, '|').replace(/\w/g, '.');
  const ranks = readings.map(({ rank }) => rank);
  const breaks = readings.slice(0, OTHER_SPLITS.fromRow).map(breaksOf);
  const firstOfSplit = ranks.filter((rank, at) => isEveryday(rank) && breaks.indexOf(breaks[at]) === at);
  return [...new Set([...ranks.slice(0, OTHER_SPLITS.toRow), ...firstOfSplit, ...ranks])];
}

/** The words with just these letters. The typed tones come first, and within them the commonest word. */
const spelledInFull = ({ database }: Dictionary, pinyin: TypedPinyin, limit: number, region?: Region) =>
  database.all<Reading>(
    `SELECT rank, shape FROM reading WHERE letters = ?1
     ORDER BY shape GLOB ?2 DESC, rank * iif(handicap = ?5, 1, handicap) * iif(instr(shape, '5'), 1, ?3) LIMIT ?4`,
    [
      pinyin.letters,
      pinyin.shapeGlobs.join(''),
      pinyin.hasTones ? NOT_NEUTRAL_HANDICAP : 1,
      limit,
      region === 'taiwan' ? TAIWAN_READING_HANDICAP : 1,
    ],
  );

// One letter begins thousands of words. The everyday ones have a small index, and mostly fill the page by themselves.
const COMPLETIONS = `
  SELECT * FROM (
    SELECT rank FROM reading INDEXED BY everyday_reading
    WHERE letters > ?1 AND letters < ?2 AND rank <= ${EVERYDAY_RANK} AND shape GLOB ?3 ORDER BY rank * handicap LIMIT ?4
  ) UNION ALL SELECT * FROM (
    SELECT rank FROM reading
    WHERE letters > ?1 AND letters < ?2 AND rank > ${EVERYDAY_RANK} AND shape GLOB ?3 ORDER BY rank * handicap LIMIT ?4
  ) LIMIT ?4`;

const completions = (dictionary: Dictionary, { letters, shapeGlobs }: TypedPinyin, limit: number) =>
  selectRanks(dictionary, COMPLETIONS, [letters, afterAllStartingWith(letters), `${shapeGlobs.join('')}*`, limit]);

export async function byPinyin(
  dictionary: Dictionary,
  pinyin: TypedPinyin,
  limit: number,
  region?: Region,
): Promise<Found> {
  // A word can be typed in several ways, and so be listed twice.
  const [readings, longer] = await Promise.all([
    spelledInFull(dictionary, pinyin, 2 * limit, region),
    completions(dictionary, pinyin, 2 * limit),
  ]);
  const full = pinyin.hasTones ? readings.map(({ rank }) => rank) : withEverySplit(readings);
  // A lone letter is a beginning, though a rare character is read n.
  const firstRare = full.findIndex((rank, at) => (at > 0 || pinyin.letters.length === 1) && !isEveryday(rank));
  const leading = pinyin.hasTones || firstRare < 0 ? full : full.slice(0, firstRare);
  const promoted = longer.slice(0, PROMOTED_COMPLETIONS).filter(isEveryday);
  return { kind: 'pinyin', ranks: [...leading, ...promoted, ...full, ...longer], exactCount: new Set(leading).size };
}

/** Words by the first letters of their syllables: "xsh" or "xs" for 学生. */
export async function byInitials({ database }: Dictionary, pinyin: TypedPinyin): Promise<Found> {
  const rows = pinyin.hasTones
    ? []
    : await database.all<{ ranks: string }>('SELECT ranks FROM initials WHERE key = ?', [pinyin.letters]);
  return { kind: 'initials', ranks: rows.flatMap(({ ranks }) => unpackRanks(ranks)), exactCount: 0 };
}

/** The likeliest everyday words that spell all of a text: "woshixuesheng" is 我, 是 and 学生. */
export async function byPinyinSentence({ database }: Dictionary, { letters, shapeGlobs }: TypedPinyin): Promise<Found> {
  const isSentence = letters.length >= SENTENCE.leastLetters && letters.length <= SENTENCE.mostLetters;
  const spans = [...(isSentence ? letters : '')].flatMap((_, start) =>
    [...letters.slice(start, start + SENTENCE.longestWord)].map((__, last) => ({ start, end: start + last + 1 })),
  );
  const words = await database.all<{ span: number; rank: number; cost: number }>(
    `SELECT span.key AS span, rank, min(rank * handicap) AS cost
     FROM json_each(?) AS span CROSS JOIN reading INDEXED BY everyday_reading ON letters = span.value ->> 0
     WHERE rank <= ${EVERYDAY_RANK} AND shape GLOB span.value ->> 1 GROUP BY span.key ORDER BY span.key`,
    [JSON.stringify(spans.map(({ start, end }) => [letters.slice(start, end), shapeGlobs.slice(start, end).join('')]))],
  );
  const cheapest = new Map([[0, { ranks: [] as number[], cost: 0 }]]);
  for (const word of words) {
    const { start, end } = spans[word.span];
    const before = cheapest.get(start);
    // A hum such as 嗯 (n) would let any stray consonant pass for a word.
    if (!before || !/[aeiouv]/.test(letters.slice(start, end))) continue;
    const cost = before.cost + Math.log(word.cost) + SENTENCE.wordCost;
    if (cost < (cheapest.get(end)?.cost ?? Infinity)) cheapest.set(end, { ranks: [...before.ranks, word.rank], cost });
  }
  const ranks = cheapest.get(letters.length)?.ranks ?? [];
  return { kind: 'pinyin-sentence', ranks, exactCount: ranks.length };
}
