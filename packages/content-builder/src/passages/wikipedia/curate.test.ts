import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readArticles, type Article } from '../../corpora/wikipedia-articles';
import { classify } from './classify';
import { curate, type GradedVocabulary } from './curate';
import { standsAlone } from './excerpt';
import { parseFilings } from './filings';

test.each([
  ['红狐', '红狐是一种犬科动物。', 'animals'],
  ['红狐', '《红狐》是一部2004年上映的电影。', 'arts'],
  ['王海山', '王海山，字子明，太原人。曾率军攻打敌国。', 'people'],
  ['李小江', '李小江，中国足球运动员。曾获联赛冠军。', 'people'],
  ['易语言', '易语言是一种编程语言。', 'technology'],
  ['越南语', '越南语是越南的官方语言。', 'language'],
  ['固始站', '固始站位于固始县，是一座车站。', 'transport'],
  ['民族', '民族，又称人，简称民。民族的文化和传统各不相同。', 'culture'],
  ['青蒿', '青蒿是一种植物。二年生草本。', 'nature'],
  ['偶然性', '偶然性很难说清楚。', null],
])('%s, “%s”, is filed under %s', (title, text, topic) => {
  expect(classify({ title, qualifier: '', opening: text, text })).toBe(topic);
});

test.each([
  ['山东大型企业较多。', '山东省', false, true],
  ['此外，山东的企业较多。', '山东省', false, false],
  ['这一时期的山东很富裕。', '山东省', false, false],
  ['当地大型企业较多。', '山东省', false, false],
  ['耶柔米是古代的学者。', '哲罗姆', true, false],
  ['是一部日本漫画。', '漫画', true, false],
  ['三里岛核泄漏事故发生在美国。', '三哩岛核泄漏事故', true, true],
])('“%s” under the title %s (opening: %s) stands alone: %s', (sentence, title, isOpening, expected) => {
  expect(standsAlone(sentence, title, isOpening)).toBe(expected);
});

const VOCABULARY: GradedVocabulary = {
  simplify: (text) => text.replaceAll('貓', '猫'),
  levelOf: () => 4,
  frequencyOf: (word) => (word === '家猫' ? 5000 : null),
  filings: parseFilings(['# Exceptions', '', 'food: 果子猫', 'left-out: 灵猫 | 夜猫'], 'topics.txt'),
};
const BODY =
  '它们栖息在温暖的森林里，白天休息，到了晚上才出来觅食。每年春天是繁殖的季节，幼小的孩子要跟着母亲生活大半年才会离开。';

function article(name: string, rest = BODY): Article {
  const text = `${name.replace(/ .*/, '')}（学名：）是一种小型动物。${rest}`;
  return { name, paragraphs: [{ number: 1, text }], runsOn: true, prominent: false };
}

test('a passage has its title without the bracket, a topic and a link to its article', () => {
  const [draft] = curate([article('云猫 (动物)')], VOCABULARY);
  expect(draft).toMatchObject({ title: '云猫', topic: 'animals' });
  expect(draft.sentences[0].chinese).toBe('云猫是一种小型动物。');
  expect(decodeURIComponent(draft.sourceUrl ?? '')).toBe('https://zh.wikipedia.org/wiki/云猫_(动物)');
});

test('well-known subjects come first, and an id does not depend on the other articles', () => {
  const drafts = curate([article('云猫'), article('家猫')], VOCABULARY);
  expect(drafts.map(({ title }) => title)).toEqual(['家猫', '云猫']);
  expect(drafts[1].id).toBe(curate([article('云猫')], VOCABULARY)[0].id);
});

test('lists, stubs, gory text and a second copy in the other script are left out', () => {
  const articles = [
    article('云猫'),
    article('云貓'),
    article('猫科列表'),
    article('山猫', '它们很小。'),
    article('野猫', `${BODY}猎人常常将它们肢解。`),
  ];
  expect(curate(articles, VOCABULARY).map(({ title }) => title)).toEqual(['云猫']);
});

test('the list of exceptions overrules the classifier, and is refused when it is malformed', () => {
  expect(curate([article('果子貓'), article('夜猫')], VOCABULARY)).toMatchObject([{ title: '果子貓', topic: 'food' }]);
  expect(() => parseFilings(['pets: 猫'], 'topics.txt')).toThrow('topics.txt:1: expected one of these');
  expect(() => parseFilings(['food: 猫', 'arts: 狗 | 猫'], 'topics.txt')).toThrow('topics.txt:2: 猫 is listed twice');
});

test('a malformed corpus is refused with its file and line', () => {
  const folder = mkdtempSync(join(tmpdir(), 'wikipedia-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'wiki_00'), '{"id":"1","title":"猫","text":"猫"}\n{"id":"2"}');
  expect(() => readArticles((corpus) => (corpus === 'wikipedia-extract-3' ? folder : null))).toThrow('wiki_00:2');
  expect(readArticles(() => null)).toEqual([]);
});
