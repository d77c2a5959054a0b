import { readText } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { taiwanReading, taiwanReadings } from '@mandarin/content/regional';
import { withMeanings } from '@mandarin/content/senses';
import { cleanProse, type Region } from '@mandarin/content/text';
import { z } from 'zod';

export async function answerRead(pack: ContentPack, value: unknown, region: Region) {
  const tokens = await withMeanings(pack, await readText(pack, cleanProse(z.string().parse(value))));
  if (region !== 'taiwan') return { tokens };
  const readings = await taiwanReadings(pack);
  return {
    tokens: tokens.map((token) => ({
      ...token,
      pinyin: token.pinyin && taiwanReading(readings, token.simplified, token.pinyin),
    })),
  };
}
