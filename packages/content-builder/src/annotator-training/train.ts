import { lookupOver, type WordLookup } from '@mandarin/content/annotate';
import type { Entry } from '@mandarin/content/dictionary';
import type { JiebaWord } from '../entries/jieba';
import { habitLessons, withHabitualCuts } from './habits';
import type { Lesson } from './lesson';
import { phraseQuestions } from './lessons/forms';
import { nameQuestions } from './lessons/name-entries';
import { withOtherNames } from './lessons/other-names';
import { lessonOf, readMarked } from './lessons/written';
import { questionsIn, trainChoices } from './train-choices';
import { trainCuts } from './train-cuts';
import { learnVocabulary, type Vocabulary } from './vocabulary';

const COPY_WEIGHT = 0.6;

export type LessonSource = (vocabulary: Vocabulary, lookUp: WordLookup) => Lesson[];

/** The model's file, learned from the dictionary, the labelled sentences and any further lessons. */
export function trainModel(
  entries: readonly Entry[],
  jieba: ReadonlyMap<string, JiebaWord>,
  further: LessonSource = () => [],
): Uint8Array {
  const vocabulary = learnVocabulary(entries, jieba);
  const { file, model, entryNames, listedNames } = vocabulary;
  const lookUp = lookupOver(entries);
  const marked = readMarked();
  const copies = withOtherNames(marked, [...entryNames, ...listedNames]);
  const taught = [
    ...marked.map((sentence) => lessonOf(sentence, lookUp)),
    ...copies.map((copy) => ({ ...lessonOf(copy, lookUp), weight: COPY_WEIGHT })),
    ...further(vocabulary, lookUp),
  ];
  const lessons = [...withHabitualCuts(model, taught, marked), ...habitLessons(lookUp, taught, marked)];
  trainCuts(model, lessons);
  trainChoices(model, [
    ...lessons.flatMap((lesson) => questionsIn(model, lookUp, lesson)),
    ...nameQuestions(entryNames, lookUp),
    ...phraseQuestions(lookUp),
  ]);
  return file;
}
