import { bundledStyle } from '@mandarin/content/speech';
import { locksFor, type Locks } from '@mandarin/study/entitlement';
import { useMemo } from 'react';
import { useContentPack } from '@/hooks/use-content';
import { useEntitlementStatus } from './queries';

/** What is locked now. It changes with a purchase, and when grace runs out. */
export function useLocks(): Locks {
  const status = useEntitlementStatus();
  const freeVoice = bundledStyle(useContentPack().manifest);
  return useMemo(() => locksFor(status, freeVoice), [status, freeVoice]);
}
