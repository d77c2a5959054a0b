import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { CorpusError } from '../corpora/corpus-error';
import { parseWritten, readWritten } from './written';

const SENTENCE = `${'猫'.repeat(60)}。 | Cats.`;
const passage = (name: string) => `@ ${name}\n猫 | Cats\n${SENTENCE}\n`;
const parse = (source: string) => parseWritten(source, 'animals.txt', 1, 'animals');

function folderWith(files: Record<string, string>): string {
  const folder = mkdtempSync(join(tmpdir(), 'written-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), text);
  }
  return folder;
}

test('reads passages, also with a byte-order mark and Windows line ends', () => {
  const source = `\uFEFF${passage('cats')}\n${passage('kittens')}`.replaceAll('\n', '\r\n');
  expect(parse(source)).toMatchObject([
    { id: 'written-1-cats', title: '猫', englishTitle: 'Cats', sentences: [{ english: 'Cats.' }], sourceUrl: null },
    { id: 'written-1-kittens', line: 5 },
  ]);
});

test.each([
  [`猫 | Cats\n${SENTENCE}`, 'animals.txt:1: expected "@ name"'],
  [passage('Big Cats'), 'animals.txt:1: expected "@ name"'],
  [`${passage('cats')}猫很小。`, 'animals.txt:4: expected "Chinese | English"'],
  [`${passage('cats')}猫 | a | b`, 'animals.txt:4: expected "Chinese | English"'],
  [`${passage('cats')}Cats | 猫`, 'animals.txt:4: expected "Chinese | English"'],
  [`${passage('cats')}{猫 mao1 mao1}。 | Cat.`, 'animals.txt:4: expected a mark'],
  [`${passage('cats')}{猫。 | Cat.`, 'animals.txt:4: expected a mark'],
  ['\n@ cats', 'animals.txt:2: cats must have 60 to 500 characters'],
  [passage('cats') + `${SENTENCE}\n`.repeat(8), 'animals.txt:1: cats must have 60 to 500 characters'],
])('refuses a malformed file with its line (%#)', (source, message) => {
  expect(() => parse(source)).toThrow(message);
});

test('any text is parsed or refused with a line, never with a crash', () => {
  const line = fc.oneof(fc.constantFrom('@ a', '猫 | Cats', SENTENCE, '', '|', '@'), fc.string());
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      try {
        return parse(lines.join('\n')).every(({ sentences }) => sentences.length > 0);
      } catch (error) {
        return error instanceof CorpusError;
      }
    }),
    { seed: 1 },
  );
});

test('topics take turns within a tier', () => {
  const folder = folderWith({ 'tier-1/arts.txt': passage('a') + passage('b'), 'tier-1/food.txt': passage('c') });
  expect(readWritten(folder).map(({ id }) => id)).toEqual(['written-1-a', 'written-1-c', 'written-1-b']);
});

test('refuses an unknown topic, and a name used twice in a tier', () => {
  expect(() => readWritten(folderWith({ 'tier-1/pets.txt': passage('a') }))).toThrow('must be a topic');
  const twice = folderWith({ 'tier-2/arts.txt': passage('a'), 'tier-2/food.txt': passage('a') });
  expect(() => readWritten(twice)).toThrow('food.txt:1: another passage of tier 2 has this name');
});

test('starters come first, a series stays together, and a passage that moves keeps its id', () => {
  const folder = folderWith({
    'tier-1/arts.txt': passage('a id=written-2-a') + passage('b starter dialogue'),
    'tier-1/food.txt': passage('c series=s') + passage('d') + passage('e series=s'),
  });
  expect(readWritten(folder)).toMatchObject([
    { id: 'written-1-b', isStarter: true, isDialogue: true },
    { id: 'written-2-a', tier: 1, isStarter: false },
    { id: 'written-1-c', series: { part: 1, parts: 2 } },
    { id: 'written-1-e', series: { part: 2, parts: 2 } },
    { id: 'written-1-d', series: null },
  ]);
});
