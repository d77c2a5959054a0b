import { BillingError } from '@mandarin/study/billing';
import type { TFunction } from 'i18next';

/** Anything but the billing service's own errors comes from storing its answer. */
export const describeFailure = (t: TFunction, error: unknown): string =>
  error instanceof BillingError ? t(`billing.fault.${error.fault}`) : t('common.saveFailed');
