import { unpackTokens } from '@mandarin/content/annotate';
import { SENTENCE_INDEX_PART, SENTENCE_INDEX_SCHEMA } from '@mandarin/content/phrases';
import { isTelling, stemsOf } from '@mandarin/content/search';
import { isEverydayCorpus } from '@mandarin/content/sentences';
import { groupBy } from '../collections';
import { readEnglishForms } from '../dictionary/english-data';
import type { Step } from '../pipeline/step';
import { sentencesStep } from '../examples/sentences-step';
import { writeDatabase } from '../sqlite';
import { holderRows, wordsIn } from './holders';
import { minePairs, type MinedPair } from './mine';

/** Indexes the sentences by their words in both languages, and mines the phrases that translate each other. */
export const sentenceIndexStep: Step<MinedPair[]> = {
  name: 'sentence-index',
  module: import.meta.url,
  needs: [sentencesStep],
  seconds: 15,
  async run({ dataOf }) {
    const forms = readEnglishForms();
    const sentences = dataOf(sentencesStep).map((sentence) => ({ ...sentence, tokens: unpackTokens(sentence.tokens) }));
    const bytes = await writeDatabase(SENTENCE_INDEX_SCHEMA, {
      holder: holderRows(
        sentences.map(({ tokens, translation }) => [
          ...wordsIn(tokens),
          ...stemsOf(translation, forms).filter(isTelling),
        ]),
      ),
      level: [...groupBy(sentences.keys(), (at) => sentences[at].level)].map(([level, ids]) => [
        level,
        ids[0],
        ids.length,
      ]),
    });
    const everyday = sentences.filter(({ corpus }) => corpus === 'written' || isEverydayCorpus(corpus));
    return { data: minePairs(everyday, forms), parts: [{ file: `${SENTENCE_INDEX_PART}.db`, bytes, bundled: true }] };
  },
};
