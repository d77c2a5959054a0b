import type { Step } from '../pipeline/step';
import { CODEC_PACKAGES } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { yaLiRecordings } from './recordings';

export const yaLiStep: Step<Clips> = {
  name: 'voice-ya-li',
  module: import.meta.url,
  packages: CODEC_PACKAGES,
  corpora: ['voice-ya-li'],
  seconds: 15,
  run: async ({ corpusFolder, log }) => ({ data: await encodeClips(yaLiRecordings(corpusFolder('voice-ya-li')), log) }),
};
