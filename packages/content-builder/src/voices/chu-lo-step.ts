import type { Step } from '../pipeline/step';
import { CODEC_PACKAGES } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { gcinRecordings } from './recordings';

/** The second speaker of Debian's gcin-voice package. She is wanted only in a pack that lacks style 1. */
export const chuLoStep: Step<Clips> = {
  name: 'voice-chu-lo',
  module: import.meta.url,
  packages: CODEC_PACKAGES,
  corpora: ['voice-gcin', 'voice-chen-wang'],
  async run({ corpusFolder, log }) {
    const corpus = corpusFolder('voice-chen-wang') ? null : corpusFolder('voice-gcin');
    return { data: await encodeClips(gcinRecordings(corpus, '5.ogg'), log) };
  },
};
