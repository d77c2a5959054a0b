import { hanGlyphs } from '@mandarin/content/text';

// Curation weighs tens of thousands of excerpts, so it goes by their characters. Only those that it keeps are graded.

/** A character's HSK level, or null when it is not taught. */
export type LevelOf = (glyph: string) => number | null;

const BANDS = [
  { topLevel: 2, percent: 90 },
  { topLevel: 3, percent: 90 },
  { topLevel: 4, percent: 90 },
  { topLevel: 6, percent: 95 },
];

/** The percentage of a text's characters, repeats included, that are taught by `topLevel`. */
export function percentKnown(text: string, topLevel: number, levelOf: LevelOf): number {
  const glyphs = hanGlyphs(text);
  return (100 * glyphs.filter((glyph) => (levelOf(glyph) ?? Infinity) <= topLevel).length) / glyphs.length;
}

/** How many of the bands a text's characters fit: 4 for the easiest. */
export function easeOf(text: string, levelOf: LevelOf): number {
  const first = BANDS.findIndex(({ topLevel, percent }) => percentKnown(text, topLevel, levelOf) >= percent);
  return first < 0 ? 0 : BANDS.length - first;
}
