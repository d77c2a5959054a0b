import { DICTIONARY_PART, DICTIONARY_SCHEMA, toEntryRecord, type WordLists } from '@mandarin/content/dictionary';
import { indexReadingRules } from '@mandarin/content/regional';
import { annotatorStep } from '../annotate/annotator-step';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import { simplifiedGlyphs } from '../lexicon/simplified-glyphs';
import type { Step } from '../pipeline/step';
import { leadRows } from '../regional/leads';
import { regionalStep } from '../regional/regional-step';
import { writeDatabase } from '../sqlite';
import { createWordReader } from '../written/words';
import { inRankOrder, withCharacterLevel } from './commonness';
import { ENGLISH_CREDITS, readEnglishData } from './english-data';
import { englishTables } from './english-index';
import { meaningsReader } from './meanings';
import { readingTables } from './reading-index';
import { renderingsStep } from './renderings-step';
import { spellingTables } from './spelling-index';
import { readTranslatedSenses } from './wiktionary-english';
import { readWrittenSenses, SENSES_FOLDER } from './written-senses';

export const dictionaryStep: Step<null> = {
  name: 'dictionary',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep, renderingsStep, annotatorStep, regionalStep],
  inputs: [SENSES_FOLDER],
  corpora: ['wiktionary', 'wiktionary-english'],
  seconds: 45,
  async run({ dataOf, corpusFolder, log }) {
    const glyphs = dataOf(glyphsStep);
    const { entries } = dataOf(lexiconStep);
    const regional = dataOf(regionalStep);
    const ranked = [...inRankOrder(entries, glyphs), ...regional.addedEntries];
    const english = readEnglishData();
    const meaningsOf = meaningsReader(ranked, english, corpusFolder('wiktionary'));
    const simplified = simplifiedGlyphs(glyphs);
    const ranks = new Map(ranked.map((entry, index) => [entry, index + 1]));
    const written = readWrittenSenses(ranks, createWordReader(entries, dataOf(annotatorStep)), english, log);
    const listed = readTranslatedSenses(corpusFolder('wiktionary-english'));
    const wordLists: WordLists = {
      simplifiedGlyphs: [...simplified],
      usSpellings: [...english.usSpellings],
      irregularForms: [...english.irregularForms],
    };
    const bytes = await writeDatabase(DICTIONARY_SCHEMA, {
      entry: ranked
        .map((entry) => ({ ...withCharacterLevel(entry, glyphs), regional: regional.uses.get(entry.id) }))
        .map((entry, index) => Object.values(toEntryRecord(entry, index + 1))),
      ...spellingTables(ranked, simplified),
      ...readingTables(ranked, glyphs, indexReadingRules(regional.readingRules)),
      ...englishTables(ranked, { english, meaningsOf, renderings: dataOf(renderingsStep), written, listed }),
      regional_lead: leadRows(regional, ranked, english),
      word_list: Object.entries(wordLists).map(([name, list]) => [name, JSON.stringify(list)]),
    });
    return { data: null, parts: [{ file: `${DICTIONARY_PART}.db`, bytes, bundled: true }], credits: ENGLISH_CREDITS };
  },
};
