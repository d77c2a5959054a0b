import type { Drawing } from '@mandarin/content/handwriting';
import type { ContentPack } from '@mandarin/content/pack';
import { strokesOfGlyphs } from '@mandarin/content/strokes';
import { seededChance } from './chance';
import { imitator } from './distort';
import { penForms } from './pen-forms';
import { withSlips, type SlipRates } from './slips';

/** Training uses other seeds. */
const SEED = 1000;

/** A drawing of each glyph that has strokes, made as the training samples are: for tests and benchmarks. */
export async function imitatedDrawings(
  pack: ContentPack,
  glyphs: readonly string[],
  untidiness: number,
  slips: SlipRates = {},
): Promise<{ glyph: string; drawing: Drawing }[]> {
  const chance = seededChance(SEED);
  return penForms((await strokesOfGlyphs(pack, glyphs)).values()).map(({ glyph, lines }) => ({
    glyph,
    drawing: withSlips(imitator(lines, chance)(untidiness), slips, chance),
  }));
}
