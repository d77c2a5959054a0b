import { parseQuery } from '@mandarin/content/search';
import { useQuery } from '@tanstack/react-query';
import * as z from 'zod/mini';
import { queryClient } from '@/common/query-client';
import { deviceValue } from '@/lib/storage/device-value';

const MOST_KEPT = 8;

const stored = deviceValue<string[]>('recent-searches', z.array(z.string()), []);
const recentQuery = { queryKey: ['recent-searches'], queryFn: () => stored.read() };

/** The latest first. */
export const useRecentSearches = (): string[] => useQuery(recentQuery).data ?? [];

async function change(edit: (recent: string[]) => string[]): Promise<void> {
  const recent = edit(await queryClient.ensureQueryData(recentQuery));
  queryClient.setQueryData(recentQuery.queryKey, recent);
  await stored.write(recent);
}

export async function rememberSearch(typed: string): Promise<void> {
  const text = typed.trim();
  if (['blank', 'too-long'].includes(parseQuery(text).kind)) return;
  // The learner asked to open a word, not to save anything, so a full disk is no reason to interrupt them.
  await change((recent) => [text, ...recent.filter((other) => other !== text)].slice(0, MOST_KEPT)).catch(
    () => undefined,
  );
}

export const clearRecentSearches = (): Promise<void> => change(() => []);
