import type { NameKind, Token } from '../text';
import type { EntryChoice } from './choose';
import { formOf, isProperNoun, pinyinByCharacter, remembered } from './word';

const pinyinOf = remembered(pinyinByCharacter);

const ownToken = ({ word, piece: { written } }: EntryChoice): Token =>
  word
    ? { simplified: word.simplified, traditional: formOf(word), pinyin: pinyinOf(word), entryId: word.id }
    : { simplified: written, traditional: written, pinyin: null, entryId: null };

const capitalised = (syllable: string) => syllable[0].toUpperCase() + syllable.slice(1);

/** One token for pieces that make a name or a number which the dictionary lacks. */
function joined(choices: readonly EntryChoice[], name: NameKind | undefined): Token {
  const tokens = choices.map(ownToken);
  const syllables = choices.map(({ word, piece }, at) => {
    const syllable = word?.pinyin.toLowerCase() ?? piece.written;
    // Each part of a Chinese name has its capital: Xiǎo Wáng, Wáng Jiànguó.
    const startsPart = at === 0 || (at === 1 && ['surname', 'familiar'].includes(choices[0].piece.role ?? ''));
    return name && startsPart ? capitalised(syllable) : syllable;
  });
  const { word } = choices[0];
  return {
    simplified: tokens.map((token) => token.simplified).join(''),
    traditional: tokens.map((token) => token.traditional).join(''),
    pinyin: syllables.join(' '),
    entryId: name === 'surname' && word && isProperNoun(word) ? word.id : null,
    ...(name && { name }),
  };
}

/** The tokens of one cut: one, unless the dictionary lacks a glyph of it. */
export function tokensOf(choices: readonly EntryChoice[], name: NameKind | undefined): Token[] {
  const isOneEntry = choices.length === 1 && !choices[0].piece.role;
  return isOneEntry || choices.some(({ word }) => !word) ? choices.map(ownToken) : [joined(choices, name)];
}

/** The word with the suffix 儿, if that is what follows it. */
export const withErhua = (word: Token | undefined, next: Token): Token | null =>
  next.pinyin === 'r5' && word?.pinyin && !word.pinyin.endsWith('r5')
    ? {
        ...word,
        simplified: word.simplified + next.simplified,
        traditional: word.traditional + next.traditional,
        pinyin: `${word.pinyin} r5`,
      }
    : null;
