import type { Step } from '../pipeline/step';
import { CODEC_SETTINGS } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { gcinRecordings } from './recordings';

export const gcinStep: Step<Clips> = {
  name: 'voice-gcin',
  module: import.meta.url,
  ...CODEC_SETTINGS,
  corpora: ['voice-gcin'],
  run: async ({ corpusFolder, log }) => ({
    data: await encodeClips(gcinRecordings(corpusFolder('voice-gcin'), '3.ogg'), log),
  }),
};
