import { createAnnotator } from '../text/annotator';
import { annotatorStep } from '../annotate/annotator-step';
import { memoized, uniqueBy } from '../collections';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { pairsStep } from '../sentences/pairs-step';
import { readEnglishData } from './english-data';
import { meaningsReader, termsOf } from './meanings';
import { countRenderings, type Renderings } from './translation-counts';

/** Learns from translated sentences which Chinese word really stands for an English one. By entry id. */
export const renderingsStep: Step<Map<string, Renderings>> = {
  name: 'renderings',
  module: import.meta.url,
  needs: [lexiconStep, annotatorStep, pairsStep],
  corpora: ['wiktionary'],
  seconds: 25,
  async run({ dataOf, corpusFolder }) {
    const { entries } = dataOf(lexiconStep);
    const annotate = createAnnotator(entries, dataOf(annotatorStep));
    const sentences = uniqueBy(dataOf(pairsStep).pairs, ({ chinese }) => chinese).map(({ chinese, english }) => ({
      entryIds: annotate(chinese).flatMap(({ entryId }) => entryId ?? []),
      english,
    }));
    const english = readEnglishData();
    const meaningsOf = meaningsReader(entries, english, corpusFolder('wiktionary'));
    const entryById = new Map(entries.map((entry) => [entry.id, entry]));
    const termsOfEntry = memoized((id: string) => {
      const entry = entryById.get(id);
      return entry ? [...termsOf(meaningsOf(entry))] : [];
    });
    return { data: countRenderings(sentences, termsOfEntry, english) };
  },
};
