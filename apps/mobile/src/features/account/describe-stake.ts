import { MOST_COUNTED, type AtStake } from '@mandarin/study/sync';
import type { TFunction } from 'i18next';

export const describeUnsent = (t: TFunction, count: number): string =>
  t(count < MOST_COUNTED ? 'account.stake.unsent' : 'account.stake.manyUnsent', { count });

/** What the account that this device's records belong to would still have, were they erased. */
export function describeStake(t: TFunction, { email, isAccountGone, unsent }: AtStake): string {
  if (isAccountGone) return t('account.stake.onlyCopy', { email });
  return unsent === 0
    ? t('account.stake.allSynced', { email })
    : t('account.stake.lost', { unsent: describeUnsent(t, unsent) });
}
