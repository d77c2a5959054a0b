import { readFileSync } from 'node:fs';
import type { Entry } from '@mandarin/content/dictionary';
import { hanGlyphs } from '@mandarin/content/text';
import { groupBy, uniqueBy } from '../collections';
import { packageFile } from '../package-files';
import { isSingleGlyph, type Draft } from './draft';
import type { JiebaWord } from './jieba';

/**
 * HSK 2.0 lists 学习 and 米饭 but not 学 or 饭. A character of an easy word that is this common on its own (in uses per
 * billion words) is taken for a word of the next level. The 2025 syllabus lists about seven in ten of those.
 */
const IMPLIED = { leastFrequency: 50_000, hardestLevel: 2 };
/** The lists give no readings. One with this share of the commonest reading's uses follows it by a level: 长, 还. */
const SECOND_READING_SHARE = 0.04;
/** jieba's tags for a noun, verb, adjective, adverb or time that is only part of words. */
const BOUND_TAG = /^[nvadt]g$/;

/** The reading that the lists mean, where the estimate prefers another: 告诉 has a legal sense with a full tone. */
const MEANT_READINGS = new Set(
  `告诉gao4su5 地方di4fang5 多少duo1shao5 故事gu4shi5 大夫dai4fu5 妻子qi1zi5 生意sheng1yi5 本事ben3shi5 起来qi3lai5
   媳妇xi2fu5 裁缝cai2feng5 公道gong1dao5 人家ren2jia5 分量fen4liang4 口音kou3yin1 教授jiao4shou4
   切qie1 削xiao1 哄hong3 哦o4 教jiao1 脏zang1 铺pu1`.split(/\s+/),
);

const isMeant = ({ simplified, pinyin }: Entry) => MEANT_READINGS.has(simplified + pinyin.replaceAll(' ', ''));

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
  for (const { simplified, level } of uniqueBy(
    [...listed, ...impliedWords(listed, jieba)],
    (word) => word.simplified,
  )) {
    const entries = (bySpelling.get(simplified) ?? [])
      .map(({ entry }) => entry)
      .sort((a, b) => Number(isMeant(b)) - Number(isMeant(a)) || b.frequency - a.frequency);
    const [main, ...others] = uniqueBy(entries, ({ pinyin }) => pinyin.toLowerCase());
    if (!main) continue;
    main.hskLevel = level;
    for (const other of isSingleGlyph(main) ? others : []) {
      if (other.frequency >= SECOND_READING_SHARE * main.frequency) other.hskLevel = level + 1;
    }
  }
}
