import type { ContentPack } from '@mandarin/content/pack';
import { search, textOfRow } from '@mandarin/content/search';
import { z } from 'zod';

export const answerSearch = async (pack: ContentPack, value: unknown) => {
  const { groups } = await search(pack, z.string().parse(value));
  return { words: groups.flatMap(({ rows }) => rows.map(textOfRow)) };
};
