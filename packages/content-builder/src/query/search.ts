import { search } from '@mandarin/content/search';
import { z } from 'zod';
import type { Answerer } from './answers';

export const answerSearch: Answerer = async (pack, value) => {
  const { groups } = await search(pack, z.string().parse(value));
  return { words: groups.flatMap(({ entries }) => entries.map(({ simplified }) => simplified)) };
};
