import type { Entry } from '@mandarin/content/dictionary';
import { LABELLED_FOLDER } from '../annotator-training/lessons/written';
import { groupBy } from '../collections';
import { requireData } from '../package-files';
import type { Step } from '../pipeline/step';
import { pairsStep } from '../sentences/pairs-step';
import { parseCedict } from './cedict';
import { CORE_MEANINGS_FILE, leadWithCoreMeaning, readCoreMeanings } from './core-meanings';
import { isSingleGlyph } from '../entries/draft';
import { blendFrequencies, observeEverydayUse } from './everyday-use';
import { assignFrequencies } from './frequency';
import { assignWordLevels, words2021, words2025 } from './hsk';
import { readJieba } from '../entries/jieba';
import { assignOlderLevels } from './older-levels';
import { labelStraySenses, SENSE_LABELS_FILE } from './sense-labels';
import { orderSensesByUse, preferTranslatedEntries, senseMeter } from './sense-order';
import { readUnihan, unihanDrafts } from '../entries/unihan';
import { wiktionaryDrafts } from './wiktionary';
import { wordClassesOf } from './word-classes';
import { leastFrequency, readWrittenEntries, WRITTEN_ENTRIES_FOLDER } from './written-entries';
import { preferWrittenForms } from './written-forms';

interface Lexicon {
  /** The commonest first. */
  entries: Entry[];
}

const CREDITS = [
  { what: 'Dictionary', credit: 'CC-CEDICT, published by MDBG', licence: 'CC BY-SA 4.0', url: 'https://cc-cedict.org' },
  {
    what: 'Dictionary',
    credit: 'Unihan Database, Unicode, Inc.',
    licence: 'Unicode License',
    url: 'https://www.unicode.org/charts/unihan.html',
  },
  { what: 'Word frequencies', credit: 'jieba, Sun Junyi', licence: 'MIT', url: 'https://github.com/fxsjy/jieba' },
];

export const lexiconStep: Step<Lexicon> = {
  name: 'lexicon',
  module: import.meta.url,
  needs: [pairsStep],
  inputs: [CORE_MEANINGS_FILE, SENSE_LABELS_FILE, WRITTEN_ENTRIES_FOLDER, LABELLED_FOLDER],
  corpora: ['hsk-2025', 'hsk-2021', 'wiktionary'],
  seconds: 45,
  async run({ corpusFolder, dataOf }) {
    const added = readWrittenEntries();
    const drafts = parseCedict(requireData('hanzi/lib/data/cedict_ts.u8.js'), added);
    const entriesSoFar = () => drafts.map(({ entry }) => entry);

    const unihan = await readUnihan();
    const glyphs = entriesSoFar()
      .filter(isSingleGlyph)
      .flatMap((entry) => [entry.simplified, entry.traditional]);
    drafts.push(...unihanDrafts(unihan, new Set(glyphs)));
    const wiktionary = corpusFolder('wiktionary');
    for (const draft of wiktionary ? wiktionaryDrafts(wiktionary, entriesSoFar()) : []) drafts.push(draft);

    const jieba = readJieba(unihan);
    const addedWords = new Set(parseCedict(added).map(({ entry }) => entry.simplified));
    const ofSpelling = (word: string) =>
      Math.max(jieba.get(word)?.frequency ?? 0, addedWords.has(word) ? leastFrequency(word) : 0);
    const evidence = { ofSpelling, unihan };
    const [hsk2025, hsk2021] = [corpusFolder('hsk-2025'), corpusFolder('hsk-2021')];
    const lists = [hsk2025 ? words2025(hsk2025) : [], hsk2021 ? words2021(hsk2021) : []];
    // A first estimate decides which form of a listed word gets its level, and the levels then sharpen the estimate.
    assignFrequencies(drafts, evidence);
    if (hsk2025 || hsk2021) assignWordLevels(drafts, lists);
    else assignOlderLevels(drafts, jieba);
    assignFrequencies(drafts, evidence);

    const entries = entriesSoFar().sort((a, b) => b.frequency - a.frequency);
    for (const group of groupBy(entries, (entry) => entry.simplified).values()) {
      const tag = jieba.get(group[0].simplified)?.tag;
      group.forEach((entry, at) => (entry.wordClasses = wordClassesOf(entry, at === 0 ? tag : undefined)));
    }

    const { pairs, tatoeba } = dataOf(pairsStep);
    preferWrittenForms(
      entries,
      tatoeba.map(({ text }) => text),
    );
    const everyday = observeEverydayUse(entries, pairs);
    blendFrequencies(entries, everyday);
    const meter = senseMeter(everyday.translations);
    orderSensesByUse(entries, meter);
    preferTranslatedEntries(entries, meter);
    entries.sort((a, b) => b.frequency - a.frequency);
    readCoreMeanings(entries).forEach(leadWithCoreMeaning);
    labelStraySenses(entries);
    return { data: { entries }, counts: { entries: entries.length }, credits: CREDITS };
  },
};
