import { expect, test } from 'vitest';
import { runningPinyin } from '../pinyin';
import type { Token } from '../text';
import type { ExampleSubject } from './examples';
import { highlightedText } from './highlight';

const token = (simplified: string, pinyin: string | null = null, traditional = simplified): Token => ({
  simplified,
  traditional,
  pinyin,
  entryId: null,
});
const tokens = [
  token('银行', 'yin2 hang2', '銀行'),
  token('发', 'fa1', '發'),
  token('头发', 'tou2 fa5', '頭髮'),
  token('，“'),
  token('行', 'xing2'),
  token('？”'),
];

test.each<[ExampleSubject, string]>([
  [{ simplified: '行', pinyin: 'xing2' }, '銀行發頭髮，“[行]？”'],
  [{ simplified: '发', traditional: '髮', pinyin: 'fa4' }, '銀行發頭[髮]，“行？”'],
  [{ simplified: '银行' }, '[銀行]發頭髮，“行？”'],
])('marks %j', (subject, marked) => {
  const runs = highlightedText(tokens, subject, 'traditional');
  expect(runs.map(({ text, isSubject }) => (isSubject ? `[${text}]` : text)).join('')).toBe(marked);
});

test('running pinyin has words apart and Latin punctuation', () => {
  expect(runningPinyin(tokens)).toBe('Yínháng fā tóufa, “xíng?”');
  expect(runningPinyin([token('好', 'hao3'), token('。'), token('可爱', 'ke3 ai4'), token('！')])).toBe('Hǎo. Kě’ài!');
});
