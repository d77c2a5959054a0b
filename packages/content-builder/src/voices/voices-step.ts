import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { VOICE_STYLES, voicePart, writeBank, type VoiceStyle } from '@mandarin/content/speech';
import { CORPORA, creditFor, type CorpusName } from '../corpora/catalogue';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Part, Step } from '../pipeline/step';
import { chenWangStep } from './chen-wang-step';
import { keyedBySound, syllablesInUse } from './choose-clips';
import { CODEC_SETTINGS } from './codec';
import type { Clips } from './encode-clips';
import { gcinStep } from './gcin-step';
import { withNeutralTones } from './neutral-tones';
import { yaLiStep } from './ya-li-step';
import { yueTanFirstStep } from './yue-tan-first-step';
import { yueTanSecondStep } from './yue-tan-second-step';

const LICENCES_FOLDER = fileURLToPath(new URL('../../licences', import.meta.url));

/** The GPL and the LGPL ask for their text beside the work, and the LGPL is written as an addition to the GPL. */
const SOURCES: Record<VoiceStyle, { corpora: CorpusName[]; licenceTexts: string[] }> = {
  1: { corpora: ['voice-chen-wang'], licenceTexts: [] },
  2: { corpora: ['voice-ya-li'], licenceTexts: ['GPL-3.0.txt'] },
  3: { corpora: ['voice-gcin'], licenceTexts: ['LGPL-3.0.txt', 'GPL-3.0.txt'] },
  4: { corpora: ['voice-yue-tan', 'voice-chen-wang'], licenceTexts: [] },
};

const CHANGES = 'Changed for this app: trimmed, levelled and encoded again, and some shortened into neutral tones.';

function noticeOf(style: VoiceStyle): string {
  const { corpora, licenceTexts } = SOURCES[style];
  const credits = corpora
    .map((name) => creditFor(CORPORA[name]))
    .map(({ credit, licence, url }) => `Recordings: ${credit}. Licence: ${licence}. Source: ${url}`);
  const texts = licenceTexts.map((file) => readFileSync(join(LICENCES_FOLDER, file), 'utf8'));
  return [...credits, CHANGES, ...texts].join('\n\n');
}

/** Puts the encoded clips into one bank for each voice. Only this quick step waits for the dictionary. */
export const voicesStep: Step<null> = {
  name: 'voices',
  module: import.meta.url,
  needs: [lexiconStep, yueTanFirstStep, yueTanSecondStep, chenWangStep, gcinStep, yaLiStep],
  inputs: [LICENCES_FOLDER],
  ...CODEC_SETTINGS,
  async run({ dataOf }) {
    const { entries } = dataOf(lexiconStep);
    const syllables = syllablesInUse(entries);
    // Clips are dropped last, since a tone that no word has may be the source of one that is needed: mè for 什么.
    const syllablesOf = async (step: Step<Clips>) =>
      new Map([...(await withNeutralTones(dataOf(step), syllables))].filter(([syllable]) => syllables.has(syllable)));
    const words = keyedBySound(new Map([...dataOf(yueTanFirstStep), ...dataOf(yueTanSecondStep)]), entries);

    const first = await syllablesOf(chenWangStep);
    // The fourth speaker lacks a quarter of the syllables, so she is offered only where the first can fill them in.
    const canFillIn = first.size > 0 && words.size > 0;
    const clipsOf: Record<VoiceStyle, Clips> = {
      1: first,
      2: await syllablesOf(yaLiStep),
      3: await syllablesOf(gcinStep),
      4: new Map(canFillIn ? [...first, ...(await withNeutralTones(words, syllables))] : []),
    };

    const styles = VOICE_STYLES.filter((style) => clipsOf[style].size > 0);
    const parts = styles.map((style, index): Part => ({
      file: `${voicePart(style)}.bin`,
      bytes: writeBank({ notice: noticeOf(style), clips: clipsOf[style] }),
      bundled: index === 0,
    }));
    const credits = styles.flatMap((style) => SOURCES[style].corpora).map((name) => creditFor(CORPORA[name]));
    return { data: null, parts, credits, counts: { voices: styles.length } };
  },
};
