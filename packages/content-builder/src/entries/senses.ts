import { isFragment, isSurname, labelled } from '@mandarin/content/senses';

export { isFragment, isSurname, phrasesOf, stemsOf, withoutBrackets } from '@mandarin/content/senses';

/** Literary, dated, local, rare or coarse. */
export const isMarginal = (sense: string): boolean => ![null, 'surname', 'fragment'].includes(labelled(sense).label);

/** 0 for an everyday sense, and more for those that a learner needs less. */
const rarity = (sense: string): number => (isSurname(sense) ? 3 : isFragment(sense) ? 2 : isMarginal(sense) ? 1 : 0);

/** Without repeats, and with everyday senses before literary ones and surnames. */
export const everydayFirst = (senses: readonly string[]): string[] =>
  [...new Set(senses)].sort((a, b) => rarity(a) - rarity(b));
