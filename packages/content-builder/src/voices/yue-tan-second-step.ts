import type { Step } from '../pipeline/step';
import { DECODING_FLAGS } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { yueTanRecordings } from './recordings';

export const yueTanSecondStep: Step<Clips> = {
  name: 'voice-yue-tan-second',
  module: import.meta.url,
  nodeFlags: DECODING_FLAGS,
  corpora: ['voice-yue-tan'],
  run: async ({ corpusFolder }) => ({ data: await encodeClips(yueTanRecordings(corpusFolder('voice-yue-tan'), 1)) }),
};
