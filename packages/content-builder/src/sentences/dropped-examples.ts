import { join } from 'node:path';
import type { Sentence } from '@mandarin/content/sentences';
import { hanGlyphs } from '@mandarin/content/text';
import { readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';
import { sha256 } from '../pipeline/fingerprint';

export const DROPPED_EXAMPLES_FILE = join(WRITTEN_FOLDER, 'dropped-examples.txt');

/** Names a sentence without quoting it, whichever corpus it is from and however it is punctuated. */
export const exampleHash = (simplified: string): string => sha256(hanGlyphs(simplified).join('')).slice(0, 12);

/** The sentences that our list doesn't drop. */
export function withoutDropped<Example extends Pick<Sentence, 'id'>>(sentences: readonly Example[]): Example[] {
  const dropped = new Set(readLines(DROPPED_EXAMPLES_FILE).map((line) => line.split(' ')[0]));
  return sentences.filter(({ id }) => !dropped.has(exampleHash(id)));
}
