import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readBank, writeBank, type Voice } from './bank';
import { FRAME_MS, joinSegments, LEAD_IN_MS } from './mp3';
import { planSpeech, timingAt, type SpeechToken } from './plan';

const CLIP_FRAMES = 10;
const clip = joinSegments([{ mp3: null, frames: CLIP_FRAMES }]);
const voiceWith = (...keys: string[]): Voice => ({ notice: '', clips: new Map(keys.map((key) => [key, clip])) });

const LETTERS = `ni hao wo hen ye xiao lao hu zhan lan guan ke yi mai bu shi dui ding ge tian qi di tong yue jiu ba nian
  bai fen zhi wu dian na you de liang er jin zhang san lai qian wan ri xin ren`.split(/\s+/);
const SYLLABLES = [...LETTERS.flatMap((letters) => [1, 2, 3, 4, 5].map((tone) => `${letters}${tone}`)), 'r5'];
const everySyllable = voiceWith(...SYLLABLES);

/** "你好:ni3_hao3 。" is a word and a mark. */
const tokensOf = (text: string): SpeechToken[] =>
  text.split(' ').map((token) => {
    const [simplified, pinyin] = token.split(':');
    return { simplified, pinyin: pinyin?.replaceAll('_', ' ') ?? null };
  });

const clipsFor = (text: string, voice = everySyllable) =>
  planSpeech(tokensOf(text), voice)
    ?.segments.flatMap(({ key }) => key ?? [])
    .join('|');

describe('tones as they are said', () => {
  test.each([
    ['你好:ni3_hao3', 'ni2|hao3'],
    ['展览馆:zhan3_lan3_guan3', 'zhan2|lan2|guan3'],
    ['我:wo3 很:hen3 好:hao3', 'wo3|hen2|hao3'],
    ['小:xiao3 老虎:lao3_hu3', 'xiao3|lao2|hu3'],
    ['好:hao3 ， 你:ni3', 'hao3|ni3'],
    ['哪儿:na3_r5 有:you3', 'na2|r5|you3'],
    ['不:bu4 是:shi4', 'bu2|shi4'],
    ['不:bu4 好:hao3', 'bu4|hao3'],
    ['不一定:bu4_yi1_ding4', 'bu4|yi2|ding4'],
    ['对不起:dui4_bu5_qi3', 'dui4|bu5|qi3'],
    ['一:yi1', 'yi1'],
    ['一:yi1 天:tian1', 'yi4|tian1'],
    ['一个:yi1_ge5', 'yi2|ge5'],
    ['进一步:jin4_yi1_bu4', 'jin4|yi2|bu4'],
    ['第:di4 一:yi1 天:tian1', 'di4|yi1|tian1'],
    ['统一:tong3_yi1 是:shi4', 'tong3|yi1|shi4'],
    ['十一:shi2_yi1 个:ge4', 'shi2|yi1|ge4'],
    ['一月:yi1_yue4 一:yi1 日:ri4', 'yi1|yue4|yi1|ri4'],
    ['张三:Zhang1_San1 一:yi1 来:lai2', 'zhang1|san1|yi4|lai2'],
    ['衣:yi1 是:shi4', 'yi1|shi4'],
    ['1998 年:nian2', 'yi1|jiu2|jiu3|ba1|nian2'],
    ['１００ 人:ren2', 'yi4|bai3|ren2'],
    ['1 个:ge4', 'yi2|ge4'],
    ['一点一点:yi1_dian3_yi1_dian3', 'yi4|dian3|yi4|dian3'],
    ['1.5', 'yi1|dian2|wu3'],
    ['50 %', 'bai3|fen1|zhi1|wu3|shi2'],
  ])('%s is %s', (text, said) => {
    expect(clipsFor(text)).toBe(said);
  });
});

describe('choosing clips', () => {
  test('a recorded word is used whole, inside a longer word too', () => {
    const voice = voiceWith(...SYLLABLES, 'ke2 yi3', 'zhan2 lan3', 'jin1 tian1');
    expect(clipsFor('可以:ke3_yi3 买:mai3', voice)).toBe('ke2 yi3|mai3');
    expect(clipsFor('今天是:jin1_tian1_shi4', voice)).toBe('jin1 tian1|shi4');
  });

  test('a neutral tone after a third tone takes the clip that was recorded for that', () => {
    const voice = voiceWith(...SYLLABLES, 'de6');
    expect(clipsFor('我:wo3 的:de5 对:dui4 的:de5', voice)).toBe('wo3|de6|dui4|de5');
  });

  test('the dictionary’s tone stands in for a changed tone that was never recorded', () => {
    expect(clipsFor('很:hen3 好:hao3', voiceWith('hen3', 'hao3'))).toBe('hen3|hao3');
  });

  test.each(['', '。', 'DNA', '猫:mao1', '小猫:xiao3_mao1'])('"%s" can’t be voiced', (text) => {
    expect(planSpeech(tokensOf(text), everySyllable)).toBeNull();
  });
});

describe('timings', () => {
  const startsOf = (text: string) => planSpeech(tokensOf(text), everySyllable)?.timings ?? [];

  test('a full stop is a longer pause than a comma, and neither has a timing', () => {
    const [plain, comma, stop] = ['', '， ', '。 '].map((mark) => startsOf(`天:tian1 ${mark}天:tian1`));
    expect(stop.map(({ tokenIndex }) => tokenIndex)).toEqual([0, 2]);
    expect(plain[0].ms).toBe(LEAD_IN_MS);
    expect(comma[1].ms).toBeGreaterThan(plain[1].ms + 150);
    expect(stop[1].ms).toBeGreaterThan(comma[1].ms + 150);
  });

  test('a missing syllable or a foreign word is a short pause with a timing of its own', () => {
    const timings = startsOf('今天:jin1_tian1 猫:mao1 DNA 不:bu4 来:lai2');
    expect(timings.map(({ tokenIndex }) => tokenIndex)).toEqual([0, 1, 2, 3, 4]);
    expect(timingAt(timings, timings[3].ms - 1)?.tokenIndex).toBe(2);
    expect(timingAt(timings, timings[3].ms)?.tokenIndex).toBe(3);
  });

  test('for any text, they rise, start where a segment does, and fit the joined file', () => {
    const word = fc.constantFrom(...tokensOf('你好:ni3_hao3 一:yi1 的:de5 猫:mao1 儿:r5 ， 。 12.5% A4 “ ·:·'));
    const noise = fc.string({ unit: 'grapheme' }).map((simplified) => ({ simplified, pinyin: null }));
    const holds = fc.property(fc.array(fc.oneof({ arbitrary: word, weight: 5 }, noise)), (tokens) => {
      const plan = planSpeech(tokens, everySyllable);
      if (!plan) return;
      let elapsed = 0;
      const starts = plan.segments.map(({ frames }) => (elapsed += frames * FRAME_MS) - frames * FRAME_MS + LEAD_IN_MS);
      const times = plan.timings.map(({ ms }) => ms);
      expect(starts.filter((ms) => times.includes(ms))).toEqual(times);
      expect(joinSegments(plan.segments).length / 4).toBe(plan.durationMs);
    });
    fc.assert(holds, { seed: 7, numRuns: 500 });
  });
});

describe('a bank', () => {
  const voice = { ...voiceWith('lü4', 'ni2 hao3'), notice: 'Recorded by 陈' };
  const bank = writeBank(voice);

  test('reads back as it was written', () => {
    expect(readBank(bank)).toEqual(voice);
  });

  test.each([
    ['empty', new Uint8Array()],
    ['cut short', bank.subarray(0, -96)],
    ['too long', Uint8Array.of(...bank, 0)],
    ['blank after its index', bank.slice().fill(0, -2 * clip.length)],
    ['not a bank', new TextEncoder().encode('<!doctype html>')],
  ])('is refused when %s', (_, bytes) => {
    expect(() => readBank(bytes)).toThrow();
  });
});
