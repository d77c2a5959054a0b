import { inRunningForms, type Token } from '../text';
import { asNamePart, foreignNameLength } from './names';
import { simplifiedOf, type Piece } from './word';

const NUMBER = /^[〇零一二两三四五六七八九十百千万亿]+$/;
/** Before these 儿 is a child, not a suffix. */
const NO_ERHUA = /[的和与我你他她大将有无生养育妻小男女孙侄幼婴孤胎健宠患]$/;

const tokenOf = ({ word, written }: Piece): Token =>
  word
    ? {
        simplified: word.simplified,
        traditional: inRunningForms(word.traditional),
        pinyin: word.pinyin,
        entryId: word.id,
      }
    : { simplified: written, traditional: written, pinyin: null, entryId: null };

/** One token for pieces that make a word which the dictionary lacks. */
function joined(pieces: readonly Piece[]): Token & { pinyin: string } {
  const tokens = pieces.map(tokenOf);
  return {
    simplified: tokens.map((token) => token.simplified).join(''),
    traditional: tokens.map((token) => token.traditional).join(''),
    pinyin: tokens
      .map((token) => token.pinyin)
      .join(' ')
      .toLowerCase(),
    entryId: null,
  };
}

function numberLength(pieces: readonly Piece[], at: number): number {
  let end = at;
  while (pieces[end]?.word && NUMBER.test(simplifiedOf(pieces[end]))) end++;
  // In 万一一个人 and 千万三思 the first word is no number.
  return end - at >= 2 && !/^(?:万一|千万)$/.test(simplifiedOf(pieces[at])) ? end - at : 0;
}

const takesErhua = (token: Token | undefined): token is Token & { pinyin: string } =>
  !!token?.pinyin && !NO_ERHUA.test(token.simplified) && !/^[A-Z]|r5$/.test(token.pinyin);

/** Joins what belongs together: long numbers, foreign names, and a word with the suffix 儿. */
export function toTokens(pieces: readonly Piece[]): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; at < pieces.length;) {
    const previous = tokens.at(-1);
    const inNumber = numberLength(pieces, at);
    const inName = inNumber ? 0 : foreignNameLength(pieces, at);
    if (inNumber) {
      tokens.push(joined(pieces.slice(at, at + inNumber)));
    } else if (inName) {
      const name = joined(pieces.slice(at, at + inName).map(asNamePart));
      tokens.push({ ...name, pinyin: name.pinyin[0].toUpperCase() + name.pinyin.slice(1) });
    } else if (simplifiedOf(pieces[at]) === '儿' && takesErhua(previous)) {
      previous.simplified += '儿';
      previous.traditional += '兒';
      previous.pinyin += ' r5';
    } else {
      tokens.push(tokenOf(pieces[at]));
    }
    at += inNumber || inName || 1;
  }
  return tokens;
}
