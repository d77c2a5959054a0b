import type { GlyphReading } from '../characters/types';
import { labelled } from './labels';
import { withoutBrackets } from './phrases';
import { everydaySenses } from './wording';

const FIRST_SENSES = 4;
/** In letters: about five lines. A particle's senses can each be a paragraph. */
const FIRST_LENGTH = 140;
/** A character's entry also lists the names that it shortens or spells out, and its uses in chemistry. */
const STRAY =
  /^\(bound form\)$|abbr\.|\bshort (?:name )?for\b|phonetic|transliterat|\{|^\(chemistry\)|- \(chemistry\)|Kangxi radical/;
/** "Belgium" or "Quercus serrata", but not "Good morning!". */
const PROPER_NAME = /^(?:\([^)]*\) )?[A-Z][a-z][^!]*$/;

/** "Used like 嗯 in online chat" makes no sense without its Chinese, unlike "eldest, as in 大姐". */
const needsItsChinese = (sense: string): boolean =>
  /\p{Script=Han}/u.test(withoutBrackets(sense).split(/[,;]| as in | e\.g\.| such as /)[0]);

/** In a learner's words. A sense that needs its Chinese stays only if it leads, and then stays whole. */
function worded(senses: readonly string[]): string[] {
  const others = senses.filter((sense) => !needsItsChinese(sense));
  if (others[0] === senses[0]) return everydaySenses(others);
  return [senses[0], ...everydaySenses(others.filter((sense) => labelled(sense).label === null))];
}

/** The senses of a reading to show before "All". A name stays only if it leads, or the headline has it. */
export function firstSenses(
  { meanings: senses, writtenSenses }: GlyphReading,
  headline: string,
  stray: readonly string[] = [],
): string[] {
  if (writtenSenses) return writtenSenses;
  const isName = (sense: string) => PROPER_NAME.test(sense) && !headline.includes(sense.split(/[ ;,]/)[0]);
  const plain = senses.filter(
    (sense, at) => !STRAY.test(sense) && (at === 0 || !(isName(sense) || stray.includes(sense))),
  );
  return worded(plain.length ? plain : senses)
    .slice(0, FIRST_SENSES)
    .filter((_, at, first) => at === 0 || first.slice(0, at + 1).join('').length <= FIRST_LENGTH);
}
