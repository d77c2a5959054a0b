import { glanceEvidence, weighed, type Likeness } from './evidence';
import { strokeShapesOf, type Templates, type EvidenceWeights } from './model';
import { likenessTo, shortlist, type Sketch } from './sketch';
import type { StrokeShape } from './stroke-shape';

/** How many of the shortlist get a close look, at most. */
export const FINALISTS = 20;

/** A glyph that a drawing may be. */
export interface Suspect {
  row: number;
  strokes: StrokeShape[];
  likeness: Likeness;
  /** What it costs before the drawing is looked at. Every cost is a negative log probability, give or take a constant. */
  prior: number;
}

export interface RankedSuspect {
  suspect: Suspect;
  cost: number;
}

export const suspectsFor = (sketch: Sketch, templates: Templates, rarities: Float32Array): Suspect[] =>
  shortlist(templates, rarities, sketch).map((row) => ({
    row,
    strokes: strokeShapesOf(templates, row),
    likeness: likenessTo(templates, sketch, row),
    prior: rarities[row],
  }));

export const likeliestFirst = (verdicts: RankedSuspect[]): RankedSuspect[] =>
  verdicts.sort((a, b) => a.cost - b.cost || a.suspect.row - b.suspect.row);

export const rankedAtAGlance = (
  suspects: readonly Suspect[],
  sketch: Sketch,
  weights: EvidenceWeights['glance'],
): RankedSuspect[] =>
  likeliestFirst(
    suspects.map((suspect) => ({
      suspect,
      cost: suspect.prior + weighed(glanceEvidence(sketch.strokes, suspect.strokes, suspect.likeness), weights),
    })),
  );
