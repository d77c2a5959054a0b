import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import type { Phrase } from '@mandarin/content/phrases';
import type { NearSynonym } from '@mandarin/content/usage';
import { groupBy } from '../collections';
import { convertProse } from '../notes/markdown';
import { WRITTEN_FOLDER } from '../paths';
import { BadLine, expectFields, readWritten, readWrittenLines, type Report } from '../written/lines';
import type { WordReader } from '../written/words';

export const MEASURE_WORDS_FILE = join(WRITTEN_FOLDER, 'usage', 'measure-words.txt');
export const COLLOCATIONS_FILE = join(WRITTEN_FOLDER, 'usage', 'collocations.txt');
export const OPPOSITES_FILE = join(WRITTEN_FOLDER, 'usage', 'opposites.txt');
export const CONTRASTS_FOLDER = join(WRITTEN_FOLDER, 'usage', 'contrasts');

export const isMeasureWord = ({ senses }: Entry): boolean =>
  senses.some((sense) => /classifier|measure word/.test(sense));

function entryOf(reader: WordReader, word: string, isPreferred?: (entry: Entry) => boolean): Entry {
  const entry = reader.entryOf(word, isPreferred);
  if (!entry) throw new BadLine(`${word} is no entry of the dictionary`);
  return entry;
}

function wordLists(file: string, reader: WordReader, report: Report, isPreferred?: (entry: Entry) => boolean) {
  function parse(fields: string[]) {
    expectFields(fields, ['word', 'other words']);
    const others = fields[1].split(/ (?![^[]*\])/).map((word) => entryOf(reader, word, isPreferred));
    return { word: entryOf(reader, fields[0]), others };
  }
  return readWritten(file, parse, report);
}

/** Reads `狗 | 只 条`. */
export const readMeasureWords = (reader: WordReader, report: Report) =>
  wordLists(MEASURE_WORDS_FILE, reader, report, isMeasureWord);

/** Reads `老 | 年轻 新`. */
export const readOpposites = (reader: WordReader, report: Report) => wordLists(OPPOSITES_FILE, reader, report);

/** Reads `决定 | 做 决定 = to make a decision | …`. */
export function readCollocations(reader: WordReader, report: Report) {
  function parse([word, ...fields]: string[]) {
    if (!fields.length) throw new BadLine('expected "word | Chinese = English"');
    const phrases = fields.map((field): Phrase => {
      const [chinese, english] = field.split(' = ');
      if (!english) throw new BadLine(`expected "Chinese = English", not "${field}"`);
      return { tokens: reader.tokensOf(chinese), english };
    });
    return { word: entryOf(reader, word), phrases };
  }
  return readWritten(COLLOCATIONS_FILE, parse, report);
}

/** Reads sets of near-synonyms: blocks of `会 | a skill that you have learned | 我会游泳。 | I can swim.` */
export function readContrasts(reader: WordReader, report: Report): NearSynonym[][] {
  function parse(fields: string[]): NearSynonym {
    expectFields(fields, ['word', 'what sets it apart', 'example', 'its English']);
    const [word, use, chinese, english] = fields;
    const tokens = chinese.includes('[') ? reader.tokensOf(chinese) : reader.annotate(chinese);
    const entry = entryOf(reader, word, ({ id }) => tokens.some(({ entryId }) => entryId === id));
    return { entry, use: convertProse(use, reader.annotate), example: { tokens, english } };
  }
  const blocks = groupBy(readWrittenLines(CONTRASTS_FOLDER, parse, report), ({ block }) => block);
  return [...blocks.values()].map((lines) => lines.map(({ value }) => value)).filter((set) => set.length > 1);
}
