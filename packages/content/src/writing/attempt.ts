import type { Drawing, PenLine } from '../handwriting';
import { judgeStroke, type Round, type Verdict } from './judge';

const MISSES_BEFORE_HINT = 2;

/** One go at writing a glyph. */
export interface Attempt {
  round: Round;
  /** The strokes that were accepted, as the learner drew them. */
  written: Drawing;
  /** Of the last stroke that was drawn. */
  verdict: Verdict | null;
  /** At the stroke that is due. */
  misses: number;
  /** The indexes of the strokes that were missed or shown. */
  helped: readonly number[];
  /** The stroke that is due is shown. */
  isHinted: boolean;
}

export const newAttempt = (round: Round): Attempt => ({
  round,
  written: [],
  verdict: null,
  misses: 0,
  helped: [],
  isHinted: false,
});

const helpedNow = ({ helped, written }: Attempt) => [...new Set([...helped, written.length])];

export const withHint = (attempt: Attempt): Attempt => ({ ...attempt, isHinted: true, helped: helpedNow(attempt) });

/** `stroke` is in the glyph's square. A finished attempt takes no more. */
export function withStroke(attempt: Attempt, model: Drawing, stroke: PenLine): Attempt {
  const { written, round, isHinted } = attempt;
  if (written.length >= model.length || stroke.length === 0) return attempt;
  const judged = judgeStroke(model, written, stroke, round);
  // A hint lies where the model has it, wherever the learner's own strokes have wandered.
  const tracesHint = isHinted && judgeStroke(model, model.slice(0, written.length), stroke, round) === 'right';
  if (judged === 'right' || tracesHint)
    return { ...attempt, written: [...written, stroke], verdict: 'right', misses: 0, isHinted: false };
  const misses = attempt.misses + 1;
  return {
    ...attempt,
    verdict: judged,
    misses,
    helped: helpedNow(attempt),
    isHinted: isHinted || misses >= MISSES_BEFORE_HINT,
  };
}
