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
} from '@mandarin/content/passages';
import { entrySensesOf } from '@mandarin/content/senses';
import { createAnnotator } from '../annotate/annotator';
import { annotatorStep } from '../annotate/annotator-step';
import { groupBy, uniqueBy } from '../collections';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import { WRITTEN_FOLDER } from '../paths';
import type { Part, Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { annotateDraft } from './annotate-draft';
import { markedAnnotator } from './marks';
import { wikipediaStep } from './wikipedia-step';
import { readWritten } from './written';

const PASSAGES_FOLDER = join(WRITTEN_FOLDER, 'passages');
const LAST_BUNDLED_TIER = 2;

export const passagesStep: Step<null> = {
  name: 'passages',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep, wikipediaStep, annotatorStep],
  inputs: [PASSAGES_FOLDER],
  async run({ dataOf }) {
    const written = readWritten(PASSAGES_FOLDER);

    const { entries } = dataOf(lexiconStep);
    const annotate = createAnnotator(entries, dataOf(annotatorStep));
    const byId = new Map(entries.map((entry) => [entry.id, entry]));
    const bySimplified = groupBy(entries, (entry) => entry.simplified);
    const finder = {
      byId: (id: string) => byId.get(id),
      bySimplified: (glyph: string) => bySimplified.get(glyph) ?? [],
    };
    const marked = markedAnnotator(annotate, new Map(written.flatMap(({ marks }) => marks)), finder.bySimplified);
    const passages = uniqueBy([...written, ...dataOf(wikipediaStep)], ({ id }) => id).map((draft) =>
      annotateDraft(draft, marked),
    );
    const inTier = (tier: number) => passages.filter((passage) => passage.tier === tier);

    const catalogue = await writeDatabase(CATALOGUE_SCHEMA, { passage: passages.map(catalogueRow) });
    const parts: Part[] = [{ file: `${CATALOGUE_PART}.db`, bytes: catalogue, bundled: true }];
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
