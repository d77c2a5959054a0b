import { hasHan, hasTones } from './headword';

const LABELS = {
  pinyin: /^(.*pin ?yin.*|pronunciation|reading|(汉语|漢語)?拼音|读音|讀音)$/,
  meaning:
    /^(english.*|meanings?|definitions?|translations?|gloss|back|意思|英文|英语|英語|释义|釋義|翻译|翻譯|解释|解釋)$/,
  word: /^((simplified|traditional|chinese|mandarin)( \w+)?|simp|trad|hanzi|characters?|(head)?words?|vocab(ulary)?|term|front|[汉漢]字|中文|[汉漢][语語]|[简簡繁][体體]字?|[生单單]?[词詞][语語汇彙]?)$/,
  group: /^(category|deck|pack|lesson|chapter|unit|topic|[课課]|[类類][别別]|分[类類])$/,
  other:
    /^(no|id|number|index|level|hsk( level)?|tags?|notes?|examples?|pos|part of speech|序[号號]|[词詞]性|例句|[级級][别別])$/,
};
const KINDS = ['pinyin', 'meaning', 'word', 'group', 'other'] as const;

export type ColumnLabel = (typeof KINDS)[number] | undefined;

export function labelOf(cell: string): ColumnLabel {
  const name = cell
    .slice(0, 40)
    .toLowerCase()
    .replace(/[_.:()"\s]+/g, ' ')
    .trim();
  // A heading may be in both languages.
  const names = [name, ...(name.match(/[a-z]+(?: [a-z]+)*|\p{Script=Han}+/gu) ?? [])].slice(0, hasHan(name) ? 3 : 1);
  return KINDS.find((kind) => names.some((part) => LABELS[kind].test(part)));
}

/** "汉字, 拼音" is a header, but "汉字, hànzì, character" and "中文, Chinese" are words. */
export function isHeader(cells: readonly string[]): boolean {
  const kinds = new Set(cells.map(labelOf).filter(Boolean));
  if (!cells.some(hasHan)) return kinds.size > 0;
  return (
    kinds.size > 1 && !cells.some(hasTones) && cells.every((cell) => !hasHan(cell) || labelOf(cell) || kinds.size > 2)
  );
}

const NUMBERED_TITLE =
  /^(?:第 ?[\d一二三四五六七八九十百]+ ?(?:[课課章]|[单單]元)|(?:lesson|unit|chapter|week|hsk|level|book) ?\d+)(?![\p{L}\d])/iu;

export interface Title {
  name: string;
  /** Words that follow it on the line. */
  rest: string;
}

/** The title that a line in plain text is or begins with: "// Book 1", "# Food", "Lesson 2", "水果：苹果、香蕉". */
export function titleIn(line: string): Title | null {
  const marked = /^(?:\/\/|#+(?!\d))\s*(.*)/.exec(line);
  if (marked) return { name: marked[1], rest: '' };
  const [, name, rest] = /^([^:：(（]{1,40})[:：]\s*(.*)/.exec(line) ?? [];
  const isList = (text: string) => /\p{Script=Han}[\s,，、]+\p{Script=Han}/u.test(text) && !/[a-z。！？]/.test(text);
  if (name && (rest === '' || isList(rest))) return { name: name.trim(), rest };
  const [numbered] = NUMBERED_TITLE.exec(line) ?? [];
  if (!numbered || hasTones(line.slice(numbered.length))) return null;
  const after = line.slice(numbered.length);
  return isList(after) ? { name: numbered, rest: after } : { name: line, rest: '' };
}
