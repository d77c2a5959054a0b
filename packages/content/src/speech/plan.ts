import type { Voice } from './bank';
import { FRAME_BYTES, FRAME_MS, LEAD_IN_MS, type Segment } from './mp3';
import { phrasesOf, type SpeechToken } from './phrases';
import { isErhua, recordingKey, sayPhrase, syllableKey, type SpokenWord, type Syllable } from './sandhi';

export type { SpeechToken };

export interface PlannedSegment extends Segment {
  /** The clip's key in the bank, or null for a pause. */
  key: string | null;
}

export interface WordTiming {
  tokenIndex: number;
  /** When its sound starts. */
  ms: number;
}

export interface SpeechPlan {
  segments: PlannedSegment[];
  /** In order, one for each token that is not punctuation. */
  timings: WordTiming[];
  durationMs: number;
}

const MISSING_SYLLABLE_MS = 240;
/** Lets a listener hear where one word ends and the next begins. */
const BETWEEN_WORDS_MS = 48;
/** Players cut the last frames of a file short. */
const CLOSING_MS = 72;
/** With more of its syllables missing than this, a text would mislead: so a word of up to four must be whole. */
const MOST_MISSING = 0.2;
const LONGEST_RECORDING = 4;

const pause = (ms: number): PlannedSegment => ({ key: null, mp3: null, frames: Math.round(ms / FRAME_MS) });

function firstClip(keys: readonly string[], { clips }: Voice): PlannedSegment | null {
  for (const key of keys) {
    const mp3 = clips.get(key);
    if (mp3) return { key, mp3, frames: mp3.length / FRAME_BYTES };
  }
  return null;
}

/** What may stand for the first of `syllables`, best first: recorded words, then the syllable alone. */
function keysFor(syllables: readonly Syllable[], previous: Syllable | undefined): string[] {
  const { letters, tone } = syllables[0];
  const said = syllables.slice(0, LONGEST_RECORDING).map(syllableKey);
  const longestFirst = said.map((_, dropped) => said.slice(0, said.length - dropped).join(' '));
  const afterThirdTone = tone === 5 && previous?.said === 3 ? [`${letters}6`] : [];
  // A speaker who recorded only the dictionary's syllables may lack the one that sandhi makes.
  return [...longestFirst.slice(0, -1), ...afterThirdTone, said[0], `${letters}${tone}`];
}

/** One entry for each clip, or null for a syllable that the voice lacks. */
function clipsOf(word: SpokenWord, syllables: Syllable[], before: Syllable | undefined, voice: Voice) {
  // A word's own recording is worth more than a tone that the next word would change.
  const whole = syllables.length > 1 && firstClip([syllables.map(syllableKey).join(' '), recordingKey(word)], voice);
  if (whole) return [whole];
  const clips: (PlannedSegment | null)[] = [];
  for (let at = 0; at < syllables.length;) {
    const clip = firstClip(keysFor(syllables.slice(at), syllables[at - 1] ?? before), voice);
    clips.push(clip);
    at += clip?.key?.split(' ').length ?? 1;
  }
  return clips;
}

/** The clips and pauses that say a text, or null when the voice can't say it. */
export function planSpeech(tokens: readonly SpeechToken[], voice: Voice): SpeechPlan | null {
  const plan: SpeechPlan = { segments: [], timings: [], durationMs: 0 };
  const add = (segment: PlannedSegment) => {
    plan.segments.push(segment);
    plan.durationMs += segment.frames * FRAME_MS;
  };
  let wanted = 0;
  let missing = 0;

  phrasesOf(tokens).forEach(({ words, pauseMs }, phraseIndex, { length: phraseCount }) => {
    const said = sayPhrase(words);
    words.forEach((word, index) => {
      const syllables = said[index];
      if (syllables.length === 0) return;
      const leansBack = syllables[0].tone === 5;
      if (index > 0 && !leansBack) add(pause(BETWEEN_WORDS_MS));
      if (plan.timings.at(-1)?.tokenIndex !== word.tokenIndex) {
        plan.timings.push({ tokenIndex: word.tokenIndex, ms: plan.durationMs + LEAD_IN_MS });
      }
      const before = said[index - 1]?.findLast((syllable) => !isErhua(syllable));
      const clips = clipsOf(word, syllables, before, voice);
      clips.forEach((clip) => add(clip ?? pause(MISSING_SYLLABLE_MS)));
      // No voice is expected to say a foreign word.
      const unsayable = syllables.filter(({ tone }) => tone === 0).length;
      wanted += syllables.length - unsayable;
      missing += clips.filter((clip) => !clip).length - unsayable;
    });
    add(pause(phraseIndex === phraseCount - 1 ? CLOSING_MS : pauseMs));
  });
  return wanted > 0 && missing <= wanted * MOST_MISSING ? plan : null;
}

/** The word that is sounding at a position, or the last one during a pause. */
export const timingAt = (timings: readonly WordTiming[], positionMs: number): WordTiming | undefined =>
  timings.findLast(({ ms }) => ms <= positionMs) ?? timings[0];
