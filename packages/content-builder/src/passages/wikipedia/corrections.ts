// Wikipedia's text is not kept here, so its marks stand apart from it, in fragments of a few characters.
import { join } from 'node:path';
import { CorpusError } from '../../corpora/corpus-error';
import { readLines } from '../../corpora/files';
import { WRITTEN_FOLDER } from '../../paths';
import { parseMarks, type Mark } from '../marks';

export const CORRECTIONS_FILE = join(WRITTEN_FOLDER, 'wikipedia-marks.txt');

export interface Fragment {
  chinese: string;
  marks: Mark[];
}

/** By passage id. A passage that was read and needs no mark has an empty list. */
export function readCorrections(file = CORRECTIONS_FILE): Map<string, Fragment[]> {
  const corrections = new Map<string, Fragment[]>();
  readLines(file).forEach((line, index) => {
    if (line.startsWith('#')) return;
    const [id] = line.split(' ', 1);
    const fragments = line
      .slice(id.length + 1)
      .split(' | ')
      .filter(Boolean)
      .map((text) => {
        const fragment = parseMarks(text);
        if (!fragment) throw new CorpusError(file, index + 1, `"${text}" has a malformed mark`);
        return fragment;
      });
    corrections.set(id, fragments);
  });
  return corrections;
}

/** The marks of a simplified text, in order. A fragment holds wherever it occurs, and a longer one goes first. */
export function marksIn(text: string, fragments: readonly Fragment[]): Mark[] {
  const placed: Mark[] = [];
  const isFree = ({ at, word }: Mark) =>
    placed.every((other) => other.at >= at + word.length || at >= other.at + other.word.length);
  for (const { chinese, marks } of fragments.toSorted((a, b) => b.chinese.length - a.chinese.length)) {
    for (let from = text.indexOf(chinese); from >= 0; from = text.indexOf(chinese, from + 1))
      placed.push(...marks.map((mark) => ({ ...mark, at: from + mark.at })).filter(isFree));
  }
  return placed.sort((a, b) => a.at - b.at);
}
