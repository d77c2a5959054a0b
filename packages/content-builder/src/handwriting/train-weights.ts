import {
  closeEvidence,
  FINALISTS,
  rankedAtAGlance,
  glanceEvidence,
  sketchOf,
  suspectsFor,
  type Sketch,
  type Suspect,
  type Templates,
  type EvidenceWeights,
} from '@mandarin/content/handwriting';
import { seededChance } from './chance';
import { imitator } from './distort';
import { fitWeights, type Contest } from './fit-weights';
import type { PenForm } from './pen-forms';
import { withSlips, type SlipRates } from './slips';

const GLANCE_TRIALS = 1000;
const CLOSE_TRIALS = 3000;
/** How often someone who doesn't know a character makes each slip. */
const LEARNER_SLIPS: SlipRates = {
  missing: 0.06,
  extra: 0.04,
  split: 0.2,
  misordered: 0.5,
  rightwards: 0.4,
  joined: 0.15,
  cursive: 0.05,
  reversed: 0.15,
  shuffled: 0.1,
};

interface Trial {
  row: number;
  sketch: Sketch;
  suspects: Suspect[];
}

function contestOf({ row, sketch, suspects }: Trial, gather: typeof closeEvidence): Contest[] {
  const truth = suspects.findIndex((suspect) => suspect.row === row);
  return truth < 0
    ? []
    : [{ truth, evidence: suspects.map(({ strokes, likeness }) => gather(sketch.strokes, strokes, likeness)) }];
}

/** Learns how much each piece of evidence counts, from imitated drawings of glyphs that are all equally likely. */
export function trainWeights(forms: readonly PenForm[], templates: Templates): EvidenceWeights {
  const rarities = new Float32Array(forms.length);
  const chance = seededChance(2);
  function* trials(count: number): Generator<Trial> {
    for (let left = count; left > 0; left--) {
      // Of two glyphs the simpler: simple glyphs are few, but they are the ones that are mistaken for each other.
      const [a, b] = [chance.below(forms.length), chance.below(forms.length)];
      const row = forms[a].lines.length < forms[b].lines.length ? a : b;
      const drawing = withSlips(imitator(forms[row].lines, chance)(chance.between(0.6, 2)), LEARNER_SLIPS, chance);
      const sketch = sketchOf(templates, drawing);
      yield { row, sketch, suspects: suspectsFor(sketch, templates, rarities) };
    }
  }
  const glance = fitWeights(Array.from(trials(GLANCE_TRIALS), (trial) => contestOf(trial, glanceEvidence)).flat());
  const finals = Array.from(trials(CLOSE_TRIALS), (trial) => {
    const finalists = rankedAtAGlance(trial.suspects, trial.sketch, glance).slice(0, FINALISTS);
    return contestOf({ ...trial, suspects: finalists.map(({ suspect }) => suspect) }, closeEvidence);
  });
  return { glance, close: fitWeights(finals.flat()) };
}
