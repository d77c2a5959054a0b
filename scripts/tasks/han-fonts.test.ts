import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { taughtCharacters } from '@mandarin/content/characters';
import { Blob, Face } from 'harfbuzzjs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeHanFonts } from './han-fonts';

const pack = await openBuiltPack();
const folder = mkdtempSync(join(tmpdir(), 'han-fonts-'));
beforeAll(() => writeHanFonts(pack, folder));
afterAll(() => rmSync(folder, { recursive: true }));

test.each([
  ['simplified', '，。氵'],
  ['traditional', '，。氵ㄅㄧㄦˊˇˋ˙'],
] as const)(
  'the %s face has every taught character and its licence in 3.5 MB, and no letters',
  async (script, signs) => {
    const file = readFileSync(join(folder, `han-${script}.ttf`));
    const face = new Face(new Blob(file));
    const held = new Set(String.fromCodePoint(...face.collectUnicodes()));
    const wanted = [...(await taughtCharacters(pack)).map((character) => character[script]), ...signs];
    expect(wanted.filter((glyph) => !held.has(glyph))).toEqual([]);
    expect([...'a1ǎ’ '].filter((sign) => held.has(sign))).toEqual([]);
    expect(face.getName(13, 'en')).toContain('Open Font License');
    expect(file.length).toBeLessThan(3.5e6);
  },
);
