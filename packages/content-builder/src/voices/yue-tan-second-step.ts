import type { Step } from '../pipeline/step';
import { CODEC_PACKAGES } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { yueTanRecordings } from './recordings';

export const yueTanSecondStep: Step<Clips> = {
  name: 'voice-yue-tan-second',
  module: import.meta.url,
  packages: CODEC_PACKAGES,
  corpora: ['voice-yue-tan'],
  seconds: 35,
  run: async ({ corpusFolder, log }) => ({
    data: await encodeClips(yueTanRecordings(corpusFolder('voice-yue-tan'), 1), log),
  }),
};
