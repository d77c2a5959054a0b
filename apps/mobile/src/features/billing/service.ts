import { createLocalBilling, LOCAL_BEHAVIOURS, type BillingService } from '@mandarin/study/billing';
import { NO_ENTITLEMENT, type Entitlement } from '@mandarin/study/entitlement';
import * as z from 'zod/mini';
import { getStudyStore } from '@/study/store';
import { isOnline } from '@/lib/network';
import { deviceValue } from '@/lib/storage/device-value';

export const storedEntitlement = (): Entitlement => getStudyStore().snapshot().entitlement ?? NO_ENTITLEMENT;

export const localBehaviour = deviceValue('billing-behaviour', z.enum(LOCAL_BEHAVIOURS), 'working');

/** A store's own billing would take this one's place. */
export const billing: BillingService = createLocalBilling({
  stored: storedEntitlement,
  behaviour: localBehaviour.read,
  isOnline,
  now: () => Date.now(),
});
