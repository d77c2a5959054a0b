import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { filesIn } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';

export const WRITTEN_ENTRIES_FOLDER = join(WRITTEN_FOLDER, 'entries');

/** Uses per billion words. With fewer, 找找 would be cut into two of the much commoner 找. */
const LEAST_FOR_DOUBLED = 4000;
/** Enough to keep a compound whole, and few enough to leave the dictionary's everyday words ahead of it in a search. */
const LEAST_FOR_OTHERS = 400;

/** The model-written entries of every topic, as one text in CC-CEDICT's format. */
export const readWrittenEntries = (): string =>
  filesIn(WRITTEN_ENTRIES_FOLDER)
    .filter((file) => file.endsWith('.txt'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

/** The frequency of a written entry that the word counts lack. */
export const leastFrequency = (word: string): number =>
  /^(\p{Script=Han})\1/u.test(word) ? LEAST_FOR_DOUBLED : LEAST_FOR_OTHERS;
