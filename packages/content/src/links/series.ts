import { toneless } from '../pinyin';
import type { Script } from '../text';
import { partIn, writtenIn, type LinkCatalogue } from './catalogue';
import { closeness, CLOSENESSES, nearestReading, type Closeness } from './syllable-closeness';
import type { LinkedGlyph } from './types';

/** The characters that take their sound from one part. */
export interface SoundFamily {
  head: LinkedGlyph;
  script: Script;
  /** The head's everyday readings, or without any the commonest syllable of its members. */
  readings: string[];
  members: LinkedGlyph[];
  /** The members that a learner will meet, or all if none is common. */
  core: LinkedGlyph[];
}

export interface SoundGroup {
  closeness: Closeness;
  members: LinkedGlyph[];
}

export const mainReading = ({ readings }: Pick<LinkedGlyph, 'readings'>): string => readings[0] ?? '';

type Sounding = Pick<LinkedGlyph, 'glyph' | 'sounds'>;

/** Whether two glyphs have one sound part, or one is the other's. */
export const shareSound = (one: Sounding, other: Sounding): boolean =>
  one.sounds.includes(other.glyph) || other.sounds.some((head) => head === one.glyph || one.sounds.includes(head));

function commonestSyllable(members: readonly LinkedGlyph[]): string {
  const syllables = members.map((member) => toneless(mainReading(member)));
  const countOf = (syllable: string) => syllables.filter((other) => other === syllable).length;
  return syllables.reduce((best, syllable) => (countOf(syllable) > countOf(best) ? syllable : best));
}

/** Null where no character of this script takes its sound from `glyph`. */
export function soundFamily(catalogue: LinkCatalogue, glyph: string, script: Script): SoundFamily | null {
  const head = partIn(catalogue, script, glyph);
  const members = writtenIn(script, catalogue.bySound.get(glyph));
  if (!head || !members.length) return null;
  const common = members.filter((member) => member.common);
  const core = common.length ? common : members;
  return { head, script, members, core, readings: head.readings.length ? head.readings : [commonestSyllable(core)] };
}

/** How near a glyph's main reading is to the nearest of some readings. */
export const closenessTo = (readings: readonly string[], entry: LinkedGlyph): Closeness =>
  closeness(mainReading(entry), nearestReading(mainReading(entry), readings));

/** Some glyphs, grouped by how close they sound to these readings. */
export const byCloseness = (readings: readonly string[], members: readonly LinkedGlyph[]): SoundGroup[] =>
  CLOSENESSES.map((grade) => ({
    closeness: grade,
    members: members.filter((member) => closenessTo(readings, member) === grade),
  })).filter((group) => group.members.length > 0);

export type Reliability = 'strong' | 'fair' | 'weak';

/** A hint is strong when this share of a family has the head's syllable, and fair when this share at least rhymes. */
const RELIABLE_SHARE = 0.6;
const LEAST_TO_JUDGE = 3;

/** How far a head can be trusted, by its core members. The grade is null where they are too few to tell. */
export function reliabilityOf({ core, readings }: SoundFamily): {
  grade: Reliability | null;
  same: number;
  rhyming: number;
} {
  const grades = core.map((member) => closenessTo(readings, member));
  const same = grades.filter((grade) => grade === 'same').length;
  const rhyming = grades.filter((grade) => grade === 'shift' || grade === 'rhyme').length;
  const least = RELIABLE_SHARE * core.length;
  const grade = same >= least ? 'strong' : same + rhyming >= least ? 'fair' : 'weak';
  return { grade: core.length < LEAST_TO_JUDGE ? null : grade, same, rhyming };
}

export interface FamilyOffer {
  family: SoundFamily;
  /** The members within reach that the learner doesn't know yet and could guess: they at least rhyme. */
  unlocks: LinkedGlyph[];
}

const LEAST_UNLOCKED = 2;

/** The families that give away most of the characters up to a level that are still to be learned, the best first. */
export function bestFamilies(
  catalogue: LinkCatalogue,
  script: Script,
  upToLevel: number,
  learnedIds: ReadonlySet<string>,
): FamilyOffer[] {
  const isAhead = ({ level, subject }: LinkedGlyph) => level !== null && level <= upToLevel && !learnedIds.has(subject);
  const offers = [...catalogue.bySound].flatMap(([head, members]) => {
    const family = members.filter(isAhead).length >= LEAST_UNLOCKED && soundFamily(catalogue, head, script);
    if (!family) return [];
    const unlocks = family.members.filter(
      (member) => isAhead(member) && closenessTo(family.readings, member) !== 'drifted',
    );
    return unlocks.length >= LEAST_UNLOCKED ? { family, unlocks } : [];
  });
  return offers.sort((a, b) => b.unlocks.length - a.unlocks.length || b.family.core.length - a.family.core.length);
}
