import { join } from 'node:path';
import { readingWriter } from '@mandarin/content/notation';
import { expect, test } from 'vitest';
import { filesIn, readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';

test('every reading that an explanation quotes can be written in zhuyin', () => {
  const lines = filesIn(join(WRITTEN_FOLDER, 'origins')).flatMap(readLines).map(readingWriter('zhuyin').prose);
  expect(lines.filter((line) => /[ㄅ-ㄩ]/.test(line)).length).toBeGreaterThan(2000);
  expect(lines.filter((line) => /[āáǎàēéěèīíǐìōóǒòūúǔùǘǚǜ]|shifted to [a-z]h?\b/.test(line))).toEqual([]);
});
