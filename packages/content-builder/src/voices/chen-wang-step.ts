import type { Step } from '../pipeline/step';
import { CODEC_PACKAGES } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { chenWangRecordings } from './recordings';

export const chenWangStep: Step<Clips> = {
  name: 'voice-chen-wang',
  module: import.meta.url,
  packages: CODEC_PACKAGES,
  corpora: ['voice-chen-wang'],
  seconds: 15,
  run: async ({ corpusFolder, log }) => ({
    data: await encodeClips(chenWangRecordings(corpusFolder('voice-chen-wang')), log),
  }),
};
