import { hanGlyphs } from '@mandarin/content/text';
import { maxBy } from '../../collections';
import { PASSAGE_LENGTH } from '../draft';
import type { Article } from '../../corpora/wikipedia-articles';
import { easeOf, percentKnown, type LevelOf } from './character-ease';
import { soundOpening } from './clean';

/** A passage from a corpus that ran sections together stops early, before the subject changes too often. */
const LONGEST_RUN_ON = 160;
/** Slips gather with length, and only the openings of much-read articles have had most of theirs corrected. */
const LONGEST_LITTLE_READ = 220;
const SHORTEST_EASIER_START = 90;
const TOP_LEVEL = 9;
/** With fewer taught characters, its title aside, a text is a string of rare names or terms. */
const LEAST_PERCENT_TAUGHT = 95;
/** The most, in 100 Chinese characters, of numbers, list items, foreign words, and foreign names or titles. */
const CROWDING = [
  { pattern: /\d[\d.,]*/g, most: 7 },
  { pattern: /、/g, most: 9 },
  { pattern: /[A-Za-z]+/g, most: 3 },
  { pattern: /[·《]/g, most: 5 },
];

/** A question, the start of an example or a count of things to come leads into the text after it. */
const LEADS_ON =
  /^[譬比例假]如.{0,40}$|？$|[两兩二三四五六七八九几幾多]大?[种種类類个個点點](?:\p{Script=Han}{2})?。$/u;

export function longestExcerpt({ runsOn, prominent }: Article, paragraphNumber: number): number {
  if (runsOn) return LONGEST_RUN_ON;
  return prominent && paragraphNumber === 1 ? PASSAGE_LENGTH.most : LONGEST_LITTLE_READ;
}

function isReadable(text: string, title: string, levelOf: LevelOf): boolean {
  const chinese = hanGlyphs(text).length;
  return (
    chinese >= PASSAGE_LENGTH.least &&
    CROWDING.every(({ pattern, most }) => (100 * (text.match(pattern)?.length ?? 0)) / chinese <= most) &&
    percentKnown(text.replaceAll(title, ''), TOP_LEVEL, levelOf) >= LEAST_PERCENT_TAUGHT
  );
}

/**
 * The longest start of a paragraph that reads well and ends well: two sentences or more, or none. Easy text is scarce,
 * so a shorter start is taken when it is a band easier than the whole.
 */
export function excerptOf(paragraph: string, title: string, longest: number, levelOf: LevelOf): string[] {
  let length = 0;
  const sentences = soundOpening(paragraph).filter((sentence) => (length += [...sentence].length) <= longest);
  const starts = sentences
    .map((_, dropped) => sentences.slice(0, sentences.length - dropped))
    .filter((start) => start.length > 1 && !LEADS_ON.test(start[start.length - 1]))
    .map((start) => ({ start, text: start.join('') }))
    .filter(({ text }) => isReadable(text, title, levelOf));
  const easiest = maxBy(starts, ({ text }) =>
    text.length < SHORTEST_EASIER_START ? -Infinity : easeOf(text, levelOf),
  );
  return easiest?.start ?? [];
}

const POINTS_BACK =
  /^(?:而|但|可是|不过|然而|因此|所以|于是|由此|同时|另|此|这|那|该|其|他|她|它|牠|并|且|又|再|还|至于|除|总之|例如|比如|随后|之后|其后|后来|最后|最终|首先|第[一二三四]|接着|然后|相[反对比]|与此|当时|当年|同年|次年|翌年|尽管|虽然|不久|期间|结果|事实上|实际上|\d+[月日])/;
const LEANS_ON_EARLIER = /[这该此]|也|亦|另[一外]|其[他它余]|则|仍|再[次度]|上[面述]|前者|后者|同样|继续/;
/** How far into its first sentence a later paragraph may name its subject. */
const SUBJECT_WITHIN = 25;
/** An opening may spell a name a little differently from its title, but a quite different name would puzzle. */
const LEAST_TITLE_SHARE = 0.8;

/**
 * Whether a passage makes sense to someone who has seen only its title. Both are in simplified script. An article's
 * opening must bear out its title; a later paragraph must start with the subject, and not point back.
 */
export function standsAlone(firstSentence: string, title: string, isOpening: boolean): boolean {
  if (POINTS_BACK.test(firstSentence) && !firstSentence.startsWith(title)) return false;
  // 山东省 is 山东 in running text.
  const name = title.replace(/(?<=..)[省市县]$/, '');
  if (isOpening) {
    const shared = [...name].filter((glyph) => firstSentence.includes(glyph));
    return shared.length >= name.length * LEAST_TITLE_SHARE && !/^[是为]/.test(firstSentence);
  }
  const at = firstSentence.indexOf(name);
  const throughSubject = firstSentence.slice(0, firstSentence.indexOf('，', at) + 1 || undefined);
  return at >= 0 && at <= SUBJECT_WITHIN && !LEANS_ON_EARLIER.test(throughSubject.replace(name, ''));
}
