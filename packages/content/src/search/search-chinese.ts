import { isEveryday, type Dictionary } from '../dictionary';
import { hanGlyphs } from '../text';
import { byCharacters, bySentence, bySpelledNumber, ranksSpelled } from './by-characters';
import { byPattern } from './by-pattern';
import { byPlainForm } from './by-plain-form';
import { withFiguresSpelled } from './figures';
import type { Found, Plan } from './found';
import { glossedWord } from './glossed-word';
import type { ChineseQuery, PatternPiece } from './query';
import { byWrongCharacter } from './wrong-character';

/** A word is taken for a slip only when the other is this many times higher in rank. */
const SLIP_MARGIN = 20;

/** The words that the text spells without its pattern, if they should come before the pattern's best word. */
async function literalRanks(dictionary: Dictionary, query: ChineseQuery, pattern: PatternPiece[], best: number) {
  // T恤 and 卡拉OK have letters of their own.
  if (pattern.every(({ kind }) => kind === 'glyphs' || kind === 'pinyin')) return ranksSpelled(dictionary, query.text);
  // The question mark of 你好? is punctuation, and that of 图书? a wildcard. The commoner word settles which.
  const isQuestion = /^[^*?]+\?+$/.test(query.text) && hanGlyphs(query.text).length > 1;
  return isQuestion ? (await ranksSpelled(dictionary, query.text)).filter((rank) => rank < best) : [];
}

async function asPattern(dictionary: Dictionary, query: ChineseQuery, limit: number): Promise<Found | null> {
  if (!query.pattern) return null;
  const found = await byPattern(dictionary, query.pattern, limit);
  if (!found.ranks.length) return null;
  return {
    ...found,
    ranks: [...(await literalRanks(dictionary, query, query.pattern, found.ranks[0])), ...found.ranks],
  };
}

/** Text with characters in it is a pattern, a word, part or a form of one, a sentence, or a word with a mistake: in that order. */
export async function planChinese(dictionary: Dictionary, query: ChineseQuery, limit: number): Promise<Plan> {
  const [pattern, glossed] = await Promise.all([
    asPattern(dictionary, query, limit),
    glossedWord(dictionary, query.text),
  ]);
  if (glossed?.isItsPinyin) return { rivals: [glossed.found], afterwards: pattern ? [pattern] : [] };
  if (pattern) return { rivals: [pattern] };
  const words = await byCharacters(dictionary, query.text, limit);
  if (words.exactCount > 0) {
    // 自已 is a word, but far more often a slip for 自己.
    const wrong = isEveryday(words.ranks[0]) ? null : await byWrongCharacter(dictionary, query.text);
    const [meant] = wrong?.isLikely ? wrong.found.ranks : [];
    return { rivals: wrong && meant * SLIP_MARGIN < words.ranks[0] ? [words, wrong.found] : [words] };
  }

  if (glossed) return { rivals: [glossed.found] };
  // A few words have figures of their own (3C), so these are spelled only now.
  const spelled = words.ranks.length ? query.text : withFiguresSpelled(query.text);
  if (spelled !== query.text) return { rivals: [await bySpelledNumber(dictionary, spelled, limit)] };

  const [sentence, wrong, plain] = await Promise.all([
    bySentence(dictionary, query.text),
    byWrongCharacter(dictionary, query.text),
    byPlainForm(dictionary, query.text),
  ]);
  if (plain) return { rivals: [{ ...plain, ranks: [...plain.ranks, ...words.ranks] }, sentence] };
  if (!wrong) return { rivals: [words, sentence] };
  return wrong.isLikely
    ? { rivals: [words, wrong.found, sentence] }
    : { rivals: [words, sentence], afterwards: [wrong.found] };
}
