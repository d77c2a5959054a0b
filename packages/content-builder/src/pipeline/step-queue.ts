import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { memoized } from '../collections';
import type { Step } from './step';

const QUICK_STEP_SECONDS = 5;

/** Makes a function that does a step's work once a core is free, those with the longest way to the end first. */
export function stepQueue(steps: readonly Step[], cores: number) {
  const secondsToEnd = memoized((step: Step): number => {
    const later = steps.filter(({ needs }) => needs?.includes(step));
    return (step.seconds ?? QUICK_STEP_SECONDS) + Math.max(0, ...later.map(secondsToEnd));
  });
  const limit = pLimit(cores);
  const waiting: { step: Step; start(): Promise<void> }[] = [];

  async function startMostUrgent(): Promise<void> {
    // Steps that were waiting for the one just done must have joined the queue.
    await nextTurn();
    waiting.sort((a, b) => secondsToEnd(b.step) - secondsToEnd(a.step));
    await waiting.shift()?.start();
  }

  return (step: Step, work: () => Promise<void>) =>
    new Promise<void>((resolve, reject) => {
      waiting.push({ step, start: () => work().then(resolve, reject) });
      void limit(startMostUrgent);
    });
}
