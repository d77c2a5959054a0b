import type { PassageSummary } from '@mandarin/content/passages';
import { router } from 'expo-router';
import { queryClient } from '@/common/query-client';
import { routes } from '@/common/routes';

/** The Reader needn't look up a summary that the caller holds. */
export function openPassage(summary: PassageSummary): void {
  queryClient.setQueryData(['content', 'passage-summary', summary.id], summary);
  router.push(routes.passage(summary.id));
}
