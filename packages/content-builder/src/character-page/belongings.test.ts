import { characterPage, exampleSubject, hasNotes, ownWord, scriptOfWords } from '@mandarin/content/character-page';
import { lookUpGlyphs, taughtCharacters } from '@mandarin/content/characters';
import { entriesSpelled, wordsWith } from '@mandarin/content/dictionary';
import { notesOn } from '@mandarin/content/notes';
import { textOf } from '@mandarin/content/phrases';
import { examplesOf, levelsWithExamples } from '@mandarin/content/sentences';
import type { Script } from '@mandarin/content/text';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';

const pack = await openBuiltPack();
const taught = await taughtCharacters(pack);
const known = await lookUpGlyphs(
  pack,
  taught.map(({ id }) => id),
);
const withSiblings = new Set(
  [...known.values()].flatMap(({ glyph, siblings, inTraditional }) =>
    siblings.length || inTraditional ? [glyph, ...siblings] : [],
  ),
);

/** A page, with the words and sentences that it lists as the glyph's own. */
async function open(glyph: string, chosen: Script, reading?: string) {
  const page = await characterPage(pack, glyph, chosen, reading);
  if (!page?.info) throw new Error(`${glyph} has no page`);
  const { info } = page;
  const script = scriptOfWords(info, chosen);

  async function listed(): Promise<string[]> {
    const alone = await ownWord(pack, glyph, script, info.readings[0].pinyin);
    const texts = (await wordsWith(pack, glyph, script, 20, reading)).concat(alone ?? []).map((word) => word[script]);
    const subject = exampleSubject(info, script);
    for (const [pinyin, levels] of await levelsWithExamples(pack, subject)) {
      const examples = await examplesOf(pack, { ...subject, pinyin }, levels, 5);
      texts.push(...examples.map(({ tokens }) => textOf(tokens, script)));
    }
    const notes = hasNotes(page) ? await notesOn(pack, info.id, script) : [];
    const vocabulary = notes.find(({ kind }) => kind === 'vocabulary')?.markdown ?? '';
    const links = vocabulary
      .replace(/### (Which form when|Measure words)[^#]*/g, '')
      .matchAll(/\[(\p{Script=Han}+)\]\(/gu);
    return [...texts, ...[...links].map(([, word]) => word)];
  }
  return { ...page, info, script, listed };
}

describe.each(['simplified', 'traditional'] as const)('in %s', (script) => {
  test('a glyph with sibling forms lists only words and examples that hold it', async () => {
    const strays: string[] = [];
    let count = 0;
    for (const glyph of withSiblings) {
      const texts = await (await open(glyph, script)).listed();
      count += texts.length;
      strays.push(...texts.filter((text) => !text.includes(glyph)).map((text) => `${glyph}: ${text}`));
    }
    expect(strays).toEqual([]);
    expect(count).toBeGreaterThan(10 * withSiblings.size);
  });

  test.skipIf(pack.manifest.levelsEstimated)(
    'a form that no level teaches is never easier than its own words',
    async () => {
      const tiles = new Set(
        taught.flatMap((one) => [`simplified ${one.simplified}`, `traditional ${one.traditional}`]),
      );
      const tooEasy: string[] = [];
      for (const glyph of withSiblings) {
        const { level, script: own } = await open(glyph, script);
        if (level === null || tiles.has(`${own} ${glyph}`)) continue;
        const words = [...(await wordsWith(pack, glyph, own, 200)), ...(await entriesSpelled(pack, glyph))];
        if (!words.some((word) => word[own].includes(glyph) && (word.hskLevel ?? Infinity) <= level))
          tooEasy.push(glyph);
      }
      expect(tooEasy).toEqual([]);
    },
  );

  test('every tile of a level opens its own character, reading and level', async () => {
    for (const { id, pinyin, level, [script]: glyph } of taught) {
      const page = await open(glyph, script, script === 'traditional' ? pinyin : undefined);
      expect([page.subject, page.info.readings[0].pinyin, page.level, hasNotes(page)]).toEqual([
        id,
        pinyin,
        level,
        true,
      ]);
    }
  });
});

test.each<[string, Script, string]>([
  ['后', 'traditional', '皇后'],
  ['干', 'traditional', '干涉'],
  ['面', 'traditional', '外面'],
  ['几', 'traditional', '茶几'],
  ['发', 'traditional', '头发'],
  ['著', 'simplified', '著名'],
  ['髮', 'simplified', '頭髮'],
  ['乾', 'simplified', '乾坤'],
])('%s in %s lists %s', async (glyph, script, word) => {
  expect(await (await open(glyph, script)).listed()).toContain(word);
});

test.skipIf(pack.manifest.levelsEstimated)(
  '乾 in simplified lists 乾淨, where the corpora show that it mostly writes 干',
  async () => {
    expect(await (await open('乾', 'simplified')).listed()).toContain('乾淨');
  },
);

test('a simplified glyph is not also read as its traditional sibling is', async () => {
  expect((await open('了', 'simplified')).links?.entry?.readings).toEqual(['le5', 'liao3']);
  expect((await open('著', 'simplified')).links?.entry?.readings).toEqual(['zhu4']);
});
