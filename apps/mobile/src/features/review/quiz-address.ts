import { MODES } from '@mandarin/study/records';
import type { Quiz } from '@mandarin/study/review';
import type { Href } from 'expo-router';
import { routes } from '@/common/routes';

export type QuizParams = { mode?: string; pack?: string; limit?: string };

export const quizAddress = ({ mode, packId, limit }: Quiz): Href =>
  routes.reviewSession({ mode, ...(packId !== null && { pack: packId }), ...(limit !== null && { limit }) });

/** A mode or limit that makes no sense counts as not given. */
export const quizAt = ({ mode, pack, limit = '' }: QuizParams): Quiz => ({
  mode: MODES.find((known) => known === mode) ?? 'all',
  packId: pack ?? null,
  limit: /^[1-9]\d*$/.test(limit) ? Number(limit) : null,
});
