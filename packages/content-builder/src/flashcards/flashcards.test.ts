import { taughtCharacters } from '@mandarin/content/characters';
import {
  describeSubject,
  flashcardFor,
  levelWords,
  subjectOfWord,
  subjectsOfGlyphs,
  type Prompt,
} from '@mandarin/content/flashcards';
import { isIndelicate } from '@mandarin/content/senses';
import type { Script } from '@mandarin/content/text';
import { expect, test } from 'vitest';
import { groupBy } from '../collections';
import { openBuiltPack } from '../open-pack';

const pack = await openBuiltPack();
const [characters, words] = await Promise.all([taughtCharacters(pack), levelWords(pack)]);
const taught = [...new Set([...characters, ...words].map(({ id }) => id))];

const card = (subjectId: string, shows: Prompt['shows'], script: Script = 'simplified') =>
  flashcardFor(pack, { subjectId, shows }, script);

const englishOf = (prompt: Prompt) =>
  prompt.shows === 'glyph' ? '' : `${prompt.meaning ?? ''} ${prompt.cue?.meaning ?? ''}`;
const chineseOf = (prompt: Prompt) => (prompt.shows === 'glyph' ? '' : [prompt.cue?.word, ...prompt.not].join(' '));

test.each([
  ['meaning', 'simplified'],
  ['meaning', 'traditional'],
  ['sound', 'simplified'],
  ['sound', 'traditional'],
] as const)(
  'every %s prompt in %s script has one answer, and never spells it',
  async (shows, script) => {
    const cards = [];
    for (const id of taught) cards.push(await card(id, shows, script));
    const faulty = cards.filter(({ prompt, glyph, readings }) => {
      const letters = readings[0].pinyin.toLowerCase().replace(/[\d ]/g, '');
      const english = englishOf(prompt);
      return (
        prompt.shows !== shows ||
        (shows === 'meaning' && !/[a-z\d]{2}|\bI\b/i.test(english)) ||
        `${english} ${chineseOf(prompt)}`.includes(glyph) ||
        (!/^(a|an|he|she|me|you)$/.test(letters) &&
          english
            .toLowerCase()
            .split(/[^\p{L}]+/u)
            .includes(letters)) ||
        (prompt.shows !== 'glyph' && isIndelicate(prompt.cue?.meaning ?? ''))
      );
    });
    expect(faulty.map(({ glyph, prompt }) => `${glyph} ${JSON.stringify(prompt)}`)).toEqual([]);

    const answers = [...groupBy(cards, ({ prompt }) => JSON.stringify(prompt)).values()].map((alike) => [
      ...new Set(alike.map(({ glyph }) => glyph)),
    ]);
    expect(answers.filter(({ length }) => length > 1)).toEqual([]);
  },
  120_000,
);

test('他, 她 and 它 sound alike, so each prompt adds a blanked word', async () => {
  for (const id of '他她它') expect(chineseOf((await card(id, 'sound')).prompt)).toContain('＿');
});

test('a word that others would answer too rules them out', async () => {
  const { prompt } = await card('高兴|高興|gao1 xing4', 'meaning', 'traditional');
  expect(prompt).toMatchObject({ length: 2, not: expect.arrayContaining(['快樂']) });
  expect((await card('她们|她們|ta1 men5', 'sound')).prompt).toMatchObject({
    meaning: expect.stringContaining('they'),
  });
});

test('a word from outside the levels is told by its meaning from an everyday word of the same sound', async () => {
  expect(words.map(({ id }) => id)).not.toContain('石狮|石獅|shi2 shi1');
  expect((await card('石狮|石獅|shi2 shi1', 'sound')).prompt).toMatchObject({
    meaning: expect.stringContaining('lion'),
  });
});

test.each([
  ['面|麵|mian4', 'traditional', '麵', 'mian4', /noodles/],
  ['面|麵|mian4', 'simplified', '面', 'mian4', /noodles/],
  ['发|髮|fa4', 'traditional', '髮', 'fa4', /hair/],
  ['发', 'traditional', '發', 'fa1', /send/],
  ['后|后|hou4', 'traditional', '后', 'hou4', /empress/],
  ['长|長|zhang3', 'simplified', '长', 'zhang3', /grow/],
  ['著', 'traditional', '著', 'zhu4', /write/],
] as const)('%s shows in %s script as %s', async (id, script, glyph, pinyin, meaning) => {
  const shown = await card(id, 'glyph', script);
  expect(shown.glyph).toBe(glyph);
  expect(shown.readings[0]).toEqual({ pinyin, meaning: expect.stringMatching(meaning) });
  expect(shown.example?.word).toContain(glyph);
});

test.each([
  ['面', '面', 'mian4', '面'],
  ['面', '麵', 'mian4', '面|麵|mian4'],
  ['长', '長', 'zhang3', '长|長|zhang3'],
  ['西', '西', 'xi5', '西'],
  ['台', '台', 'tai2', '台'],
  ['王', '王', 'Wang2', '王'],
  ['东西', '東西', 'dong1 xi5', '东西|東西|dong1 xi5'],
  ['舞台', '舞台', 'wu3 tai2', '舞台|舞臺|wu3 tai2'],
  ['波波', '波波', 'Bo1 bo1', '波波|波波|Bo1 bo1'],
])('%s %s %s is the subject %s', async (simplified, traditional, pinyin, id) => {
  expect(await subjectOfWord(pack, { simplified, traditional, pinyin })).toBe(id);
});

test('a glyph is the subject that its script shows', async () => {
  expect(await subjectsOfGlyphs(pack, [...'後后麵面a\u2ee2'], 'traditional')).toEqual([
    '后',
    '后|后|hou4',
    '面|麵|mian4',
    '面',
    '马',
  ]);
  expect(await subjectsOfGlyphs(pack, [...'后面髮著'], 'simplified')).toEqual(['后', '面', '发|髮|fa4', '著']);
});

test('simplified characters that are typed into a pack show in traditional', async () => {
  const ids = await subjectsOfGlyphs(pack, [...'饭车鱼'], 'traditional');
  const rows = await Promise.all(ids.map((id) => describeSubject(pack, id, 'traditional')));
  expect(rows.map(({ text }) => text)).toEqual([...'飯車魚']);
});

test('a phrase comes with its words, for its reading to be parted by', async () => {
  const { words } = await describeSubject(pack, '我迷路了。|我迷路了。|wo3 mi2 lu4 le5', 'simplified');
  expect(words?.map(({ pinyin }) => pinyin)).toEqual(['wo3', 'mi2 lu4', 'le5']);
});

test('what is no entry is explained by its words, as a name, or as the learner wrote it', async () => {
  const phrase = '喝热水|喝熱水|he1 re4 shui3';
  expect(await describeSubject(pack, phrase, 'traditional')).toMatchObject({
    text: '喝熱水',
    meaning: expect.stringMatching(/drink \+ hot/),
    entryId: null,
  });
  expect((await describeSubject(pack, '波波|波波|Bo1 bo1', 'simplified')).meaning).toBe('a name');
  const own = await flashcardFor(
    pack,
    { subjectId: '喝热水|喝熱水|', shows: 'meaning', own: { pinyin: '', meaning: 'the cure for all' } },
    'simplified',
  );
  expect(own).toMatchObject({
    prompt: { meaning: 'the cure for all', length: 3 },
    readings: [{ pinyin: 'he1 re4 shui3' }],
  });
});

test('a character that the pack lacks still gets a card', async () => {
  expect(await card('\u{3134a}', 'sound')).toEqual({
    prompt: { shows: 'glyph' },
    glyph: '\u{3134a}',
    readings: [],
    example: null,
  });
});

test('each level has its words, once each and in order', () => {
  const levels = words.map(({ level }) => level);
  expect(levels).toEqual(levels.toSorted());
  expect(new Set(words.map(({ id }) => id)).size).toBe(words.length);
  expect(words).toEqual(
    expect.arrayContaining([
      { id: '我', level: 1 },
      { id: '谢谢|謝謝|xie4 xie5', level: 1 },
    ]),
  );
});

test.each(['simplified', 'traditional'] as const)('in %s script a card leads with the core meaning', async (script) => {
  const { prompt, readings } = await card('号', 'meaning', script);
  expect(prompt).toMatchObject({ meaning: expect.stringMatching(/^number/) });
  expect(readings[0].meaning).toMatch(/^number/);
  expect(JSON.stringify((await card('还', 'glyph', script)).readings)).not.toContain('surname');
  expect((await card('比', 'glyph', script)).readings).toHaveLength(1);
});

test.each([...'几喝'])('the beginner’s %s is shown in an everyday word, not an idiom', async (id) => {
  expect((await card(id, 'glyph')).example?.word.length).toBeLessThan(4);
});
