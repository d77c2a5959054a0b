// What a page says of one glyph, in the cases where it is easy to say something false.
import { inScript, lookUpGlyph } from '@mandarin/content/characters';
import {
  bareRadicalMembers,
  byCloseness,
  characterLinks,
  freshLookAlikes,
  hasLearnedPart,
  kindOfStroke,
  knowledgeOf,
  linkCatalogue,
  nearestToLearner,
  nearlyFree,
  oldFormsOf,
  radicalForms,
  radicalMembers,
  radicalOf,
  reachOf,
  strokeCountsOf,
} from '@mandarin/content/links';
import { strokesOf } from '@mandarin/content/strokes';
import type { Script } from '@mandarin/content/text';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';

const pack = await openBuiltPack();
const catalogue = await linkCatalogue(pack);

async function linksOf(glyph: string, script: Script = 'simplified') {
  const links = await characterLinks(pack, glyph, script);
  if (!links?.entry) throw new Error(`${glyph} has no links`);
  return { ...links, entry: links.entry };
}

describe('a glyph that the scripts use differently', () => {
  test.each([...'后干几'])('traditional %s is not the character that its level teaches', async (glyph) => {
    const [simplified, traditional] = [await linksOf(glyph), await linksOf(glyph, 'traditional')];
    expect(simplified.entry.subject).toBe(glyph);
    expect(traditional.entry.subject).toMatch(`${glyph}|${glyph}|`);
    expect(traditional.entry.level ?? Infinity).toBeGreaterThan(simplified.entry.level ?? 0);
  });

  test('著 is zhe only in traditional text', async () => {
    const info = await lookUpGlyph(pack, '著');
    expect(info && inScript(info, 'simplified').readings.map(({ pinyin }) => pinyin)).not.toContain('zhe5');
    expect((await linksOf('著', 'traditional')).entry).toMatchObject({
      id: '着',
      readings: expect.arrayContaining(['zhe5', 'zhu4']),
    });
  });
});

describe('readings', () => {
  test.each([
    ['了', 'le5 liao3'],
    ['行', 'xing2 hang2'],
    ['说', 'shuo1'],
    ['㝵', 'de2'],
  ])('%s has only its everyday ones', async (glyph, readings) => {
    expect((await linksOf(glyph)).entry.readings.join(' ')).toBe(readings);
  });

  test('on 娃, 蛙 is the same syllable and 桂 is not', async () => {
    const { entry, families } = await linksOf('娃');
    const groups = byCloseness(entry.readings, families[0].members);
    const gradeOf = (glyph: string) =>
      groups.find(({ members }) => members.some((one) => one.glyph === glyph))?.closeness;
    expect([...'蛙挂桂'].map(gradeOf)).toEqual(['same', 'rhyme', 'drifted']);
  });
});

describe('radicals', () => {
  test.each([
    ['瘸', 11],
    ['虐', 3],
    ['戴', 13],
    ['表', 2],
    ['藍', 14],
  ])('%s has %i strokes besides its radical', async (glyph, count) => {
    expect((await linksOf(glyph)).entry.remainingStrokes).toBe(count);
  });

  test('艹 has the strokes that each script draws', () => {
    const grass = radicalOf(catalogue, '艹');
    const counts = (['simplified', 'traditional'] as const).map(
      (script) => grass && strokeCountsOf(radicalForms(catalogue, grass, script)[0]),
    );
    expect(counts).toEqual([[3], [3, 4]]);
  });

  test('a glyph without strokes is listed under its radical, and none is listed twice', async () => {
    const bare = (await bareRadicalMembers(pack, '水', 'simplified')).map(({ glyph }) => glyph);
    expect(bare.length).toBeGreaterThan(300);
    expect(radicalMembers(catalogue, '水', 'simplified').filter(({ glyph }) => bare.includes(glyph))).toEqual([]);
  });
});

describe('differences', () => {
  async function differenceOf(pair: string) {
    const [glyph, other] = pair;
    const found = (await linksOf(glyph)).lookAlikes.find(({ entry }) => entry.glyph === other);
    if (!found) throw new Error(`${glyph} does not list ${other}`);
    return found.contrast;
  }

  test.each([
    ['由甲', 'up', 'down'],
    ['己已', undefined, 'up'],
    ['牛午', 'up', undefined],
    ['土士', 'both', 'both'],
    ['天夫', undefined, 'up'],
  ])('%s differ in the reach of a stroke: %s and %s', async (pair, ...headings) => {
    const { kind, sides } = await differenceOf(pair);
    const drawings = await Promise.all([...pair].map((glyph) => strokesOf(pack, glyph)));
    expect(kind).toBe('reach');
    expect(sides.map((side, at) => reachOf(drawings[at]?.strokes ?? [], side)?.heading)).toEqual(headings);
  });

  test('京 has strokes that 亮 lacks', async () => {
    expect((await differenceOf('京亮')).sides[0].strokes).toContain(7);
  });

  test('本 and 末 differ in where a stroke is, not in how far one reaches', async () => {
    expect((await differenceOf('本末')).kind).toBe('strokes');
  });

  test.each([
    ['禾', 0, 'falling'],
    ['禾', 1, 'horizontal'],
    ['禾', 2, 'vertical'],
    ['禾', 4, 'other'],
  ])('in %s, stroke %i is %s', async (glyph, index, kind) => {
    expect((await strokesOf(pack, glyph))?.strokes.map(kindOfStroke)[index]).toBe(kind);
  });

  test('日 is narrower than 曰', async () => {
    expect((await differenceOf('日曰')).kind).toBe('narrower');
  });
});

describe('for one learner', () => {
  const knowing = (glyphs: string) => knowledgeOf(catalogue, 'simplified', new Set(glyphs));
  const offerOf = (known: string, glyph: string) =>
    nearlyFree(knowing(known)).find(({ entry }) => entry.glyph === glyph);

  test('a side form is known with its character, but the 月 of 肚 is not known with the moon', () => {
    expect(hasLearnedPart(knowing('水'), { glyph: '氵', standsFor: null })).toBe(true);
    expect(hasLearnedPart(knowing('月'), { glyph: '月', standsFor: '肉' })).toBe(false);
  });

  test('a character is nearly free by its parts, or by a sound part with its syllable', () => {
    expect(offerOf('女马', '妈')?.parts).toEqual(['女', '马']);
    expect(offerOf('河海青', '清')?.parts).toEqual(['氵', '青']);
    expect(offerOf('河青', '清')).toMatchObject({ parts: [], sound: { glyph: '青' } });
    expect([offerOf('青', '猜'), offerOf('女马妈', '妈'), offerOf('', '妈')]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('a page repeats neither its sound family nor a small part among its look-alikes', async () => {
    const freshOf = async (glyph: string) => freshLookAlikes(await linksOf(glyph)).map(({ entry }) => entry.glyph);
    expect(await freshOf('请')).not.toContain('清');
    expect(await freshOf('后')).not.toContain('口');
    expect(await freshOf('本')).toContain('木');
  });

  test('the look-alikes that they study come first', async () => {
    const { lookAlikes } = await linksOf('我');
    const last = lookAlikes[lookAlikes.length - 1];
    expect(nearestToLearner(lookAlikes, { studied: new Set([last.entry.subject]), level: 1 })[0]).toBe(last);
  });
});

test('马 has the early forms of 馬, and 后 has none of 後', async () => {
  expect((await oldFormsOf(pack, '马')).map(({ script }) => script)).toEqual(['oracle', 'bronze', 'seal']);
  expect(await oldFormsOf(pack, '后')).toEqual([]);
});
