import {
  emptyModelFile,
  factsOf,
  glyphIndex,
  hasGlyphFacts,
  isProperNoun,
  LONGEST_WORD,
  modelIn,
  packFacts,
  pinyinByCharacter,
  SPELLING_CELLS,
  storeFacts,
  unitsOf,
  type AnnotatorModel,
  type SpellingFacts,
} from '@mandarin/content/annotate';
import type { Entry } from '@mandarin/content/dictionary';
import { addTo, groupBy, sum } from '../collections';
import { isSingleGlyph } from '../entries/draft';
import type { JiebaWord } from '../entries/jieba';
import { learnNameGlyphs } from './name-glyphs';
import { entryNames, type EntryName, type ListedName } from './name-lists';

/** A fuller table makes every look-up slow. */
const MOST_SPELLINGS = 0.8 * SPELLING_CELLS;

/** A model that knows words and what names look like, and has yet to learn any weight. */
export interface Vocabulary {
  file: Uint8Array;
  model: AnnotatorModel;
  entryNames: EntryName[];
  listedNames: ListedName[];
}

function learnScripts({ simplifiedCodes, leanings }: AnnotatorModel, commonestFirst: readonly Entry[]): void {
  const uses = commonestFirst
    .filter(isSingleGlyph)
    .flatMap((entry) => [entry.simplified, entry.traditional].map((glyph) => ({ glyph, entry })));
  for (const [glyph, group] of groupBy(uses, (use) => use.glyph)) {
    const { simplified } = group[0].entry;
    const code = glyph.charCodeAt(0);
    if (!hasGlyphFacts(code)) continue;
    if (simplified !== glyph && simplified.length === 1) simplifiedCodes[glyphIndex(code)] = simplified.charCodeAt(0);
    const isIn = (script: 'simplified' | 'traditional') => Number(group.some(({ entry }) => entry[script] === glyph));
    leanings[glyphIndex(code)] = isIn('traditional') - isIn('simplified');
  }
}

/** Counts the words of three glyphs that can be cut in only one way into a word and an affix. */
function learnAffixes(model: AnnotatorModel, words: ReadonlySet<string>, compounds: Iterable<string>): void {
  const [suffixes, prefixes] = [new Map<string, number>(), new Map<string, number>()];
  for (const compound of compounds) {
    if (compound.length !== 3) continue;
    const [hasHead, hasTail] = [words.has(compound.slice(0, 2)), words.has(compound.slice(1))];
    if (hasHead !== hasTail) addTo(hasHead ? suffixes : prefixes, compound[hasHead ? 2 : 0]);
  }
  const note = (uses: Uint8Array, counts: ReadonlyMap<string, number>) => {
    for (const [glyph, count] of counts)
      if (hasGlyphFacts(glyph.charCodeAt(0))) uses[glyphIndex(glyph.charCodeAt(0))] = Math.round(Math.log(count));
  };
  note(model.suffixUses, suffixes);
  note(model.prefixUses, prefixes);
}

/** Of the entries that are spelled alike, the commonest first. */
const factsOfEntries = (entries: readonly Entry[]): SpellingFacts => ({
  listing: entries.some(({ hskLevel }) => hskLevel !== null) ? 'taught' : 'word',
  frequency: sum(entries.map((entry) => entry.frequency)),
  wordClasses: isProperNoun(entries[0]) ? 'N' : entries[0].wordClasses,
});

export function learnVocabulary(entries: readonly Entry[], jieba: ReadonlyMap<string, JiebaWord>): Vocabulary {
  const file = emptyModelFile();
  const model = modelIn(file);
  const commonestFirst = entries.filter(pinyinByCharacter).sort((a, b) => b.frequency - a.frequency);
  learnScripts(model, commonestFirst);

  let count = 0;
  /** The first facts given for a spelling stay. */
  function add(spelling: string, facts: SpellingFacts): void {
    const units = unitsOf(spelling, model);
    const types = units.map(({ type }) => type);
    if (units.length > LONGEST_WORD || types.includes('signs') || !types.includes('glyph')) return;
    if (factsOf(model, units) !== 0) return;
    if (++count > MOST_SPELLINGS) throw new Error('The annotator’s table of spellings is full');
    storeFacts(model, units, packFacts(facts));
  }
  for (const script of ['simplified', 'traditional'] as const)
    for (const [spelling, group] of groupBy(commonestFirst, (entry) => entry[script]))
      add(spelling, factsOfEntries(group));

  const words = new Set(entries.map((entry) => entry.simplified));
  const compounds = [...jieba].flatMap(([spelling, { tag }]) => (tag.startsWith('nr') ? [] : spelling));
  learnAffixes(model, words, new Set([...words, ...compounds]));

  const seeds = entryNames(entries);
  const listedNames = learnNameGlyphs(model, entries, seeds, jieba);
  for (const { simplified } of [...seeds, ...listedNames])
    add(simplified, { listing: 'name', frequency: jieba.get(simplified)?.frequency ?? 0, wordClasses: 'N' });
  for (const [spelling, { frequency }] of jieba)
    if (spelling.length === 2) add(spelling, { listing: 'compound', frequency, wordClasses: '' });
  return { file, model, entryNames: seeds, listedNames };
}
