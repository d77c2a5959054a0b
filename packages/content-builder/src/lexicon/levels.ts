import { ADVANCED_BAND } from './hsk';

const TAUGHT_COUNT = 3145;
/** Of levels 1 to 6 in the 2025 syllabus. */
const LEVEL_SIZES = [246, 125, 284, 441, 431, 413];
const ADVANCED_LEVELS = 3;

/** Levels for the glyphs in this order, cut at the official sizes. What is past level 6 is in the advanced band. */
export function estimatedLevels(easiestFirst: readonly string[]): Map<string, number> {
  const levels = LEVEL_SIZES.flatMap((size, index) => Array<number>(size).fill(index + 1));
  return new Map(easiestFirst.slice(0, TAUGHT_COUNT).map((glyph, at) => [glyph, levels[at] ?? ADVANCED_BAND]));
}

/**
 * The taught characters with levels 1 to 9, in teaching order: by level, then by frequency. The commonest unlisted
 * characters fill the advanced band, which is then split in three by frequency.
 */
export function teachingOrder(
  listed: ReadonlyMap<string, number>,
  commonestFirst: readonly string[],
): Map<string, number> {
  const fillers = new Set(commonestFirst.filter((glyph) => !listed.has(glyph)).slice(0, TAUGHT_COUNT - listed.size));
  const bandOf = (glyph: string) => listed.get(glyph) ?? ADVANCED_BAND;
  const taught = commonestFirst
    .filter((glyph) => listed.has(glyph) || fillers.has(glyph))
    .sort((a, b) => bandOf(a) - bandOf(b));
  const advancedFrom = taught.findIndex((glyph) => bandOf(glyph) === ADVANCED_BAND);
  const third = (at: number) => Math.floor((ADVANCED_LEVELS * (at - advancedFrom)) / (taught.length - advancedFrom));
  return new Map(taught.map((glyph, at) => [glyph, at < advancedFrom ? bandOf(glyph) : ADVANCED_BAND + third(at)]));
}
