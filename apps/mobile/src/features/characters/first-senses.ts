import { everydaySenses } from '@mandarin/content/senses';

const FIRST_SENSES = 4;
/** In letters: about five lines. A particle's senses can each be a paragraph. */
const FIRST_LENGTH = 140;
/** A character's entry also lists the names that it shortens or spells out, and its uses in chemistry. */
const STRAY = /abbr\.|\bshort (?:name )?for\b|phonetic|transliterat|\{|^\(chemistry\)|- \(chemistry\)|Kangxi radical/;
/** "Belgium" or "Quercus serrata", but not "Good morning!". */
const PROPER_NAME = /^(?:\([^)]*\) )?[A-Z][a-z][^!]*$/;

/** The senses of a reading to show before "All". A name stays only if it leads, or the headline has it. */
export function firstSenses(senses: readonly string[], headline: string): string[] {
  const isName = (sense: string) => PROPER_NAME.test(sense) && !headline.includes(sense.split(/[ ;,]/)[0]);
  const plain = senses.filter((sense, at) => !STRAY.test(sense) && (at === 0 || !isName(sense)));
  return everydaySenses(plain.length ? plain : senses)
    .slice(0, FIRST_SENSES)
    .filter((_, at, first) => at === 0 || first.slice(0, at + 1).join('').length <= FIRST_LENGTH);
}
