import { isTelling, isWeighty, weightOf } from './stems';

/** From 0 to 1. At `same`, two texts differ in little more than a pronoun. Below `least` they only share a word. */
export const LIKENESS = { same: 0.88, least: 0.46 };

/** Leaving out part of what was asked is this many times worse than saying more. */
const RECALL_WEIGHT = 2.5;
/** What a word counts for when the phrase has it only in another wording, or as a sense of one of its Chinese words. */
const RELATED_SHARE = 0.75;
/** "I can afford it" is no answer to "I can't afford it". */
const OPPOSITE_SHARE = 0.6;
/** The most that is lost for having the words in another order. */
const ORDER_SHARE = 0.1;
/** "Where is the station?" is near "station", but never the same. */
const UNEQUAL_SHARE = 0.87;
const NEGATIONS = ['not', 'never', 'without', 'unabl', 'nothing'];
const NOTHING_RELATED: readonly string[] = [];

const totalWeight = (stems: readonly string[]) => stems.reduce((total, stem) => total + weightOf(stem), 0);
const isNegative = (stems: readonly string[]) => NEGATIONS.some((stem) => stems.includes(stem));

/** How nearly a wording says what was asked. Both are stems. */
export function likeness(asked: readonly string[], wording: readonly string[], related = NOTHING_RELATED): number {
  const shared = asked.filter((stem) => wording.includes(stem));
  if (!shared.length) return 0;
  const missing = asked.filter((stem) => !shared.includes(stem));
  const implied = RELATED_SHARE * totalWeight(missing.filter((stem) => related.includes(stem)));
  const isUnequal = missing.some(isTelling) || wording.some((stem) => isTelling(stem) && !asked.includes(stem));
  const recall = (totalWeight(shared) + implied) / totalWeight(asked);
  const answered = totalWeight(wording.filter((stem) => asked.includes(stem))) + implied;
  const precision = Math.min(1, answered / totalWeight(wording));
  const turns = shared.filter((stem, at) => at > 0 && wording.lastIndexOf(stem) < wording.indexOf(shared[at - 1]));
  return (
    ((1 + RECALL_WEIGHT) / (RECALL_WEIGHT / recall + 1 / precision)) *
    (1 - (ORDER_SHARE * turns.length) / shared.length) *
    (isUnequal ? UNEQUAL_SHARE : 1) *
    (isNegative(asked) === isNegative(wording) ? 1 : OPPOSITE_SHARE)
  );
}

/** True when some stems have all that was asked about, or of three things or more all but one. */
export function isOnTopic(asked: readonly string[], stems: readonly string[]): boolean {
  const topics = asked.filter(isWeighty);
  return topics.filter((stem) => !stems.includes(stem)).length <= Math.floor(topics.length / 3);
}

/** True of "I can't find it" for "I can't find my keys": a phrase that says a part of it, and nothing else. */
export function isPartOf(asked: readonly string[], wording: readonly string[]): boolean {
  const telling = wording.filter(isTelling);
  return telling.length > 1 && telling.every((stem) => asked.includes(stem));
}
