import { ANNOTATOR_PART } from '@mandarin/content/annotate';
import { readJieba } from '../entries/jieba';
import { lexiconStep } from '../lexicon/lexicon-step';
import { readUnihan } from '../entries/unihan';
import { wikipediaStep } from '../passages/wikipedia-step';
import { CORRECTIONS_FILE } from '../passages/wikipedia/corrections';
import type { Step } from '../pipeline/step';
import { pairsStep } from '../sentences/pairs-step';
import { corpusLessons, LESSON_CORPORA } from './corpus-lessons';
import { correctedLessons } from './lessons/corrected';
import { polyphoneLessons } from './lessons/polyphones';
import { LABELLED_FOLDER } from '../annotator-training/lessons/written';
import { trainModel } from '../annotator-training/train';

const OPENCC = {
  what: 'Traditional forms',
  credit: 'Open Chinese Convert, by Carbo Kuo and contributors',
  licence: 'Apache-2.0',
  url: 'https://github.com/BYVoid/OpenCC',
};

/** Trains the annotator's model. Its data is the model's file, for `createAnnotator`. */
export const annotatorStep: Step<Uint8Array> = {
  name: 'annotator',
  module: import.meta.url,
  needs: [lexiconStep, pairsStep, wikipediaStep],
  corpora: LESSON_CORPORA,
  inputs: [LABELLED_FOLDER, CORRECTIONS_FILE],
  async run({ dataOf, corpusFolder }) {
    const { entries } = dataOf(lexiconStep);
    const polyphones = corpusFolder('polyphones');
    const lessonsOf = corpusLessons(entries, dataOf(pairsStep), corpusFolder);
    const bytes = trainModel(entries, readJieba(await readUnihan()), (vocabulary, lookUp) => [
      ...lessonsOf(vocabulary, lookUp),
      ...correctedLessons(vocabulary.model, lookUp, dataOf(wikipediaStep)),
      ...(polyphones ? polyphoneLessons(polyphones) : []),
    ]);
    return { data: bytes, parts: [{ file: `${ANNOTATOR_PART}.bin`, bytes, bundled: true }], credits: [OPENCC] };
  },
};
