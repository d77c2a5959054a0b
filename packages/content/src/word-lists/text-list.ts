import { spellingKey, type Dictionary } from '../dictionary';
import { tableRows } from './columns';
import { recordsIn } from './delimited';
import { fieldText } from './field-text';
import { hasHan, hasLetters, headwordIn } from './headword';
import { isHeader, labelOf, titleIn, type ColumnLabel } from './labels';
import { checkRowCount, LIST_MAX_ROWS, WordListError } from './limits';
import { endsBatch, type Pace } from './pace';
import { typedRows, type KeyOf } from './typed-list';
import type { ListRow, TableRow } from './types';

const SEPARATORS: Partial<Record<string, string>> = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  pipe: '|',
  colon: ':',
  space: ' ',
};
/** Anki's header lines, and the one by which Excel names its separator. */
const DIRECTIVE = /^(?:#(separator|html|tags|columns|notetype|deck|if matches|\w+ column):|(sep)=)(.*)/i;
/** A spreadsheet may save its whole grid of 1,048,576 rows, nearly all empty. */
const MOST_LINES = 25 * LIST_MAX_ROWS;
const LONGEST_LINE = 100 * LIST_MAX_ROWS;
const SAMPLED_RECORDS = 200;
const HEADER_WITHIN = 6;
const LONGEST_LISTED_WORD = 5;

/** Refuses what is plainly too much before it fills the memory. The rows are counted exactly later. */
function linesOf(text: string): string[] {
  const lines = text.split(/\r\n|[\r\n]/, MOST_LINES + 1);
  if (lines.length > MOST_LINES || lines.some((line) => line.length > LONGEST_LINE))
    throw new WordListError('tooManyRows');
  return lines;
}

/** Takes the directives out of the lines, which keep their numbers. */
function takeDirectives(lines: string[]): Map<string, string> {
  const directives = new Map<string, string>();
  for (const [index, line] of lines.entries()) {
    const [, name, excelName, value] = DIRECTIVE.exec(line) ?? [];
    if (value === undefined && line.trim()) break;
    if (value !== undefined) directives.set(excelName ? 'separator' : name.toLowerCase(), value);
    lines[index] = '';
  }
  return directives;
}

function sampleOf(lines: readonly string[], delimiter: string): string[][] {
  const sample: string[][] = [];
  for (const { cells } of recordsIn(lines, delimiter)) {
    const filled = cells.slice(0, 50).map(fieldText).filter(Boolean);
    if (filled.length > 0 && !(filled.length === 1 && titleIn(filled[0]))) sample.push(filled);
    if (sample.length === SAMPLED_RECORDS) break;
  }
  return sample;
}

const isOnlyChinese = (cell: string) => !hasLetters(headwordIn(cell)?.beside ?? 'none');

/** What parts the columns, or null for a typed list. */
function delimiterOf(lines: readonly string[], keyOf: KeyOf): string | null {
  const [best] = ['\t', ',', ';', '|']
    .map((delimiter) => {
      const sample = sampleOf(lines, delimiter);
      const rows = sample.filter((cells) => cells.some(hasHan));
      const parted = rows.filter((cells) => cells.length > 1 && (delimiter === '\t' || cells.some(isOnlyChinese)));
      const hasHeader = sample.slice(0, HEADER_WITHIN).some((cells) => cells.length > 1 && isHeader(cells));
      // Commas are everywhere, but nobody types a tab by chance.
      const share = (parted.length / (rows.length || 1)) * (delimiter === '\t' ? 2 : 1);
      return { delimiter, parted, hasHeader, evidence: share + Number(hasHeader) };
    })
    .sort((a, b) => b.evidence - a.evidence);
  const isRunOfWords = (cells: string[]) =>
    keyOf(cells[0]) !== keyOf(cells[1]) &&
    cells.every((cell) => cell.length <= LONGEST_LISTED_WORD && isOnlyChinese(cell));
  const isTable = best.hasHeader || best.parted.filter(isRunOfWords).length < 0.6 * best.parted.length;
  return best.evidence > 0.5 && isTable ? best.delimiter : null;
}

const standsAlone = ({ cells }: TableRow) => cells.filter((cell) => cell.trim()).length === 1;

async function delimitedRows(
  dictionary: Dictionary,
  lines: string[],
  delimiter: string,
  directives: Map<string, string>,
  pace: Pace,
) {
  const [guid, notetype, deck, tags] = ['guid', 'notetype', 'deck', 'tags'].map(
    (name) => Number(directives.get(`${name} column`)) - 1,
  );
  const ankiColumns = [guid, notetype, deck, tags];
  let labels: ColumnLabel[] | undefined = directives.get('columns')?.split(delimiter).map(labelOf);
  let header = '';
  let groupHeading = '';
  let title = directives.get('deck') ?? '';
  let rows: TableRow[] = [];

  for (const { line, cells } of recordsIn(lines, delimiter)) {
    if (endsBatch(line)) await pace();
    const filled = cells.filter((cell) => cell.trim());
    if (!filled.some(hasLetters) || (header && filled.join() === header)) continue;
    const ownTitle = filled.length === 1 ? titleIn(fieldText(filled[0])) : null;
    if (ownTitle?.rest === '') title = ownTitle.name;
    else if (!labels && rows.length < HEADER_WITHIN && filled.length > 1 && isHeader(cells.map(fieldText))) {
      [labels, header] = [cells.map(fieldText).map(labelOf), filled.join()];
      groupHeading = fieldText(cells[labels.indexOf('group')] ?? '');
      // What stands alone above a header is the sheet's title.
      rows = rows.filter((row) => !standsAlone(row));
    } else {
      const group = fieldText(cells[deck] ?? cells[labels?.indexOf('group') ?? -1] ?? '') || title;
      rows.push({
        line,
        kind: cells[notetype] ?? '',
        groups: group ? [/^\d+$/.test(group) ? `${groupHeading} ${group}`.trim() : group.replaceAll('::', '/')] : [],
        cells: cells.map((cell, column) => (ankiColumns.includes(column) ? '' : cell)),
      });
      checkRowCount(rows.length);
    }
  }
  const read = await tableRows(dictionary, rows, labels ?? [], pace);
  const [first, ...others] = rows.slice(0, SAMPLED_RECORDS);
  const hasTitle = !labels && !title && others.length > 1 && standsAlone(first) && !others.some(standsAlone);
  if (hasTitle) read[0].isTitle = true;
  return read;
}

/** The rows of a typed list, of CSV or TSV, or of Pleco's, Anki's or Skritter's text. */
export async function textRows(dictionary: Dictionary, text: string, pace: Pace): Promise<ListRow[]> {
  const keyOf = (spelling: string) => spellingKey(spelling, dictionary.simplifiedGlyphs);
  const lines = linesOf(text);
  const directives = takeDirectives(lines);
  const named = directives.get('separator');
  const delimiter = (named && (SEPARATORS[named.trim().toLowerCase()] ?? named[0])) || delimiterOf(lines, keyOf);
  return delimiter ? delimitedRows(dictionary, lines, delimiter, directives, pace) : typedRows(lines, keyOf, pace);
}
