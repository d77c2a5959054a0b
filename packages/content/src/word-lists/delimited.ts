import Papa from 'papaparse';

const MOST_LINES_IN_A_RECORD = 200;

export interface TextRecord {
  /** Where it begins, from 1. */
  line: number;
  cells: string[];
}

function parseQuoted(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: 1 });
  return { cells: data[0], fault: errors.at(0)?.code };
}

/**
 * The records of CSV or TSV. Each is parsed on its own, so that a quotation mark which only belongs to a definition
 * can't swallow the rows after it: a line whose quoting is not well-formed has none.
 */
export function* recordsIn(lines: readonly string[], delimiter: string): Generator<TextRecord> {
  for (let index = 0; index < lines.length; index++) {
    const line = index + 1;
    const literal = lines[index].split(delimiter);
    if (!literal.some((cell) => cell.startsWith('"'))) {
      yield { line, cells: literal };
      continue;
    }
    const alone = parseQuoted(lines[index], delimiter);
    const { cells, fault } =
      alone.fault === 'MissingQuotes'
        ? parseQuoted(lines.slice(index, index + MOST_LINES_IN_A_RECORD).join('\n'), delimiter)
        : alone;
    const holdsRows = cells.some((cell) => cell.includes('\n') && /\n[^\n\t]+\t/.test(cell) && delimiter === '\t');
    if (fault || holdsRows) yield { line, cells: literal };
    else {
      index += cells.join('').split('\n').length - 1;
      yield { line, cells };
    }
  }
}
