import { packReadingRules, TAIWAN_READINGS_PART } from '@mandarin/content/regional';
import { createAnnotator } from '../text/annotator';
import { annotatorStep } from '../annotate/annotator-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import type { RegionalData } from './pair';
import { READINGS_FILE } from './reading-rules';
import { readRegionalData } from './regional-data';
import { FALSE_FRIENDS_FILE, PAIRS_FOLDER } from './written-pairs';

const OPENCC = {
  what: 'Taiwan’s words',
  credit: 'Open Chinese Convert, by Carbo Kuo and contributors',
  licence: 'Apache-2.0',
  url: 'https://github.com/BYVoid/OpenCC',
};

/** Writes Taiwan's readings. The dictionary step stores the rest with its entries and indexes. */
export const regionalStep: Step<RegionalData> = {
  name: 'regional',
  module: import.meta.url,
  needs: [lexiconStep, annotatorStep],
  inputs: [READINGS_FILE, PAIRS_FOLDER, FALSE_FRIENDS_FILE],
  async run({ dataOf, log }) {
    const { entries } = dataOf(lexiconStep);
    const data = readRegionalData(entries, createAnnotator(entries, dataOf(annotatorStep)), log);
    return {
      data,
      parts: [{ file: `${TAIWAN_READINGS_PART}.bin`, bytes: packReadingRules(data.readingRules), bundled: true }],
      counts: { entries: entries.length + data.addedEntries.length },
      credits: [OPENCC],
    };
  },
};
