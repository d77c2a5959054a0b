import { join } from 'node:path';
import { readText } from '@mandarin/content/dictionary';
import { expect, test } from 'vitest';
import { readLines } from '../corpora/files';
import { openBuiltPack } from '../open-pack';
import { parseLine, readMarked } from '../annotator-training/lessons/written';

const pack = await openBuiltPack();

async function misread(sentences) {
  const wrong = [];
  for (const { text, cuts, words, labels } of sentences) {
    const tokens = await readText(pack, text);
    const places = tokens.flatMap((token) => [...token.simplified].map((_, place) => ({ token, place })));
    const isRight =
      labels.every(({ at, fits }) => places[at].token.pinyin && fits(places[at].token, places[at].place)) &&
      cuts.every((at) => places[at].place === 0) &&
      words.every(({ from, to }) => places[from].place === 0 && places[from].token.simplified.length === to - from);
    if (!isRight) wrong.push(text);
  }
  return wrong;
}

test.each(['readings', 'words', 'forms'])(
  'nine in ten %s are right in sentences that the model has not seen',
  async (kind) => {
    const lines = readLines(join(import.meta.dirname, `../../test-cases/annotation/${kind}.txt`));
    const sentences = lines.filter((line) => !line.startsWith('#')).flatMap(parseLine);
    const wrong = await misread(sentences);
    expect(wrong.length, wrong.join(' ')).toBeLessThanOrEqual(0.1 * sentences.length);
  },
);

test('the model reads nearly all of the labelled sentences as they are labelled', async () => {
  const sample = readMarked().filter((_, at) => at % 5 === 0);
  const wrong = await misread(sample);
  expect(wrong.length, wrong.join(' ')).toBeLessThan(0.03 * sample.length);
});
