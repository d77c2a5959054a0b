import { readText } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { localReadingIn } from '@mandarin/content/regional';
import { withMeanings } from '@mandarin/content/senses';
import { cleanProse, type Region } from '@mandarin/content/text';
import { z } from 'zod';

export async function answerRead(pack: ContentPack, value: unknown, region: Region) {
  const tokens = await withMeanings(pack, await readText(pack, cleanProse(z.string().parse(value))));
  const localReading = await localReadingIn(pack, region);
  return {
    tokens: tokens.map((token) => ({
      ...token,
      pinyin: token.pinyin && localReading(token.simplified, token.pinyin),
    })),
  };
}
