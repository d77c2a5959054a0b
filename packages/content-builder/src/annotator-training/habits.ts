// The labelled sentences dwell on exceptions. Taught by them alone, the model would cut 为什么 apart and read 了 as liǎo
// far too often. So wherever they say nothing, plain text also teaches that the commonest cut and reading hold.
import {
  bestCut,
  isProperNoun,
  listingOf,
  readingOf,
  type AnnotatorModel,
  type Span,
  type WordLookup,
} from '@mandarin/content/annotate';
import { addTo, memoized, sum } from '../collections';
import { holds, isSame, overlaps, type Label, type Lesson, type Range } from './lesson';
import { lessonLattice, offsetsOf } from './lesson-lattice';
import type { Marked } from './lessons/written';

/** A reading is habitual when it has this share of a word's uses. */
const HABITUAL_SHARE = 0.85;
const MOST_OF_WORD = 300;
const MOST_OF_EXCEPTION = 4;
const HABIT_WEIGHT = 0.4;

const crosses = (a: Range, b: Range) => overlaps(a, b) && !holds(a, b) && !holds(b, a);

/** Call this before the model has weights, when its best cut is the one by frequency. */
export function withHabitualCuts(
  model: AnnotatorModel,
  lessons: readonly Lesson[],
  marked: readonly Marked[],
): Lesson[] {
  const shownWhole = new Set(marked.flatMap(({ text, words }) => words.map(({ from, to }) => text.slice(from, to))));
  const shownCut = new Set(
    marked.flatMap(({ text, cuts }) =>
      cuts.flatMap((at) => [
        text.slice(at - 1, at + 1),
        text.slice(at - 1, at + 2),
        text.slice(Math.max(0, at - 2), at + 1),
      ]),
    ),
  );
  /** The labelled sentences decide these alone. A taught word that they only ever cut needs its counter-examples. */
  const isDisputed = (spelling: string, span: Span) =>
    shownCut.has(spelling) && (shownWhole.has(spelling) || listingOf(span.facts) !== 'taught');

  return lessons.map((lesson) => {
    if (!lesson.isPlain) return lesson;
    const { lattice, allowed } = lessonLattice(model, lesson);
    if (allowed.length === 0) return lesson;
    const offsets = offsetsOf(lattice.units);
    const rangeOf = ({ start, end }: Span) => ({ from: offsets[start], to: offsets[end] });
    const isOpen = (span: Span) => isDisputed(lesson.text.slice(offsets[span.start], offsets[span.end]), span);
    const rivals = allowed.filter((span) => span.end - span.start > 1).map(rangeOf);
    const habitual = bestCut(model, { ...lattice, spans: allowed }).map(({ span }) => span);
    // Where two words overlap, frequency is no sure guide.
    const kept = habitual
      .filter((span) => !isOpen(span))
      .map(rangeOf)
      .filter((range) => lesson.isChecked || !rivals.some((rival) => crosses(rival, range)));

    function allows(range: Range, span: Span): boolean {
      if (lesson.allows && !lesson.allows(range, span)) return false;
      if (habitual.some(({ start, end }) => start === span.start && end === span.end)) return true;
      const met = kept.filter((word) => overlaps(word, range) && !isSame(word, range));
      const splits = met.some((word) => holds(word, range) || crosses(word, range));
      const joins =
        met.filter((word) => holds(range, word)).length > 1 && !shownWhole.has(lesson.text.slice(range.from, range.to));
      return !splits && !joins;
    }
    return { ...lesson, allows };
  });
}

/** Labels the words that nearly always have one reading, except beside a glyph where a labelled sentence has it. */
export function habitLessons(lookUp: WordLookup, lessons: readonly Lesson[], marked: readonly Marked[]): Lesson[] {
  const habitOf = memoized((spelling: string) => {
    const words = lookUp(spelling).filter((word) => !isProperNoun(word));
    const alike = words.filter((word) => readingOf(word) === readingOf(words[0]));
    const share = sum(alike.map((word) => word.frequency)) / sum(words.map((word) => word.frequency));
    return alike.length < words.length && share >= HABITUAL_SHARE ? [words[0]] : [];
  });
  const settingsOf = (text: string, from: number, to: number) => [
    `${text[from - 1] ?? '。'}<${text.slice(from, to)}`,
    `${text.slice(from, to)}>${text[to] ?? '。'}`,
  ];
  const exceptions = new Set(
    marked.flatMap(({ text, labels }) =>
      labels.flatMap(({ at, fits }) =>
        [
          [at, at + 1],
          [at - 1, at + 1],
          [at, at + 2],
        ].flatMap(([from, to]) =>
          habitOf(text.slice(from, to)).some((word) => !fits(word, at - from)) ? settingsOf(text, from, to) : [],
        ),
      ),
    ),
  );

  const sightings = new Map<string, number>();
  function timesSeen(text: string): number {
    addTo(sightings, text);
    return sightings.get(text) ?? 0;
  }
  // What follows says less than what goes before: the 了 of 了吗 is liǎo only after 得.
  function isException(text: string, from: number, to: number): boolean {
    const [led, followed] = settingsOf(text, from, to);
    return exceptions.has(led) || (exceptions.has(followed) && timesSeen(followed) <= MOST_OF_EXCEPTION);
  }
  return lessons.flatMap(({ text, isPlain, labels: known = [] }) => {
    const labels: Label[] = [];
    for (let at = 0; isPlain && known.length === 0 && at < text.length; at++) {
      const pair = text.slice(at, at + 2);
      const spelling = lookUp(pair).length > 0 ? pair : text[at];
      const [habit] = habitOf(spelling);
      if (habit && !isException(text, at, at + spelling.length) && timesSeen(spelling) <= MOST_OF_WORD)
        labels.push({ at, fits: (word) => readingOf(word) === readingOf(habit) });
      at += spelling.length - 1;
    }
    return labels.length > 0 ? [{ text, labels, weight: HABIT_WEIGHT }] : [];
  });
}
