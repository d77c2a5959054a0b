import type { GlyphInfo, GlyphReading } from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import { isHan } from '@mandarin/content/text';
import { addTo, groupBy, uniqueBy } from '../collections';
import { glyphUses } from './draft';
import { everydayFirst, shortMeaning } from './senses';
import { PREFERRED_FORMS } from './usual-forms';

/** A form in fewer of its character's uses than this is a rare variant, not a sibling. */
const SIBLING_SHARE = 0.002;

export interface GlyphUsage {
  /** Uses per billion words, alone or in a word, of a glyph in whichever script writes it. */
  ofGlyph: Map<string, number>;
  /** The same for simplified text alone. */
  ofSimplified: Map<string, number>;
  /** By simplified glyph + traditional glyph, and by those + the syllable. */
  ofForm: Map<string, number>;
}

export function measureUsage(entries: readonly Entry[]): GlyphUsage {
  const usage: GlyphUsage = { ofGlyph: new Map(), ofSimplified: new Map(), ofForm: new Map() };
  for (const entry of entries) {
    for (const { simplified, traditional, syllable } of glyphUses(entry)) {
      if (!isHan(simplified)) continue;
      addTo(usage.ofSimplified, simplified, entry.frequency);
      addTo(usage.ofGlyph, simplified, entry.frequency);
      if (traditional !== simplified)
        addTo(usage.ofGlyph, PREFERRED_FORMS[traditional] ?? traditional, entry.frequency);
      addTo(usage.ofForm, simplified + traditional, entry.frequency);
      addTo(usage.ofForm, simplified + traditional + syllable, entry.frequency);
    }
  }
  return usage;
}

function readingsOf(entries: readonly Entry[]): GlyphReading[] {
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

/** Describes every glyph that has an entry of its own. `entries` come commonest first. */
export function describeGlyphs(
  entries: readonly Entry[],
  levels: ReadonlyMap<string, number>,
  { ofForm, ofSimplified }: GlyphUsage,
): Map<string, GlyphInfo> {
  const singles = entries.filter((entry) => isHan(entry.simplified) && isHan(entry.traditional));
  const bySimplified = groupBy(singles, (entry) => entry.simplified);
  const byTraditional = groupBy(singles, (entry) => entry.traditional);
  const formOf = ({ traditional }: Entry) => PREFERRED_FORMS[traditional] ?? traditional;

  function everydayForms(id: string): string[] {
    const own = bySimplified.get(id) ?? [];
    const least = SIBLING_SHARE * (ofSimplified.get(id) ?? 0);
    const isEveryday = (entry: Entry) =>
      entry.variantOf.length === 0 && (ofForm.get(id + entry.traditional) ?? 0) >= least;
    return [...new Set([id, ...own.filter((entry, at) => at === 0 || isEveryday(entry)).map(formOf)])];
  }

  function describe(glyph: string): GlyphInfo {
    const asSimplified = bySimplified.get(glyph) ?? [];
    const asTraditional = byTraditional.get(glyph) ?? [];
    // 著 is taught for itself though it also writes 着, while 乾 is mostly a way to write 干.
    const [main] = levels.has(glyph)
      ? asSimplified
      : [...asSimplified, ...asTraditional].sort((a, b) => b.frequency - a.frequency);
    const id = main.simplified;
    const all = id === glyph ? [...asSimplified, ...asTraditional] : [...asTraditional, ...asSimplified];
    const readings = readingsOf([...new Set(all)]);
    const inTraditional = readingsOf(asTraditional);
    const isNarrower = asTraditional.length > 0 && asSimplified.some((entry) => entry.traditional !== glyph);
    return {
      glyph,
      id,
      simplified: id,
      traditional: id === glyph ? formOf(main) : glyph,
      level: levels.get(id) ?? null,
      siblings: everydayForms(id).filter((form) => form !== glyph),
      readings,
      traditionalReadings: isNarrower ? inTraditional : null,
      meaning: shortMeaning(readings[0].meanings),
    };
  }

  return new Map(
    [...new Set([...bySimplified.keys(), ...byTraditional.keys()])].map((glyph) => [glyph, describe(glyph)]),
  );
}
