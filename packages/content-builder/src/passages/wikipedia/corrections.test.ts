import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMarks } from '../marks';
import { marksIn } from './corrections';

const fragments = (...texts: string[]) => texts.map((text) => parseMarks(text)!);

test('a fragment holds at each of its places, unless a longer one has that place', () => {
  expect(marksIn('长大后很长很长', fragments('{长 chang2}', '{长 zhang3}大'))).toMatchObject([
    { at: 0, pinyin: 'zhang3' },
    { at: 4, pinyin: 'chang2' },
    { at: 6, pinyin: 'chang2' },
  ]);
});

test('marks lie on their own words, in order and apart', () => {
  const text = (minLength: number, maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...'山水人'), minLength, maxLength });
  const fragment = fc.tuple(text(0, 2), text(1, 3)).map(([before, word]) => `${before}{${word}}`);
  fc.assert(
    fc.property(text(0, 30), fc.array(fragment), (whole, texts) => {
      let end = 0;
      for (const { at, word } of marksIn(whole, fragments(...texts))) {
        expect(at).toBeGreaterThanOrEqual(end);
        end = at + word.length;
        expect(whole.slice(at, end)).toBe(word);
      }
    }),
    { seed: 17 },
  );
});
