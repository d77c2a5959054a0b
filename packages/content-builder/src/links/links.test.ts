import {
  allParts,
  bestFamilies,
  byCloseness,
  characterLinks,
  findByParts,
  glyphsMadeOf,
  linkCatalogue,
  neighboursOf,
  partMeaning,
  partsNamed,
  reliabilityOf,
  radicalIndex,
  type Layout,
  type LinkedGlyph,
} from '@mandarin/content/links';
import type { Script } from '@mandarin/content/text';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { answerCharacter } from '../query/character';
import { readWrittenPairs } from './look-alikes/written-sets';

const pack = await openBuiltPack();
const catalogue = await linkCatalogue(pack);
const glyphsOf = (entries: readonly LinkedGlyph[]) => entries.map(({ glyph }) => glyph);
const including = (glyphs: string) => expect.arrayContaining([...glyphs]);

async function linksOf(glyph: string, script: Script = 'simplified') {
  const links = await characterLinks(pack, glyph, script);
  if (!links) throw new Error(`${glyph} has no links`);
  return links;
}

describe('radicals', () => {
  test.each([
    ['清', '氵', '水', 'water'],
    ['情', '忄', '心', 'heart'],
    ['请', '讠', '言', 'speech'],
    ['請', '言', '言', 'speech'],
    ['院', '阝', '阜', 'mound'],
    ['都', '阝', '邑', 'town'],
    ['肚', '月', '肉', 'flesh'],
    ['期', '月', '月', 'moon'],
    ['玩', '王', '玉', 'jade'],
    ['热', '灬', '火', 'fire'],
    ['學', '子', '子', 'child'],
    ['山', '山', '山', 'mountain'],
    ['蒸', '艹', '艸', 'grass'],
    ['离', '禸', '禸', 'track'],
    ['才', '扌', '手', 'hand'],
  ])('%s has %s, which is %s', async (glyph, form, fullForm, name) => {
    expect((await linksOf(glyph)).radical).toMatchObject({
      form: { glyph: form },
      radical: { glyph: fullForm, name: expect.stringContaining(name) },
    });
  });

  test('a glyph without strokes still has one', async () => {
    expect(await linksOf('㳇')).toMatchObject({ entry: null, radical: { form: { glyph: '氵' } } });
  });

  test('the index files each form under its own stroke count, and only the forms of the script', () => {
    const formsUnder = (script: Script, count: number) =>
      radicalIndex(catalogue, script)
        .find(({ value }) => value === count)
        ?.items.map(({ form }) => form.glyph);
    expect(formsUnder('simplified', 3)).toContain('氵');
    expect(formsUnder('simplified', 4)).toContain('水');
    expect(formsUnder('simplified', 2)).toContain('讠');
    expect(formsUnder('traditional', 2)).not.toContain('讠');
  });
});

describe('sound parts', () => {
  test.each([
    ['as told', '请青 妈马 媽馬 想相 问门 房方 院完 静青'],
    ['found from the parts and sound classes', '骂马 腐府 旗其 裁𢦏 揍奏 螺累'],
    ['made by simplification', '远元 遠袁 认人 認忍'],
    ['kept by a short form', '经巠 轻巠 岛鸟 浆将'],
    ['told wrongly', '仍乃 扩广 抓爪 沉冘'],
    ['new in simplified, and still a hint', '进井 宾兵 价介 烟因 铁失'],
    ['replaced by one shape throughout', '独蜀 触蜀 恋䜌'],
    ['the same word as the simplified form', '鬆松 製制 迴回'],
    ['corrected in our table', '否不 记己 記己 责朿 勒力 墅野 赛塞 辨辡 船㕣 誤吳'],
  ])('%s', async (_kind, pairs) => {
    const found = await Promise.all(
      pairs.split(' ').map(async ([glyph]) => glyph + (await linksOf(glyph)).entry?.sounds[0]),
    );
    expect(found.join(' ')).toBe(pairs);
  });

  test.each([
    ['made of meanings, or of shorthand', '好休林山明男看家尘泪鸡汉'],
    ['told as a picture or a meaning, and only rhyming', '原若厌'],
    ['filed with a part by mere shape', '陈陳质另频析宰灶肆'],
    ['given a part by simplification that sounds unlike them', '环怀际叶显陆协'],
    ['whose simplified form is a mere piece of them', '開電習眾'],
    ['corrected in our table', '床法着爱术尿'],
  ])('glyphs %s have none', (_kind, glyphs) => {
    expect([...glyphs].filter((glyph) => catalogue.byGlyph.get(glyph)?.sounds.length !== 0)).toEqual([]);
  });

  test('a part is a form of a radical only where it is there for that radical', async () => {
    for (const glyph of '每买关要魚') {
      expect((await linksOf(glyph)).parts.filter((part) => part.standsFor && part.role === 'shape')).toEqual([]);
    }
  });

  test('each script tells its own truth of 鸡 and 雞', async () => {
    expect((await linksOf('鸡')).divergentForm).toMatchObject({ glyph: '雞', sounds: ['奚'] });
    expect((await linksOf('雞')).divergentForm).toMatchObject({ glyph: '鸡', sounds: [] });
    expect((await linksOf('请')).divergentForm).toBeNull();
  });

  test('a family is grouped by closeness, and its members are of one script', async () => {
    const [family] = (await linksOf('清', 'traditional')).families;
    const groups = Object.fromEntries(
      byCloseness(family.readings, family.members).map((group) => [group.closeness, glyphsOf(group.members)]),
    );
    expect(groups).toEqual({ same: including('請清情晴'), shift: including('睛精靜'), drifted: including('猜') });
    expect(glyphsOf(family.members)).not.toContain('请');
    expect(reliabilityOf(family).grade).toBe('fair');
  });

  test('a head shows the family that it gives its sound to', async () => {
    expect(glyphsOf((await linksOf('青')).families[0].members)).toEqual(including('请清'));
  });

  test('the best families hold only what is within the level and not yet learned', () => {
    const [best, ...others] = bestFamilies(catalogue, 'simplified', 4, new Set());
    expect(best.unlocks.length).toBeGreaterThanOrEqual(Math.max(...others.map(({ unlocks }) => unlocks.length)));
    expect(best.unlocks.every(({ level }) => level !== null && level <= 4)).toBe(true);
    const afterLearning = bestFamilies(catalogue, 'simplified', 4, new Set(best.unlocks.map(({ id }) => id)));
    expect(afterLearning.map(({ family }) => family.head)).not.toContain(best.family.head);
  });
});

describe('parts', () => {
  test.each<[string, Layout, string]>([
    ['请', 'left-right', '讠青'],
    ['想', 'top-bottom', '相心'],
    ['园', 'enclosed', '囗元'],
    ['远', 'half-enclosed', '元辶'],
    ['裹', 'half-enclosed', '衣果'],
    ['森', 'triangle', '木木木'],
    ['山', 'single', ''],
    ['馬', 'single', ''],
    ['金', 'single', ''],
    ['藍', 'top-bottom', '艹監'],
    ['蕩', 'top-bottom', '艹湯'],
    ['宿', 'top-bottom', '宀亻百'],
    ['衍', 'left-right', '行氵'],
  ])('%s is %s of "%s"', async (glyph, layout, names) => {
    const { entry, parts } = await linksOf(glyph);
    expect([entry?.layout, parts.map((part) => part.glyph).join('')]).toEqual([layout, names]);
  });

  test('an enclosure has the stroke that closes it', async () => {
    expect((await linksOf('园')).parts.map(({ strokes }) => strokes)).toEqual([
      [0, 1, 6],
      [2, 3, 4, 5],
    ]);
  });

  test('no part of 赢 is dropped', async () => {
    const simplest = allParts((await linksOf('赢')).parts).filter(({ parts }) => !parts.length);
    expect(simplest.map(({ glyph }) => glyph).sort()).toEqual([...'亡口月贝凡'].sort());
  });

  test('a part has the meaning that it brings', () => {
    expect(partMeaning(catalogue, { glyph: '月', standsFor: '肉' })).toBe('flesh');
    expect(partMeaning(catalogue, { glyph: '月', standsFor: null })).toBe('moon');
  });

  test('containers are filed by position', async () => {
    const byPosition = Object.fromEntries(
      (await linksOf('口')).appearsIn.map(({ position, members }) => [position, glyphsOf(members)]),
    );
    expect(byPosition).toMatchObject({
      left: including('吃'),
      right: including('和'),
      bottom: including('告'),
      inside: including('问'),
      nested: including('语'),
    });
  });
});

describe('find by parts', () => {
  const find = (parts: string, layout: Layout | null = null, script: Script = 'simplified') =>
    findByParts(catalogue, script, { parts: [...parts], layout });

  test.each([
    ['氵青', '清'],
    ['青氵', '清'],
    ['木木', '林'],
    ['木木木', '森'],
    ['令页', '领'],
  ])('%s gives %s first', (parts, glyph) => {
    expect(find(parts).matches[0].glyph).toBe(glyph);
  });

  test.each([
    ['水青', '清'],
    ['女子', '好'],
    ['木木木', '森'],
  ])('%s, typed, makes %s', async (parts, glyph) => {
    expect((await glyphsMadeOf(pack, [...parts]))[0]).toBe(glyph);
  });

  test('a layout and the script narrow the matches', () => {
    expect(glyphsOf(find('口木', 'enclosed').matches)).not.toContain('呆');
    expect(glyphsOf(find('口木', 'top-bottom').matches)).toEqual(including('呆杏'));
    expect(find('讠', null, 'traditional').matches).toEqual([]);
  });

  test('every part and layout on offer leaves a match', () => {
    const { furtherParts, layouts } = find('青');
    expect(glyphsOf(furtherParts)).toEqual(including('氵讠'));
    expect(glyphsOf(furtherParts)).not.toContain('马');
    expect(furtherParts.filter(({ glyph }) => !find(`青${glyph}`).matches.length)).toEqual([]);
    expect(layouts.filter((layout) => !find('青', layout).matches.length)).toEqual([]);
  });

  test.each([
    ['Water', '氵'],
    ['qīng', '青'],
    ['qing1', '青'],
    ['ㄑㄧㄥ', '青'],
    ['水', '氵'],
    ['请', '青'],
  ])('typing %s offers %s', (text, part) => {
    expect(glyphsOf(partsNamed(catalogue, find('').furtherParts, text))).toContain(part);
  });

  test.each(['(*', "'; --", '🙂'])('typing %s offers nothing', (text) => {
    expect(partsNamed(catalogue, find('').furtherParts, text)).toEqual([]);
  });
});

describe('look-alikes', () => {
  const lookAlike = async (glyph: string, other: string) =>
    (await linksOf(glyph)).lookAlikes.find(({ entry }) => entry.glyph === other);

  test.each(['己已', '未末', '土士', '人入', '鸟乌', '烏鳥', '请清', '拔拨', '班斑', '赢嬴', '白自', '右石'])(
    '%s list each other',
    async ([one, other]) => {
      expect([await lookAlike(one, other), await lookAlike(other, one)]).not.toContain(undefined);
    },
  );

  test('every written pair is listed on both sides, in each script that writes both', async () => {
    const missed: string[] = [];
    for (const [one, other] of readWrittenPairs().flatMap((pair) => [pair, pair.toReversed()])) {
      const [own = [], others = []] = [one, other].map((glyph) => catalogue.byGlyph.get(glyph)?.scripts);
      const scripts = own.filter((script) => others.includes(script));
      const lists = await Promise.all(scripts.map(async (script) => (await linksOf(one, script)).lookAlikes));
      const isListed = lists.length && lists.every((list) => list.some(({ entry }) => entry.glyph === other));
      if (!isListed) missed.push(one + other);
    }
    expect(missed).toEqual([]);
  });

  test.each(['开卉', '六云', '后石'])('%s are found to be one stroke apart', async ([one, other]) => {
    expect(await lookAlike(one, other)).toBeDefined();
  });

  test.each(['前输', '电淹', '两瞒'])('%s share only a buried part, and are not listed', async ([one, other]) => {
    expect(await lookAlike(one, other)).toBeUndefined();
  });

  test.each([
    ['请', '清', [0, 1], [0, 1, 2]],
    ['休', '体', [], [6]],
    ['大', '太', [], [3]],
  ])('%s and %s differ in strokes %j and %j', async (glyph, other, ownStrokes, otherStrokes) => {
    expect((await lookAlike(glyph, other))?.contrast.sides.map(({ strokes }) => strokes)).toEqual([
      ownStrokes,
      otherStrokes,
    ]);
  });

  test('glyphs that share only a commonplace radical leave room for the sound family', async () => {
    expect((await lookAlike('請', '清'))?.contrast.sides[1].part).toMatchObject({ glyph: '氵' });
  });

  test('a glyph that looks like no other gets no strangers', async () => {
    expect((await linksOf('鼎')).lookAlikes).toEqual([]);
  });
});

test('the map has neighbours of each kind, none twice', async () => {
  const neighbours = Object.values(neighboursOf(await linksOf('清'), 5));
  expect(neighbours.every(({ length }) => length > 0 && length <= 5)).toBe(true);
  expect(new Set(neighbours.flat()).size).toBe(neighbours.flat().length);
});

describe('the query tool', () => {
  test('answers in the script of the glyph', async () => {
    expect(await answerCharacter(pack, '請')).toMatchObject({
      radical: '言',
      sound: '青',
      series: including('清靜'),
      similar: including('清'),
      meaning: expect.stringContaining('please'),
    });
  });

  test('has empty answers for a sign that is no character, and refuses anything but one sign', async () => {
    expect(await answerCharacter(pack, 'a')).toEqual({
      radical: null,
      sound: null,
      series: [],
      similar: [],
      meaning: null,
      origin: null,
    });
    await expect(answerCharacter(pack, '你好')).rejects.toThrow('Give one character');
    await expect(answerCharacter(pack, 5)).rejects.toThrow();
  });
});
