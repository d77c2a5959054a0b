import { entriesByRank, isEveryday, type Dictionary } from '../dictionary';
import { ranksSpelled } from './by-characters';
import type { Found } from './found';

interface Stretch {
  pattern: RegExp;
  /** What to put back together. */
  plain: string;
  /** Of which the word must have one, as in `Entry.wordClasses`. 三个月 is no form of 三月. */
  classes: RegExp;
}

/** The ways in which grammar stretches a word of two characters. */
const STRETCHES: readonly Stretch[] = [
  // 漂漂亮亮, 休息休息
  { pattern: /^(.)\1(.)\2$/u, plain: '$1$2', classes: /^/ },
  { pattern: /^(..)\1$/u, plain: '$1', classes: /^/ },
  // 喜不喜欢, 散散步
  { pattern: /^(.)[不没沒]?\1(.)$/u, plain: '$1$2', classes: /[va]/ },
  // 见个面, 睡了一觉, 结过婚
  { pattern: /^([^不没沒])(?=..)[了过過着著完]?一?[个個次下]?(.)$/u, plain: '$1$2', classes: /v/ },
];

/** The everyday word that a text is a grammatical form of, as a dictionary lists it. */
export async function byPlainForm(dictionary: Dictionary, text: string): Promise<Found | null> {
  const stretch = STRETCHES.find(({ pattern }) => pattern.test(text));
  if (!stretch) return null;
  const spelled = await ranksSpelled(dictionary, text.replace(stretch.pattern, stretch.plain));
  const entries = await entriesByRank(dictionary, spelled.filter(isEveryday));
  const ranks = [...entries].filter(([, { wordClasses }]) => stretch.classes.test(wordClasses)).map(([rank]) => rank);
  return ranks.length ? { kind: 'characters', ranks, exactCount: ranks.length } : null;
}
