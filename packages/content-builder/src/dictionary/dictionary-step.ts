import { DICTIONARY_PART, DICTIONARY_SCHEMA, toEntryRecord, type WordLists } from '@mandarin/content/dictionary';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { inRankOrder, withCharacterLevel } from './commonness';
import { ENGLISH_CREDITS, readEnglishData } from './english-data';
import { englishTables } from './english-index';
import { meaningsReader } from './meanings';
import { readingTables } from './reading-index';
import { renderingsStep } from './renderings-step';
import { simplifiedGlyphs, spellingTables } from './spelling-index';
import { PHRASEBOOK_FILE, readUsualTranslations, TRANSLATIONS_FILE } from './usual-translations';

export const dictionaryStep: Step<null> = {
  name: 'dictionary',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep, renderingsStep],
  inputs: [TRANSLATIONS_FILE, PHRASEBOOK_FILE],
  corpora: ['wiktionary'],
  async run({ dataOf, corpusFolder }) {
    const glyphs = dataOf(glyphsStep);
    const ranked = inRankOrder(dataOf(lexiconStep).entries, glyphs);
    const english = readEnglishData();
    const meaningsOf = meaningsReader(ranked, english, corpusFolder('wiktionary'));
    const simplified = simplifiedGlyphs(glyphs);
    const { usual, phrases } = readUsualTranslations(ranked, english);
    const wordLists: WordLists = {
      simplifiedGlyphs: [...simplified],
      usSpellings: [...english.usSpellings],
      irregularForms: [...english.irregularForms],
      ...phrases,
    };
    const bytes = await writeDatabase(DICTIONARY_SCHEMA, {
      entry: ranked.map((entry, index) => Object.values(toEntryRecord(withCharacterLevel(entry, glyphs), index + 1))),
      ...spellingTables(ranked, simplified),
      ...readingTables(ranked, glyphs),
      ...englishTables(ranked, { english, meaningsOf, renderings: dataOf(renderingsStep), usual }),
      word_list: Object.entries(wordLists).map(([name, list]) => [name, JSON.stringify(list)]),
    });
    return { data: null, parts: [{ file: `${DICTIONARY_PART}.db`, bytes, bundled: true }], credits: ENGLISH_CREDITS };
  },
};
