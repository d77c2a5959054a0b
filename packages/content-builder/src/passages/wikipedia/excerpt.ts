import { hanGlyphs } from '@mandarin/content/text';
import { PASSAGE_LENGTH } from '../draft';
import { percentKnown, type LevelOf } from '../grade';
import { soundOpening } from './clean';

/** A passage from a corpus that ran sections together stops early, before the subject changes too often. */
const LONGEST_RUN_ON = 240;
const LEAST_CHINESE = PASSAGE_LENGTH.least + 10;
const TOP_LEVEL = 9;
/** Past these, a text is a string of names, titles and dates. */
const LEAST_PERCENT_TAUGHT = 96;
const MOST_PER_100_CHARACTERS = { numbers: 5, listItems: 7, foreignWords: 2.5, names: 4 };
const COUNTED = { numbers: /\d[\d.,]*/g, listItems: /、/g, foreignWords: /[A-Za-z]+/g, names: /[·《]/g };

/** The sentences of a paragraph that make a passage, which may be too few: see `isReadable`. */
export function excerptOf(paragraph: string, runsOn: boolean): string[] {
  const longest = runsOn ? LONGEST_RUN_ON : PASSAGE_LENGTH.most;
  let length = 0;
  const sentences = soundOpening(paragraph).filter((sentence) => (length += [...sentence].length) <= longest);
  // A question, or a count of things to come, leads into text that is cut off.
  const last = sentences.findLastIndex((sentence) => !/？$|[两兩二三四五六七八九几幾多][大]?[种種类類个個点點](?:\p{Script=Han}{2})?。$/u.test(sentence));
  return sentences.slice(0, last + 1);
}

export function isReadable(sentences: readonly string[], levelOf: LevelOf): boolean {
  const text = sentences.join('');
  const chinese = hanGlyphs(text).length;
  const isCrowded = (Object.keys(COUNTED) as (keyof typeof COUNTED)[]).some(
    (kind) => (100 * (text.match(COUNTED[kind])?.length ?? 0)) / chinese > MOST_PER_100_CHARACTERS[kind],
  );
  return (
    sentences.length > 1 &&
    chinese >= LEAST_CHINESE &&
    !isCrowded &&
    percentKnown(text, TOP_LEVEL, levelOf) >= LEAST_PERCENT_TAUGHT
  );
}

const POINTS_BACK =
  /^(?:而|但|可是|不过|然而|因此|所以|于是|由此|同时|另|此|这|那|该|其|他|她|它|牠|并|且|又|再|还|至于|除|总之|例如|比如|随后|之后|其后|后来|最后|最终|首先|第[一二三四]|接着|然后|相[反对比]|与此|当时|当年|同年|次年|翌年|尽管|虽然|不久|期间|结果|事实上|实际上|\d+[月日])/;
const LEANS_ON_EARLIER = /[这该此]|也|亦|另[一外]|其[他它余]|则|仍|再[次度]|上[面述]|前者|后者|同样|继续/;
/** How far into its first sentence a later paragraph may name its subject. */
const SUBJECT_WITHIN = 12;

/**
 * Whether a passage makes sense to someone who has seen only its title. Both are in simplified script. An article's
 * opening must bear out its title; a later paragraph must start with the subject, and not point back.
 */
export function standsAlone(firstSentence: string, title: string, isOpening: boolean): boolean {
  if (isOpening) {
    const glyphs = [...title];
    const shared = glyphs.filter((glyph) => firstSentence.includes(glyph)).length;
    return firstSentence.includes(title) || (shared * 3 >= glyphs.length * 2 && !POINTS_BACK.test(firstSentence));
  }
  const at = firstSentence.indexOf(title);
  const rest = firstSentence.replace(title, '');
  return at >= 0 && at <= SUBJECT_WITHIN && !POINTS_BACK.test(firstSentence) && !LEANS_ON_EARLIER.test(rest);
}
