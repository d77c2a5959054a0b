import { expect, test } from 'vitest';
import { withWordSetApart } from './set-apart';

const word = (text) => ({ id: text, simplified: text, traditional: text, pinyin: null, entryId: text });

test.each([
  ['去 口腔医院 看 牙', '口腔', '去 口腔 医院 看 牙'],
  ['我们 就 完 了 。', '完了', '我们 就 完了 。'],
  ['注意 口腔 卫生', '口腔', '注意 口腔 卫生'],
  ['见 个 面', '见面', '见 个 面'],
])('"%s" as an example of %s is "%s"', (cut, subject, expected) => {
  const tokens = withWordSetApart(cut.split(' ').map(word), word(subject), (text) => [word(text)]);
  expect(tokens.map(({ simplified }) => simplified).join(' ')).toBe(expected);
});
