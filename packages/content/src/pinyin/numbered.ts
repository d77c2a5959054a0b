import { pinyinLetters, syllableSpan, type PinyinLetter } from './letters';
import { LONGEST_SYLLABLE, NASAL_SYLLABLES, SYLLABLES } from './syllables';

interface Split {
  syllables: string[];
  /** How far the split strays from the spelling rules. */
  cost: number;
}

const COSTS = { syllable: 1, missingApostrophe: 4, nasal: 8 };

function syllableCost(spelling: string, startsWord: boolean): number | null {
  if (spelling === 'r') return COSTS.syllable;
  if (NASAL_SYLLABLES.has(spelling)) return COSTS.nasal;
  if (!SYLLABLES.has(spelling)) return null;
  return COSTS.syllable + (!startsWord && /^[aeo]/.test(spelling) ? COSTS.missingApostrophe : 0);
}

/** The cheapest split of all the letters into each possible number of syllables. */
function splitsByLength(letters: readonly PinyinLetter[]): Map<number, Split> {
  const endingAt = [new Map<number, Split>([[0, { syllables: [], cost: 0 }]])];
  for (let end = 1; end <= letters.length; end++) {
    const best = new Map<number, Split>();
    for (let start = Math.max(0, end - LONGEST_SYLLABLE); start < end; start++) {
      const span = syllableSpan(letters, start, end);
      if (!span || (span.spelling === 'r' && (start === 0 || (span.tone ?? 5) !== 5))) continue;
      const added = syllableCost(span.spelling, letters[start - 1]?.endsSyllable ?? true);
      if (added === null) continue;
      const spelling = letters[start].capital ? span.spelling[0].toUpperCase() + span.spelling.slice(1) : span.spelling;
      for (const [length, { syllables, cost }] of endingAt[start]) {
        if (cost + added < (best.get(length + 1)?.cost ?? Infinity))
          best.set(length + 1, { syllables: [...syllables, `${spelling}${span.tone ?? 5}`], cost: cost + added });
      }
    }
    endingAt.push(best);
  }
  return endingAt[letters.length];
}

/**
 * Reads pinyin as a dictionary prints it, with marks or digits: "Běijīng" becomes "Bei3 jing1", "wánr" "wan2 r5" and
 * "lu:4se4" "lü4 se4". A syllable without a tone is neutral. Give `syllableCount` (erhua counts as one) where it is
 * known, to settle a split that lacks its apostrophe. Null when the text isn't pinyin of that length.
 */
export function numberedPinyin(text: string, syllableCount?: number): string | null {
  const letters = pinyinLetters(text);
  if (!letters?.length) return null;
  const splits = splitsByLength(letters);
  const split =
    syllableCount === undefined
      ? [...splits.values()].sort((a, b) => a.cost - b.cost).at(0)
      : splits.get(syllableCount);
  return split ? split.syllables.join(' ') : null;
}
