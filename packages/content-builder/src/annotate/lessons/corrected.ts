import {
  foldedOf,
  readingOf,
  unitsOf,
  type AnnotatorModel,
  type Span,
  type Word,
  type WordLookup,
} from '@mandarin/content/annotate';
import { textOf, type PassageDraft } from '../../passages/draft';
import type { Mark } from '../../passages/marks';
import { marksIn, readCorrections } from '../../passages/wikipedia/corrections';
import { readingLabel } from '../../annotator-training/labels';
import { holds, isName, isSame, overlaps, type Label, type Lesson, type Range } from '../../annotator-training/lesson';

/** A longer name that isn't spelled by sound is made of words, such as 东林寺 and 大街. */
const LONGEST_PLAIN_NAME = 3;

/** There is enough of this prose to drown what everyday sentences teach. */
const WEIGHT = 0.4;

const rangeOf = ({ at, word }: Mark): Range => ({ from: at, to: at + word.length });

/**
 * A word without a mark has its commonest reading, which must be taught too, or the marks would make exceptions the
 * rule. Forms are marked only where they were wrong, so they teach nothing.
 */
function labelsOf(text: string, marks: readonly Mark[], lookUp: WordLookup): Label[] {
  const isCommonest = (word: Word) => readingOf(word) === readingOf(lookUp(word.simplified)[0]);
  return text.split('').flatMap((_, at) => {
    const mark = marks.find((one) => holds(rangeOf(one), { from: at, to: at + 1 }));
    if (!mark) return { at, fits: isCommonest };
    // A name's capitals are its own, and don't make its glyphs proper nouns.
    const syllable = mark.pinyin?.toLowerCase().split(' ')[at - mark.at];
    return syllable ? readingLabel(at, syllable) : [];
  });
}

export function checkedLesson(text: string, marks: readonly Mark[], lookUp: WordLookup): Lesson {
  function allows(range: Range, span: Span): boolean {
    const mark = marks.find((one) => overlaps(rangeOf(one), range));
    if (!mark) return !span.shape;
    const { word, name, meaning = '' } = mark;
    const isWhole = isSame(rangeOf(mark), range);
    if (name === 'surname') return isWhole && (span.shape?.kind === name || word.length > 1);
    if (name === 'foreign' || (name && word.length <= LONGEST_PLAIN_NAME)) return isWhole && isName(span);
    const mayBeName = name !== undefined || /^[A-Z]/.test(meaning);
    return (lookUp(word).length > 0 ? isWhole : holds(rangeOf(mark), range)) && (mayBeName || !span.shape);
  }
  return { text, allows, labels: labelsOf(text, marks, lookUp), isPlain: true, isChecked: true, weight: WEIGHT };
}

/** Each clause of the Wikipedia passages that have been read. Their marks give every name and every unusual cut. */
export function correctedLessons(model: AnnotatorModel, lookUp: WordLookup, drafts: readonly PassageDraft[]): Lesson[] {
  const corrections = readCorrections();
  return drafts.flatMap((draft) => {
    const fragments = corrections.get(draft.id);
    if (!fragments) return [];
    const text = textOf(draft).replace(/\p{Script=Han}+/gu, (run) => foldedOf(unitsOf(run, model)));
    const marks = marksIn(text, fragments);
    return Array.from(text.matchAll(/[^，。；！？]+./g), ({ 0: clause, index }) => {
      const own = marks.filter(({ at }) => at >= index && at < index + clause.length);
      return checkedLesson(
        clause,
        own.map((mark) => ({ ...mark, at: mark.at - index })),
        lookUp,
      );
    });
  });
}
