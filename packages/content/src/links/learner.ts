// Links as one learner sees them. `learned` holds the subjects of the cards that count as learned.
import type { Script } from '../text';
import { areFormsOfOne, entryIn, fileUnder, writtenIn, type LinkCatalogue } from './catalogue';
import type { CharacterLinks, LookAlike } from './character-links';
import { mainPartsOf } from './parts';
import { groupedBy } from './radicals';
import { closenessTo } from './series';
import type { LinkedGlyph, PartName } from './types';

/** A shape that isn't taught is known once it is a main part of this many learned characters. */
const MEETINGS_TO_KNOW = 2;
/** A learner is into a level once they have learned this many of its characters. */
const WELL_INTO_LEVEL = 20;
/** A learner soon meets the characters up to this many levels above their own. */
const LEVELS_AHEAD = 2;
/** A glyph is taken for its own part only if it adds this few strokes: 本 for 木, but not 后 for 口. */
const MOST_ADDED_STROKES = 2;

export interface Knowledge {
  catalogue: LinkCatalogue;
  script: Script;
  learned: ReadonlySet<string>;
  /** The highest level that the learner is well into. */
  level: number;
  /** For each shape, the learned characters that have it as a main part. */
  metIn: ReadonlyMap<string, readonly LinkedGlyph[]>;
}

export function knowledgeOf(catalogue: LinkCatalogue, script: Script, learned: ReadonlySet<string>): Knowledge {
  const metIn = new Map<string, LinkedGlyph[]>();
  const known = learned.size
    ? catalogue.entries.filter(({ subject, inTraditional }) => inTraditional || learned.has(subject))
    : [];
  const entries = writtenIn(script, known).filter(({ subject }) => learned.has(subject));
  for (const entry of entries) {
    for (const part of new Set(mainPartsOf(entry))) fileUnder(metIn, part, entry);
  }
  const levels = groupedBy(entries, ({ level }) => level ?? 0).filter(({ items }) => items.length >= WELL_INTO_LEVEL);
  return { catalogue, script, learned, metIn, level: Math.max(1, ...levels.map(({ value }) => value)) };
}

/** Whether a part is a character that the learner has learned, or a form of one: 氵 of 水. */
export function hasLearnedPart({ catalogue, script, learned }: Knowledge, { glyph, standsFor }: PartName): boolean {
  const radical = catalogue.byGlyph.get(glyph)?.radical ?? '';
  const isBound = !catalogue.byGlyph.get(glyph)?.level && areFormsOfOne(catalogue, glyph, radical);
  return learned.has(entryIn(catalogue, script, standsFor ?? (isBound ? radical : glyph))?.subject ?? '');
}

export interface NearlyFree {
  entry: LinkedGlyph;
  /** Its parts, where the learner knows them all. */
  parts: string[];
  /** Its sound part, where that is learned and has its syllable. */
  sound: LinkedGlyph | null;
}

/** The taught characters that are still to be learned, and whose parts or sound the learner has. The easiest first. */
export function nearlyFree(knowledge: Knowledge): NearlyFree[] {
  const { catalogue, script, learned, metIn } = knowledge;
  const isKnown = (glyph: string) =>
    (metIn.get(glyph)?.length ?? 0) >= MEETINGS_TO_KNOW || hasLearnedPart(knowledge, { glyph, standsFor: null });
  const taught = learned.size ? catalogue.entries.filter(({ level }) => level !== null) : [];
  return writtenIn(script, taught).flatMap((entry) => {
    if (entry.subject !== entry.id || learned.has(entry.subject)) return [];
    const all = mainPartsOf(entry);
    const parts = all.every(isKnown) ? all : [];
    const sound = entry.sounds
      .flatMap((head) => entryIn(catalogue, script, head) ?? [])
      .find((head) => learned.has(head.subject) && closenessTo(head.readings.slice(0, 1), entry) === 'same');
    return parts.length || sound ? { entry, parts, sound: sound ?? null } : [];
  });
}

/**
 * The look-alikes that a page has not shown already, in the glyph's sound family or as a mere piece of it. Those of a
 * taught glyph are taught too.
 */
export function freshLookAlikes({ entry, lookAlikes }: CharacterLinks): LookAlike[] {
  const isPiece = ({ glyph, strokeCount }: LinkedGlyph) =>
    entry?.components.includes(glyph) && entry.strokeCount - strokeCount > MOST_ADDED_STROKES;
  return lookAlikes.filter(
    (lookAlike) => !lookAlike.isKin && !isPiece(lookAlike.entry) && (lookAlike.entry.level !== null || !entry?.level),
  );
}

export interface Standing {
  /** The subjects that the learner has cards for. */
  studied: ReadonlySet<string>;
  level: number;
}

export const isWithinReach = ({ studied, level }: Standing, entry: LinkedGlyph): boolean =>
  studied.has(entry.subject) || (entry.level ?? Infinity) <= level + LEVELS_AHEAD;

/** Those that the learner studies, then those that they will soon meet, then the rest. Kin come last in each group. */
export function nearestToLearner(lookAlikes: readonly LookAlike[], standing: Standing): LookAlike[] {
  const distance = ({ entry, isKin }: LookAlike) =>
    (standing.studied.has(entry.subject) ? 0 : isWithinReach(standing, entry) ? 2 : 4) + Number(isKin);
  return [...lookAlikes].sort((a, b) => distance(a) - distance(b));
}
