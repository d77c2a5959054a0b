import type { Entry } from '@mandarin/content/dictionary';
import { inStandardForms } from '@mandarin/content/text';
import { addTo, groupBy, sum } from '../collections';
import { glyphUses, isSingleGlyph, type Draft, type EntryStanding } from '../entries/draft';
import type { UnihanGlyph } from '../entries/unihan';
import { USUAL_FORMS } from '../entries/usual-forms';

/** An entry's claim on the uses of its spelling, beside an ordinary word's. */
const STANDING_WEIGHT: Record<EntryStanding, number> = {
  word: 1,
  name: 0.15,
  surname: 0.03,
  marginal: 0.03,
  fragment: 0.002,
  variant: 0.002,
};

/** By HSK level: how much a listed reading outweighs an unlisted one, and the least frequency that it is given. */
const LEVEL_WEIGHT = [1, 60, 40, 30, 20, 15, 12, 8];
const LEVEL_FLOOR = [0, 60_000, 30_000, 15_000, 7_000, 3_000, 1_500, 400];

const USUAL_FORM_WEIGHT = 4;
/** How far Unihan's counts of a character's readings are trusted over the words that contain it. */
const COUNTED_SHARE = 0.8;
/** Uses per billion words granted to a word never seen, so that it still speaks for its characters. */
const UNSEEN = 10;

export const leastFrequency = ({ hskLevel }: Entry): number => LEVEL_FLOOR[hskLevel ?? 0];

interface FrequencyEvidence {
  /** Uses per billion words of a simplified spelling, whatever its reading. */
  ofSpelling(simplified: string): number;
  unihan: ReadonlyMap<string, UnihanGlyph>;
}

function shareOut(drafts: readonly Draft[], total: number, weightOf: (draft: Draft) => number): void {
  const weights = drafts.map(weightOf);
  const whole = sum(weights);
  drafts.forEach(({ entry }, at) => {
    entry.frequency = Math.max(Math.ceil((total * weights[at]) / whole), leastFrequency(entry));
  });
}

/** CC-CEDICT files 台 and 濕 as variants, and 獲 as literary, though they are what people write. */
function isUsualForm({ entry: { traditional, pinyin, variantOf }, standing }: Draft): boolean {
  if (variantOf.some((word) => inStandardForms(word.traditional) === traditional)) return true;
  const yieldsToUsual = variantOf.some((word) => word.pinyin !== pinyin || USUAL_FORMS.has(word.traditional));
  return USUAL_FORMS.has(traditional) && standing !== 'surname' && standing !== 'name' && !yieldsToUsual;
}

function claimOf(draft: Draft): number {
  if (draft.entry.hskLevel !== null) return LEVEL_WEIGHT[draft.entry.hskLevel];
  return STANDING_WEIGHT[isUsualForm(draft) ? 'word' : draft.standing];
}

const isSpelledAlike = (entry: Entry) => entry.simplified === entry.traditional;

const formKey = (simplified: string, traditional: string, syllable: string) => simplified + traditional + syllable;

/** Shares each spelling's frequency among its readings and traditional forms. */
export function assignFrequencies(drafts: readonly Draft[], { ofSpelling, unihan }: FrequencyEvidence): void {
  const groups = [...groupBy(drafts, ({ entry }) => entry.simplified).values()];
  const usesInWords = new Map<string, number>();
  for (const group of groups.filter(([{ entry }]) => !isSingleGlyph(entry))) {
    // With nothing else to go by, the reading with more senses is the commoner one, and then the plainer form.
    shareOut(
      group,
      ofSpelling(group[0].entry.simplified),
      (draft) => claimOf(draft) * (draft.entry.senses.length + (isSpelledAlike(draft.entry) ? 0.5 : 0)),
    );
    for (const { entry } of group) {
      for (const { simplified, traditional, syllable } of glyphUses(entry)) {
        addTo(usesInWords, formKey(simplified, traditional, syllable), entry.frequency + UNSEEN);
      }
    }
  }

  const inWords = ({ simplified, traditional, pinyin }: Entry) =>
    (usesInWords.get(formKey(simplified, traditional, pinyin.toLowerCase())) ?? 0) + UNSEEN;

  for (const group of groups.filter(([{ entry }]) => isSingleGlyph(entry))) {
    const glyph = group[0].entry.simplified;
    const counts = unihan.get(glyph)?.readingCounts;
    const readings = groupBy(group, ({ entry }) => entry.pinyin.toLowerCase());
    const allInWords = sum(group.map(({ entry }) => inWords(entry)));

    const readingShare = (pinyin: string) => {
      const fromWords = sum((readings.get(pinyin) ?? []).map(({ entry }) => inWords(entry))) / allInWords;
      const counted = counts?.size ? (counts.get(pinyin) ?? 0) / sum([...counts.values()]) : fromWords;
      return COUNTED_SHARE * counted + (1 - COUNTED_SHARE) * fromWords;
    };
    const formShare = (entry: Entry) => {
      if (inStandardForms(entry.traditional) !== entry.traditional) return STANDING_WEIGHT.variant;
      if (USUAL_FORMS.has(entry.traditional)) return USUAL_FORM_WEIGHT;
      const rivals = readings.get(entry.pinyin.toLowerCase()) ?? [];
      return Math.sqrt(inWords(entry) / Math.max(...rivals.map((rival) => inWords(rival.entry))));
    };
    shareOut(
      group,
      ofSpelling(glyph),
      (draft) => claimOf(draft) * readingShare(draft.entry.pinyin.toLowerCase()) * formShare(draft.entry),
    );
  }
}
