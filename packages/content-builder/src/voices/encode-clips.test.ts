import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { FRAME_BYTES, LEAD_IN_MS } from '@mandarin/content/speech';
import { afterAll, expect, test } from 'vitest';
import { keyedBySound } from './choose-clips';
import { createClipEncoder, decodeSound } from './codec';
import { encodeClips } from './encode-clips';
import { withNeutralTones } from './neutral-tones';
import { chenWangRecordings, gcinRecordings } from './recordings';
import { durationMs, loudnessCurve, type Sound } from './sound';
import { trim } from './trim';

const RATE = 44_100;
const PITCH = 220;
const folder = mkdtempSync(join(tmpdir(), 'voices-'));
afterAll(() => rmSync(folder, { recursive: true }));

const tone = (ms: number, amplitude: number, hertz = PITCH) =>
  Array.from({ length: (RATE * ms) / 1000 }, (_, at) => amplitude * Math.sin((2 * Math.PI * hertz * at) / RATE));
const silence = (ms: number) => tone(ms, 0);
const soundOf = (...parts: number[][]): Sound => ({ samples: Float32Array.from(parts.flat()), rate: RATE });

function save(path: string, content: Uint8Array | string = ''): string {
  const file = join(folder, path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
  return file;
}

/** 16-bit mono WAV, as style 2 is upstream. */
function wav({ samples }: Sound): Uint8Array {
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 32_767).buffer);
  const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const format = words(16, 0x1_0001, RATE, 2 * RATE, 0x10_0002);
  const [riff, wave, label] = ['RIFF', 'WAVEfmt ', 'data'].map((text) => Buffer.from(text));
  return Buffer.concat([riff, words(36 + data.length), wave, format, label, words(data.length), data]);
}

const loudest = (sound: Sound) => Math.max(...loudnessCurve(sound, 50));

test('trimming drops silence and a click, and keeps the hiss before a vowel', () => {
  const [click, hiss, vowel] = [tone(10, 0.9, 2000), tone(100, 0.005, 5000), tone(300, 0.5)];
  const trimmed = trim(soundOf(silence(100), click, silence(300), hiss, vowel, silence(300), click));
  expect(trimmed && durationMs(trimmed)).toBeGreaterThanOrEqual(400);
  expect(trimmed && durationMs(trimmed)).toBeLessThanOrEqual(440);
});

test('clips come out as whole frames at one level, and silent recordings are left out', async () => {
  const recordings = Object.entries({ ma1: 0.05, ma4: 0.8, ma2: 0 }).map(([name, amplitude]) => ({
    name,
    file: save(`${name}.wav`, wav(soundOf(silence(300), tone(400, amplitude), silence(300)))),
  }));
  const clips = await encodeClips(recordings, () => undefined);
  expect([...clips].map(([name, { length }]) => [name, length % FRAME_BYTES])).toEqual([
    ['ma1', 0],
    ['ma4', 0],
  ]);
  const sounds: Sound[] = [];
  for (const clip of (await withNeutralTones(clips, ['ma5', 'ba5'])).values()) sounds.push(await decodeSound(clip));
  const [quiet, loud, neutral, unasked] = sounds;
  expect(loudest(quiet) / loudest(loud)).toBeCloseTo(1, 1);
  expect(durationMs(loud)).toBeLessThan(LEAD_IN_MS + 460);

  expect(unasked).toBeUndefined();
  expect(durationMs(neutral)).toBeLessThan(LEAD_IN_MS + 230);
  expect(loudest(neutral)).toBeLessThan(loudest(loud) * 0.55);
  const tenthOfASecond = neutral.samples.subarray(0.08 * neutral.rate, 0.18 * neutral.rate);
  const waves = tenthOfASecond.filter((sample, at) => sample >= 0 && tenthOfASecond[at - 1] < 0).length;
  expect(Math.abs(waves - PITCH / 10)).toBeLessThanOrEqual(1);
});

test('an MP3 file decodes the same whatever was decoded before it', async () => {
  const encode = await createClipEncoder();
  const [low, high] = [PITCH, 3 * PITCH].map((hertz) => encode(soundOf(tone(300, 0.5, hertz))));
  const first = await decodeSound(low);
  expect(durationMs(first)).toBeGreaterThanOrEqual(300);
  await decodeSound(high.subarray(0, high.length - FRAME_BYTES / 2));
  await expect(decodeSound(Buffer.from('ID3'))).rejects.toThrow('no sound');
  expect(await decodeSound(low)).toEqual(first);
});

test('a recording that is empty or undecodable is left out with a note, and the rest are kept', async () => {
  const notes = [];
  const recordings = [
    { name: 'r5', file: save('odd/r5.wav', wav(soundOf())) },
    { name: 'ma1', file: save('odd/ma1.mp3', 'text') },
    { name: 'ma2', file: save('odd/ma2.ogg') },
    { name: 'ma3', file: save('odd/ma3.wav', wav(soundOf(silence(100), tone(400, 0.5), silence(100)))) },
  ];
  expect([...(await encodeClips(recordings, (note) => notes.push(note))).keys()]).toEqual(['ma3']);
  expect(notes).toEqual(['left out 3 empty or undecodable: odd/r5.wav, odd/ma1.mp3, odd/ma2.ogg']);
});

test('file names become numbered pinyin', () => {
  for (const name of ['jv4', 'lv3', 'ma5', '_ng2']) save(`64k/syllabs/cmn-${name}.mp3`);
  for (const name of ['ㄇㄚ', 'ㄉㄜ1', 'ㄌㄩ4']) save(`ogg/${name}/3.ogg`);
  expect(chenWangRecordings(folder).map(({ name }) => name)).toEqual(['ng2', 'ju4', 'lü3']);
  expect(gcinRecordings(folder, '3.ogg').map(({ name }) => name)).toEqual(['ma1', 'de5', 'lü4']);
  save('ogg/ㄇㄚ/5.ogg');
  expect(gcinRecordings(folder, '5.ogg')).toEqual([{ name: 'ma1', file: join(folder, 'ogg/ㄇㄚ/5.ogg') }]);
});

test('a word’s recording is used only where its spelling has one reading', () => {
  const words = ['不是:bu4 shi4', '长:chang2', '长:zhang3', '们:men5', '王:wang2', '王:Wang2'].map((word) => {
    const [simplified, pinyin] = word.split(':');
    return { simplified, pinyin, otherPinyin: [] };
  });
  const recorded = new Map(words.map(({ simplified }) => [simplified, new Uint8Array()]));
  expect([...keyedBySound(recorded, words).keys()]).toEqual(['bu2 shi4', 'wang2']);
});
