// What the model weighs in choosing a piece's entry: each trait of a candidate, paired with each cue around the piece.
import { feature } from './cut-features';
import type { Span } from './lattice';
import type { NameRole } from './model';
import type { CutText, EntryPiece } from './pieces';
import { bothClassesOf, classNamed, listingOf, mainClassOf } from './spellings';
import { hashOf, mix } from './table';
import type { Unit } from './units';
import { formOf, isProperNoun, readingOf, remembered, type Word } from './word';

/** How far frequency is trusted beside the learned weights. */
const PRIOR_WEIGHT = 0.5;
/** Paid, in nats, by a word that simplified text would have spelled otherwise: 著 for 着. */
const RESPELLING_COST = 4;
/** Uses per billion words that any entry is granted, since the counts of rare ones say little. */
const UNSEEN_FREQUENCY = 10;
/** In words, on each side. */
const REACH = 7;
const [SIGNS, VERB] = ['w', 'v'].map(classNamed);

/** Its length, and whether it repeats a glyph as 慢慢 and 高高兴兴 do. */
const patternOf = (units: readonly Unit[], { start, end }: Span) =>
  2 * Math.min(end - start, 4) + Number(end > 1 && units[end - 1].code === units[end - 2].code);

/** The words on one side as far as the clause goes, the nearest first, and the punctuation that ends it. */
function clauseSide({ cuts }: CutText, from: number, step: 1 | -1): Span[] {
  const side: Span[] = [];
  for (let at = from + step; side.length < REACH; at += step) {
    side.push(cuts[at].span);
    if (mainClassOf(cuts[at].span.facts) === SIGNS) break;
  }
  return side;
}

/** Always present, so they learn how common each choice is. Two learn it twice as fast as any cue of the context. */
export const STANDING_CUES = [feature(48, 0), feature(48, 1)];

export const glyphCues = (before: number | undefined, after: number | undefined): number[] => [
  ...(before ? [feature(40, before)] : []),
  ...(after ? [feature(41, after)] : []),
];

/** The roles of one family (givenFirst, givenLast) share a cue, and so do all roles but the surname. */
export const roleCues = (role: NameRole): number[] => [
  ...STANDING_CUES,
  feature(42, hashOf(role)),
  feature(43, hashOf(role.slice(0, 5))),
  feature(39, Number(role === 'surname')),
];

export function cuesOf(text: CutText, { cut, start, end, role }: EntryPiece): number[] {
  const { units } = text;
  const near = glyphCues(units[start - 1].code, units[end].code);
  if (role) return [...near, ...roleCues(role)];

  const [before, after] = [clauseSide(text, cut, -1), clauseSide(text, cut, 1)];
  const [left, right] = [before[0], after[0]];
  const [farLeft, farRight] = [before[1] ?? left, after[1] ?? right];
  const [leftClass, rightClass] = [mainClassOf(left.facts), mainClassOf(right.facts)];
  const verbFollows = after.slice(1).some(({ facts }) => mainClassOf(facts) === VERB);
  const around = [...before, ...after];
  // Few taught words mean an encyclopedia's prose, where 教 is a religion and 待 is dài.
  const register = around.filter(({ facts }) => listingOf(facts) === 'word').length / around.length;
  return [
    ...near,
    feature(64, Math.round(5 * register)),
    feature(44, left.identity),
    feature(45, right.identity),
    feature(46, leftClass),
    feature(47, rightClass),
    ...STANDING_CUES,
    feature(49, bothClassesOf(left.facts), patternOf(units, left)),
    feature(50, bothClassesOf(right.facts), Math.min(right.end - right.start, 3)),
    feature(51, leftClass, rightClass),
    feature(52, patternOf(units, left)),
    feature(53, farLeft.identity, left.identity),
    feature(54, right.identity, farRight.identity),
    feature(55, mainClassOf(farLeft.facts), left.identity),
    feature(56, right.identity, mainClassOf(farRight.facts)),
    feature(57, rightClass, mainClassOf(farRight.facts)),
    feature(58, mainClassOf(farLeft.facts), leftClass),
    feature(59, left.identity, rightClass),
    feature(60, leftClass, right.identity),
    feature(61, Number(verbFollows), Math.min(after.length, 4)),
    ...before.slice(0, -1).map(({ identity }) => feature(62, identity)),
    ...after.slice(0, -1).map(({ identity }) => feature(63, identity)),
  ];
}

/** Reading and form are separate traits, so that a sentence labelled with only one of them teaches that one. */
const TRAITS = [readingOf, formOf, (word: Word) => (isProperNoun(word) ? 'name' : 'word')];

/** The hashes of each candidate's traits. A trait that all of them share decides nothing, and is left out. */
export const traitsOf = remembered((candidates: readonly Word[]): number[][] => {
  const telling = TRAITS.filter((trait) => candidates.some((word) => trait(word) !== trait(candidates[0])));
  return candidates.map((word) => telling.map((trait) => hashOf(word.simplified + trait(word))));
});

export function choiceFeatures(trait: number, cues: readonly number[]): number[] {
  const features = [];
  for (let at = 0; at < cues.length; at++) features.push(mix(cues[at], trait));
  return features;
}

export const choicePrior = (word: Word, written: string, script: CutText['script']): number =>
  PRIOR_WEIGHT * Math.log(word.frequency + UNSEEN_FREQUENCY) -
  (script === 'simplified' && word.simplified !== written ? RESPELLING_COST : 0);
