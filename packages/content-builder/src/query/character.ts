import { characterLinks } from '@mandarin/content/links';
import type { ContentPack } from '@mandarin/content/pack';
import { z } from 'zod';

const oneGlyph = z.string().trim().regex(/^.$/u, 'Give one character');

/** A glyph that both scripts write gets its links in Simplified. */
export async function answerCharacter(pack: ContentPack, value: unknown) {
  const links = await characterLinks(pack, oneGlyph.parse(value), 'simplified');
  const relatives = (links?.families ?? []).flatMap(({ members }) => members.map(({ glyph }) => glyph));
  return {
    radical: links?.radical?.form.glyph ?? null,
    sound: links?.entry?.sounds[0] ?? null,
    series: [...new Set(relatives)].filter((glyph) => glyph !== links?.glyph),
    similar: links?.lookAlikes.map(({ entry }) => entry.glyph) ?? [],
    meaning: links?.entry?.meaning ?? null,
    origin: links?.origin?.text ?? null,
  };
}
