import { isEveryday, readText } from '../dictionary';
import { phrasesSpelled } from '../phrases';
import { hanGlyphs } from '../text';
import { byCharacters, bySentence, bySpelledNumber, ranksSpelled } from './by-characters';
import { patternsWith } from './by-grammar';
import { byParts } from './by-parts';
import { byPattern } from './by-pattern';
import { phrasesWith } from './by-phrases';
import { byPlainForm } from './by-plain-form';
import { sentencesByChinese } from './by-sentences';
import { withFiguresSpelled } from './figures';
import { foundHits, hasRows, isExact, type Found, type GroupOrder, type Scope } from './found';
import { glossedWord } from './glossed-word';
import { PAGE_ROWS } from './page';
import type { ChineseQuery } from './query';
import { firstPlan, type Strategy } from './strategy';
import { byWrongCharacter } from './wrong-character';

/** A word is taken for a slip only when the other is this many times higher in rank. */
const SLIP_MARGIN = 20;
/** A text that is in this many sentences is likelier meant than a slip. They have slips of their own. */
const LEAST_WITNESSES = 3;
/** In words. A longer text is only split, since no other sentence would have all of it. */
const LONGEST_PHRASE = 10;
/** What stands for the rest of a sentence in a grammar pattern. Cleaning has made … three dots. */
const GAP = /\.{2,}|。{2,}|[~_+⋯]|(?<![a-z])(?:[AVNSOX]{1,3}|[Aa]dj|[Vv]erb|[Nn]oun|sth|sb)(?![a-z])/;
const HAN_RUN = /\p{Script=Han}+/gu;

const wordsOf = async ({ dictionary }: Scope, text: string) =>
  (await readText(dictionary.pack, text)).filter(({ pinyin }) => pinyin);

/** "太…了", "连 O 都 V", "虽然 但是" */
const asGrammarPattern: Strategy<ChineseQuery> = async (scope, { text }) => {
  const runs = text.match(HAN_RUN) ?? [];
  const hasGap = GAP.test(text);
  if (runs.length > LONGEST_PHRASE || (!hasGap && !/^\p{Script=Han}+(?: \p{Script=Han}+)+$/u.test(text))) return null;
  const patterns = await patternsWith(scope.dictionary, runs);
  // A space alone may be a stray one inside a word, and the A of AA制 is no adjective.
  const isWord = !/[.。~⋯]/.test(text) && (await ranksSpelled(scope.dictionary, text)).length > 0;
  if (isWord || !(hasGap && runs.length > 1 ? hasRows(patterns) : isExact(patterns))) return null;
  const words = await wordsOf(scope, runs.join('…'));
  const inOrder = new RegExp(words.map(({ simplified }) => simplified).join('.+'));
  const split = await bySentence(scope.dictionary, runs.join('…'));
  return { rivals: [patterns, runs.length > 1 ? await sentencesByChinese(scope, words, inOrder) : null, split] };
};

/** "图shu馆", "*生" */
async function byWildcards({ dictionary, limit }: Scope, { text, pattern }: ChineseQuery): Promise<Found | null> {
  const found = pattern && (await byPattern(dictionary, pattern, limit));
  if (!hasRows(found)) return null;
  // T恤 and 卡拉OK have letters of their own.
  const hasOnlyLetters = pattern?.every(({ kind }) => kind === 'glyphs' || kind === 'pinyin');
  // The question mark of 你好? is punctuation, and that of 图书? a wildcard. The commoner word settles which, but one
  // character always shows itself.
  const isQuestion = /^[^*?]+\?$/.test(text);
  const spelled = hasOnlyLetters || isQuestion ? await ranksSpelled(dictionary, text) : [];
  const isLone = hanGlyphs(text).length === 1;
  const literal = spelled.filter((rank, at) => hasOnlyLetters || rank < found.ranks[0] || (isLone && at === 0));
  return { ...found, ranks: [...literal, ...found.ranks] };
}

/** A line of a word list, or characters among pinyin and wildcards. "你 hao" could be either. */
const asMixedText: Strategy<ChineseQuery> = async (scope, query) => {
  const [pattern, glossed] = await Promise.all([byWildcards(scope, query), glossedWord(scope.dictionary, query.text)]);
  if (pattern && !glossed?.isSure) return { rivals: [pattern] };
  if (!glossed || (!glossed.isSure && (await ranksSpelled(scope.dictionary, query.text)).length > 0)) return null;
  if (hasRows(glossed.found)) return { rivals: [glossed.found], afterwards: [pattern] };
  return planChinese(scope, { kind: 'chinese', text: glossed.word, pattern: null });
};

interface Spelled {
  text: string;
  /** The entries that are the text, and then those that contain it. */
  words: Found;
}

const asWord: Strategy<Spelled> = async ({ dictionary }, { text, words }) => {
  if (!isExact(words)) return null;
  // 自已 is a word, but far more often a slip for 自己.
  const wrong = isEveryday(words.ranks[0]) ? null : await byWrongCharacter(dictionary, text);
  return { rivals: [words, wrong && wrong.ranks[0] * SLIP_MARGIN < words.ranks[0] ? wrong : null] };
};

/** "3个". A few words have figures of their own (3C), so these are spelled only now. */
const asFigures: Strategy<Spelled> = async ({ dictionary, limit }, { text, words }) => {
  const spelled = hasRows(words) ? text : withFiguresSpelled(text);
  return spelled === text ? null : { rivals: [await bySpelledNumber(dictionary, spelled, limit)] };
};

/** A phrase, a sentence, a form of a word, a word with a mistake, or the parts of a character. */
const asSeveralWords: Strategy<Spelled> = async (scope, { text, words }) => {
  const { dictionary } = scope;
  const [split, tokens, phrases, plain] = await Promise.all([
    bySentence(dictionary, text),
    hanGlyphs(text).length > 2 * LONGEST_PHRASE ? [] : wordsOf(scope, text),
    phrasesSpelled(dictionary, text),
    byPlainForm(dictionary, text),
  ]);
  const spellings = tokens.map(({ simplified }) => simplified);
  const isPhrase = tokens.length > 1 && tokens.length <= LONGEST_PHRASE;
  const inARow = new RegExp(hanGlyphs(spellings.join('')).join('\\p{P}?'), 'u');
  const [similar, sentences, patterns] = isPhrase
    ? await Promise.all([
        phrasesWith(dictionary, spellings),
        sentencesByChinese(scope, tokens, inARow),
        patternsWith(dictionary, [text]),
      ])
    : [];
  // What the phrasebook has is no slip, and no character taken apart.
  const isKnown = phrases.length > 0 || plain !== null || hasRows(similar);
  const guesses = isKnown ? [] : await Promise.all([byParts(dictionary, text), byWrongCharacter(dictionary, text)]);
  const inOrder = { ...split, firstRows: PAGE_ROWS };
  const meant = (sentences?.exactCount ?? 0) >= LEAST_WITNESSES ? [inOrder, ...guesses] : [...guesses, inOrder];
  const whole = foundHits(
    'phrase',
    phrases.slice(0, 1).map((phrase) => ({ type: 'phrase', phrase })),
  );
  const spelled = plain ? { ...plain, ranks: [...plain.ranks, ...words.ranks] } : words;
  const leading = plain ? [spelled, whole] : [whole, spelled];
  return { rivals: [...leading, patterns, ...meant, similar, sentences] };
};

const asCharacters: Strategy<ChineseQuery> = async (scope, { text }) =>
  firstPlan([asWord, asFigures, asSeveralWords], scope, {
    text,
    words: await byCharacters(scope.dictionary, text, scope.limit),
  });

/** Text with characters in it. */
export const planChinese = (scope: Scope, query: ChineseQuery): Promise<GroupOrder> =>
  firstPlan([asGrammarPattern, asMixedText, asCharacters], scope, query);
