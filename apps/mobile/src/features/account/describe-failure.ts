import { DeletionInDoubtError, RefusedError, SessionEndedError, UnreachableError } from '@mandarin/study/sync';
import type { TFunction } from 'i18next';

export function describeFailure(t: TFunction, error: Error): string {
  if (error instanceof RefusedError) return error.message;
  if (error instanceof UnreachableError) return t('account.unreachable');
  if (error instanceof DeletionInDoubtError) return t('account.copy.inDoubt');
  return t(error instanceof SessionEndedError ? 'account.sessionEnded' : 'common.saveFailed');
}
