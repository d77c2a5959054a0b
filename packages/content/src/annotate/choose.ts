import { choiceFeatures, choicePrior, cuesOf, traitsOf } from './choice-features';
import { weightOf, type AnnotatorModel } from './model';
import type { CutText, EntryPiece } from './pieces';
import { formOf, readingOf, type Word } from './word';

export interface EntryChoice {
  piece: EntryPiece;
  word: Word | null;
  /** The probability of its reading and form. */
  sureness: number;
}

/** The entry that a piece is in its place. */
export function choose(model: AnnotatorModel, text: CutText, piece: EntryPiece): EntryChoice {
  const { candidates, written } = piece;
  if (candidates.length < 2) return { piece, word: candidates[0] ?? null, sureness: 1 };
  const cues = cuesOf(text, piece);
  // Candidates share most of their traits.
  const weights = new Map<number, number>();
  const odds = traitsOf(candidates).map((traits, at) => {
    let score = choicePrior(candidates[at], written, text.script);
    for (const trait of traits) {
      const weight = weights.get(trait) ?? weightOf(model, choiceFeatures(trait, cues));
      weights.set(trait, weight);
      score += weight;
    }
    return Math.exp(score);
  });
  const word = candidates[odds.indexOf(Math.max(...odds))];
  let [alike, all] = [0, 0];
  candidates.forEach((other, at) => {
    all += odds[at];
    if (other === word || (readingOf(other) === readingOf(word) && formOf(other) === formOf(word))) alike += odds[at];
  });
  return { piece, word, sureness: alike / all };
}
