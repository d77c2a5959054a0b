import type { Step } from '../pipeline/step';
import { DECODING_FLAGS } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { chenWangRecordings } from './recordings';

export const chenWangStep: Step<Clips> = {
  name: 'voice-chen-wang',
  module: import.meta.url,
  nodeFlags: DECODING_FLAGS,
  corpora: ['voice-chen-wang'],
  run: async ({ corpusFolder }) => ({ data: await encodeClips(chenWangRecordings(corpusFolder('voice-chen-wang'))) }),
};
