import { oncePerPack } from '../pack';
import { beginningsLike } from './beginnings';
import type { Drawing } from './drawing';
import { closeEvidence, weighed } from './evidence';
import type { HandwritingModel } from './model';
import { unpackModel } from './model-file';
import { FINALISTS, likeliestFirst, rankedAtAGlance, suspectsFor, type Suspect, type RankedSuspect } from './rank';
import { sketchOf } from './sketch';

export const CANDIDATE_COUNT = 10;
const MOST_COMPLETIONS = 5;
/** A glyph that is this far behind the leader at a glance hardly ever catches up, so it gets no close look. */
const OUT_OF_REACH = 8;
/** Close looks stop after about this many strokes in all, which bounds their time for the most intricate glyphs. */
const STROKES_LOOKED_AT = 140;

export const loadHandwritingModel = oncePerPack(async (pack) => unpackModel(await pack.bytes('handwriting')));

/**
 * The glyphs, of either script, that a drawing most likely is or begins. The first is always a match for the whole
 * drawing. There are none for an empty drawing.
 */
export function recognise(model: HandwritingModel, drawing: Drawing): string[] {
  const { templates, weights, usage } = model;
  const sketch = sketchOf(templates, drawing);
  if (sketch.strokes.length === 0) return [];

  const suspects = suspectsFor(sketch, templates, usage.rarities);
  const wholes = rankedAtAGlance(suspects, sketch, weights.glance).slice(0, FINALISTS);
  const [leader] = wholes;
  const beginnings = rankedAtAGlance(beginningsLike(sketch, model, leader.suspect), sketch, weights.glance);

  const closeCost = ({ strokes, likeness, prior }: Suspect) =>
    prior + weighed(closeEvidence(sketch.strokes, strokes, likeness), weights.close);
  const leaderCost = closeCost(leader.suspect);
  const lookedAtClosely = ({ suspect, cost }: RankedSuspect, rank: number): RankedSuspect => {
    const behind = cost - leader.cost;
    const isSettled =
      suspect === leader.suspect || behind > OUT_OF_REACH || rank * sketch.strokes.length > STROKES_LOOKED_AT;
    return { suspect, cost: isSettled ? leaderCost + behind : closeCost(suspect) };
  };

  const [best, ...others] = likeliestFirst(wholes.map(lookedAtClosely));
  const completions = beginnings
    .filter(({ cost }) => cost - leader.cost <= OUT_OF_REACH)
    .slice(0, MOST_COMPLETIONS)
    .map(lookedAtClosely);
  const ranked = [best, ...likeliestFirst(others.concat(completions))];
  const glyphs = new Set(ranked.map(({ suspect }) => String.fromCodePoint(templates.codePoints[suspect.row])));
  return [...glyphs].slice(0, CANDIDATE_COUNT);
}
