import { taughtCharacters } from '@mandarin/content/characters';
import { noteAsWritten, readingWriter } from '@mandarin/content/notation';
import { notesOn, type NoteKind } from '@mandarin/content/notes';
import type { Script } from '@mandarin/content/text';
import { expect, test } from 'vitest';
import { createAnnotator } from '../text/annotator';
import { learnVocabulary } from '../annotator-training/vocabulary';
import { newEntry } from '../entries/draft';
import { openBuiltPack } from '../open-pack';
import { grammarNotes } from './grammar-notes';
import { parseUsageNotes } from './usage-notes';

const words = [
  newEntry({ simplified: '从', traditional: '從', pinyin: 'cong2' }, 'cedict'),
  newEntry({ simplified: '家', traditional: '家', pinyin: 'jia1' }, 'cedict'),
].map((word) => ({ ...word, frequency: 1e6 }));
const annotate = createAnnotator(words, learnVocabulary(words, new Map()).file);

test('a usage note gets both scripts and pinyin, and keeps the forms that its author chose', () => {
  const lines = ['## 从 | From', '**从** or {只|隻}.', '', '- 从家。 | From *home*.'];
  expect(parseUsageNotes(lines, 'notes.md', annotate)).toEqual([
    {
      characters: ['从'],
      words: [],
      title: 'From',
      markdown: '**{从|從}** or {只|隻}.\n\n> {从|從}家。\\\n> *Cóng jiā.*\\\n> From \\*home\\*.',
    },
  ]);
});

test.each([[['No heading yet']], [['## From']], [['## 从 | From', '- 从家。']]])(
  '%j is refused with its line',
  (lines) => {
    expect(() => parseUsageNotes(lines, 'notes.md', annotate)).toThrow(`notes.md:${lines.length}`);
  },
);

test('a pattern attaches to the characters that its example shows, with a key to its letters', () => {
  const notes = grammarNotes(
    [{ structure: '从 N 地点', meaning: 'from N', chinese: '从家', english: 'From home' }],
    annotate,
  );
  expect([...notes.keys()]).toEqual(['从']);
  expect(notes.get('从')).toMatch(/^\*\*\{从\|從\} N.*\*N noun\*$/s);
});

const pack = await openBuiltPack();
const noteOn = async (id: string, kind: NoteKind, script: Script = 'simplified') =>
  (await notesOn(pack, id, script)).find((note) => note.kind === kind)?.markdown;

test('every taught character has vocabulary notes, and at least 150 have usage notes', async () => {
  const kinds: NoteKind[][] = [];
  for (const { id } of await taughtCharacters(pack))
    kinds.push((await notesOn(pack, id, 'simplified')).map(({ kind }) => kind));
  expect(kinds.filter((own) => !own.includes('vocabulary'))).toEqual([]);
  expect(kinds.filter((own) => own.includes('usage')).length).toBeGreaterThanOrEqual(150);
});

test('vocabulary notes tell readings, forms and measure words apart, in the chosen script', async () => {
  expect(await noteOn('行', 'vocabulary')).toMatch(/\*\*háng\*\*.*\[银行\]/);
  expect(await noteOn('发', 'vocabulary', 'traditional')).toMatch(/\*\*髮\*\*.*\[頭髮\]/);
  expect(await noteOn('本', 'vocabulary')).toMatch(/本 counts.*\[书\]/);
  expect(await noteOn('猫', 'vocabulary', 'traditional')).toMatch(/貓 is counted with \[隻\]/);
});

test.each(['simplified', 'traditional'] as const)(
  'a note on the forms of 发 names the same ones in %s',
  async (script) => {
    expect(await noteOn('发', 'usage', script)).toMatch(
      /干 is \*\*乾\*\* gān.*\*\*幹\*\* gàn.*发 is \*\*發\*\* fā.*\*\*髮\*\* fà/,
    );
  },
);

test.each([
  ['须', '須 and 需 are both'],
  ['里', 'such as **裡** or'],
])('%s alone takes the form that its note’s words have', async (id, text) => {
  expect(await noteOn(id, 'usage', 'traditional')).toContain(text);
});

test('no note has pinyin left in zhuyin, and none changes in pinyin', async () => {
  const notes = new Set<string>();
  for (const { id } of await taughtCharacters(pack))
    for (const { markdown } of await notesOn(pack, id, 'traditional')) notes.add(markdown);
  const linesIn = (notation: 'pinyin' | 'zhuyin') =>
    [...notes].flatMap((note) => noteAsWritten(note, readingWriter(notation)).split('\n'));
  expect(linesIn('zhuyin').filter((line) => /[āáǎàēěīíǐìōóǒòūúǔùǘǚǜ]|^> \*.*\b(de|le)\b/.test(line))).toEqual([]);
  const stored = new Set([...notes].flatMap((note) => note.split('\n')));
  expect(linesIn('pinyin').filter((line) => !stored.has(line))).toEqual([]);
});
