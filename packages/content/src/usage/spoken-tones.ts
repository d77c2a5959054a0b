import { sayPhrase } from '../speech/sandhi';
import type { Token } from '../text';

type Spoken = Pick<Token, 'simplified' | 'pinyin'>;

/** The numbered pinyin of each word with its tones as they are said: 不客气 is "bu2 ke4 qi5", and 你好 "ni2 hao3". */
export const spokenTones = (words: readonly Spoken[]): string[] =>
  sayPhrase(words.map(({ simplified, pinyin }) => ({ simplified, pinyin: pinyin ?? '' }))).map((syllables) =>
    syllables.map(({ letters, said }) => `${letters}${said || ''}`).join(' '),
  );

const tonesOf = (pinyin: string | null) => pinyin?.replace(/\D/g, '');

/** The same for one word, and null unless a tone changes. */
export function saidAs(word: Spoken): string | null {
  const [said] = spokenTones([word]);
  return tonesOf(said) === tonesOf(word.pinyin) ? null : said;
}
