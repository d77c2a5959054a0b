import type { Drawing } from '@mandarin/content/handwriting';
import type { ContentPack } from '@mandarin/content/pack';
import { strokesOfGlyphs, type GlyphStrokes } from '@mandarin/content/strokes';
import { seededChance } from './chance';
import { imitator } from './distort';
import { penForms } from './pen-forms';
import { withSlips, type SlipRates } from './slips';

/** Training uses other seeds. */
const SEED = 1000;

/** A drawing of each glyph, made as the training samples are: for tests and benchmarks. */
export function imitationsOf(
  models: Iterable<GlyphStrokes>,
  untidiness: number,
  slips: SlipRates = {},
): { glyph: string; drawing: Drawing }[] {
  const chance = seededChance(SEED);
  return penForms(models).map(({ glyph, lines }) => ({
    glyph,
    drawing: withSlips(imitator(lines, chance)(untidiness), slips, chance),
  }));
}

/** The same for those glyphs that have mainland strokes. */
export const imitatedDrawings = async (
  pack: ContentPack,
  glyphs: readonly string[],
  untidiness: number,
  slips?: SlipRates,
) => imitationsOf((await strokesOfGlyphs(pack, glyphs)).values(), untidiness, slips);
