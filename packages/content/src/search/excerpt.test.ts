import { expect, test } from 'vitest';
import { excerptOf, type Highlight } from './excerpt';

const shown = (senses: string[], highlight?: Highlight) =>
  excerptOf(senses, highlight)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');

test.each<[string[], Highlight | undefined, string]>([
  [['good', '(bound form) well'], undefined, 'good; well'],
  [
    ['(before a verb or adjective) so', '(Tw) so', '(exclamatory particle)'],
    undefined,
    'so; (Taiwan) so; exclamatory particle',
  ],
  [['length; long', 'forever'], { words: ['long'] }, '[long]; length; forever'],
  [['very long', 'long (of time)'], { words: ['long'] }, '[long] (of time); very long'],
  [['belong', 'noodles'], { words: ['noodle'] }, '[noodles]; belong'],
  [['hospital'], { words: ['hosp'], beginning: 'hosp' }, '[hospital]'],
  [['haughty', 'arrogant'], { words: ['arrogance'] }, '[arrogant]; haughty'],
  [["you're welcome"], { words: ['you', 'are', 'welcome'] }, "[you're] [welcome]"],
  [['to return home'], { words: ['homeward'] }, 'to return home'],
  [
    ['a large and rather ancient kind of bronze vessel for holding wine'],
    { words: ['wine'] },
    '…kind of bronze vessel for holding [wine]',
  ],
])('%j with %j', (senses, highlight, expected) => {
  expect(shown(senses, highlight)).toBe(expected);
});
