import { SENTENCE_CORPORA, type SentenceCorpus } from '@mandarin/content/sentences';
import type { Step } from '../pipeline/step';
import { READERS, tatoebaOriginals, type SentencePair } from './readers';

export interface CorpusPair extends SentencePair {
  corpus: SentenceCorpus;
}

export interface Pairs {
  /** Unfiltered, with repeats. */
  pairs: CorpusPair[];
  tatoeba: { id: number; text: string }[];
}

/** Reads the sentence corpora once, for the lexicon to count words in and for the example sentences. */
export const pairsStep: Step<Pairs> = {
  name: 'sentence-corpora',
  module: import.meta.url,
  corpora: [...SENTENCE_CORPORA, 'copa'],
  async run({ corpusFolder }) {
    const pairs = SENTENCE_CORPORA.flatMap((corpus) => {
      const folder = corpusFolder(corpus);
      return folder ? READERS[corpus](folder, corpusFolder).map((pair) => ({ ...pair, corpus })) : [];
    });
    const tatoeba = corpusFolder('tatoeba-2025');
    return { data: { pairs, tatoeba: tatoeba ? tatoebaOriginals(tatoeba) : [] } };
  },
};
