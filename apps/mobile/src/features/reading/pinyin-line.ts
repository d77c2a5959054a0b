import { knowsToken } from '@mandarin/content/passages';
import type { Token } from '@mandarin/content/text';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import * as z from 'zod/mini';
import { queryClient } from '@/common/query-client';
import { deviceValue } from '@/lib/storage/device-value';
import { useKnowledge } from './queries';

export const PINYIN_LINES = ['off', 'unknown', 'on'] as const;
export type PinyinLine = (typeof PINYIN_LINES)[number];

const stored = deviceValue<PinyinLine>('pinyin-line', z.enum(PINYIN_LINES), 'off');
const lineQuery = { queryKey: ['pinyin-line'], queryFn: () => stored.read() };

export const usePinyinLine = (): PinyinLine => useQuery(lineQuery).data ?? 'off';

export async function choosePinyinLine(line: PinyinLine): Promise<void> {
  await stored.write(line);
  queryClient.setQueryData(lineQuery.queryKey, line);
}

/** Tells whether a word has its reading above it. */
export function useShowsReading(): (token: Token) => boolean {
  const line = usePinyinLine();
  const knowledge = useKnowledge(line === 'unknown');
  return useCallback(
    (token) => line === 'on' || (knowledge !== undefined && !knowsToken(token, knowledge)),
    [line, knowledge],
  );
}
