import type { ContentPack } from '@mandarin/content/pack';
import { answerSearch } from './search';

/** Answers one kind of request, given the value under its key. It throws when that value has the wrong shape. */
export type Answerer = (pack: ContentPack, value: unknown) => Promise<object>;

export const ANSWERERS: Record<string, Answerer> = {
  search: answerSearch,
  stats: async (pack) => pack.manifest.counts,
};
