import { isProperNoun } from '@mandarin/content/annotate';
import type { GlyphInfo } from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import { isSingleGlyph } from '../entries/draft';
import type { Glyphs } from '../lexicon/glyphs-step';

/** By HSK level, 0 for none: a learner looks up 你好 more often than its share of written text suggests. */
const LEVEL_WEIGHT = [1, 8, 6, 4.5, 3.5, 2.8, 2.3, 2];
const SOURCE_WEIGHT: Record<Entry['source'], number> = { cedict: 1, wiktionary: 0.2, unihan: 0.1 };
const NAME_WEIGHT = 0.5;
/** A rare character's count is mostly from names that the word list could not put together. */
const UNTAUGHT_WEIGHT = 0.1;
/** How much a character's use within words counts for it alone: 校 is rare as a word, but well known. */
const IN_WORDS_SHARE = 0.03;

/** The glyph's own record, when this entry is the main one of its character. */
function leadingGlyph(entry: Entry, { glyphs }: Glyphs): GlyphInfo | undefined {
  const info = glyphs.get(entry.simplified);
  return info?.readings[0].entryIds[0] === entry.id ? info : undefined;
}

function commonness(entry: Entry, glyphs: Glyphs): number {
  const isUntaught = isSingleGlyph(entry) && !glyphs.glyphs.get(entry.simplified)?.level;
  const inWords = leadingGlyph(entry, glyphs) ? (glyphs.glyphFrequency.get(entry.simplified) ?? 0) : 0;
  const weight =
    LEVEL_WEIGHT[entry.hskLevel ?? 0] * SOURCE_WEIGHT[entry.source] * (isProperNoun(entry) ? NAME_WEIGHT : 1);
  return ((entry.frequency + 1) * weight + inWords * IN_WORDS_SHARE) * (isUntaught ? UNTAUGHT_WEIGHT : 1);
}

/** The order of every result list. An entry's rank is its index here plus one. */
export const inRankOrder = (entries: readonly Entry[], glyphs: Glyphs): Entry[] =>
  entries
    .map((entry) => ({ entry, commonness: commonness(entry, glyphs) }))
    .sort((a, b) => b.commonness - a.commonness)
    .map(({ entry }) => entry);

export const withCharacterLevel = (entry: Entry, glyphs: Glyphs): Entry => ({
  ...entry,
  characterLevel: leadingGlyph(entry, glyphs)?.level ?? undefined,
});
