import { spellingKey, type Dictionary, type Entry } from '../dictionary';
import { toneless } from '../pinyin';
import { candidatesFor, sharedWords } from './candidates';
import { fieldText } from './field-text';
import { hasHan, hasLetters, hasTones, headwordIn, type Headword } from './headword';
import type { ColumnLabel } from './labels';
import { mapInBatches, type Pace } from './pace';
import { readingsIn } from './row-pinyin';
import type { ListRow, TableRow } from './types';

const SAMPLED_ROWS = 100;
const MOST_COLUMNS = 50;
/** Rarer note types share one guess at their columns, so that a file with a type in each row is no slower. */
const MOST_KINDS = 100;
/** A column further right must be clearly better, since examples and notes follow what they belong to. */
const NEARLY = 0.8;

/** Each is -1 where the table has none. */
type Columns = Record<'word' | 'twin' | 'pinyin' | 'meaning', number>;

interface Cell {
  text: string;
  headword: Headword | null;
  entries: Entry[];
}

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

function bestColumn(scores: readonly number[]): number {
  const best = Math.max(...scores);
  return scores.findIndex((score) => score > 0 && score >= NEARLY * best);
}

/** Repeats count once, which rules out parts of speech, lessons and measure words. */
const distinctScore = (cells: readonly Cell[], score: (cell: Cell, row: number) => number) =>
  sum([...new Map(cells.map((cell, row) => [cell.text, score(cell, row)])).values()]);

function wordScore({ text, headword, entries }: Cell): number {
  if (!headword) return 0;
  const standsAlone = !hasLetters(headword.beside) || (hasHan(text[0]) && !hasHan(headword.beside));
  return (entries.length > 0 ? 1 : 0.6) * (standsAlone ? 1 : 0.4);
}

/** Cantonese, and English such as "panda", can be spelled like pinyin, but are not the word's own reading. */
function pinyinScore({ text }: Cell, { headword, entries }: Cell): number {
  const readings = headword ? readingsIn(text, headword.spellings[0]).map(toneless) : [];
  if (readings.length === 0) return 0;
  return 2 * Number(entries.some(({ pinyin }) => readings.includes(toneless(pinyin)))) + Number(hasTones(text));
}

function meaningScore(cell: Cell, word: Cell): number {
  const { text } = cell;
  if (!hasLetters(text) || /^\S*(:\/\/|\.(mp3|jpg|png))/.test(text) || pinyinScore(cell, word) > 0) return 0;
  return (hasHan(text[0]) ? 0.3 : 1) + Number(word.entries.some((entry) => sharedWords(text, entry) > 0));
}

async function findColumns(
  dictionary: Dictionary,
  rows: readonly TableRow[],
  labels: readonly ColumnLabel[],
): Promise<Columns> {
  const step = Math.ceil(rows.length / SAMPLED_ROWS);
  const sample = rows.filter((_, index) => index % step === 0);
  const width = Math.min(MOST_COLUMNS, Math.max(...sample.map(({ cells }) => cells.length)));
  const unmatched = Array.from({ length: width }, (_, column) =>
    sample.map(({ cells }) => fieldText(cells[column] ?? '')).map((text) => ({ text, headword: headwordIn(text) })),
  );
  const entriesOf = await candidatesFor(
    dictionary,
    unmatched.flat().map(({ headword }) => headword),
  );
  const columns = unmatched.map((cells) => cells.map((cell) => ({ ...cell, entries: entriesOf(cell.headword) })));

  const labelWeight = (column: number) => (labels[column] === 'word' ? 2 : labels[column] ? 0.5 : 1);
  const word = bestColumn(columns.map((cells, column) => distinctScore(cells, wordScore) * labelWeight(column)));
  if (word < 0) return { word, twin: -1, pinyin: -1, meaning: -1 };
  const words = columns[word];
  const bestBut = (taken: number[], score: (cells: Cell[], column: number) => number) =>
    bestColumn(columns.map((cells, column) => (taken.includes(column) ? 0 : score(cells, column))));
  /** Nothing, unless the column's filled cells mostly score. */
  const ifMostly = (cells: Cell[], score: (cell: Cell, word: Cell) => number) => {
    const scores = cells.map((cell, row) => score(cell, words[row]));
    return 2 * scores.filter(Boolean).length >= cells.filter(({ text }) => hasLetters(text)).length ? sum(scores) : 0;
  };

  const keyOf = ({ headword }: Cell) => spellingKey(headword?.spellings[0] ?? '', dictionary.simplifiedGlyphs);
  const twinScore = (cell: Cell, other: Cell) =>
    cell.headword && keyOf(cell) === keyOf(other) ? 1 + Number(cell.text !== other.text) : 0;
  const twin = bestBut([word], (cells) => ifMostly(cells, twinScore));
  const pinyin = bestBut([word, twin], (cells) => ifMostly(cells, pinyinScore));
  const meaning = bestBut([word, twin, pinyin], (cells, column) => {
    const weight = labels[column] === 'meaning' ? 10 : labels[column] ? 0 : 1;
    return weight * distinctScore(cells, (cell, row) => meaningScore(cell, words[row]));
  });
  return { word, twin, pinyin, meaning };
}

function listRow({ line, groups, progress, cells }: TableRow, columns: Columns): ListRow {
  const [word, twin, pinyin, meaning] = [columns.word, columns.twin, columns.pinyin, columns.meaning].map((column) =>
    fieldText(cells[column] ?? ''),
  );
  const row = { line, groups, progress, word, twin, pinyin, meaning };
  if (hasHan(word)) return row;
  if (hasHan(twin)) return { ...row, word: twin };
  // A card that was written the other way round, or a row that slipped.
  const texts = cells.slice(0, MOST_COLUMNS).map(fieldText).filter(hasLetters);
  const slipped =
    word || texts.length === 1 ? texts.find((text) => !hasLetters(headwordIn(text)?.beside ?? 'none')) : null;
  return slipped
    ? { ...row, word: slipped, meaning: word }
    : { ...row, word: word || texts.filter((text) => !hasHan(text)).join(' ') };
}

/** Finds by their content which columns hold the Chinese, its other script, its pinyin and its meaning. */
export async function tableRows(
  dictionary: Dictionary,
  rows: readonly TableRow[],
  labels: readonly ColumnLabel[],
  pace: Pace,
): Promise<ListRow[]> {
  const byKind = new Map<string, TableRow[]>();
  const kindOf = ({ kind }: TableRow) => (byKind.has(kind) || byKind.size < MOST_KINDS ? kind : '');
  for (const row of rows) {
    const kind = kindOf(row);
    if (!byKind.get(kind)?.push(row)) byKind.set(kind, [row]);
  }
  const read: ListRow[][] = [];
  for (const ofKind of byKind.values()) {
    const columns = await findColumns(dictionary, ofKind, labels);
    read.push(
      await mapInBatches(
        ofKind,
        () => pace(),
        (batch) => batch.map((row) => listRow(row, columns)),
      ),
    );
  }
  return read.flat().sort((a, b) => a.line - b.line);
}
