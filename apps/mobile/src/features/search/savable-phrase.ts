import { textOf, type Phrase } from '@mandarin/content/phrases';

const CLOSING_MARK = /[。！？]$/;

/** A phrase as Add to pack takes it. */
export const savablePhrase = ({ tokens, english }: Phrase) => ({
  word: {
    simplified: textOf(tokens).replace(CLOSING_MARK, ''),
    traditional: textOf(tokens, 'traditional').replace(CLOSING_MARK, ''),
    pinyin: tokens.flatMap(({ pinyin }) => pinyin ?? []).join(' '),
  },
  meaning: english,
});
