import { expect, test } from 'vitest';
import { DAY_MS } from '../days';
import { NO_ENTITLEMENT, type Entitlement } from '../entitlement';
import { checkEntitlement } from './check';
import { createLocalBilling, type LocalBehaviour } from './local-billing';

const noon = (month: number, day: number, year = 2027) => new Date(year, month - 1, day, 12).getTime();

function device() {
  const state = { record: NO_ENTITLEMENT, behaviour: 'working' as LocalBehaviour, online: true, now: noon(1, 10) };
  const billing = createLocalBilling({
    stored: () => state.record,
    behaviour: async () => state.behaviour,
    isOnline: async () => state.online,
    now: () => state.now,
  });
  const keep = async (answer: Promise<Entitlement>) => (state.record = await answer);
  return { state, billing, keep, check: () => keep(checkEntitlement(billing, state.record, () => state.now)) };
}

test('offers a monthly and a yearly plan', async () => {
  expect((await device().billing.getPlans()).map(({ plan }) => plan)).toEqual(['monthly', 'yearly']);
});

test.each([
  ['monthly', noon(2, 10)],
  ['yearly', noon(1, 10, 2028)],
] as const)('a %s purchase is active for its period, and restores', async (plan, expiresAt) => {
  const { billing, keep } = device();
  expect(await billing.restore()).toMatchObject({ status: 'none' });
  expect(await keep(billing.purchase(plan))).toMatchObject({ status: 'active', plan, expiresAt });
  expect(await billing.restore()).toMatchObject({ status: 'active', plan, expiresAt });
});

test('a plan renews until it is cancelled, and then runs to the end of its period', async () => {
  const { state, billing, keep, check } = device();
  await keep(billing.purchase('monthly'));
  state.now = noon(4, 20);
  expect(await check()).toMatchObject({ status: 'active', expiresAt: noon(5, 10) });
  expect(await keep(billing.cancel())).toMatchObject({ status: 'active', renews: false });
  state.now = noon(5, 10);
  expect(await check()).toMatchObject({ status: 'expired', expiresAt: noon(5, 10) });
});

test('changing plan keeps the period that is paid for', async () => {
  const { billing, keep } = device();
  await keep(billing.purchase('yearly'));
  expect(await billing.purchase('monthly')).toMatchObject({ plan: 'monthly', expiresAt: noon(1, 10, 2028) });
});

test.each([
  [{ behaviour: 'cancelled' }, 'cancelled'],
  [{ behaviour: 'refusing' }, 'refused'],
  [{ behaviour: 'unreachable' }, 'unreachable'],
  [{ online: false }, 'unreachable'],
])('with %o a purchase fails as %s', async (change, fault) => {
  const { state, billing } = device();
  Object.assign(state, change);
  await expect(billing.purchase('yearly')).rejects.toMatchObject({ fault });
});

test.each([{ online: false }, { behaviour: 'unreachable' }, { behaviour: 'refusing' }])(
  'with %o a plan goes to grace, expires after 7 days, and comes back with the next answer',
  async (change) => {
    const { state, billing, keep, check } = device();
    await keep(billing.purchase('yearly'));
    Object.assign(state, change, { now: state.now + 6 * DAY_MS });
    expect((await check()).status).toBe('grace');
    state.now += 2 * DAY_MS;
    expect((await check()).status).toBe('expired');
    Object.assign(state, { online: true, behaviour: 'working' });
    expect(await check()).toMatchObject({ status: 'active', checkedAt: state.now });
  },
);

test('set to cancelled, it ends a running plan for good', async () => {
  const { state, billing, keep, check } = device();
  await keep(billing.purchase('yearly'));
  state.behaviour = 'cancelled';
  expect((await check()).status).toBe('expired');
  state.behaviour = 'working';
  expect((await check()).status).toBe('expired');
});
