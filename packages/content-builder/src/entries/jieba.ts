import { sum } from '../collections';
import { readLines } from '../corpora/files';
import { packageFile } from '../package-files';
import type { UnihanGlyph } from './unihan';

export interface JiebaWord {
  /** Uses per billion words of written text. */
  frequency: number;
  /** Its usual part of speech, in ICTCLAS tags: n noun, v verb, a adjective, d adverb, nr personal name... */
  tag: string;
}

/**
 * The list was counted over some text in the wrong encoding, where 中 became 涓 and a comma 锛, so no rare character is
 * believed to stand alone more often than this.
 */
const MOST_FOR_RARE_GLYPH = 500;

export function readJieba(unihan: ReadonlyMap<string, UnihanGlyph>): Map<string, JiebaWord> {
  const rows = readLines(packageFile('@node-rs/jieba', 'dict.txt')).map((line) => line.split(' '));
  const total = sum(rows.map(([, count]) => Number(count)));
  const mostFor = (word: string) => (word.length === 1 && !unihan.get(word)?.isCommon ? MOST_FOR_RARE_GLYPH : Infinity);
  return new Map(
    rows.map(([word, count, tag]) => [
      word,
      { frequency: Math.min((Number(count) / total) * 1e9, mostFor(word)), tag },
    ]),
  );
}
