import type { Entry } from '@mandarin/content/dictionary';
import { uniqueBy } from '../collections';
import type { CorpusName } from '../corpora/catalogue';
import { readArticles } from '../corpora/wikipedia-articles';
import type { Pairs } from '../sentences/pairs-step';
import { formLessons } from '../annotator-training/lessons/forms';
import { titleLessons } from './lessons/titles';
import { hintedLessons, translatedNameLessons } from './lessons/translations';
import { treebankLessons } from './lessons/treebank';
import type { LessonSource } from '../annotator-training/train';

export const LESSON_CORPORA = ['polyphones', 'ud-pud', 'wikipedia-drcd', 'wikipedia-cmrc'] as const;

/** What the corpora teach, the polyphone set aside, whose lessons are also what readings are measured on. */
export const corpusLessons =
  (entries: readonly Entry[], { pairs, tatoeba }: Pairs, folderOf: (name: CorpusName) => string | null): LessonSource =>
  ({ model }, lookUp) => {
    const treebank = folderOf('ud-pud');
    const articlesOf = (wanted: CorpusName) => readArticles((corpus) => (corpus === wanted ? folderOf(corpus) : null));
    const traditional = articlesOf('wikipedia-drcd');
    const translated = uniqueBy(pairs, ({ chinese }) => chinese).filter(({ english }) => english);
    return [
      ...(treebank ? treebankLessons(treebank, lookUp) : []),
      ...titleLessons(model, lookUp, [...articlesOf('wikipedia-cmrc'), ...traditional]),
      ...translatedNameLessons(translated),
      ...hintedLessons(translated, entries, lookUp),
      ...formLessons(model, lookUp, [
        ...tatoeba.map(({ text }) => text),
        ...traditional.flatMap(({ paragraphs }) => paragraphs.map(({ text }) => text)),
      ]),
    ];
  };
