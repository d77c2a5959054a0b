import { readFileSync } from 'node:fs';
import type { Entry } from '@mandarin/content/dictionary';
import { hanGlyphs } from '@mandarin/content/text';
import { groupBy, uniqueBy } from '../collections';
import { packageFile } from '../package-files';
import type { Draft } from '../entries/draft';
import type { JiebaWord } from '../entries/jieba';

/**
 * HSK 2.0 lists 学习 and 米饭 but not 学 or 饭. A character of an easy word that is this common on its own (in uses per
 * billion words) is taken for a word of the next level. The 2025 syllabus lists about seven in ten of those.
 */
const IMPLIED = { leastFrequency: 50_000, hardestLevel: 2 };
/** jieba's tags for a noun, verb, adjective, adverb or time that is only part of words. */
const BOUND_TAG = /^[nvadt]g$/;

/** The reading that the lists mean, where the estimate prefers another: 告诉 has a legal sense with a full tone. */
const MEANT_READINGS = new Set(
  `告诉gao4su5 地方di4fang5 多少duo1shao5 故事gu4shi5 大夫dai4fu5 妻子qi1zi5 生意sheng1yi5 本事ben3shi5 起来qi3lai5
   媳妇xi2fu5 裁缝cai2feng5 公道gong1dao5 人家ren2jia5 分量fen4liang4 口音kou3yin1 教授jiao4shou4
   切qie1 削xiao1 哄hong3 哦o4 教jiao1 脏zang1 铺pu1`.split(/\s+/),
);

/**
 * The lists give no readings. These stand alone as words, and follow their character's commonest reading by a level.
 * Counts can't tell them from those that live only in longer words (都 dū, 喝 hè), which a level would make look common.
 */
const SECOND_READINGS = new Set(
  `了liao3 着zhao2 还huan2 为wei2 得de2 得dei3 过guo5 地de5 只zhi1 长chang2 当dang4 种zhong4 行hang2 儿er2 啊a1 呀ya1
   重chong2 干gan4 倒dao3 觉jiao4 转zhuan4 数shu3 空kong4 背bei1 冲chong4 假jia4 卷juan4 划hua2 吐tu4 盛cheng2 挨ai2
   晕yun4 晃huang3 哇wa1 边bian5 哪na5`.split(/\s+/),
);

/** Everyday words that the lists leave out, since they have their parts or a longer word: 打电话, 垃圾桶. By level. */
const LEFT_OUT = {
  1: '你好 你们 他们 她们 这个 那个 哪个 这里 那里 哪里 这儿 那儿 这些 那些 电话 中文 吃饭 今年 明年 晚饭 午饭 早饭',
  2: '它们 这么 那么 这样 那样 火车 汽车 有意思 英语 回家 回来 上课 下课 下班',
  4: '垃圾',
};

const readingKey = ({ simplified, pinyin }: Entry) => simplified + pinyin.replaceAll(' ', '');
const isMeant = (entry: Entry) => MEANT_READINGS.has(readingKey(entry));

interface LevelledWord {
  simplified: string;
  level: number;
}

/** The easiest first. */
function olderWords(): LevelledWord[] {
  // The module exports only a function that guesses a level for any text, so the lists are read from its source.
  const source = readFileSync(packageFile('chinese-lexicon', 'statistics/hsk.js'), 'utf8');
  return [...source.matchAll(/\["[^\]]*"\]/g)].flatMap(([list], index) =>
    [...list.matchAll(/"([^"]+)"/g)].map(([, simplified]) => ({ simplified, level: index + 1 })),
  );
}

function impliedWords(listed: readonly LevelledWord[], jieba: ReadonlyMap<string, JiebaWord>): LevelledWord[] {
  const standsAlone = (glyph: string) => {
    const word = jieba.get(glyph);
    return word && word.frequency >= IMPLIED.leastFrequency && !BOUND_TAG.test(word.tag);
  };
  return listed
    .filter(({ level }) => level <= IMPLIED.hardestLevel)
    .flatMap(({ simplified, level }) =>
      hanGlyphs(simplified)
        .filter(standsAlone)
        .map((glyph) => ({ simplified: glyph, level: level + 1 })),
    );
}

/** Gives words the six levels of HSK 2.0, which stand in when neither official list can be had. */
export function assignOlderLevels(drafts: readonly Draft[], jieba: ReadonlyMap<string, JiebaWord>): void {
  const bySpelling = groupBy(drafts, ({ entry }) => entry.simplified);
  const listed = olderWords();
  const leftOut = Object.entries(LEFT_OUT).flatMap(([level, words]) =>
    words.split(' ').map((simplified) => ({ simplified, level: Number(level) })),
  );
  for (const { simplified, level } of uniqueBy(
    [...listed, ...leftOut, ...impliedWords(listed, jieba)],
    (word) => word.simplified,
  )) {
    const entries = (bySpelling.get(simplified) ?? [])
      .map(({ entry }) => entry)
      .sort((a, b) => Number(isMeant(b)) - Number(isMeant(a)) || b.frequency - a.frequency);
    const [main, ...others] = uniqueBy(entries, ({ pinyin }) => pinyin.toLowerCase());
    if (!main) continue;
    main.hskLevel = level;
    for (const other of others) if (SECOND_READINGS.has(readingKey(other))) other.hskLevel = level + 1;
  }
}
