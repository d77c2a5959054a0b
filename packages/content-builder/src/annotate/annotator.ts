import { annotatorOver, indexWords, type Word } from '@mandarin/content/annotate';
import type { Token } from '@mandarin/content/text';

export type Annotator = (text: string) => Token[];

/** The annotator over a dictionary held in memory. Making it takes about half a second, so make one for each step. */
export function createAnnotator(words: readonly Word[]): Annotator {
  const index = indexWords(words);
  const unfinished: Word[] = [];
  for (const spelling of [...index.keys()]) {
    for (let length = 1; length < spelling.length; length++) {
      const start = spelling.slice(0, length);
      if (!index.has(start)) index.set(start, unfinished);
    }
  }
  return annotatorOver((spelling) => index.get(spelling));
}
