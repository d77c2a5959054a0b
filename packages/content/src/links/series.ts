import { toneless } from '../pinyin';
import type { Script } from '../text';
import { fileUnder, writtenIn, type LinkCatalogue } from './catalogue';
import { closeness, CLOSENESSES, type Closeness } from './syllable-closeness';
import type { LinkedGlyph } from './types';

export type Reliability = 'strong' | 'fair' | 'weak';

/** The characters that take their sound from one part. */
export interface SoundFamily {
  head: LinkedGlyph;
  script: Script;
  /** What its members are measured against: the head's readings, or without any their own commonest. */
  readings: string[];
  members: LinkedGlyph[];
  /** The members that a learner will meet. The figures below count these. */
  core: LinkedGlyph[];
  reliability: Reliability;
  /** The syllables that they are read with, tones aside, the commonest first. */
  syllables: { syllable: string; count: number }[];
}

/** A hint is strong when this share of a family has the same syllable, and fair when this share at least rhymes. */
const RELIABLE_SHARE = 0.6;
const LEAST_CORE = 3;

const mainReading = ({ readings }: LinkedGlyph) => readings[0] ?? '';

function syllableCounts(members: readonly LinkedGlyph[]): SoundFamily['syllables'] {
  const groups = new Map<string, LinkedGlyph[]>();
  for (const member of members) fileUnder(groups, toneless(mainReading(member)), member);
  return [...groups].map(([syllable, group]) => ({ syllable, count: group.length })).sort((a, b) => b.count - a.count);
}

/** The taught members, or with too few of those the common ones, or else all. */
function coreOf(members: LinkedGlyph[]): LinkedGlyph[] {
  const narrower = [members.filter(({ level }) => level !== null), members.filter(({ common }) => common)];
  return narrower.find(({ length }) => length >= LEAST_CORE) ?? members;
}

function reliabilityOf(core: readonly LinkedGlyph[], readings: readonly string[]): Reliability {
  const grades = core.map((member) => closeness(mainReading(member), readings));
  const mostAre = (...wanted: Closeness[]) =>
    grades.filter((grade) => wanted.includes(grade)).length >= RELIABLE_SHARE * core.length;
  if (mostAre('same')) return 'strong';
  return mostAre('same', 'rhyme') ? 'fair' : 'weak';
}

/** Null where no character of this script takes its sound from `glyph`. */
export function soundFamily(catalogue: LinkCatalogue, glyph: string, script: Script): SoundFamily | null {
  const head = catalogue.byGlyph.get(glyph);
  const members = writtenIn(script, catalogue.bySound.get(glyph));
  if (!head || !members.length) return null;
  const core = coreOf(members);
  const syllables = syllableCounts(core);
  const readings = head.readings.length ? head.readings : [syllables[0].syllable];
  return { head, script, readings, members, core, syllables, reliability: reliabilityOf(core, readings) };
}

/** Some members of a family, grouped by how close they sound to its head. */
export const byCloseness = ({ readings }: SoundFamily, members: readonly LinkedGlyph[]) =>
  CLOSENESSES.map((grade) => ({
    closeness: grade,
    members: members.filter((member) => closeness(mainReading(member), readings) === grade),
  })).filter((group) => group.members.length > 0);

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
  const isAhead = ({ level, id }: LinkedGlyph) => level !== null && level <= upToLevel && !learnedIds.has(id);
  const offers = [...catalogue.bySound].flatMap(([head, members]) => {
    const family = members.filter(isAhead).length >= LEAST_UNLOCKED && soundFamily(catalogue, head, script);
    if (!family) return [];
    const unlocks = family.members.filter(
      (member) => isAhead(member) && closeness(mainReading(member), family.readings) !== 'drifted',
    );
    return unlocks.length >= LEAST_UNLOCKED ? { family, unlocks } : [];
  });
  return offers.sort((a, b) => b.unlocks.length - a.unlocks.length || b.family.core.length - a.family.core.length);
}
