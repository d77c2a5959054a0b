import { annotateCut, cutText, lookupOver, modelIn, type Annotation, type Word } from '@mandarin/content/annotate';
import type { Token } from '@mandarin/content/text';

export type Annotator = (text: string) => Token[];

/** The annotator over a dictionary held in memory. Making it takes about half a second, so make one for each step. */
export function createWeighingAnnotator(words: readonly Word[], modelFile: Uint8Array): (text: string) => Annotation {
  const [model, lookUp] = [modelIn(modelFile), lookupOver(words)];
  return (text) => annotateCut(model, cutText(model, text), lookUp);
}

/** The same, for steps that need only the tokens. `modelFile` is the data of `annotatorStep`. */
export function createAnnotator(words: readonly Word[], modelFile: Uint8Array): Annotator {
  const annotate = createWeighingAnnotator(words, modelFile);
  return (text) => annotate(text).tokens;
}
