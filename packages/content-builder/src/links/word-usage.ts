// What the dictionary's words tell of how each script uses a glyph.
import type { GlyphInfo } from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import { labelledSenses } from '@mandarin/content/senses';
import { inStandardForms, type Script } from '@mandarin/content/text';
import { addTo, sum } from '../collections';
import { glyphUses } from '../entries/draft';

/** A reading with less than this share of a glyph's uses is rare, unless a listed word has it. */
const EVERYDAY_SHARE = 0.04;

export interface UsageInWords {
  /** The main reading, and the others that a learner will meet. */
  everydayReadings(glyph: string, readings: GlyphInfo['readings']): string[];
  /** The level of the easiest listed word that holds a glyph. */
  easiestLevel(glyph: string): number | null;
}

export function wordUsage(entries: readonly Entry[], script: Script): UsageInWords {
  const [uses, listed, levels] = [new Map<string, number>(), new Set<string>(), new Map<string, number>()];
  for (const entry of entries) {
    for (const use of glyphUses(entry)) {
      const glyph = script === 'traditional' ? inStandardForms(use.traditional) : use.simplified;
      addTo(uses, glyph + use.syllable, entry.frequency);
      if (entry.hskLevel === null || entry.variantOf.length) continue;
      listed.add(glyph + use.syllable);
      levels.set(glyph, Math.min(entry.hskLevel, levels.get(glyph) ?? Infinity));
    }
  }
  return {
    everydayReadings(glyph, readings) {
      const usesOf = (pinyin: string) => uses.get(glyph + pinyin) ?? 0;
      const all = readings.map(({ pinyin }) => pinyin).filter((pinyin) => /^[^ ]+\d$/.test(pinyin));
      // 朴 is pō only in the name of an old sword.
      const hasOwnSense = (pinyin: string) =>
        labelledSenses(readings.find((reading) => reading.pinyin === pinyin)?.meanings ?? []).some(
          ({ label }) => label === null,
        );
      const least = EVERYDAY_SHARE * sum(all.map(usesOf));
      return all.filter(
        (pinyin, at) => at === 0 || (usesOf(pinyin) > least && hasOwnSense(pinyin)) || listed.has(glyph + pinyin),
      );
    },
    easiestLevel: (glyph) => levels.get(glyph) ?? null,
  };
}
