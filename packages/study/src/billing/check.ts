import { afterAnswer, afterFailedCheck, type Entitlement } from '../entitlement';
import type { BillingService } from './billing-service';

/** Asks the service, and gives the record to keep whether or not it answered. */
export const checkEntitlement = (service: BillingService, held: Entitlement, now: () => number): Promise<Entitlement> =>
  service.getEntitlement().then(
    (answer) => afterAnswer(held, answer, now()),
    () => afterFailedCheck(held, now()),
  );
