import type { ContentPack } from '@mandarin/content/pack';
import { search, textOfRow } from '@mandarin/content/search';
import type { Region } from '@mandarin/content/text';
import { z } from 'zod';

export const answerSearch = async (pack: ContentPack, value: unknown, region: Region = 'mainland') => {
  const { groups } = await search(pack, z.string().parse(value), { region });
  return { words: groups.flatMap(({ rows }) => rows.map(textOfRow)) };
};
