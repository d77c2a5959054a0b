import {
  knownShares,
  listPassages,
  openWordList,
  lookUpCharacter,
  readPassage,
  TIERS,
  tierPart,
  type Passage,
} from '@mandarin/content/passages';
import { hanGlyphs, type Script } from '@mandarin/content/text';
import { expect, test } from 'vitest';
import { readGaps } from '../corpora/gaps';
import { openBuiltPack } from '../open-pack';
import { PASSAGE_LENGTH } from './draft';
import { gradeFault } from '../library/grading';

const pack = await openBuiltPack();
const byTier = await Promise.all(TIERS.map((tier) => listPassages(pack, tier)));
const passages = (await Promise.all(byTier.flat().map(({ id }) => readPassage(pack, id)))) as Passage[];
const fromWikipedia = passages.filter(({ sourceUrl }) => sourceUrl !== null);
const hasEveryCorpus = ['CMRC', 'DRCD'].every((name) =>
  pack.manifest.credits.some(({ credit }) => credit.includes(name)),
);

const textIn = (script: Script, { tokens }: Passage) => tokens.map((token) => token[script]).join('');
const idsWhere = (isWrong: (passage: Passage) => boolean) => passages.filter(isWrong).map(({ id }) => id);

async function lookUp(id: string, word: string, offset: number) {
  const { tokens, meanings } = (await readPassage(pack, id))!;
  return lookUpCharacter(
    tokens.find(({ simplified }) => simplified === word),
    offset,
    meanings,
  );
}

test('every pack has all five tiers and twelve topics, and bundles the first two tiers', () => {
  const counts = byTier.map(({ length }) => length);
  expect(pack.manifest.counts).toMatchObject({ passages: passages.length, passagesByTier: counts });
  [200, 200, 200, 10, 10].forEach((least, index) => expect(counts[index]).toBeGreaterThanOrEqual(least));
  expect(pack.manifest.counts.topics).toBeGreaterThanOrEqual(12);
  expect(TIERS.filter((tier) => pack.manifest.parts[tierPart(tier)].bundled)).toEqual([1, 2]);
});

test.skipIf(!hasEveryCorpus)('with the Wikipedia corpora there are 3,000 passages, and 200 in each tier', () => {
  expect(passages.length).toBeGreaterThanOrEqual(3000);
  expect(Math.min(...byTier.map(({ length }) => length))).toBeGreaterThanOrEqual(200);
  expect(fromWikipedia.every(({ sourceUrl }) => sourceUrl?.startsWith('https://zh.wikipedia.org/wiki/'))).toBe(true);
});

// Without some corpora, words are cut and levelled a little differently.
test.skipIf(readGaps().length > 0)('every passage meets the rule of its tier, and a starter its own', async () => {
  const list = await openWordList(pack);
  expect(idsWhere((passage) => gradeFault(passage, list) !== null)).toEqual([]);
  expect(passages.filter(({ isStarter }) => isStarter).length).toBeGreaterThanOrEqual(80);
  const shares = await knownShares(pack, 1, { list, startLevel: 3, learned: new Set() });
  expect(shares.get('written-1-cats')).toBeGreaterThan(85);
});

test('no passage that was once free is locked', () => {
  const wasFree = ({ id }: Passage) => /^written-[12]-|^wiki-258ed91473-1$/.test(id);
  expect(idsWhere((passage) => wasFree(passage) && passage.tier > 2)).toEqual([]);
});

test('every passage has 60 to 500 characters, as many in each script, and ends a sentence', () => {
  const isWrong = (passage: Passage) => {
    const [simplified, traditional] = [textIn('simplified', passage), textIn('traditional', passage)];
    return (
      hanGlyphs(simplified).length !== passage.characterCount ||
      passage.characterCount < PASSAGE_LENGTH.least ||
      [...simplified].length > PASSAGE_LENGTH.most ||
      [...traditional].length !== [...simplified].length ||
      !/[。！？]”?$/.test(simplified) ||
      /[「」]/.test(simplified) ||
      /[“”]/.test(traditional)
    );
  };
  expect(idsWhere(isWrong)).toEqual([]);
});

test('a model-written passage is translated from end to end, and each of its characters has a meaning', () => {
  const isWrong = ({ sourceUrl, translations, tokens, meanings }: Passage) =>
    sourceUrl === null &&
    (translations.at(-1)?.end !== tokens.length ||
      tokens.some((token) =>
        hanGlyphs(token.simplified).some((_, offset) => !lookUpCharacter(token, offset, meanings)?.character.meaning),
      ));
  expect(idsWhere(isWrong)).toEqual([]);
});

test('a character has the reading and meaning that it has in its word', async () => {
  const id = 'written-2-characters-with-many-readings';
  expect(await lookUp(id, '银行', 1)).toMatchObject({
    character: { simplified: '行', pinyin: 'hang2', meaning: expect.stringMatching(/row|line/) },
    word: { traditional: '銀行', meaning: expect.stringContaining('bank') },
  });
  expect((await lookUp(id, '自行车', 1))?.character.pinyin).toBe('xing2');
  expect((await lookUp('written-1-noodles', '面条', 0))?.character).toMatchObject({
    traditional: '麵',
    meaning: expect.stringMatching(/flour|noodles/),
  });
  expect((await lookUp('written-1-tea', '朋友', 1))?.character.meaning).toContain('friend');
  expect(await lookUp(id, '。', 0)).toBeNull();
});

const writtenWords = passages.flatMap(({ sourceUrl, tokens }) => (sourceUrl ? [] : tokens));

test('a grammatical word is explained as a reader meets it', () => {
  const meaningOf = (word: string) => writtenWords.findLast(({ simplified }) => simplified === word)?.meaning;
  expect(meaningOf('把')).toContain('object');
  expect(meaningOf('比')).toContain('than');
  expect(meaningOf('起来')).toContain('after a verb');
  expect(meaningOf('猫')).toBe('cat');
  expect(meaningOf('三百六十五')).toBe('365');
});

test('the meanings of model-written passages quote no Chinese, which would be in one script only', () => {
  expect(writtenWords.filter(({ meaning }) => hanGlyphs(meaning ?? '').length > 0)).toEqual([]);
});

test('the topic filter keeps the order of the library, and an unknown id finds nothing', async () => {
  expect(await listPassages(pack, 1, 'food')).toEqual(byTier[0].filter(({ topic }) => topic === 'food'));
  expect(await readPassage(pack, "x' OR 1=1 --")).toBeNull();
});
