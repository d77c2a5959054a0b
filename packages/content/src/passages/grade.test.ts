import { expect, test } from 'vitest';
import { gradedWords, tierOf } from './grade';
import { knowsToken } from './known-words';
import { nextPassage } from './library';
import type { PassageSummary } from './passage';
import { runningWord, UNLISTED, wordListOf } from './word-levels';

const list = wordListOf([
  ['这', 'zhe4', 1, 'r'],
  ['个', 'ge4', 1, 'q'],
  ['看', 'kan4', 1, 'v'],
  ['到', 'dao4', 2, 'v'],
  ['不', 'bu4', 1, 'd'],
  ['是', 'shi4', 1, 'v'],
  ['不是', 'bu2 shi5', 7, 'n'],
  ['还', 'hai2', 1, 'd'],
  ['还', 'huan2', 3, 'v'],
  ['风', 'feng1', 3, 'n'],
  ['车', 'che1', 1, 'n'],
  ['盐', 'yan2', 4, 'n'],
  ['税', 'shui4', 6, 'n'],
]);
const token = (simplified: string, pinyin: string | null = 'x1') => ({
  simplified,
  traditional: simplified,
  pinyin,
  entryId: null,
});

test.each([
  ['这个', 'zhe4 ge5', 1],
  ['看到', 'kan4 dao4', 2],
  ['看不到', 'kan4 bu5 dao4', 2],
  ['三个', 'san1 ge4', 1],
  ['不是', 'bu4 shi4', 1],
  ['还', 'huan2', 3],
  ['风车', 'feng1 che1', UNLISTED],
  ['三百六十五', 'san1 bai3 liu4 shi2 wu3', undefined],
  ['济南', 'Ji3 nan2', undefined],
  ['。', null, undefined],
])('%s (%s) is of level %s', (word, pinyin, level) => {
  expect(runningWord(token(word, pinyin), list)?.level).toBe(level);
});

test.each([
  [{ 到: 85, 龘: 15 }, 1],
  [{ 到: 84, 风: 1, 龘: 15 }, 2],
  [{ 盐: 85, 龘: 15 }, 3],
  [{ 税: 80, 龘: 20 }, 4],
  [{ 税: 79, 龘: 21 }, 5],
  [{ 到: 1, 猫: 99, '，': 99 }, 1],
])('under the title 猫, words of %o are tier %i', (counts, tier) => {
  const tokens = Object.entries(counts).flatMap(([word, count]) => Array(count).fill(token(word)));
  expect(tierOf(gradedWords(tokens, [token('猫')], list))).toBe(tier);
});

test('a word is known by its level, its card or its parts, and no level knows an unlisted word or a name', () => {
  const knows = (word: string, startLevel: number, learned: string[] = [], pinyin?: string) =>
    knowsToken(token(word, pinyin), { list, startLevel, learned: new Set(learned) });
  expect([knows('看', 2), knows('税', 1, ['税']), knows('看到', 2, ['到']), knows('三十', 2)]).not.toContain(false);
  expect([
    knows('看', 1),
    knows('看到', 2),
    knows('风车', 9, ['风', '车']),
    knows('济南', 9, [], 'Ji3 nan2'),
  ]).not.toContain(true);
});

test('the next passage continues a series, and is a starter only for a true beginner', () => {
  const passages = [
    { id: 'starter', isStarter: true, series: null },
    { id: 'alone', isStarter: false, series: null },
    { id: 'first', isStarter: false, series: { part: 1, parts: 2 } },
    { id: 'second', isStarter: false, series: { part: 2, parts: 2 } },
  ] as PassageSummary[];
  const next = (read: string[], isBeginner: boolean) =>
    nextPassage(passages, (id) => read.includes(id), isBeginner)?.id;
  expect([next([], true), next([], false), next(['first'], true)]).toEqual(['starter', 'alone', 'second']);
  expect(next(['starter', 'alone', 'first', 'second'], true)).toBeUndefined();
});
