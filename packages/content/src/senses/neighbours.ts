import type { Token } from '../text';
import { meaningKey, type Meanings } from './glossary';
import { parseGloss, type Cue } from './glosses';
import { numberMeaning } from './number-meaning';
import { isVerb } from './phrases';

/** A token as its neighbours see it. Punctuation has no word. */
export interface Neighbour {
  word: string | null;
  /** Its main word class. */
  wordClass: string;
}

export interface WordInContext {
  neighbours: readonly Neighbour[];
  at: number;
}

const CLAUSE_BREAK = /[，。！？；：,!?;\n]|^[.:]/;
const QUESTION_MARK = /[？?]/;

export const isName = ({ pinyin }: Pick<Token, 'pinyin'>): boolean => /^\p{Lu}\p{Ll}*[1-5]/u.test(pinyin ?? '');

/** They take no complement, so what follows them is not "after a verb". */
const AUXILIARIES = new Set(
  '是 就是 不是 有 没有 还有 会 不会 能 不能 要 就要 可以 需要 必须 应该 可能 想要'.split(' '),
);

/** Their object is another verb, so to what follows them they are auxiliaries. To what comes before, they are verbs. */
const VERBS_OF_INTENT = new Set(
  '想 不想 喜欢 打算 准备 计划 决定 希望 愿意 不愿 敢 不敢 肯 不肯 该 不该 能够 答应 同意 拒绝 记得 忘记'.split(' '),
);

function neighbourOf(token: Token, meanings: Meanings, previous: Neighbour | undefined): Neighbour {
  const { simplified: word, pinyin } = token;
  if (/^\p{Nd}/u.test(word) || (pinyin && !isName(token) && numberMeaning(word))) return { word, wordClass: 'm' };
  if (QUESTION_MARK.test(word)) return { word: null, wordClass: '?' };
  if (!pinyin) return { word: CLAUSE_BREAK.test(word) ? null : word, wordClass: /\p{L}/u.test(word) ? 'N' : '' };
  if (isName(token)) return { word, wordClass: 'N' };
  if (AUXILIARIES.has(word)) return { word, wordClass: 'x' };
  const { wordClasses = '', usual = [] } = meanings.get(meaningKey(token)) ?? {};
  if (previous?.wordClass === 'm' && wordClasses.includes('q')) return { word, wordClass: 'q' };
  // Most words that no list classes are nouns, and the lists call a verb with its object (回家) one too.
  const listed = wordClasses.charAt(0) || 'n';
  return { word, wordClass: listed === 'n' && isVerb(usual.at(0)?.text ?? '') ? 'v' : listed };
}

export function neighboursOf(tokens: readonly Token[], meanings: Meanings): Neighbour[] {
  const neighbours: Neighbour[] = [];
  for (const token of tokens) neighbours.push(neighbourOf(token, meanings, neighbours.at(-1)));
  return neighbours;
}

/** The same with only their words, numbers and measure words, which say more than a word class does. */
export const withoutClasses = (neighbours: readonly Neighbour[]): Neighbour[] =>
  neighbours.map(({ word, wordClass }) => ({ word, wordClass: /[mq]/.test(wordClass) ? wordClass : '' }));

function isAmong(choices: readonly string[], neighbour: Neighbour | undefined, isBefore: boolean): boolean {
  if (!neighbour?.word)
    return choices.some((choice) => choice === '^' || choice === '$' || choice === neighbour?.wordClass);
  const { word } = neighbour;
  const wordClass = isBefore && neighbour.wordClass === 'v' && VERBS_OF_INTENT.has(word) ? 'x' : neighbour.wordClass;
  return choices.some(
    (choice) => choice === word || choice === wordClass || (choice.startsWith('*') && word.endsWith(choice.slice(1))),
  );
}

function runsFrom(places: readonly string[][], neighbours: readonly Neighbour[], at: number, step: number): boolean {
  if (places.length === 0) return true;
  if (places[0][0] !== '…')
    return isAmong(places[0], neighbours[at], step < 0) && runsFrom(places.slice(1), neighbours, at + step, step);
  const further = places.slice(1);
  for (let next = at; !runsFrom(further, neighbours, next, step); next += step)
    if (!neighbours[next]?.word) return false;
  return true;
}

export const holdsAt = ({ neighbours, at }: WordInContext, cues: readonly Cue[]): boolean =>
  cues.some(({ left, right }) => runsFrom(left, neighbours, at - 1, -1) && runsFrom(right, neighbours, at + 1, 1));

const cuesOf = (written: string) => parseGloss(written)[0].cues;

/** The places that call for a kind of word, whichever word it is. */
export const SLOTS = {
  measureWord: cuesOf(
    '[m,这,那,每,几,哪,某,半,各,此,该,整,多少,好几,第一,第二,第三,另一,上千,上百,数十,数百 _] [m 大,小,多 _]',
  ),
  verb: cuesOf(
    '[_ 了,着,过,起来,下来,出来,下去,我,你,他,她,它,我们,他们,它们] [不,没,别,要,会,能,想,可以,不能,不要,不会,可,被,所,再,去,用来,喜欢,开始,一起 _]',
  ),
  noun: cuesOf('[的,q,一个,这个,那个,一种,这种,这些,一些,很多,许多,有 _ $,的,是,有,和,、,里,上,中,很,都,也,就,在,p,d]'),
  adjective: cuesOf('[很,非常,太,更,最,十分,特别,比较,真,越来越,那么,这么,较,极 _]'),
};
