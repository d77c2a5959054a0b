import { join } from 'node:path';
import { readLines } from '../../corpora/files';
import { WRITTEN_FOLDER } from '../../paths';

export const WRITTEN_SETS_FILE = join(WRITTEN_FOLDER, 'look-alikes.txt');

/** Every two glyphs that share one of the sets which we write ourselves. */
export const readWrittenPairs = (): [string, string][] =>
  readLines(WRITTEN_SETS_FILE)
    .filter((line) => !line.startsWith('#'))
    .flatMap((line) => line.split(' ').map((set) => [...set]))
    .flatMap((set) => set.flatMap((one, at) => set.slice(at + 1).map((other): [string, string] => [one, other])));
