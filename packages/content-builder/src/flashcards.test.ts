import { taughtCharacters } from '@mandarin/content/characters';
import { flashcardFor, type Prompt } from '@mandarin/content/flashcards';
import { markedPinyin } from '@mandarin/content/pinyin';
import type { Script } from '@mandarin/content/text';
import { expect, test } from 'vitest';
import { openBuiltPack } from './open-pack';

const pack = await openBuiltPack();

const card = (characterId: string, shows: Prompt['shows'], script: Script = 'simplified', form: string | null = null) =>
  flashcardFor(pack, { characterId, form, shows }, script);

const shownText = (prompt: Prompt) =>
  prompt.shows === 'glyph' ? '' : [prompt.meaning, prompt.cue?.word, prompt.cue?.meaning].join(' ');

test.each([
  ['meaning', 'simplified'],
  ['sound', 'traditional'],
] as const)('no %s prompt in %s script shows a taught character or its pinyin', async (shows, script) => {
  const leaks: string[] = [];
  for (const { id, traditional } of await taughtCharacters(pack)) {
    const { prompt, readings } = await card(id, shows, script);
    const text = shownText(prompt);
    const { pinyin } = readings[0];
    const telltales = pinyin.endsWith('5') ? [id, traditional] : [id, traditional, markedPinyin(pinyin)];
    // "café" is English, whatever 額 sounds like.
    if (telltales.some((telltale) => telltale !== 'é' && text.includes(telltale))) leaks.push(`${id}: ${text}`);
  }
  expect(leaks).toEqual([]);
});

test('他, 她 and 它 sound alike, so each prompt adds a blanked word and no two are the same', async () => {
  const texts = await Promise.all([...'他她它'].map(async (id) => shownText((await card(id, 'sound')).prompt)));
  expect(texts.filter((text) => text.includes('＿'))).toHaveLength(3);
  expect(new Set(texts).size).toBe(3);
});

test.each([
  ['面', '麵', 'traditional', '麵', 'mian4', /noodles/],
  ['面', '麵', 'simplified', '面', 'mian4', /noodles/],
  ['发', '髮', 'traditional', '髮', 'fa4', /hair/],
  ['发', null, 'traditional', '發', 'fa1', /send/],
  ['后', '后', 'traditional', '后', 'hou4', /empress/],
] as const)('%s saved as %s shows in %s script as %s', async (id, form, script, glyph, pinyin, meaning) => {
  const shown = await card(id, 'glyph', script, form);
  expect(shown.glyph).toBe(glyph);
  expect(shown.readings[0]).toEqual({ pinyin, meaning: expect.stringMatching(meaning) });
  expect(shown.example?.word).toContain(glyph);
});

test('a character that the pack lacks still gets a card', async () => {
  expect(await card('\u{3134a}', 'sound')).toEqual({
    prompt: { shows: 'glyph' },
    glyph: '\u{3134a}',
    readings: [],
    example: null,
  });
});

test.each(['simplified', 'traditional'] as const)('in %s script a card leads with the core meaning', async (script) => {
  const { prompt, readings } = await card('号', 'meaning', script);
  expect(prompt).toMatchObject({ meaning: expect.stringMatching(/^number/) });
  expect(readings[0].meaning).toMatch(/^number/);
  expect(JSON.stringify((await card('还', 'glyph', script)).readings)).not.toContain('surname');
});

test.each([...'几喝'])('the beginner’s %s is shown in an everyday word, not an idiom', async (id) => {
  expect((await card(id, 'glyph')).example?.word.length).toBeLessThan(4);
});
