import type { Step } from '../pipeline/step';
import { CODEC_SETTINGS } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { chenWangRecordings } from './recordings';

export const chenWangStep: Step<Clips> = {
  name: 'voice-chen-wang',
  module: import.meta.url,
  ...CODEC_SETTINGS,
  corpora: ['voice-chen-wang'],
  run: async ({ corpusFolder, log }) => ({
    data: await encodeClips(chenWangRecordings(corpusFolder('voice-chen-wang')), log),
  }),
};
