import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { prettifyError, type ZodType } from 'zod';
import { CorpusError } from './corpus-error';

/** The paths of what a folder holds, in a fixed order. A folder that is not there holds nothing. */
export const filesIn = (folder: string): string[] =>
  existsSync(folder)
    ? readdirSync(folder)
        .sort()
        .map((name) => join(folder, name))
    : [];

export const readLines = (file: string): string[] => readFileSync(file, 'utf8').trimEnd().split(/\r?\n/);

/** The rows of a CSV file whose first line names its columns, which must include `columns`. */
export function readTable<Column extends string>(
  file: string,
  columns: readonly Column[],
  options: Pick<Options, 'delimiter' | 'quote'> = {},
): Record<Column, string>[] {
  const checkHeader = (header: string[]) => {
    const missing = columns.find((column) => !header.includes(column));
    if (missing) throw new CorpusError(file, 1, `no column named ${missing}`);
    return header;
  };
  try {
    return parse<Record<string, string>>(readFileSync(file), { ...options, bom: true, columns: checkHeader });
  } catch (error) {
    throw error instanceof CsvError ? new CorpusError(file, Number(error.lines), error.message) : error;
  }
}

export function parseJson<Value>(text: string, schema: ZodType<Value>, file: string, line = 1): Value {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new CorpusError(file, line, String(error));
  }
  const value = schema.safeParse(json);
  if (!value.success) throw new CorpusError(file, line, prettifyError(value.error));
  return value.data;
}

export const readJsonLines = <Row>(file: string, schema: ZodType<Row>): Row[] =>
  readLines(file).map((text, index) => parseJson(text, schema, file, index + 1));

/** The rows of a file of tab-separated fields without a header or quoting. */
export const readColumns = (file: string, count: number): string[][] =>
  readLines(file).map((line, index) => {
    const fields = line.split('\t');
    if (fields.length < count) throw new CorpusError(file, index + 1, `expected ${count} fields`);
    return fields;
  });

/** Each line of one file with the same line of the other. */
export function readAlignedLines(first: string, second: string): [string, string][] {
  const [lines, partners] = [readLines(first), readLines(second)];
  if (lines.length !== partners.length) {
    throw new CorpusError(second, Math.min(lines.length, partners.length), `expected ${lines.length} lines`);
  }
  return lines.map((line, index) => [line, partners[index]]);
}

/** An XML file's elements and their text, without attributes. */
export function readXml<Document>(file: string, schema: ZodType<Document>): Document {
  const text = readFileSync(file, 'utf8');
  const validity = XMLValidator.validate(text);
  if (validity !== true) throw new CorpusError(file, validity.err.line, validity.err.msg);
  const document = schema.safeParse(new XMLParser({ parseTagValue: false }).parse(text));
  if (!document.success) throw new CorpusError(file, 1, prettifyError(document.error));
  return document.data;
}
