import { expect, test } from 'vitest';
import { parseQuestion } from './question';

test.each([
  ['measure word for dog', 'measure-words', ['dog']],
  ["What's the measure word for 书?", 'measure-words', ['书']],
  ['cat classifier', 'measure-words', ['cat']],
  ['狗的量词', 'measure-words', ['狗']],
  ['opposite of 贵', 'opposites', ['贵']],
  ['antonym for "tall"', 'opposites', ['tall']],
  ['貴的反義詞', 'opposites', ['貴']],
  ['会 vs 能', 'contrast', ['会', '能']],
  ['会vs能vs可以', 'contrast', ['会', '能', '可以']],
  ['hui vs. neng', 'contrast', ['hui', 'neng']],
  ['二 or 两', 'contrast', ['二', '两']],
  ['difference between 才 and 就', 'contrast', ['才', '就']],
  ['知道和认识的区别', 'contrast', ['知道', '认识']],
  ['和和跟的区别', 'contrast', ['和', '跟']],
])('"%s" asks for %s', (text, kind, subjects) => {
  expect(parseQuestion(text)).toEqual({ kind, subjects });
});

test.each([
  'opposite',
  'opposites',
  'opposite of',
  'measure word',
  '量词',
  '不同',
  '区别',
  'vs',
  'time difference',
  'tea or coffee',
])('"%s" is no question', (text) => expect(parseQuestion(text)).toBeNull());
