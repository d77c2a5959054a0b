import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../days';
import { mergeEntitlements, NO_ENTITLEMENT, type Entitlement } from '../records/entitlement';
import { locksFor } from './locks';
import { afterAnswer, afterFailedCheck, statusAt } from './status';

const BOUGHT = Date.UTC(2027, 0, 10);
const active: Entitlement = {
  status: 'active',
  plan: 'monthly',
  expiresAt: BOUGHT + 31 * DAY_MS,
  renews: true,
  checkedAt: BOUGHT,
  updatedAt: BOUGHT,
};

describe('grace', () => {
  test.each([
    [0, 'grace'],
    [7 * DAY_MS - 1, 'grace'],
    [7 * DAY_MS, 'expired'],
    [8 * DAY_MS, 'expired'],
  ])('a check that fails %i ms after the last good one leaves %s', (elapsed, status) => {
    expect(afterFailedCheck(active, BOUGHT + elapsed)).toEqual({ ...active, status });
  });

  test('runs out without any check, and failed checks do not prolong it', () => {
    expect(statusAt(active, BOUGHT + 7 * DAY_MS)).toBe('expired');
    expect(statusAt(afterFailedCheck(active, BOUGHT + 6 * DAY_MS), BOUGHT + 7 * DAY_MS)).toBe('expired');
  });

  test('is never given to a learner without a plan, or whose plan has expired', () => {
    expect(afterFailedCheck(NO_ENTITLEMENT, BOUGHT).status).toBe('none');
    expect(afterFailedCheck({ ...active, status: 'expired' }, BOUGHT).status).toBe('expired');
  });

  test('covers a renewal that could not be confirmed, but not the end of a cancelled plan', () => {
    const endsTomorrow = { ...active, expiresAt: BOUGHT + DAY_MS };
    expect(statusAt(endsTomorrow, BOUGHT + 2 * DAY_MS)).toBe('active');
    expect(statusAt({ ...endsTomorrow, renews: false }, BOUGHT + 2 * DAY_MS)).toBe('expired');
  });
});

describe('merging', () => {
  const instant = fc.integer({ min: 0, max: 2 });
  const entitlement: fc.Arbitrary<Entitlement> = fc.record({
    status: fc.constantFrom('none', 'active', 'grace', 'expired'),
    plan: fc.constantFrom(null, 'monthly', 'yearly'),
    expiresAt: fc.option(instant),
    renews: fc.boolean(),
    checkedAt: instant,
    updatedAt: instant,
  });

  test('gives the same result in any order', () => {
    const holds = fc.property(entitlement, entitlement, entitlement, (a, b, c) => {
      expect(mergeEntitlements(a, b)).toEqual(mergeEntitlements(b, a));
      expect(mergeEntitlements(mergeEntitlements(a, b), c)).toEqual(mergeEntitlements(a, mergeEntitlements(b, c)));
    });
    fc.assert(holds, { seed: 9, numRuns: 2000 });
  });

  test('a new phone that finds no plan does not wipe the account’s', () => {
    expect(mergeEntitlements({ ...NO_ENTITLEMENT, checkedAt: BOUGHT + DAY_MS }, active)).toBe(active);
  });

  test('a cancellation outlasts a later check on a phone that had not heard of it', () => {
    const cancelled = { ...active, renews: false, updatedAt: BOUGHT + 1 };
    expect(mergeEntitlements({ ...active, checkedAt: BOUGHT + DAY_MS }, cancelled)).toBe(cancelled);
  });

  test('an answer replaces a lapsed record even after the clock was put back', () => {
    const lapsed = afterFailedCheck(active, BOUGHT + 8 * DAY_MS);
    expect(mergeEntitlements(active, lapsed).status).toBe('expired');
    expect(mergeEntitlements(lapsed, afterAnswer(lapsed, active, BOUGHT - DAY_MS)).status).toBe('active');
  });
});

describe('locks', () => {
  const free = [{ level: 3 }, { tier: 2 }, { voice: 1 }];
  const paid = [{ level: 4 }, { level: 9 }, { tier: 3 }, { tier: 5 }, { voice: 2 }, { voice: 4 }];

  test.each(['none', 'expired'] as const)('status %s opens levels 1-3, tiers 1-2 and one voice', (status) => {
    const { isLocked, openLevels } = locksFor(status);
    expect([...free, ...paid].filter(isLocked)).toEqual(paid);
    expect(openLevels).toEqual([1, 2, 3]);
  });

  test.each(['active', 'grace'] as const)('status %s opens everything', (status) => {
    expect(paid.filter(locksFor(status).isLocked)).toEqual([]);
    expect(locksFor(status).openLevels).toHaveLength(9);
  });

  test('the voice that a content pack bundles is the free one', () => {
    expect(locksFor('none', 3).isLocked({ voice: 3 })).toBe(false);
  });
});
