import { DAY_MS } from '../days';
import type { Entitlement, EntitlementStatus } from '../records/entitlement';

const GRACE_MS = 7 * DAY_MS;

export const CHECK_INTERVAL_MS = DAY_MS;

export const givesAccess = (status: EntitlementStatus): boolean => status === 'active' || status === 'grace';

/** When access stops unless a check succeeds first. A cancelled plan has no renewal to wait for. */
export function accessEndsAt({ checkedAt, expiresAt, renews }: Entitlement): number {
  const graceEnd = checkedAt + GRACE_MS;
  return renews || expiresAt === null ? graceEnd : Math.min(graceEnd, expiresAt);
}

/** Grace runs from the last successful check, whether or not the app was opened since. */
export const statusAt = (entitlement: Entitlement, now: number): EntitlementStatus =>
  givesAccess(entitlement.status) && now >= accessEndsAt(entitlement) ? 'expired' : entitlement.status;

/** The record to keep after the service gave `answer`. It outranks `previous` even if the clock was put back. */
export const afterAnswer = (previous: Entitlement, answer: Entitlement, now: number): Entitlement => ({
  ...answer,
  checkedAt: Math.max(now, previous.checkedAt + 1),
  updatedAt: Math.max(answer.updatedAt, previous.updatedAt),
});

/** The record to keep after a check that got no answer. Only a plan that gave access has any grace. */
export function afterFailedCheck(previous: Entitlement, now: number): Entitlement {
  const status = statusAt(previous, now);
  return { ...previous, status: status === 'active' ? 'grace' : status };
}
