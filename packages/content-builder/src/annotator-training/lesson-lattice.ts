import {
  latticeOf,
  unitsOf,
  withMargins,
  type AnnotatorModel,
  type Lattice,
  type Span,
  type Unit,
} from '@mandarin/content/annotate';
import type { Lesson } from './lesson';

export interface LessonLattice {
  lattice: Lattice;
  /** The spans of the ways through it that the lesson allows, in the lattice's order. Empty if there is none. */
  allowed: Span[];
}

/** Where each unit starts in the text, and where the last one ends. */
export function offsetsOf(units: readonly Unit[]): number[] {
  const offsets = [0];
  units.forEach(({ written }, at) => offsets.push(offsets[at] + written.length));
  return offsets;
}

function onWholeWays(spans: readonly Span[], length: number): Span[] {
  const [reached, leadsOn] = [new Set([0]), new Set([length])];
  for (const { start, end } of spans) if (reached.has(start)) reached.add(end);
  for (const { start, end } of spans.toReversed()) if (leadsOn.has(end)) leadsOn.add(start);
  return spans.filter(({ start, end }) => reached.has(start) && leadsOn.has(end));
}

export function lessonLattice(model: AnnotatorModel, lesson: Lesson): LessonLattice {
  const units = withMargins(unitsOf(lesson.text, model));
  const offsets = offsetsOf(units);
  const lattice = latticeOf(model, units);
  const isAllowed = (span: Span) => {
    const range = { from: offsets[span.start], to: offsets[span.end] };
    return range.from === range.to || (lesson.allows?.(range, span) ?? true);
  };
  return { lattice, allowed: onWholeWays(lattice.spans.filter(isAllowed), units.length) };
}
