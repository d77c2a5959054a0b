import { expect, test } from 'vitest';
import { describeGaps, refuseGaps } from './gaps';

const unreachable = ['jec', 'flores', 'ntrex', 'covost', 'voice-ya-li'].map((name) => ({ name, reason: 'no network' }));
const gaps = [...unreachable, { name: 'hsk-2021', reason: 'hsk30-chars.csv:7: cut short' }];

test('what is missing is told once, with a line for each reason', () => {
  expect(describeGaps(gaps).split('\n').slice(0, -1)).toEqual([
    'The content pack lacks 6 corpora, for: Sentences, Voice, HSK levels.',
    '  5 corpora: no network',
    '  hsk-2021: hsk30-chars.csv:7: cut short',
  ]);
});

test('a release is refused while a corpus is missing, unless it is told to go on', () => {
  expect(() => refuseGaps(gaps, {})).toThrow(/hsk30-chars.csv:7.*CONTENT_ALLOW_GAPS=1/s);
  expect(() => refuseGaps(gaps, { CONTENT_ALLOW_GAPS: '1' })).not.toThrow();
  expect(() => refuseGaps([], {})).not.toThrow();
});
