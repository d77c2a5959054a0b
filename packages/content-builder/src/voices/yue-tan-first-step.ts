import type { Step } from '../pipeline/step';
import { CODEC_PACKAGES } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { yueTanRecordings } from './recordings';

/** Her 8,600 words are encoded in two steps, so that two cores share them. */
export const yueTanFirstStep: Step<Clips> = {
  name: 'voice-yue-tan-first',
  module: import.meta.url,
  packages: CODEC_PACKAGES,
  corpora: ['voice-yue-tan'],
  seconds: 35,
  run: async ({ corpusFolder, log }) => ({
    data: await encodeClips(yueTanRecordings(corpusFolder('voice-yue-tan'), 0), log),
  }),
};
