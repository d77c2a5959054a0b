// A conditional random field over the lattice: it raises the summed probability of all the cuts that a lesson allows.
import { CUT_PRIOR_WEIGHT, linkFeatures, spanFeatures, type AnnotatorModel } from '@mandarin/content/annotate';
import type { Lesson } from './lesson';
import { lessonLattice } from './lesson-lattice';
import { indexed, Weights, type FeatureLists, type TrainingSchedule } from './weights';

const SCHEDULE: TrainingSchedule = { epochs: 5, rate: 0.24 };
/** A smaller gradient isn't worth a step. */
const LEAST_GRADIENT = 0.004;

interface Example {
  /** Of each span, and then of each link. */
  features: FeatureLists;
  priors: number[];
  isAllowed: boolean[];
  /** The spans that each link joins, in the order of the right one. */
  lefts: number[];
  rights: number[];
  weight: number;
}

function exampleOf(model: AnnotatorModel, weights: Weights, lesson: Lesson): Example[] {
  const { lattice, allowed } = lessonLattice(model, lesson);
  const { spans } = lattice;
  if (allowed.length === 0 || allowed.length === spans.length) return [];
  const lists = spans.map((span) => spanFeatures(lattice, span));
  const endingAt = Array.from({ length: lattice.units.length + 1 }, (): number[] => []);
  const [lefts, rights]: number[][] = [[], []];
  spans.forEach((span, right) => {
    endingAt[span.end].push(right);
    for (const left of endingAt[span.start]) {
      lefts.push(left);
      rights.push(right);
      lists.push(linkFeatures(spans[left], span));
    }
  });
  const allowedSpans = new Set(allowed);
  const priors = spans.map(({ prior }) => CUT_PRIOR_WEIGHT * prior);
  const isAllowed = spans.map((span) => allowedSpans.has(span));
  return [{ features: indexed(weights, lists), priors, isAllowed, lefts, rights, weight: lesson.weight ?? 1 }];
}

/** The probability of each span and then each link, given their odds. Lessons are short, so nothing underflows. */
function marginals({ priors, lefts, rights }: Example, odds: readonly number[]): number[] {
  const count = priors.length;
  const [forward, backward] = [new Float64Array(count), new Float64Array(count)];
  const stepOf = (link: number) => odds[count + link] * odds[rights[link]];
  forward[0] = backward[count - 1] = 1;
  for (let link = 0; link < lefts.length; link++) forward[rights[link]] += forward[lefts[link]] * stepOf(link);
  for (let link = lefts.length - 1; link >= 0; link--) backward[lefts[link]] += backward[rights[link]] * stepOf(link);
  const shares: number[] = [];
  for (let span = 0; span < count; span++) shares.push((forward[span] * backward[span]) / backward[0]);
  for (let link = 0; link < lefts.length; link++)
    shares.push((forward[lefts[link]] * stepOf(link) * backward[rights[link]]) / backward[0]);
  return shares;
}

function learn(weights: Weights, example: Example): void {
  const { features, priors, isAllowed, weight } = example;
  const { indexes, bounds } = features;
  const odds: number[] = [];
  for (let at = 0; at < bounds.length - 1; at++)
    odds.push(Math.exp((at < priors.length ? priors[at] : 0) + weights.sum(indexes, bounds[at], bounds[at + 1])));
  const expected = marginals(example, odds);
  for (let span = 0; span < priors.length; span++) if (!isAllowed[span]) odds[span] = 0;
  const wanted = marginals(example, odds);
  for (let at = 0; at < odds.length; at++) {
    const gradient = wanted[at] - expected[at];
    if (Math.abs(gradient) > LEAST_GRADIENT) weights.push(indexes, bounds[at], bounds[at + 1], weight * gradient);
  }
}

export function trainCuts(model: AnnotatorModel, lessons: readonly Lesson[]): void {
  const weights = new Weights();
  const examples = lessons.flatMap((lesson) => (lesson.allows ? exampleOf(model, weights, lesson) : []));
  weights.train(examples, SCHEDULE, (example) => learn(weights, example));
  weights.storeIn(model);
}
