// What character pages say, in the app's own words, where it is easy to claim too much.
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { characterLinks, linkCatalogue } from '@mandarin/content/links';
import { describe, expect, test } from 'vitest';
import { printPage } from './print-page';

const pack = await openBuiltPack();
const catalogue = await linkCatalogue(pack);
const pageOf = (glyph: string) => printPage(pack, glyph, 'simplified');

describe('look-alikes', () => {
  test.each([
    ['贡', /has 朿/],
    ['捍', /has 丷/],
    ['雪', /has 彐 \(/],
    ['驾', /has 口/],
    ['棘', /has 朿/],
    ['奏', /天 in the middle/],
    ['撰', /strokes on top, which 巷/],
    ['牢', /reaches further/],
    ['乃', /reaches further/],
    ['央', /reaches further/],
  ])('%s does not say %s', async (glyph, claim) => {
    const page = await pageOf(glyph);
    expect(page).toContain('Look-alike');
    expect(page).not.toMatch(claim);
  });

  test('a part that gives the meaning is glossed, and a sound part is not', async () => {
    expect(await pageOf('找')).toContain('找 has 扌 (hand) on the left');
    expect(await pageOf('秧')).toContain('秧 has 央 on the right');
  });

  test('a part is placed by its neighbour, and not by the tip of a stroke', async () => {
    expect(await pageOf('坏')).toContain('坏 has 土 (earth) on the left');
  });
});

test('a part’s own meaning is not passed off as the one that it has in the origin', async () => {
  expect(await pageOf('旦')).toContain('[一] Picture: on its own, “one”');
});

test('a worn sound part does not lend its reading to the shape that it now has', async () => {
  expect(await pageOf('蛮')).toContain('[亦] Sound: a form of a part read luán');
});

test('a part has the meaning that it has in the script of the page', async () => {
  expect(await printPage(pack, '竿', 'traditional')).toContain('[干] Sound: gān, ');
});

describe('the other script', () => {
  test.each([...'妝妆覺觉'])('%s has the same sound part there', async (glyph) => {
    expect((await characterLinks(pack, glyph, 'simplified'))?.divergentForm).toBeNull();
  });

  test.each([...'隊进雞'])('%s tells of the other form’s sound part, and denies no sound part', async (glyph) => {
    const page = await pageOf(glyph);
    expect(page).toContain('doesn’t show');
    expect(page).not.toContain('has no sound part');
  });
});

describe('meanings', () => {
  test.each([
    ['大', 'dài: used in 大夫'],
    ['踏', 'tā: used in 踏实'],
    ['便', 'pián: used in 便宜'],
  ])('%s names the word of a bound reading', async (glyph, line) => {
    expect(await pageOf(glyph)).toContain(line);
  });

  test.skipIf(pack.manifest.levelsEstimated)('so does a reading that only the HSK lists make known', async () => {
    expect(await pageOf('薄')).toContain('bò: used in 薄荷');
  });

  test('a garbled or stray sense is left out', async () => {
    expect(await pageOf('恩')).not.toContain('online chat');
    expect(await pageOf('态')).not.toContain('bound form');
    expect(await pageOf('錄')).not.toContain('to hit');
  });

  test('a character that stands alone keeps the senses that it has alone', async () => {
    expect((await characterLinks(pack, '快', 'simplified'))?.senseNotes.stray).toEqual([]);
  });

  test('no untaught glyph has a junk headline', () => {
    const junk = /phonetic|transliterat|equivalent|^used$|japonic/;
    expect(
      catalogue.entries.filter(({ level, scripts, meaning }) => !level && scripts.length && junk.test(meaning)),
    ).toEqual([]);
    expect(catalogue.byGlyph.get('杉')?.meaning).toContain('fir');
  });
});

test.each([
  ['勝騰條修辩街', 'left-right'],
  ['问这病', 'half-enclosed'],
])('%s are %s', (glyphs, layout) => {
  expect([...glyphs].filter((glyph) => catalogue.byGlyph.get(glyph)?.layout !== layout)).toEqual([]);
});
