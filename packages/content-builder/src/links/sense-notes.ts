import type { GlyphInfo, GlyphReading } from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import type { SenseNotes } from '@mandarin/content/links';
import { markedPinyin } from '@mandarin/content/pinyin';
import { headline, isFragment, labelledSenses, stemsOf } from '@mandarin/content/senses';
import { inStandardForms } from '@mandarin/content/text';
import { groupBy, sum } from '../collections';
import { glyphUses } from '../entries/draft';

/** A glyph in fewer words than this has too few to bear out its senses. */
const ENOUGH_WORDS = 20;
/** One that stands alone in more than this share of its uses has senses that no longer word needs: 快 is "almost". */
const ALONE_SHARE = 0.1;
/** A reading belongs to one word when that and its compounds have this share of its uses in words. */
const LENDER_SHARE = 0.7;

interface Use {
  glyph: string;
  syllable: string;
  word: Entry;
}

const frequencyOf = (uses: readonly Use[]) => sum(uses.map(({ word }) => word.frequency));

/** The dictionary gives a reading that is only "see 大夫" the senses of that word. */
function borrowedSense({ pinyin, meanings }: GlyphReading, uses: readonly Use[]): string | null {
  const own = uses.filter(({ syllable }) => syllable === pinyin);
  const lender = own.find(({ word }) => meanings.every((sense) => word.senses.includes(sense)))?.word;
  if (!lender || meanings.some(isFragment)) return null;
  const withLender = own.filter(({ word }) => word.simplified.includes(lender.simplified));
  if (frequencyOf(withLender) < LENDER_SHARE * frequencyOf(own)) return null;
  return `used in ${lender.simplified} (${markedPinyin(lender.pinyin)}) “${headline(lender.senses)}”`;
}

/** The later senses of one word of English, such as 录 "to hit", that are in neither the headline nor any longer word. */
function straySenses({ meaning, readings }: GlyphInfo, uses: readonly Use[]): string[] {
  if (uses.length < ENOUGH_WORDS) return [];
  const attested = new Set([meaning, ...uses.flatMap(({ word }) => word.senses)].flatMap((text) => stemsOf(text)));
  return readings.flatMap(({ meanings }) =>
    labelledSenses(meanings).flatMap(({ text, label }, at) => {
      const stems = stemsOf(text);
      return at > 0 && label === null && stems.length === 1 && !attested.has(stems[0]) ? meanings[at] : [];
    }),
  );
}

/** Checks each glyph's senses against the longer words that hold it. `entries` come commonest first. */
export function senseNotesFrom(entries: readonly Entry[], glyphs: ReadonlyMap<string, GlyphInfo>) {
  const allUses = entries.flatMap((word) =>
    glyphUses(word).flatMap(({ simplified, traditional, syllable }) =>
      [...new Set([simplified, inStandardForms(traditional)])].map((glyph): Use => ({ glyph, syllable, word })),
    ),
  );
  const byGlyph = groupBy(allUses, ({ glyph }) => glyph);
  return (glyph: string): SenseNotes => {
    const [info, uses = []] = [glyphs.get(glyph), byGlyph.get(glyph)];
    const inWords = uses.filter(({ word }) => [...word.simplified].length > 1);
    const borrowed = (info?.readings.slice(1) ?? []).flatMap((reading): SenseNotes['borrowed'] => {
      const sense = borrowedSense(reading, inWords);
      return sense ? [[reading.pinyin, sense]] : [];
    });
    const isBound = frequencyOf(inWords) >= (1 - ALONE_SHARE) * frequencyOf(uses);
    return { borrowed, stray: info?.level && isBound ? straySenses(info, inWords) : [] };
  };
}
