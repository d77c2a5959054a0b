import { isFragment, labelledSenses, SENSE_LABELS, type LabelledSense } from './labels';
import { joinWithin, mapAsides, phrasesOf, stemsOf, wordingsOf } from './phrases';

/** About two lines of a popover, in letters. */
const ROOM_FOR_A_MEANING = 64;
const ROOM_UNDER_A_TILE = 30;
const LONGEST_HEADLINE = 48;
const PHRASES_IN_A_HEADLINE = 3;
/** A longer aside is an explanation, unlike "(of food)". */
const LONGEST_ASIDE = 26;

/** What stands for a word that has nothing but vulgar senses. Its entry has them. */
export const A_VULGAR_WORD = 'a vulgar word';

const HAN = /\p{Script=Han}/u;
const FOR_A_LEXICOGRAPHER =
  /^(?:bound form|loanword.*|idiom|attributive|name|(?:in)?transitive|lit\. and fig\.|literally|PRC|esp\.|pronoun|specifier|bird species of China)$|\bpr\. |\p{Script=Han}/u;
/** "sunflower (Helianthus annuus)", but not "horse (Chinese chess)". */
const SPECIES = /^(?![A-Z]\w*(?:ese|ish|ist|an|ern)\b)[A-Z][a-z]+ [a-z]+(?:us|a|um|is|ii|ae|ens|on|ix|o)$/;
/** Its brackets are no aside: "cyanogen (CN)2". */
const FORMULA = /\s\S*\([A-Z]\w*\)\d\w*/g;
const QUOTED_WORD = String.raw`[\p{Script=Han}·，]+[^\s(),;]*(?: \([^()]*\))?`;
/** The Chinese that follows its own English: "Hubei Province 湖北省 (Húběi Shěng)". */
const RESTATED = new RegExp(
  String.raw`([A-Z][^\s,]*(?: (?:province|county|district|city|dynasty))?) ${QUOTED_WORD}`,
  'gu',
);
const QUOTED = new RegExp(QUOTED_WORD, 'gu');
const POINTER =
  /^(?:abbr\. (?:for|of|to)|short (?:name )?for|variant of|also written|same as|see|equivalent to|cf\.?) 字(?:(?:,| or| and) 字)*,? ?/;
const PLAIN_WORDS: Readonly<Record<string, string>> = {
  sb: 'someone',
  sth: 'something',
  classifier: 'measure word',
  Classifier: 'measure word',
  'abbr.': 'short',
  'coll.': 'informal',
  'lit.': 'literally',
  'onom.': 'sound',
  Tw: 'Taiwan',
};
const JARGON = /\b(?:(?:sb|sth|[cC]lassifier|Tw)\b|abbr\.(?= for)|lit\.|coll\.|onom\.)/g;

/** Only the clauses that quote no Chinese, which would be in one script, and might give away a quiz's answer. */
function withoutChinese(wording: string): string {
  if (!HAN.test(wording)) return wording;
  const [first, ...others] = wording
    .replace(QUOTED, '字')
    .replace(POINTER, '')
    .split(/,? (?=as in|e\.g\.|such as)|, /);
  const until = others.findIndex((clause) => HAN.test(clause));
  const kept = [first, ...others.slice(0, until < 0 ? undefined : until)].join(', ');
  return kept.replace(/(?: (?:in|of|for|with|to|as|and|or|by))? ?字/g, '');
}

/** A sense in a learner's words. Empty when it only points at another word. */
function worded(sense: string): string {
  if (isFragment(sense)) {
    const whole = /“(.+?)”/.exec(sense)?.[1];
    return whole ? `part of “${withoutChinese(whole)}”` : 'only in longer words';
  }
  const plain = sense.replace(FORMULA, '').replace(RESTATED, '$1');
  const brief = mapAsides(plain, (aside) =>
    FOR_A_LEXICOGRAPHER.test(aside) || SPECIES.test(aside) || aside.length > LONGEST_ASIDE ? null : aside,
  );
  // Some senses are nothing but a description: "(completed action marker)".
  const said = phrasesOf(brief).length > 0 ? brief : plain.replace(/^(?:\([^()]*\) )*\((.*)\)$/, '$1');
  return wordingsOf(said)
    .map((wording) => withoutChinese(wording).replace(/^[\s,]+|[\s,]+$/g, ''))
    .filter((wording) => /[a-z\d]/i.test(wording))
    .join('; ')
    .replace(JARGON, (jargon) => PLAIN_WORDS[jargon]);
}

/** A word with no everyday sense says what kind of word it is. */
function tagged({ text, label }: LabelledSense): string {
  if (label === 'vulgar') return A_VULGAR_WORD;
  const said = worded(text);
  return said && label && label !== 'surname' && label !== 'fragment' ? `(${label}) ${said}` : said;
}

/**
 * The senses to show by default, in a learner's words. A word that has no everyday sense shows its mildest kind, with
 * the label. Never empty, unless `senses` is.
 */
export function everydaySenses(senses: readonly string[]): string[] {
  const all = labelledSenses(senses);
  for (const label of [null, ...SENSE_LABELS]) {
    const shown = all.flatMap((sense) => (sense.label === label && tagged(sense)) || []);
    if (shown.length > 0) return [...new Set(shown)];
  }
  return senses.slice(0, 1);
}

/** A wording cut to its first clauses, or failing that at a word. */
function shortened(wording: string, room: number): string {
  if (wording.length <= room) return wording;
  const bare = phrasesOf(wording).join('; ');
  if (bare.length <= room) return bare;
  const clauseEnd = Math.max(bare.lastIndexOf(', ', room), bare.lastIndexOf(': ', room));
  return clauseEnd > 0 ? bare.slice(0, clauseEnd) : `${bare.slice(0, bare.lastIndexOf(' ', room))}…`;
}

/** One line from senses that are already worded. The first may run over, to say all that it has to. */
export const lineOf = (worded: readonly string[], room = ROOM_FOR_A_MEANING): string =>
  joinWithin(
    worded.flatMap(wordingsOf).map((wording, at) => (at === 0 ? shortened(wording, 1.5 * room) : wording)),
    room,
  );

/** As many of the everyday senses as fit in `room` letters: for a popover, a card or a row. */
export const briefMeaning = (senses: readonly string[], room = ROOM_FOR_A_MEANING): string =>
  lineOf(everydaySenses(senses), room);

/**
 * A few words, for a tile or a heading. Given another dictionary's definition, it keeps to what the two agree on, so
 * 猫 is a cat and not also a modem.
 */
export function headline(senses: readonly string[], secondOpinion = ''): string {
  const leading = everydaySenses(senses).map((sense) =>
    phrasesOf(sense).map((phrase) => shortened(phrase, LONGEST_HEADLINE)),
  );
  const confirmed = new Set(stemsOf(secondOpinion));
  const isConfirmed = (phrase: string) =>
    stemsOf(phrase).length > 0 && stemsOf(phrase).every((stem) => confirmed.has(stem));
  const agreed = leading.flat().filter(isConfirmed);
  const phrases = agreed.length > 0 ? agreed : leading.slice(0, 2).flat();
  return joinWithin(phrases, ROOM_UNDER_A_TILE, PHRASES_IN_A_HEADLINE) || senses[0];
}
