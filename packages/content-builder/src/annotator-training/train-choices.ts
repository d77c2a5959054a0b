// Logistic regression over a piece's candidates: it raises the summed probability of those that fit the labels.
import {
  bestCut,
  choiceFeatures,
  choicePrior,
  cuesOf,
  piecesOf,
  scriptOf,
  traitsOf,
  type AnnotatorModel,
  type Word,
  type WordLookup,
} from '@mandarin/content/annotate';
import type { Script } from '@mandarin/content/text';
import { sum } from '../collections';
import type { Lesson } from './lesson';
import { lessonLattice, offsetsOf } from './lesson-lattice';
import { indexed, Weights, type TrainingSchedule } from './weights';

const SCHEDULE: TrainingSchedule = { epochs: 7, rate: 0.25 };
const LEAST_GRADIENT = 0.004;

/** One choice to be made, with its answer. */
export interface TrainingQuestion {
  written: string;
  script: Script | null;
  candidates: readonly Word[];
  cues: readonly number[];
  isRight: boolean[];
  weight: number;
}

/** The choices in a lesson that its labels bear on, once the model has cut it. */
export function questionsIn(model: AnnotatorModel, lookUp: WordLookup, lesson: Lesson): TrainingQuestion[] {
  const { labels = [], weight = 1 } = lesson;
  if (labels.length === 0) return [];
  const { lattice, allowed } = lessonLattice(model, lesson);
  if (allowed.length === 0) return [];
  const { units } = lattice;
  const text = { units, cuts: bestCut(model, { ...lattice, spans: allowed }), script: scriptOf(units, model) };
  const offsets = offsetsOf(units);
  const labelsIn = ({ start, end }: { start: number; end: number }) =>
    labels.filter(({ at }) => at >= offsets[start] && at < offsets[end]);

  return text.cuts
    .flatMap(({ span }, cut) => (labelsIn(span).length > 0 ? piecesOf(text, cut, lookUp) : []))
    .filter(({ candidates }) => candidates.length > 1)
    .map((piece) => {
      const { written, candidates } = piece;
      const own = labelsIn(piece);
      const isRight = candidates.map((word) => own.every(({ at, fits }) => fits(word, at - offsets[piece.start])));
      return { written, script: text.script, candidates, cues: cuesOf(text, piece), isRight, weight };
    });
}

/** `flatMap` is much slower. */
const featuresOf = (traits: readonly number[], cues: readonly number[]) =>
  traits.reduce((features: number[], trait) => features.concat(choiceFeatures(trait, cues)), []);

export function trainChoices(model: AnnotatorModel, questions: readonly TrainingQuestion[]): void {
  const weights = new Weights();
  const examples = questions
    .filter(({ isRight }) => isRight.includes(true) && isRight.includes(false))
    .map(({ written, script, candidates, cues, isRight, weight }) => ({
      features: indexed(
        weights,
        traitsOf(candidates).map((traits) => featuresOf(traits, cues)),
      ),
      priors: candidates.map((word) => choicePrior(word, written, script)),
      isRight,
      weight,
    }));
  weights.train(examples, SCHEDULE, ({ features: { indexes, bounds }, priors, isRight, weight }) => {
    const odds = priors.map((prior, at) => Math.exp(prior + weights.sum(indexes, bounds[at], bounds[at + 1])));
    const [all, right] = [sum(odds), sum(odds.filter((_, at) => isRight[at]))];
    odds.forEach((own, at) => {
      const gradient = (isRight[at] ? own / right : 0) - own / all;
      if (Math.abs(gradient) > LEAST_GRADIENT) weights.push(indexes, bounds[at], bounds[at + 1], weight * gradient);
    });
  });
  weights.storeIn(model);
}
