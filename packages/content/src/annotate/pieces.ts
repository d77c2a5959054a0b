import type { Script } from '../text';
import { bestCut, type Cut } from './cut';
import { latticeOf } from './lattice';
import type { AnnotatorModel, NameRole } from './model';
import { foldedOf, scriptOf, unitsOf, withMargins, writtenOf, type Unit } from './units';
import { isProperNoun, type Word, type WordLookup } from './word';

/** A text whose words are known, but not yet their readings and forms. */
export interface CutText {
  units: readonly Unit[];
  /** With their margins. */
  cuts: readonly Cut[];
  script: Script | null;
}

/** What gets one dictionary entry: a word, or one glyph of a name or number that the dictionary lacks. */
export interface EntryPiece {
  /** The index of its cut, and the range of its units. */
  cut: number;
  start: number;
  end: number;
  written: string;
  role: NameRole | null;
  /** The entries that it may be, the commonest first. None for punctuation, figures, letters and unknown glyphs. */
  candidates: readonly Word[];
}

export function cutText(model: AnnotatorModel, text: string): CutText {
  const units = withMargins(unitsOf(text, model));
  return { units, cuts: bestCut(model, latticeOf(model, units)), script: scriptOf(units, model) };
}

/** All that `piecesOf` may look up in a text, but for the glyphs of a word that turns out to have no entry. */
export function spellingsIn({ units, cuts }: CutText): string[] {
  const spellings = new Set<string>();
  for (const { span } of cuts) {
    if (span.kind === 'other') continue;
    const whole = units.slice(span.start, span.end);
    for (const part of span.kind === 'word' ? [whole] : [whole, ...whole.map((unit) => [unit])])
      spellings.add(writtenOf(part)).add(foldedOf(part));
  }
  return [...spellings];
}

const narrowed = (words: readonly Word[], test: (word: Word) => boolean) =>
  words.length > 1 && words.some(test) ? words.filter(test) : words;

export const candidatesInRole = (words: readonly Word[], role: NameRole | null): readonly Word[] =>
  role === 'surname' ? narrowed(words, isProperNoun) : words;

function wordsSpelled(units: readonly Unit[], script: Script | null, lookUp: WordLookup): readonly Word[] {
  const written = writtenOf(units);
  const words = lookUp(written);
  if (words.length === 0) return lookUp(foldedOf(units));
  // In traditional text 后 is an empress, not 後.
  return script === 'traditional' ? narrowed(words, (word) => word.traditional === written) : words;
}

/** The pieces of one cut. */
export function piecesOf({ units, cuts, script }: CutText, cut: number, lookUp: WordLookup): EntryPiece[] {
  const { start, end, kind, shape } = cuts[cut].span;
  const whole = units.slice(start, end);
  const spelled = kind === 'other' ? [] : wordsSpelled(whole, script, lookUp);
  const candidates = kind === 'name' ? spelled.filter(isProperNoun) : spelled;
  if (kind === 'other' || (candidates.length > 0 && shape?.kind !== 'surname'))
    return [{ cut, start, end, written: writtenOf(whole), role: null, candidates }];

  return whole.map((unit, at) => {
    const role = shape?.roles[at] ?? null;
    const words = unit.type === 'glyph' ? wordsSpelled([unit], script, lookUp) : [];
    return {
      cut,
      start: start + at,
      end: start + at + 1,
      written: unit.written,
      role,
      candidates: candidatesInRole(words, role),
    };
  });
}
