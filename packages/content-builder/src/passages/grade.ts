import { TIER_RULES, type Tier } from '@mandarin/content/passages';
import { hanGlyphs } from '@mandarin/content/text';

/** A character's HSK level, or null when it is not taught. */
export type LevelOf = (glyph: string) => number | null;

/** The percentage of a text's characters, repeats included, that are taught by `topLevel`. */
export function percentKnown(text: string, topLevel: number, levelOf: LevelOf): number {
  const glyphs = hanGlyphs(text);
  return (100 * glyphs.filter((glyph) => (levelOf(glyph) ?? Infinity) <= topLevel).length) / glyphs.length;
}

/** The first tier whose levels cover enough of the text. */
export const tierOf = (text: string, levelOf: LevelOf): Tier =>
  TIER_RULES.find(({ topLevel, percent }) => percentKnown(text, topLevel, levelOf) >= percent)?.tier ?? 5;
