import type { Step } from '../pipeline/step';
import { CODEC_SETTINGS } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { yaLiRecordings } from './recordings';

export const yaLiStep: Step<Clips> = {
  name: 'voice-ya-li',
  module: import.meta.url,
  ...CODEC_SETTINGS,
  corpora: ['voice-ya-li'],
  run: async ({ corpusFolder, log }) => ({ data: await encodeClips(yaLiRecordings(corpusFolder('voice-ya-li')), log) }),
};
