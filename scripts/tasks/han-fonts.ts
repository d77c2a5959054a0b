import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { linkCatalogue } from '@mandarin/content/links';
import type { ContentPack } from '@mandarin/content/pack';
import subsetFont from 'subset-font';

const span = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));

/** Taiwan centres its stops and commas. */
const PUNCTUATION = span(0x3000, 0x301f) + span(0xff01, 0xff5e);
const ZHUYIN = `${span(0x3105, 0x312f)}ˊˇˋ˙`;
/** The entries of a font's name table that hold its licence, which has to go with every copy. */
const LICENCE_NAMES = [13, 14];

const FACES = [
  { script: 'simplified', source: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf', signs: PUNCTUATION },
  { script: 'traditional', source: 'noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf', signs: PUNCTUATION + ZHUYIN },
];

/** Cuts Noto Sans down to the glyphs that have strokes or are parts. Android draws any other in its own font. */
export async function writeHanFonts(pack: ContentPack, folder: string): Promise<void> {
  const glyphs = [...(await linkCatalogue(pack)).byGlyph.keys()].join('');
  for (const { script, source, signs } of FACES) {
    const whole = await readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${source}`));
    const subset = await subsetFont(whole, glyphs + signs, { preserveNameIds: LICENCE_NAMES, noLayoutClosure: true });
    await writeFile(join(folder, `han-${script}.ttf`), subset);
  }
}
