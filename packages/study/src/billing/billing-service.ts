import type { Entitlement, BillingPlan } from '../entitlement';

export interface PlanOffer {
  plan: BillingPlan;
  /** As a store gives it: ready to show, with its currency. */
  price: string;
}

/** `cancelled`: the learner backed out of a purchase. */
type BillingFault = 'cancelled' | 'unreachable' | 'refused';

export class BillingError extends Error {
  constructor(readonly fault: BillingFault) {
    super(`Billing: ${fault}`);
  }
}

/** What the app needs of a store. Each call settles in good time, and rejects with a `BillingError`. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  /** Also changes a running plan to another, and resumes a cancelled one. */
  purchase(plan: BillingPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Stops the renewal. The plan runs to the end of its period. */
  cancel(): Promise<Entitlement>;
}
