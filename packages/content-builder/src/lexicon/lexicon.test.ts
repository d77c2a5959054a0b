import { inScript, lookUpGlyph, lookUpGlyphs, taughtCharacters } from '@mandarin/content/characters';
import { entriesSpelled } from '@mandarin/content/dictionary';
import { expect, test } from 'vitest';
import { groupBy } from '../collections';
import { openBuiltPack } from '../open-pack';
import { estimatedLevels, teachingOrder } from './levels';

const pack = await openBuiltPack();
const characters = await taughtCharacters(pack);

async function glyph(text: string) {
  const info = await lookUpGlyph(pack, text);
  if (!info) throw new Error(`${text} is unknown`);
  return info;
}

test('3,145 characters are taught, level by level', () => {
  const sizes = [...groupBy(characters, ({ level }) => level)].map(([level, own]) => [level, own.length]);
  expect(sizes).toEqual([246, 125, 284, 441, 431, 413, 402, 402, 401].map((size, at) => [at + 1, size]));
});

test('no glyph is taught that only garbled text made look common', () => {
  expect(characters.filter(({ id }) => '涓锛浜銆殑鐨杩浠鍏'.includes(id))).toEqual([]);
});

test.each([
  ['胎', /fetus; tire/],
  ['盟', /^alliance/],
  ['钞', /^banknote/],
  ['枉', /^to wrong/],
])('the advanced %s means what it means in today’s words', async (text, meaning) => {
  expect((await glyph(text)).meaning).toMatch(meaning);
});

test('each has a reading, a short meaning without Chinese, and a traditional form that leads back to it', async () => {
  const forms = await lookUpGlyphs(
    pack,
    characters.map(({ traditional }) => traditional),
  );
  const faulty = characters.filter(({ id, traditional, pinyin, meaning }) => {
    const info = forms.get(traditional);
    const leadsBack = info && [info.id, inScript(info, 'traditional').id].includes(id);
    return !leadsBack || !/^[a-zü]+[1-5]$/.test(pinyin) || !/^\P{Script=Han}{1,50}$/u.test(meaning);
  });
  expect(faulty).toEqual([]);
});

test.each([
  ['学', '學', 'xue2'],
  ['发', '發', 'fa1'],
  ['面', '面', 'mian4'],
  ['后', '後', 'hou4'],
  ['里', '裡', 'li3'],
  ['长', '長', 'chang2'],
  ['都', '都', 'dou1'],
  ['湿', '濕', 'shi1'],
  ['污', '污', 'wu1'],
  ['哗', '嘩', 'hua1'],
  ['铲', '鏟', 'chan3'],
])('%s is usually %s and %s', async (simplified, traditional, pinyin) => {
  const info = await glyph(simplified);
  expect([info.traditional, info.readings[0].pinyin]).toEqual([traditional, pinyin]);
});

test('a traditional form has its own readings and meanings, and knows its siblings', async () => {
  expect(await glyph('髮')).toMatchObject({
    id: '发',
    meaning: 'hair',
    siblings: ['发', '發'],
    readings: [{ pinyin: 'fa4' }],
  });
  expect((await glyph('麵')).meaning).toMatch(/noodles/);
});

test('a glyph of both scripts means what the script means by it', async () => {
  const [face, empress, particle] = await Promise.all(['面', '后', '著'].map(glyph));
  expect(face.readings[0].meanings).toContain('noodles');
  expect(inScript(face, 'traditional').readings[0].meanings).not.toContain('noodles');
  expect(inScript(empress, 'traditional').meaning).toMatch(/empress|queen/);
  expect([particle.id, inScript(particle, 'traditional').id]).toEqual(['著', '着']);
});

test('what is not one known glyph is left out', async () => {
  expect([...(await lookUpGlyphs(pack, ['', 'a', '你好', '\ud800', "'", '好'])).keys()]).toEqual(['好']);
});

test('a level belongs to a reading, and surnames come last', async () => {
  const [good, fond] = await entriesSpelled(pack, '好');
  expect([good.pinyin, good.hskLevel, fond.pinyin]).toEqual(['hao3', 1, 'hao4']);
  expect(fond.hskLevel).not.toBe(1);
  expect((await entriesSpelled(pack, '白')).map(({ pinyin }) => pinyin)).toEqual(['bai2', 'Bai2']);
});

test.each([
  ['都', 'du1'],
  ['喝', 'he4'],
  ['吗', 'ma2'],
  ['呢', 'ni2'],
])('%s as %s lives in longer words, and is no beginner’s word', async (text, reading) => {
  const { hskLevel } = (await entriesSpelled(pack, text)).find(({ pinyin }) => pinyin === reading)!;
  expect(hskLevel ?? Infinity).toBeGreaterThan(4);
});

test('the commonest unlisted characters fill the advanced band, which is split by frequency', () => {
  const glyphs = Array.from({ length: 4000 }, (_, at) => String.fromCodePoint(0x4e00 + at));
  const listed = new Map([...estimatedLevels(glyphs.slice(1))].slice(0, 3000));
  const levels = teachingOrder(listed, glyphs);
  expect([levels.size, ...[0, 1, 3144, 3145].map((at) => levels.get(glyphs[at]))]).toEqual([3145, 7, 1, 9, undefined]);
});
