import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Credit } from '@mandarin/content/pack';
import { RECORDED_VOICES, SPARE_VOICE, voicePart, writeBank, type RecordedVoice } from '@mandarin/content/speech';
import { CORPORA, creditFor } from '../corpora/catalogue';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Part, Step } from '../pipeline/step';
import { chenWangStep } from './chen-wang-step';
import { keyedBySound, syllablesInUse } from './choose-clips';
import { chuLoStep } from './chu-lo-step';
import { CODEC_PACKAGES } from './codec';
import type { Clips } from './encode-clips';
import { gcinStep } from './gcin-step';
import { withNeutralTones } from './neutral-tones';
import { yaLiStep } from './ya-li-step';
import { yueTanFirstStep } from './yue-tan-first-step';
import { yueTanSecondStep } from './yue-tan-second-step';

const LICENCES_FOLDER = fileURLToPath(new URL('../../licences', import.meta.url));

const CHU_LO: Credit = {
  what: 'Voice',
  credit: 'Chu Lo (羅竺) and the recording group of ChionMeilin',
  licence: 'CC BY 3.0',
  url: 'https://packages.debian.org/gcin-voice',
};

/** The GPL and the LGPL ask for their text beside the work, and the LGPL is written as an addition to the GPL. */
const SOURCES: Record<RecordedVoice, { credits: Credit[]; licenceTexts: string[] }> = {
  1: { credits: [creditFor(CORPORA['voice-chen-wang'])], licenceTexts: [] },
  2: { credits: [creditFor(CORPORA['voice-ya-li'])], licenceTexts: ['GPL-3.0.txt'] },
  3: { credits: [creditFor(CORPORA['voice-gcin'])], licenceTexts: ['LGPL-3.0.txt', 'GPL-3.0.txt'] },
  4: { credits: [CORPORA['voice-yue-tan'], CORPORA['voice-chen-wang']].map(creditFor), licenceTexts: [] },
  [SPARE_VOICE]: { credits: [CHU_LO, creditFor(CORPORA['voice-gcin'])], licenceTexts: ['LGPL-3.0.txt', 'GPL-3.0.txt'] },
};

const CHANGES = 'Changed for this app: trimmed, levelled and encoded again, and some shortened into neutral tones.';

function noticeOf(voice: RecordedVoice): string {
  const { credits, licenceTexts } = SOURCES[voice];
  const lines = credits.map(({ credit, licence, url }) => `Recordings: ${credit}. Licence: ${licence}. Source: ${url}`);
  const texts = licenceTexts.map((file) => readFileSync(join(LICENCES_FOLDER, file), 'utf8'));
  return [...lines, CHANGES, ...texts].join('\n\n');
}

/** Puts the encoded clips into one bank for each voice. Only this quick step waits for the dictionary. */
export const voicesStep: Step<null> = {
  name: 'voices',
  module: import.meta.url,
  needs: [lexiconStep, yueTanFirstStep, yueTanSecondStep, chenWangStep, gcinStep, chuLoStep, yaLiStep],
  inputs: [LICENCES_FOLDER],
  packages: CODEC_PACKAGES,
  async run({ dataOf }) {
    const { entries } = dataOf(lexiconStep);
    const syllables = syllablesInUse([
      ...entries,
      ...entries.flatMap((entry) => (entry.taiwanPinyin ? { ...entry, pinyin: entry.taiwanPinyin } : [])),
    ]);
    // Clips are dropped last, since a tone that no word has may be the source of one that is needed: mè for 什么.
    const syllablesOf = async (step: Step<Clips>) =>
      new Map([...(await withNeutralTones(dataOf(step), syllables))].filter(([syllable]) => syllables.has(syllable)));
    const words = keyedBySound(new Map([...dataOf(yueTanFirstStep), ...dataOf(yueTanSecondStep)]), entries);

    const first = await syllablesOf(chenWangStep);
    const third = await syllablesOf(gcinStep);
    const spare = await syllablesOf(chuLoStep);
    // The fourth speaker lacks a quarter of the syllables, so she is offered only where the first can fill them in.
    const canFillIn = first.size > 0 && words.size > 0;
    const clipsOf: Record<RecordedVoice, Clips> = {
      1: first,
      2: await syllablesOf(yaLiStep),
      3: third,
      4: new Map(canFillIn ? [...first, ...(await withNeutralTones(words, syllables))] : []),
      [SPARE_VOICE]: new Map(spare.size > 0 ? [...third, ...spare] : []),
    };

    const voices = RECORDED_VOICES.filter((voice) => clipsOf[voice].size > 0);
    const parts = voices.map((voice, index): Part => ({
      file: `${voicePart(voice)}.bin`,
      bytes: writeBank({ notice: noticeOf(voice), clips: clipsOf[voice] }),
      bundled: index === 0 || voice === SPARE_VOICE,
    }));
    const credits = voices.flatMap((voice) => SOURCES[voice].credits);
    return { data: null, parts, credits, counts: { voices: voices.length } };
  },
};
