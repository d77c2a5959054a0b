import { toneless } from '../pinyin';

/**
 * How near two readings are, tones aside. A "shift" rhymes, and its first sound is a near relative. A "near" one
 * differs only in n and ng, or in u and ü.
 */
export const CLOSENESSES = ['same', 'shift', 'rhyme', 'near', 'drifted'] as const;
export type Closeness = (typeof CLOSENESSES)[number];

interface SyllableParts {
  initial: string;
  /** Spelt out as it sounds: "iou" in both liu and you. */
  final: string;
  /** The final without its opening glide, which is what rhymes: "ang" in fang, jiang and huang. */
  rhyme: string;
}

const RESPELLINGS: readonly [RegExp, string][] = [
  [/^yu/, 'ü'],
  [/^yi?/, 'i'],
  [/^wu?/, 'u'],
  [/^([jqx])u/, '$1ü'],
  [/iu$/, 'iou'],
  [/ui$/, 'uei'],
  [/un$/, 'uen'],
  [/^([bpmf])o$/, '$1uo'],
  // The vowel of zhi and si is not that of ji.
  [/^([zcs]h?|r)i$/, '$1ï'],
];

export function syllableParts(numbered: string): SyllableParts {
  const spelt = RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), toneless(numbered));
  const [, initial = '', final = ''] = /^([zcs]h|[^aeiouü]?)(.*)$/.exec(spelt) ?? [];
  // The e of jie and yue is not that of ge.
  return { initial, final, rhyme: final.replace(/^[iü]e$/, 'ê').replace(/^[iuü](?=[aeo])/, '') };
}

/** First sounds that are made in one place in the mouth, and often trade places within a sound family. */
const SHIFTS = ['b p f', 'd t', 'g k h', 'j q x', 'zh ch sh', 'z c s'].map((series) => series.split(' '));

/** The series of related first sounds that a reading starts with: b, p and f for bao. */
export function shiftSeries(reading: string): readonly string[] {
  const { initial } = syllableParts(reading);
  return SHIFTS.find((series) => series.includes(initial)) ?? [];
}

const blurred = (reading: string) => toneless(reading).replace('ü', 'u').replace(/ng$/, 'n');

export function closeness(reading: string, other: string): Closeness {
  if (toneless(other) === toneless(reading)) return 'same';
  const [one, two] = [syllableParts(reading), syllableParts(other)];
  if (one.rhyme !== two.rhyme) return blurred(reading) === blurred(other) ? 'near' : 'drifted';
  return one.initial !== two.initial && shiftSeries(reading).includes(two.initial) ? 'shift' : 'rhyme';
}

/** Of some readings, the one that sounds most like `reading`; the earliest among equals. */
export function nearestReading(reading: string, others: readonly string[]): string {
  const distance = (other: string) => (other === reading ? -1 : CLOSENESSES.indexOf(closeness(reading, other)));
  return others.reduce((nearest, other) => (distance(other) < distance(nearest) ? other : nearest), others[0] ?? '');
}
