import { expect, test } from 'vitest';
import { stepQueue } from './step-queue';

test('the longest chain goes first, also past steps that have waited longer', async () => {
  const [quick, slow, head] = [{ name: 'quick' }, { name: 'slow', seconds: 30 }, { name: 'head' }];
  const tail = { name: 'tail', needs: [head], seconds: 40 };
  const inTurn = stepQueue([quick, slow, head, tail], 1);
  const order = [];
  const run = (step) => inTurn(step, async () => void order.push(step.name));
  await Promise.all([run(quick), run(slow), run(head).then(() => run(tail))]);
  expect(order).toEqual(['head', 'tail', 'slow', 'quick']);
});

test('a step that fails frees its core', async () => {
  const steps = [{ name: 'bad' }, { name: 'good' }];
  const inTurn = stepQueue(steps, 1);
  const work = [inTurn(steps[0], () => Promise.reject(new Error())), inTurn(steps[1], async () => {})];
  expect(await Promise.allSettled(work)).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
