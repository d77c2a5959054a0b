import { taughtCharacters } from '@mandarin/content/characters';
import { listPassages, readPassage } from '@mandarin/content/passages';
import {
  FRAME_MS,
  joinSegments,
  loadVoice,
  planSpeech,
  RECORDED_VOICES,
  SPARE_VOICE,
  voicePart,
  type SpeechToken,
} from '@mandarin/content/speech';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { decodeSound } from './codec';
import { durationMs, gainOf, loudnessCurve } from './sound';

const WINDOW_MS = 4;
const AUDIBLE = gainOf(-56);

const pack = await openBuiltPack();
const present = RECORDED_VOICES.filter((style) => pack.has(voicePart(style)));
const passages = await Promise.all((await listPassages(pack, 3)).slice(0, 2).map(({ id }) => readPassage(pack, id)));

test.skipIf(present.length === 0)(
  'the lowest style alone is bundled, beside any spare voice, within 4 MB (needs a voice)',
  () => {
    const parts = present.map((style) => pack.manifest.parts[voicePart(style)]);
    expect(pack.manifest.counts.voices).toBe(present.length);
    expect(parts.filter(({ bundled }) => bundled)).toEqual(
      parts.filter((_, index) => index === 0 || present[index] === SPARE_VOICE),
    );
    expect(parts[0].bytes).toBeLessThanOrEqual(4e6);
  },
);

describe.each(RECORDED_VOICES)('voice %i', (style) => {
  const withVoice = test.skipIf(!present.includes(style));

  withVoice('says 98 in 100 of the taught characters (needs its corpus)', async () => {
    const [voice, characters] = await Promise.all([loadVoice(pack, style), taughtCharacters(pack)]);
    const said = characters.filter((character) => planSpeech([character], voice));
    expect(said.length / characters.length).toBeGreaterThanOrEqual(0.98);
  });

  withVoice('has the common neutral tones and the erhua ending (needs its corpus)', async () => {
    const { clips } = await loadVoice(pack, style);
    const wanted = ['de5', 'le5', 'men5', 'me5', 'zi5', 'ma5', 'ne5', 'zhe5', 'tou5', 'shang5', 'r5'];
    expect(wanted.filter((key) => !clips.has(key))).toEqual([]);
  });

  withVoice('each word of a decoded passage starts within 80 ms of its timing (needs its corpus)', async () => {
    const voice = await loadVoice(pack, style);
    // The syllable that no voice has must not shift the words after it.
    const gap: SpeechToken = { simplified: '𰻝', pinyin: 'biang9' };
    const plan = planSpeech([gap, ...passages.flatMap((passage) => passage!.tokens)], voice)!;
    const sound = await decodeSound(joinSegments(plan.segments));
    expect(Math.abs(durationMs(sound) - plan.durationMs)).toBeLessThan(50);

    const curve = loudnessCurve(sound, WINDOW_MS);
    const onsets = curve.flatMap((loudness, at) =>
      loudness > AUDIBLE && curve[at - 1] <= AUDIBLE ? at * WINDOW_MS : [],
    );
    let elapsed = 0;
    const pauses = plan.segments.flatMap(({ frames, mp3 }) => {
      const from = elapsed;
      elapsed += frames * FRAME_MS;
      return mp3 ? [] : { from, to: elapsed };
    });
    const sounded = plan.timings.filter(({ ms }) => !pauses.some(({ from, to }) => from <= ms && ms < to));
    expect(sounded.length).toBeGreaterThan(0.95 * plan.timings.length);
    expect(sounded.filter(({ ms }) => !onsets.some((onset) => Math.abs(onset - ms) <= 80))).toEqual([]);
  });
});

test.for([
  [2, /GNU GENERAL PUBLIC LICENSE\s+Version 3/],
  [3, /GNU LESSER GENERAL PUBLIC LICENSE.*GNU GENERAL PUBLIC LICENSE/s],
] as const)('the bank of style %i holds its licence’s text', async ([style, text], { skip }) => {
  skip(!present.includes(style), 'needs its corpus');
  expect((await loadVoice(pack, style)).notice).toMatch(text);
});
