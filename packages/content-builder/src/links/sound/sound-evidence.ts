// What speaks for a part giving a glyph its sound. Shape is never among it.
import { syllableParts } from '@mandarin/content/links';
import { readingsOf, traditionalOf, type Sources } from '../sources/read-sources';

/** Initials that trade places within a series: 包 bao and 跑 pao, 工 gong and 江 jiang. */
const RELATED_INITIALS = ['b p f', 'd t zh ch sh', 'z c s zh ch sh j q x', 'g k h j q x', 'n r', 'm '].map((group) =>
  group.split(' '),
);

/** How alike two readings are, from nothing in common to the same syllable. */
export const LIKENESS = { none: 0, faint: 1, rhyme: 2, close: 3, same: 4 } as const;

function mandarinLikeness(reading: string, other: string): number {
  const [a, b] = [reading, other].map(syllableParts);
  if (a.initial === b.initial && a.final === b.final) return LIKENESS.same;
  const related =
    a.initial === b.initial || RELATED_INITIALS.some((group) => group.includes(a.initial) && group.includes(b.initial));
  if (a.rhyme === b.rhyme) return related ? LIKENESS.close : LIKENESS.rhyme;
  return related ? LIKENESS.faint : LIKENESS.none;
}

/** Cantonese keeps endings that Mandarin has lost: 各 gok and 落 lok. */
function cantoneseLikeness(reading: string, other: string): number {
  const [a, b] = [reading, other].map((syllable) => syllable.replace(/\d/, '').replace('aa', 'a'));
  if (a === b) return LIKENESS.close;
  const rhymeOf = (syllable: string) => syllable.replace(/^[^aeiouy]+/, '');
  return rhymeOf(a) === rhymeOf(b) ? LIKENESS.faint : LIKENESS.none;
}

const bestOf = (ones: readonly string[], others: readonly string[], likeness: (a: string, b: string) => number) =>
  Math.max(LIKENESS.none, ...ones.flatMap((one) => others.map((other) => likeness(one, other))));

/** Whether two glyphs rhyme for the many speakers who merge -n and -ng: 井 and 进. */
export function rhymesLoosely(sources: Sources, glyph: string, other: string): boolean {
  const merged = (form: string) => readingsOf(sources, form).map((reading) => reading.replace(/(?<=[ei]n)g/, ''));
  return bestOf(merged(glyph), merged(other), mandarinLikeness) >= LIKENESS.rhyme;
}

export interface SoundEvidence {
  /** A value of `LIKENESS`. */
  likeness: number;
  /** Unihan files it with the part, or with much of the part's series. */
  sameClass: boolean;
  sameOldSeries: boolean;
  /** Both have a sound class, and they differ. */
  otherClass: boolean;
  /** How alike the glyph sounds to the nearest known member of the part's series. */
  kinLikeness: number;
}

export function soundEvidence(sources: Sources, glyph: string, part: string, kin: readonly string[]): SoundEvidence {
  const factsOf = (form: string) =>
    [...new Set([form, traditionalOf(sources, form)])].flatMap((one) => sources.unihan.get(one) ?? []);
  const listOf = (form: string, field: 'soundClasses' | 'oldSeries' | 'cantonese') =>
    factsOf(form).flatMap((facts) => facts[field]);
  const shares = (other: string, field: 'soundClasses' | 'oldSeries') =>
    listOf(glyph, field).some((value) => listOf(other, field).includes(value));
  const readings = readingsOf(sources, glyph);
  const others = kin.filter((member) => traditionalOf(sources, member) !== traditionalOf(sources, glyph));
  const sameClass =
    shares(part, 'soundClasses') || others.filter((other) => shares(other, 'soundClasses')).length > others.length / 3;
  return {
    likeness: Math.max(
      bestOf(readings, readingsOf(sources, part), mandarinLikeness),
      bestOf(listOf(glyph, 'cantonese'), listOf(part, 'cantonese'), cantoneseLikeness),
    ),
    sameClass,
    sameOldSeries: shares(part, 'oldSeries'),
    otherClass: !sameClass && [glyph, part].every((form) => listOf(form, 'soundClasses').length > 0),
    kinLikeness: bestOf(
      readings,
      others.flatMap((member) => readingsOf(sources, member).slice(0, 1)),
      mandarinLikeness,
    ),
  };
}
