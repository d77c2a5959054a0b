import type { GlyphInfo, GlyphReading } from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import { headline } from '@mandarin/content/senses';
import { inStandardForms, isHan, type Script } from '@mandarin/content/text';
import { addTo, groupBy, uniqueBy } from '../collections';
import type { CoreMeaning } from './core-meanings';
import { glyphUses } from '../entries/draft';
import type { GlyphWordings } from './glyph-wordings';
import { everydayFirst } from '../entries/senses';
import type { UnihanGlyph } from '../entries/unihan';

/** A form in fewer of its character's uses than this is a rare variant, not a sibling. */
const SIBLING_SHARE = 0.002;

interface GlyphUsage {
  /** Uses per billion words, alone or in a word, of a glyph in whichever script writes it. */
  ofGlyph: Map<string, number>;
  /** The same for simplified text alone. */
  ofSimplified: Map<string, number>;
  /** By simplified glyph + traditional glyph. */
  ofForm: Map<string, number>;
}

export function measureUsage(entries: readonly Entry[]): GlyphUsage {
  const usage: GlyphUsage = { ofGlyph: new Map(), ofSimplified: new Map(), ofForm: new Map() };
  for (const entry of entries) {
    for (const { simplified, traditional } of glyphUses(entry)) {
      if (!isHan(simplified)) continue;
      addTo(usage.ofSimplified, simplified, entry.frequency);
      addTo(usage.ofGlyph, simplified, entry.frequency);
      if (traditional !== simplified) addTo(usage.ofGlyph, inStandardForms(traditional), entry.frequency);
      addTo(usage.ofForm, simplified + traditional, entry.frequency);
    }
  }
  return usage;
}

/** A glyph that writes another character in fewer of its uses than this has none of that character's meanings. */
const BORROWED_SHARE = 0.01;

/** 化 was once a way to write 花, but is no flower, and 朵 is not its measure word. */
function withoutBorrowed(entry: Entry, main: Entry): Entry {
  const lender = entry.variantOf.at(0)?.simplified ?? entry.simplified;
  const isBorrowed = lender !== entry.simplified && entry.frequency < BORROWED_SHARE * main.frequency;
  return isBorrowed ? { ...entry, senses: [`(rare) variant of ${lender}`], measureWords: [] } : entry;
}

function readingsOf(uses: readonly Entry[]): GlyphReading[] {
  const entries = uses.map((entry) => withoutBorrowed(entry, uses[0]));
  return [...groupBy(entries, (entry) => entry.pinyin.toLowerCase())].map(([pinyin, group]) => ({
    pinyin,
    meanings: everydayFirst(group.flatMap((entry) => entry.senses)),
    measureWords: uniqueBy(
      group.flatMap((entry) => entry.measureWords),
      (word) => word.simplified,
    ),
    taiwanPinyin: group[0].taiwanPinyin,
    entryIds: group.map((entry) => entry.id),
  }));
}

const commonestFirst = (...lists: Entry[][]) => lists.flat().sort((a, b) => b.frequency - a.frequency);

interface GlyphEvidence {
  levels: ReadonlyMap<string, number>;
  usage: GlyphUsage;
  unihan: ReadonlyMap<string, UnihanGlyph>;
  core: ReadonlyMap<string, CoreMeaning>;
  wordings: GlyphWordings;
}

/** Describes every glyph that has an entry of its own. `entries` come commonest first. */
export function describeGlyphs(
  entries: readonly Entry[],
  { levels, usage, unihan, core, wordings }: GlyphEvidence,
): Map<string, GlyphInfo> {
  const { ofForm, ofSimplified } = usage;
  const isCore = (entry: Entry) => core.get(entry.simplified)?.entry === entry;
  const singles = entries
    .filter((entry) => isHan(entry.simplified) && isHan(entry.traditional))
    .sort((a, b) => Number(isCore(b)) - Number(isCore(a)));
  const bySimplified = groupBy(singles, (entry) => entry.simplified);
  const byTraditional = groupBy(singles, (entry) => entry.traditional);
  const knownMeasureWords = new Map(
    entries.flatMap(({ measureWords }) => measureWords.map((word) => [word.simplified, word] as const)).reverse(),
  );
  const formOf = ({ traditional }: Entry) => inStandardForms(traditional);

  function everydayForms(id: string): string[] {
    const own = bySimplified.get(id) ?? [];
    const least = SIBLING_SHARE * (ofSimplified.get(id) ?? 0);
    const isEveryday = (entry: Entry) =>
      entry.variantOf.length === 0 && (ofForm.get(id + entry.traditional) ?? 0) >= least;
    return [...new Set([id, ...own.filter((entry, at) => at === 0 || isEveryday(entry)).map(formOf)])];
  }

  function usedAs(glyph: string, uses: readonly Entry[], script: Script) {
    const [main] = uses;
    const readings = readingsOf(uses).map((reading): GlyphReading => {
      const written = wordings.reading(glyph, reading.pinyin, script);
      const measureWords = written?.measureWords?.flatMap((word) => knownMeasureWords.get(word) ?? []);
      return { ...reading, writtenSenses: written?.senses, measureWords: measureWords ?? reading.measureWords };
    });
    // A character has one headline in both scripts, unless its forms share out its senses.
    const isUsualForm = everydayForms(main.simplified).length <= 2 && bySimplified.get(main.simplified)?.[0] === main;
    const meaning =
      (script === 'traditional' ? wordings.traditionalHeadline(glyph) : undefined) ??
      (isCore(main) ? core.get(main.simplified)?.meaning : undefined) ??
      headline(readings[0].meanings, unihan.get(isUsualForm ? main.simplified : glyph)?.definition);
    return { id: main.simplified, level: levels.get(main.simplified) ?? null, meaning, readings };
  }

  function describe(glyph: string): GlyphInfo {
    const asSimplified = bySimplified.get(glyph) ?? [];
    const asTraditional = byTraditional.get(glyph) ?? [];
    // 著 is taught for itself though it also writes 着, while 乾 is mostly a way to write 干.
    const [main] = levels.has(glyph)
      ? asSimplified
      : commonestFirst(asSimplified.slice(0, 1), asTraditional.slice(0, 1));
    const id = main.simplified;
    const all = [...new Set(id === glyph ? [...asSimplified, ...asTraditional] : [...asTraditional, ...asSimplified])];
    const hasOwnHeadline = id === glyph && wordings.traditionalHeadline(glyph) !== undefined;
    const differs =
      asTraditional.length > 0 && (asTraditional[0] !== all[0] || asTraditional.length < all.length || hasOwnHeadline);
    return {
      glyph,
      ...usedAs(glyph, all, id === glyph ? 'simplified' : 'traditional'),
      simplified: id,
      traditional: id === glyph ? formOf(main) : glyph,
      siblings: everydayForms(id).filter((form) => form !== glyph),
      inTraditional: differs ? usedAs(glyph, asTraditional, 'traditional') : null,
    };
  }

  return new Map(
    [...new Set([...bySimplified.keys(), ...byTraditional.keys()])].map((glyph) => [glyph, describe(glyph)]),
  );
}
