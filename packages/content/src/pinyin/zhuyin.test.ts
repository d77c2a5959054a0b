import { expect, test } from 'vitest';
import { zhuyinToPinyin } from './zhuyin';

test.each([
  ['ㄋㄧˇㄏㄠˇ', 'ni3 hao3'],
  ['ㄓㄨㄥ ㄍㄨㄛˊ', 'zhong guo2'],
  ['ㄒㄧㄝˋ ˙ㄒㄧㄝ', 'xie4 xie5'],
  ['ㄇㄚㄇㄚ˙', 'ma ma5'],
  ['ㄕˋ', 'shi4'],
  ['ㄌㄩˋ ㄐㄩㄣ ㄒㄩㄥˊ', 'lü4 jun xiong2'],
  ['ㄧ ㄧㄣ ㄧㄥ ㄧㄡ ㄧㄝ', 'yi yin ying you ye'],
  ['ㄨ ㄨㄟ ㄨㄣ ㄨㄥ', 'wu wei wen weng'],
  ['ㄩ ㄩㄝ ㄩㄢ ㄩㄣ ㄩㄥ', 'yu yue yuan yun yong'],
  ['ㄌㄧㄡˊ ㄍㄨㄟˋ ㄦˋ', 'liu2 gui4 er4'],
])('%s is %s', (zhuyin, pinyin) => {
  expect(zhuyinToPinyin(zhuyin)).toBe(pinyin);
});
