import { join } from 'node:path';
import {
  CATALOGUE_PART,
  CATALOGUE_SCHEMA,
  catalogueRow,
  meaningRow,
  textRow,
  TIER_SCHEMA,
  tierPart,
  TIERS,
  wordListOf,
  WORDS_PART,
  WORDS_SCHEMA,
  wordsRow,
} from '@mandarin/content/passages';
import { entrySensesOf } from '@mandarin/content/senses';
import { createAnnotator } from '../text/annotator';
import { annotatorStep } from '../annotate/annotator-step';
import { uniqueBy } from '../collections';
import { lexiconStep } from '../lexicon/lexicon-step';
import { pairsStep } from '../sentences/pairs-step';
import { WRITTEN_FOLDER } from '../paths';
import type { Part, Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { annotateDraft } from './annotate-draft';
import { entryFinder } from './entry-finder';
import { checkGrades, listedRows } from './grading';
import { markedAnnotator } from '../passages/marks';
import { wikipediaStep } from '../passages/wikipedia-step';
import { CORRECTIONS_FILE, marksIn, readCorrections } from '../passages/wikipedia/corrections';
import { readWritten } from '../passages/written';

const PASSAGES_FOLDER = join(WRITTEN_FOLDER, 'passages');
const LAST_BUNDLED_TIER = 2;
/** Without one of these, a word here and there gets another cut or level, which must not stop a build. */
const GRADING_CORPORA = [pairsStep, lexiconStep, annotatorStep].flatMap(({ corpora = [] }) => corpora);

export const passagesStep: Step<null> = {
  name: 'passages',
  module: import.meta.url,
  needs: [pairsStep, lexiconStep, wikipediaStep, annotatorStep],
  corpora: GRADING_CORPORA,
  inputs: [PASSAGES_FOLDER, CORRECTIONS_FILE],
  seconds: 20,
  async run({ dataOf, corpusFolder }) {
    const written = readWritten(PASSAGES_FOLDER);

    const { entries } = dataOf(lexiconStep);
    const annotate = createAnnotator(entries, dataOf(annotatorStep));
    const [finder, listed] = [entryFinder(entries), listedRows(entries)];
    const list = wordListOf(listed);
    const [writtenMarks, corrections] = [new Map(written.flatMap(({ marks }) => marks)), readCorrections()];
    // A Wikipedia passage that was rewritten gives way to the one that took its id.
    const passages = uniqueBy([...written, ...dataOf(wikipediaStep)], ({ id }) => id).map((draft) => {
      const marksOf = (text: string) =>
        draft.sourceUrl ? marksIn(text, corrections.get(draft.id) ?? []) : writtenMarks.get(text);
      return annotateDraft(draft, markedAnnotator(annotate, marksOf, finder.bySimplified), list);
    });
    if (GRADING_CORPORA.every(corpusFolder)) checkGrades(written, passages, list);
    const inTier = (tier: number) => passages.filter((passage) => passage.tier === tier);

    const catalogue = await writeDatabase(CATALOGUE_SCHEMA, { passage: passages.map(catalogueRow) });
    const runningWords = await writeDatabase(WORDS_SCHEMA, {
      list: [[JSON.stringify(listed)]],
      passage: passages.map((passage) => wordsRow(passage, list)),
    });
    const parts: Part[] = [
      { file: `${CATALOGUE_PART}.db`, bytes: catalogue, bundled: true },
      { file: `${WORDS_PART}.db`, bytes: runningWords, bundled: true },
    ];
    for (const tier of TIERS) {
      const words = inTier(tier).flatMap(({ titleTokens, tokens }) => [...titleTokens, ...tokens]);
      const meaning = [...entrySensesOf(words, finder)].sort(([a], [b]) => (a < b ? -1 : 1)).map(meaningRow);
      const bytes = await writeDatabase(TIER_SCHEMA, { text: inTier(tier).map(textRow), meaning });
      parts.push({ file: `${tierPart(tier)}.db`, bytes, bundled: tier <= LAST_BUNDLED_TIER });
    }
    const counts = {
      passages: passages.length,
      passagesByTier: TIERS.map((tier) => inTier(tier).length),
      topics: new Set(passages.map(({ topic }) => topic)).size,
    };
    return { data: null, parts, counts };
  },
};
