import { readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse as parseTable } from 'csv-parse/sync';
import { filesIn, readLines } from '../corpora/files';

const FOLDER = fileURLToPath(new URL('../../test-cases/search', import.meta.url));
const MISSES_FOLDER = fileURLToPath(new URL('../../test-cases/search-misses', import.meta.url));

/** A model-written query. It passes when one of the expected words is within so many different words from the top. */
export interface SearchCase {
  query: string;
  within: number;
  expected: string[];
}

function readCases(file: string): SearchCase[] {
  const rows: string[][] = parseTable(readFileSync(file), { delimiter: '\t', quote: false });
  return rows.map(([query, within, expected]) => ({ query, within: Number(within), expected: expected.split(' ') }));
}

/** The cases of the tests and the benchmark, by the name of their file. */
export const readSearchCases = (): Map<string, SearchCase[]> =>
  new Map(filesIn(FOLDER).map((file) => [parse(file).name, readCases(file)]));

export const passes = ({ within, expected }: SearchCase, words: readonly string[]): boolean =>
  [...new Set(words)].slice(0, within).some((word) => expected.includes(word));

/** The queries that are known to fail, a line each. A pack without the corpora misses some more. */
export const readKnownMisses = (hasCorpora: boolean): Set<string> =>
  new Set(
    ['any-pack.txt', ...(hasCorpora ? [] : ['without-corpora.txt'])].flatMap((file) =>
      readLines(join(MISSES_FOLDER, file)),
    ),
  );
