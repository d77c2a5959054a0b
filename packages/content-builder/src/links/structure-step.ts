import type { GlyphPart, Layout, Position } from '@mandarin/content/links';
import { glyphsStep } from '../lexicon/glyphs-step';
import type { Step } from '../pipeline/step';
import { strokesStep } from '../strokes/strokes-step';
import { correctDoubtfulSounds } from './sound/doubtful-sounds';
import { findSoundParts } from './sound/find-sound-parts';
import { demoteSilentReplacements, settleReplacedSounds } from './sound/simplified-sounds';
import { PART_NOTES_FOLDER } from './sources/part-notes';
import { readSources } from './sources/read-sources';
import { readCorrectedSplits } from './structure/corrected-splits';
import { firstSplit } from './structure/first-split';
import { positionsIn } from './structure/layout';
import { partTree } from './structure/part-tree';
import { chooseRadical, withFullForms, type RadicalChoice } from './structure/radical-choice';
import { WRITTEN_PARTS_FOLDER } from './structure/written-parts';

const SOUND_PASSES = 2;

export interface Anatomy {
  layout: Layout;
  parts: GlyphPart[];
  /** Of each of the parts. */
  positions: Position[];
  radical: RadicalChoice | null;
}

/** Divides every glyph that has strokes into parts, and finds their roles and its radical. */
export const structureStep: Step<Map<string, Anatomy>> = {
  name: 'structure',
  module: import.meta.url,
  needs: [glyphsStep, strokesStep],
  inputs: [WRITTEN_PARTS_FOLDER, PART_NOTES_FOLDER],
  async run({ dataOf }) {
    const sources = await readSources(dataOf(glyphsStep).glyphs, dataOf(strokesStep));
    const corrected = readCorrectedSplits(sources);
    const splits = new Map(
      [...sources.drawings].map(([glyph, { lines }]) => [
        glyph,
        corrected.get(glyph) ?? firstSplit(sources, glyph, lines),
      ]),
    );
    correctDoubtfulSounds(sources, splits);
    for (let pass = 0; pass < SOUND_PASSES; pass++) findSoundParts(sources, splits);
    demoteSilentReplacements(sources, splits);
    settleReplacedSounds(sources, splits);

    const withUndrawn = new Map([...corrected, ...splits]);
    const data = new Map<string, Anatomy>();
    for (const [glyph, { lines }] of sources.drawings) {
      const parts = partTree(sources, withUndrawn, glyph, lines);
      const radical = chooseRadical(sources, glyph, parts);
      const layout = splits.get(glyph)?.layout ?? 'single';
      const positions = positionsIn(
        layout,
        lines,
        parts.map(({ strokes }) => strokes),
      );
      data.set(glyph, { layout, parts: withFullForms(parts, radical), positions, radical });
    }
    return { data };
  },
};
