import type { Step } from '../pipeline/step';
import { CODEC_PACKAGES } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { gcinRecordings } from './recordings';

export const gcinStep: Step<Clips> = {
  name: 'voice-gcin',
  module: import.meta.url,
  packages: CODEC_PACKAGES,
  corpora: ['voice-gcin'],
  seconds: 20,
  run: async ({ corpusFolder, log }) => ({
    data: await encodeClips(gcinRecordings(corpusFolder('voice-gcin'), '3.ogg'), log),
  }),
};
