import { existsSync } from 'node:fs';
import type { Step } from '../pipeline/step';
import { CODEC_SETTINGS } from './codec';
import { encodeClips, type Clips } from './encode-clips';
import { gcinRecordings } from './recordings';

/** Debian's gcin-voice package holds the same recordings, so a machine without the corpora still gets a voice. */
const DEBIAN_FOLDER = '/usr/share/gcin-voice';

export const gcinStep: Step<Clips> = {
  name: 'voice-gcin',
  module: import.meta.url,
  ...CODEC_SETTINGS,
  corpora: ['voice-gcin'],
  inputs: [DEBIAN_FOLDER],
  async run({ corpusFolder }) {
    const folder = corpusFolder('voice-gcin') ?? (existsSync(DEBIAN_FOLDER) ? DEBIAN_FOLDER : null);
    return { data: await encodeClips(gcinRecordings(folder)) };
  },
};
