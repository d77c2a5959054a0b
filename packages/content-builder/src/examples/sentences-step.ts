import { packTokens } from '@mandarin/content/annotate';
import {
  MOST_SENTENCES_IN_LEVEL,
  packPlaces,
  packSentence,
  SENTENCE_LEVELS_PART,
  SENTENCE_LEVELS_SCHEMA,
  SENTENCES_SCHEMA,
  sentencesPart,
  type Sentence,
} from '@mandarin/content/sentences';
import { createWeighingAnnotator } from '../text/annotator';
import { annotatorStep } from '../annotate/annotator-step';
import { addTo } from '../collections';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Part, Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { collectSentences, HARDEST_LEVEL } from './collect';
import { DROPPED_EXAMPLES_FILE, withoutDropped } from '../sentences/dropped-examples';
import { indexLevel } from './index-level';
import { pairsStep } from '../sentences/pairs-step';
import { WRITTEN_SENTENCE_FOLDERS, writtenPairs } from './written-pairs';

const LAST_BUNDLED_LEVEL = 3;

/** In order of level, then of rank within the level's part. `tokens` are packed. */
export type RankedSentences = (Pick<Sentence, 'level' | 'translation' | 'corpus'> & { tokens: string })[];

export const sentencesStep: Step<RankedSentences> = {
  name: 'sentences',
  module: import.meta.url,
  needs: [pairsStep, lexiconStep, glyphsStep, annotatorStep],
  inputs: [...WRITTEN_SENTENCE_FOLDERS, DROPPED_EXAMPLES_FILE],
  seconds: 40,
  async run({ dataOf, log }) {
    const { entries } = dataOf(lexiconStep);
    const { glyphs } = dataOf(glyphsStep);
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    const { pairs, tatoeba } = dataOf(pairsStep);
    const sources = { pairs: [...pairs, ...writtenPairs()], tatoeba };
    const annotate = createWeighingAnnotator(entries, dataOf(annotatorStep));
    const { sentences: collected, dropped } = collectSentences(sources, annotate, glyphs, entriesById);
    const sentences = withoutDropped(collected);
    if (dropped.size > 0) log(`left out ${[...dropped].map(([reason, rows]) => `${rows} ${reason}`).join(', ')}`);

    const levelBits = new Map<string, number>();
    const parts: Part[] = [];
    const ranked: RankedSentences = [];
    for (let level = 1; level <= HARDEST_LEVEL; level++) {
      const ofLevel = sentences.filter((sentence) => sentence.level === level);
      if (ofLevel.length === 0) continue;
      if (ofLevel.length > MOST_SENTENCES_IN_LEVEL)
        throw new Error(`Level ${level} has more sentences than a part holds`);
      const indexed = indexLevel(ofLevel, entriesById, glyphs);
      for (const { key } of indexed.usages) addTo(levelBits, key.join('|'), 2 ** level);
      for (const { tokens, translation, corpus } of indexed.sentences) {
        ranked.push({ level, tokens: packTokens(tokens), translation, corpus });
      }
      const bytes = await writeDatabase(SENTENCES_SCHEMA, {
        sentence: indexed.sentences.map(packSentence),
        usage: indexed.usages.map(({ key, places }) => [...key, packPlaces(places)]),
      });
      parts.push({ file: `${sentencesPart(level)}.db`, bytes, bundled: level <= LAST_BUNDLED_LEVEL });
    }

    const usage = [...levelBits].map(([key, bits]) => [...key.split('|'), bits]);
    parts.push({
      file: `${SENTENCE_LEVELS_PART}.db`,
      bytes: await writeDatabase(SENTENCE_LEVELS_SCHEMA, { usage }),
      bundled: true,
    });
    return { data: ranked, parts, counts: { sentences: sentences.length } };
  },
};
