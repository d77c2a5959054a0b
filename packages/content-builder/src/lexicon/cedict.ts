import type { Entry, WordReference } from '@mandarin/content/dictionary';
import { groupBy, uniqueBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { addSenses, normalPinyin } from './cedict-markup';
import { newEntry, type Draft, type EntryStanding } from '../entries/draft';
import { everydayFirst, isFragment, isMarginal, isSurname, phrasesOf } from '../entries/senses';

const LINE = /^(\S+) (\S+) \[([^\]]*)\] \/(.*)\/$/;
/** It gives the word in full, and not what that means. */
const BARE_ABBREVIATION = /^abbr\. (?:for|of) \S+ \([^()]*\)$/;

function standingOf({ senses, pinyin, variantOf }: Entry): EntryStanding {
  if (senses.length === 0) return variantOf.length > 0 ? 'variant' : 'marginal';
  if (senses.every((sense) => sense.startsWith('(variant of'))) return 'variant';
  if (senses.every(isSurname)) return 'surname';
  if (senses.every(isFragment)) return 'fragment';
  if (senses.every((sense) => isMarginal(sense) || isFragment(sense))) return 'marginal';
  return /^[A-Z][a-zü]/.test(pinyin) ? 'name' : 'word';
}

const referenceKey = ({ simplified, traditional, pinyin }: WordReference) => `${simplified} ${traditional} ${pinyin}`;

/** Gives an entry that only points at another the meaning that it points at. */
function followPointers(drafts: readonly Draft[], pointers: ReadonlyMap<Entry, string[]>): void {
  const entries = drafts.map(({ entry }) => entry);
  const byTraditional = groupBy(entries, (entry) => entry.traditional);
  const bySimplified = groupBy(entries, (entry) => entry.simplified);
  const targetOf = ({ traditional, simplified, pinyin }: WordReference, from: Entry) => {
    const found = byTraditional.get(traditional) ?? bySimplified.get(simplified) ?? [];
    const others = found.filter((entry) => entry !== from && entry.senses.length > 0);
    const wanted = pinyin ?? from.pinyin;
    return others.find((entry) => entry.pinyin === wanted) ?? others.at(-1);
  };

  // Twice, since a few point at an entry that is itself a pointer.
  for (const entry of [...entries, ...entries]) {
    if (!entry.senses.every(isMarginal)) continue;
    const [reference] = entry.senses.length > 0 ? entry.variantOf : [...entry.variantOf, ...entry.seeAlso];
    const target = reference && targetOf(reference, entry);
    if (!target) continue;
    entry.senses = everydayFirst([...entry.senses, ...target.senses]);
    if (entry.measureWords.length === 0) entry.measureWords = [...target.measureWords];
  }

  for (const entry of entries) {
    if (entry.senses.length === 0) entry.senses = pointers.get(entry) ?? [];
    const inFull = entry.senses.every((sense) => BARE_ABBREVIATION.test(sense)) && entry.seeAlso.at(0);
    if (inFull) entry.senses = [...(targetOf(inFull, entry)?.senses.slice(0, 1) ?? []), ...entry.senses];
    // "used in 葡萄 (pútao)" says little without the grape.
    entry.senses = entry.senses.map((sense) => {
      const word = isFragment(sense) && entry.seeAlso.find(({ simplified }) => sense.includes(`in ${simplified} (`));
      const [meaning] = phrasesOf((word && targetOf(word, entry)?.senses[0]) || '');
      return meaning && !isFragment(meaning) ? sense.replace(/(?<=used in \S+ \([^)]*\))/, ` “${meaning}”`) : sense;
    });
  }
}

/**
 * The entries of a dictionary in CC-CEDICT's format. Lines that share an id become one entry, in which the senses from
 * `additions`, a second text in that format, come first.
 */
export function parseCedict(text: string, additions = ''): Draft[] {
  const entries = new Map<string, Entry>();
  const pointers = new Map<Entry, string[]>();
  const readLine = (line: string, index: number, leads: boolean) => {
    if (!line || line.startsWith('#')) return;
    const match = LINE.exec(line);
    if (!match) throw new CorpusError('CC-CEDICT', index + 1, 'not an entry');
    const [, traditional, simplified, pinyin, senses] = match;
    // Its mark for a character that has no Mandarin reading.
    if (pinyin.includes('xx5')) return;
    const blank = newEntry({ simplified, traditional, pinyin: normalPinyin(pinyin) }, 'cedict');
    const entry = entries.get(blank.id) ?? blank;
    entries.set(entry.id, entry);
    const displaced = leads ? entry.senses.splice(0) : [];
    pointers.set(entry, addSenses(entry, senses.split('/')));
    entry.senses.push(...displaced);
  };
  text.split(/\r?\n/).forEach((line, index) => readLine(line, index, false));
  additions.split(/\r?\n/).forEach((line, index) => readLine(line, index, true));

  const drafts = [...entries.values()].map((entry) => {
    entry.senses = everydayFirst(entry.senses);
    for (const field of ['measureWords', 'variantOf', 'seeAlso'] as const) {
      if (entry[field].length > 1) entry[field] = uniqueBy(entry[field], referenceKey);
    }
    return { entry, standing: standingOf(entry) };
  });
  followPointers(drafts, pointers);
  return drafts.filter(({ entry }) => entry.senses.length > 0);
}
