import { MAX_QUERY_LENGTH } from '@mandarin/content/search';
import fc from 'fast-check';

const pieces = [
  ...['a', 'e', 'n', 'zh', 'shi', 'hao3', 'ǚ', 'ㄋ', 'ㄧˇ', 'the ', 'to ', 'make ', 'constructor', '__proto__'],
  ...['的', '一', '是', '中國', '学生', '𠀀', '⻔', '，', '😀', '\ud800', '\udc00', '\u0000', '\u200b', '\u0301'],
  ...['*', '?', '%', '_', '"', "'", '[', ']', '\\', ' ', '1', ':', "'; DROP TABLE entry; --"],
];
const mixed = fc
  .subarray(pieces, { minLength: 1, maxLength: 5 })
  .chain((some) =>
    fc.oneof(
      fc.string({ unit: fc.constantFrom(...some), maxLength: 8 }),
      fc.string({ unit: fc.constantFrom(...some), maxLength: MAX_QUERY_LENGTH / 2, size: 'max' }),
    ),
  );
const prose = fc.string({
  unit: fc.integer({ min: 0x4e00, max: 0x9fa5 }).map((code) => String.fromCodePoint(code)),
  maxLength: MAX_QUERY_LENGTH,
  size: 'max',
});

/** Text that no learner means to search for, up to the longest that is taken. The tests and the benchmark share it. */
export const oddQuery = fc.oneof({ arbitrary: mixed, weight: 8 }, fc.string({ unit: 'binary' }), prose);
