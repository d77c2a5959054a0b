import { expect, test, vi } from 'vitest';
import { firstPlan } from './strategy';

const plan = { rivals: [] };

test('the first strategy that has a plan wins, and the later ones never run', async () => {
  const later = vi.fn();
  expect(await firstPlan([async () => null, async () => plan, later], {}, 'text')).toBe(plan);
  expect(later).not.toHaveBeenCalled();
});

test('no further strategy runs once a newer search has begun', async () => {
  const [controller, later] = [new AbortController(), vi.fn()];
  const overtaken = async () => (controller.abort(), null);
  await expect(firstPlan([overtaken, later], { signal: controller.signal }, 'text')).rejects.toThrow('newer search');
  expect(later).not.toHaveBeenCalled();
});
