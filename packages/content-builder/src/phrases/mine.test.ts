import { unpackTokens } from '@mandarin/content/annotate';
import { textOf } from '@mandarin/content/phrases';
import { expect, test } from 'vitest';
import { minePairs } from './mine';

const forms = { usSpellings: new Map(), irregularForms: new Map([['caught', ['catch']]]) };
const tokenOf = (word) => ({ simplified: word, traditional: word, pinyin: 'a1', entryId: word });
const sentence = (line) => ({ tokens: line.split('|')[0].split(' ').map(tokenOf), translation: line.split('|')[1] });
const mined = (lines) =>
  minePairs(lines.map(sentence), forms).map(({ tokens, english }) => `${textOf(unpackTokens(tokens))} ${english}`);

const TRAINS = [
  '我 要 赶 火车|I need to catch a train.',
  '他 去 赶 火车|He went to catch a train.',
  '我们 昨天 赶 火车|Yesterday we caught the train.',
  '火车 来 了|The train came.',
  '赶 他 走|Drive him away.',
];

test('a phrase that three sentences share is found through its tenses, without its neighbours', () => {
  expect(mined(TRAINS)).toEqual(['赶火车 catch a train']);
});

test('two sentences are too few', () => {
  expect(mined(TRAINS.slice(1))).toEqual([]);
});
