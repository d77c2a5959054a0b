import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';
import { filesUnder } from '../pipeline/fingerprint';

/** What is wrong with a line. The reader adds the file and the line's number. */
export class BadLine extends Error {}

/** Hears of each bad line. The build goes on without that line, and the tests fail. */
export type Report = (problem: string) => void;

export interface WrittenLine<Value> {
  value: Value;
  /** The same for the lines of one file that no empty line parts. */
  block: string;
}

/** Parses each line of a file, or of a folder's files, as fields that bars divide. `#` starts a comment line. */
export function readWrittenLines<Value>(
  path: string,
  parse: (fields: string[]) => Value,
  report: Report,
): WrittenLine<Value>[] {
  return filesUnder(path).flatMap((file) => {
    let blockStart = 0;
    return readLines(file).flatMap((line, index) => {
      if (!line.trim()) blockStart = index;
      if (!line.trim() || line.startsWith('#')) return [];
      try {
        const fields = line.split(/ \|(?: |$)/).map((field) => field.trim());
        return { value: parse(fields), block: `${file}:${blockStart}` };
      } catch (error) {
        if (!(error instanceof BadLine)) throw error;
        report(new CorpusError(file, index + 1, error.message).message);
        return [];
      }
    });
  });
}

export const readWritten = <Value>(path: string, parse: (fields: string[]) => Value, report: Report): Value[] =>
  readWrittenLines(path, parse, report).map(({ value }) => value);

/** Checks that a line has these fields, of which the last `optional` may be left out. */
export function expectFields(fields: readonly string[], names: readonly string[], optional = 0): void {
  const needed = names.length - optional;
  if (fields.length >= needed && fields.length <= names.length && fields.slice(0, needed).every(Boolean)) return;
  throw new BadLine(`expected "${names.join(' | ')}"`);
}
