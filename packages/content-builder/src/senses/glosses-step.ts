import { GLOSSES_PART, packGlosses } from '@mandarin/content/senses';
import { CORE_MEANINGS_FILE } from '../lexicon/core-meanings';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { GLOSSES_FILE, readGlosses } from './glosses';

/** Its data is the written glosses, by entry id. */
export const glossesStep: Step<Map<string, string>> = {
  name: 'glosses',
  module: import.meta.url,
  needs: [lexiconStep],
  inputs: [CORE_MEANINGS_FILE, GLOSSES_FILE],
  async run({ dataOf }) {
    const data = readGlosses(dataOf(lexiconStep).entries);
    return { data, parts: [{ file: `${GLOSSES_PART}.bin`, bytes: packGlosses(data), bundled: true }] };
  },
};
