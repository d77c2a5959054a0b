import * as z from 'zod/mini';
import { instant } from './fields';

const PLANS = ['monthly', 'yearly'] as const;
/** In the order that a subscription passes through them between two successful checks. */
const STATUSES = ['none', 'active', 'grace', 'expired'] as const;

export const entitlementSchema = z.object({
  status: z.enum(STATUSES),
  plan: z.nullable(z.enum(PLANS)),
  /** The end of the period that is paid for. */
  expiresAt: z.nullable(instant),
  /** False once the learner has cancelled: the plan then runs until `expiresAt`. */
  renews: z.boolean(),
  /** The last check that reached the billing service. */
  checkedAt: instant,
  /** When the learner last bought, changed or cancelled a plan. A check leaves it alone. */
  updatedAt: instant,
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementStatus = Entitlement['status'];
export type BillingPlan = (typeof PLANS)[number];

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  plan: null,
  expiresAt: null,
  renews: false,
  checkedAt: 0,
  updatedAt: 0,
};

// A purchase outranks any check, so a new phone that finds no plan can't wipe the account's.
// The later keys only make ties break the same way on every device.
const MERGE_KEYS: ((entitlement: Entitlement) => number)[] = [
  ({ updatedAt }) => updatedAt,
  ({ checkedAt }) => checkedAt,
  ({ status }) => STATUSES.indexOf(status),
  ({ expiresAt }) => expiresAt ?? -1,
  ({ plan }) => (plan ? PLANS.indexOf(plan) : -1),
  ({ renews }) => Number(renews),
];

/** The copy that wins. Commutative, associative and idempotent; a full tie keeps `kept`. */
export function mergeEntitlements(kept: Entitlement, other: Entitlement): Entitlement {
  const deciding = MERGE_KEYS.find((key) => key(kept) !== key(other));
  return deciding && deciding(other) > deciding(kept) ? other : kept;
}
