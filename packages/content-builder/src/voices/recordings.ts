import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { zhuyinToPinyin } from '@mandarin/content/pinyin';
import type { Recording } from './encode-clips';

/* What each corpus holds, by the way that it names its files. A corpus that can't be had (null) holds nothing. */

function listRecordings(corpus: string | null, folder: string, nameOf: (file: string) => string | undefined) {
  if (!corpus) return [];
  return readdirSync(join(corpus, folder))
    .sort()
    .flatMap((file): Recording[] => {
      const name = nameOf(file);
      return name ? [{ name, file: join(corpus, folder, file) }] : [];
    });
}

/** File names write ü as v, also where pinyin drops its dots: "lv3", "jv4". */
const withUmlaut = (syllable: string | undefined) => syllable?.replace(/^([jqxy])v/, '$1u').replace('v', 'ü');

/** Her files of tone 5 are studio talk. */
export const chenWangRecordings = (corpus: string | null): Recording[] =>
  listRecordings(corpus, '64k/syllabs', (file) => withUmlaut(/^cmn-_?([a-z]+[1-4])\.mp3$/.exec(file)?.[1]));

/** Her tone 6 is the neutral tone after a third tone. */
export const yaLiRecordings = (corpus: string | null): Recording[] =>
  listRecordings(corpus, 'wav-syllables', (file) => withUmlaut(/^([a-z]+[1-6])\.\w+$/.exec(file)?.[1]));

/** Folders are zhuyin, where no digit is the first tone and 1 is neutral. Each speaker has a file in it. */
export const gcinRecordings = (corpus: string | null, speaker: '3.ogg' | '5.ogg'): Recording[] =>
  listRecordings(corpus, 'ogg', (folder) => {
    const [, zhuyin, digit] = /^([ㄅ-ㄩ]+)([1-4]?)$/.exec(folder) ?? [];
    return zhuyin && zhuyinToPinyin(zhuyin) + (digit === '1' ? '5' : digit || '1');
  })
    .map(({ name, file }) => ({ name, file: join(file, speaker) }))
    .filter(({ file }) => existsSync(file));

/** Every second word, from the first (0) or the second (1). Names with a gap, such as 从_到_, are patterns. */
export const yueTanRecordings = (corpus: string | null, half: 0 | 1): Recording[] =>
  listRecordings(corpus, '64k/hsk', (file) => /^cmn-(\p{Script=Han}+)\.mp3$/u.exec(file)?.[1]).filter(
    (_, index) => index % 2 === half,
  );
