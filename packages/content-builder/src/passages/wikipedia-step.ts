import { join } from 'node:path';
import { readLines } from '../corpora/files';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import { simplifiedGlyphs } from '../lexicon/simplified-glyphs';
import { WRITTEN_FOLDER } from '../paths';
import type { Step } from '../pipeline/step';
import type { PassageDraft } from './draft';
import { readArticles, WIKIPEDIA_CORPORA } from '../corpora/wikipedia-articles';
import { curate } from './wikipedia/curate';
import { parseFilings } from './wikipedia/filings';

const FILINGS_FILE = join(WRITTEN_FOLDER, 'wikipedia-topics.txt');

export const wikipediaStep: Step<PassageDraft[]> = {
  name: 'wikipedia',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep],
  corpora: WIKIPEDIA_CORPORA,
  inputs: [FILINGS_FILE],
  async run({ dataOf, corpusFolder }) {
    const articles = readArticles(corpusFolder);
    if (articles.length === 0) return { data: [] };
    const glyphData = dataOf(glyphsStep);
    // Entries come commonest first, and a later one replaces an earlier one here.
    const frequencies = new Map(
      dataOf(lexiconStep)
        .entries.toReversed()
        .map((entry) => [entry.simplified, entry.frequency]),
    );
    const simplified = simplifiedGlyphs(glyphData);
    const traditionalGlyph = new RegExp(`[${[...simplified.keys()].join('')}]`, 'gu');
    const data = curate(articles, {
      simplify: (text) => text.replace(traditionalGlyph, (glyph) => simplified.get(glyph) ?? glyph),
      levelOf: (glyph) => glyphData.glyphs.get(glyph)?.level ?? null,
      frequencyOf: (word) => frequencies.get(word) ?? null,
      filings: parseFilings(readLines(FILINGS_FILE), FILINGS_FILE),
    });
    return { data };
  },
};
