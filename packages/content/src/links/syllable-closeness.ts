import { toneless } from '../pinyin';

/** How near two readings are, tones aside. */
export const CLOSENESSES = ['same', 'rhyme', 'drifted'] as const;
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

export function closeness(reading: string, others: readonly string[]): Closeness {
  if (others.some((other) => toneless(other) === toneless(reading))) return 'same';
  const { rhyme } = syllableParts(reading);
  return others.some((other) => syllableParts(other).rhyme === rhyme) ? 'rhyme' : 'drifted';
}
