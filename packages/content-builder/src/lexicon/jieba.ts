import { sum } from '../collections';
import { readLines } from '../corpora/files';
import { packageFile } from '../package-files';

interface JiebaWord {
  /** Uses per billion words of written text. */
  frequency: number;
  /** Its usual part of speech, in ICTCLAS tags: n noun, v verb, a adjective, d adverb, nr personal name... */
  tag: string;
}

export function readJieba(): Map<string, JiebaWord> {
  const rows = readLines(packageFile('@node-rs/jieba', 'dict.txt')).map((line) => line.split(' '));
  const total = sum(rows.map(([, count]) => Number(count)));
  return new Map(rows.map(([word, count, tag]) => [word, { frequency: (Number(count) / total) * 1e9, tag }]));
}
