import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sentenceFault, soundOpening, splitSentences, tidyParagraph } from './clean';

test.each([
  ['达曼（）位于东部。', '达曼位于东部。'],
  ['沼鹿（学名：），又名泽鹿。', '沼鹿，又名泽鹿。'],
  ['协会（，缩写为 ）是机构。', '协会是机构。'],
  ['异鹩（"Xenicus (Traversia) lyalli"）是雀。', '异鹩是雀。'],
  ['贞元二年(786年)，太原（今山西太原）人。', '贞元二年（786年），太原（今山西太原）人。'],
  ['杨朝祥，（），政治人物。', '杨朝祥，政治人物。'],
  ['约30平方公-{里}-，用-{zh-cn:软件;zh-tw:軟體}-。', '约30平方公里，用软件。'],
  ['有 1,200 人, 又称"港区"。', '有1,200人，又称“港区”。'],
  ['随著他的著作出版，效果显著。', '随着他的著作出版，效果显著。'],
  ['海伦‧凯勒生于１８８０年。', '海伦·凯勒生于1880年。'],
])('%s is tidied to %s', (raw, tidy) => {
  expect(tidyParagraph(raw)).toBe(tidy);
});

test.each([
  ['全岛的面积约为。', 'openEnd'],
  ['球隊把他外借至。', 'openEnd'],
  ['公路经过山谷，全长。', 'openEnd'],
  ['她是模特兒，身高，成為最高的冠軍。', 'openEnd'],
  ['他的足球生涯是在开始，后来去了意大利。', 'openStart'],
  ['车站是东北本线上与的界线。', 'openStart'],
  ['“经济学”一词源于古希腊的。', 'lostNoun'],
  ['，是一个功能强大的排版软件。', 'emptyMarks'],
  ['日语叫做「」，很常见。', 'emptyMarks'],
  ['氧化铁，化学式FeO，是铁锈的主要成分。', 'formula'],
  ['诸葛亮南<nowiki>征</nowiki>，讨伐当地的首领雍闿。', 'foreign'],
  ['如下图所示，两者来自同一个祖先。', 'pointsAway'],
  ['分布于东非、南非、红海、香港、日本、韩国、越南、印尼、泰国、澳洲。', 'list'],
  ['冬季的平均气温约为左右。', 'openStart'],
  ['万民福音部是罗马教廷的之一。', 'closedGap'],
  ['荷马史诗及以较晚一些的有较多有关作者的资讯。', 'closedGap'],
  ['现代生物学认为生命是从演化而来。', 'closedGap'],
  ['生物都是由以和水为基础的细胞构成。', 'closedGap'],
  ['它的来由是意大利诗人和电影先驱者，他在1911年发表了文章。', 'lostName'],
  ['它们覆盖者六角形鳞片。', 'slip'],
  ['她完成了完成了这个过渡。', 'stutter'],
])('%s is refused: %s', (sentence, fault) => {
  expect(sentenceFault(sentence)).toBe(fault);
});

test.each([
  '这是一种常见的行为，很多人都参与。',
  '环境污染有自然的，也有人为的因素。',
  '令人惊讶的是，这种动物至今仍然存在。',
  '這座橋是1957年建成的。',
  '他在2005年正式签约。',
  '全国有1,200.5万人，约占3%。',
])('%s is sound', (sentence) => {
  expect(sentenceFault(sentence)).toBeNull();
});

test('a sentence ends outside quotes, and an unfinished one is dropped', () => {
  expect(splitSentences('他说：“好。走吧！”大家走了。后来')).toEqual(['他说：“好。走吧！”', '大家走了。']);
});

test('a passage ends at the first faulty or repeated sentence, and a hole spoils the whole paragraph', () => {
  expect(soundOpening('这是小岛。如下图所示。岛上有鸟。')).toEqual(['这是小岛。']);
  expect(soundOpening('这是小岛。岛上有鸟。面积约为。')).toEqual([]);
  expect(soundOpening('这是小岛。岛上有鸟。这是小岛。那里很美。')).toEqual(['这是小岛。', '岛上有鸟。']);
});

test('whatever goes in, what comes out is whole sentences without empty or unmatched brackets', () => {
  const piece = fc.constantFrom('这是小岛', '岛上有鸟', ...'（）()。，「」 a1', '学名：');
  fc.assert(
    fc.property(fc.array(piece, { size: 'medium' }), (pieces) => {
      for (const sentence of soundOpening(pieces.join(''))) {
        expect(sentence).toMatch(/。」?$/);
        expect(sentence).not.toMatch(/（）|「」|[()]/);
        expect(sentence.split('（').length).toBe(sentence.split('）').length);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
