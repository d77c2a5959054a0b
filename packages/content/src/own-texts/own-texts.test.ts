import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_TEXT_LENGTH, prepareFile, prepareText, suggestedTitle, TextError } from './prepare';
import { LONGEST_SECTION, sectionsOf } from './sections';

const CLEAN = '你好，世界。\n我用iPhone 15看书&报。';
const fileOf = (bytes: Uint8Array) => ({ bytes: bytes.length, data: async () => bytes });

test.each([
  ['a byte-order mark and CRLF', '\ufeff你好，世界。\r\n\r\n我用iPhone 15看书&报。\r\n'],
  ['spaces between words', '\u3000\u3000你好 ， 世界 。\n我  用 iPhone 15 看\u200b书&报\t。'],
  [
    'SubRip',
    '\ufeff\r\n1 \r\n00:00:01,000 --> 00:00:02,000\r\n{\\an8}<i>你好，世界。</i>\r\n\r\n\r\n2\r\n00:00:03,000 --> 00:00:04,000 X1:5\r\n<font color="#fff">我用iPhone 15看书&报。</font>\r\n',
  ],
  [
    'WebVTT',
    'WEBVTT\nLanguage: zh\n\nNOTE 注释\n\n00:01.000 --> 00:02.000 align:start\n<v 小王>你好，<00:01.500><c>世界。</c>\n\nlast\n00:03.000 --> 00:04.000\n我用iPhone 15看书&amp;报。',
  ],
])('%s make no difference', (_, raw) => {
  expect(prepareText(raw)).toBe(CLEAN);
});

test('markup in a plain text stays text', () => {
  expect(prepareText('<b>好</b>&amp;')).toBe('<b>好</b>&amp;');
});

test('the limit counts characters, and a text needs some Chinese', () => {
  expect(prepareText('𠮷\n'.repeat(MAX_TEXT_LENGTH))).toHaveLength(3 * MAX_TEXT_LENGTH - 1);
  expect(() => prepareText('好'.repeat(MAX_TEXT_LENGTH + 1))).toThrow('tooLong');
  expect(() => prepareText('Hello')).toThrow('noChinese');
});

test('a file is read as UTF-8 or marked UTF-16, and refused in another encoding', async () => {
  expect(await prepareFile(fileOf(new TextEncoder().encode(CLEAN)))).toBe(CLEAN);
  expect(await prepareFile(fileOf(Uint8Array.of(0xff, 0xfe, 0x7d, 0x59)))).toBe('好');
  await expect(prepareFile(fileOf(Uint8Array.of(0xc4, 0xe3, 0xba, 0xc3)))).rejects.toThrow('notUnicode');
});

test('a title is the start of the first sentence', () => {
  expect(suggestedTitle(CLEAN)).toBe('你好，世界');
});

test('a long paragraph is cut after a sentence, and short ones share a section', () => {
  const sentence = `${'好'.repeat(198)}。”`;
  expect(sectionsOf(`一\n二\n${sentence}${sentence}`)).toEqual(['一\n二\n', sentence, sentence]);
});

const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom('好'.repeat(170), '𠮷'.repeat(99), '。', '\n', ' ', '00:01.000 --> 00:02.000\n'),
      fc.string(),
    ),
  )
  .map((pieces) => pieces.join(''));

test('any text is prepared or refused, and its sections are short, whole and add up to it', () => {
  fc.assert(
    fc.property(anyText, (raw) => {
      try {
        const text = prepareText(raw);
        const sections = sectionsOf(text);
        const isSound = (section: string) => section.length <= LONGEST_SECTION + 1 && /^\P{Cs}+$/u.test(section);
        return sections.join('') === text && sections.every(isSound);
      } catch (error) {
        return error instanceof TextError;
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
