import type { Token } from '../text';
import { meaningKey, type Meanings } from './glossary';
import { parseGloss, type Cue } from './glosses';
import { numberMeaning } from './number-meaning';

/** A token as its neighbours see it. Punctuation has no word. */
export interface Neighbour {
  word: string | null;
  /** Its main word class. */
  wordClass: string;
}

export interface Place {
  neighbours: readonly Neighbour[];
  at: number;
}

const CLAUSE_BREAK = /[，。！？；：,!?;\n]|^[.:]/;

export const isName = ({ pinyin }: Pick<Token, 'pinyin'>): boolean => /^\p{Lu}\p{Ll}*[1-5]/u.test(pinyin ?? '');

export function neighbourOf(token: Token, meanings: Meanings): Neighbour {
  const { simplified: word, pinyin } = token;
  if (/^\p{Nd}/u.test(word) || (pinyin && !isName(token) && numberMeaning(word))) return { word, wordClass: 'm' };
  if (!pinyin) return { word: CLAUSE_BREAK.test(word) ? null : word, wordClass: /\p{L}/u.test(word) ? 'N' : '' };
  return { word, wordClass: isName(token) ? 'N' : (meanings.get(meaningKey(token))?.wordClasses.charAt(0) ?? '') };
}

function isChoice(choice: string, neighbour: Neighbour | undefined): boolean {
  if (!neighbour?.word) return choice === '^' || choice === '$';
  const { word, wordClass } = neighbour;
  return choice === word || choice === wordClass || (choice.startsWith('*') && word.endsWith(choice.slice(1)));
}

function runsFrom(places: readonly string[][], neighbours: readonly Neighbour[], at: number, step: number): boolean {
  if (places.length === 0) return true;
  const [choices, ...further] = places;
  if (choices[0] === '…') {
    return (
      runsFrom(further, neighbours, at, step) ||
      (Boolean(neighbours[at]?.word) && runsFrom(places, neighbours, at + step, step))
    );
  }
  return choices.some((choice) => isChoice(choice, neighbours[at])) && runsFrom(further, neighbours, at + step, step);
}

export const holdsAt = ({ neighbours, at }: Place, cues: readonly Cue[]): boolean =>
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
