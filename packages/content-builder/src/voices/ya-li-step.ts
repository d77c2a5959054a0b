import type { Step } from '../pipeline/step';
import { DECODING_FLAGS } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { yaLiRecordings } from './recordings';

export const yaLiStep: Step<Clips> = {
  name: 'voice-ya-li',
  module: import.meta.url,
  nodeFlags: DECODING_FLAGS,
  corpora: ['voice-ya-li'],
  run: async ({ corpusFolder }) => ({ data: await encodeClips(yaLiRecordings(corpusFolder('voice-ya-li'))) }),
};
