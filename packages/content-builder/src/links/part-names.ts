import type { PartName } from '@mandarin/content/links';

/** The sources have several code points for one shape. A learner sees one, so each is filed under one. */
const SAME_SHAPES: Readonly<Record<string, string>> = {
  '⻊': '足',
  '⺙': '攵',
  '⺁': '厂',
  '⺕': '彐',
  '⺺': '肀',
  '⺧': '牛',
  '⺶': '羊',
  '⺷': '羊',
  '⺳': '穴',
  '㇒': '丿',
  '㇓': '丿',
  '㇐': '一',
  '㇑': '丨',
  '㇔': '丶',
  '㇚': '亅',
  '㇠': '乙',
  '㇟': '乚',
  '㇖': '乛',
  // Two of cjk-decomp's numbered shapes, which have had code points all along.
  37027: '𤇾',
  65347: '𠬶',
  訁: '言',
  釒: '金',
  靑: '青',
  尙: '尚',
  爲: '為',
  𢦔: '𢦏',
  // chinese-lexicon writes this for the right of 澤.
  睾: '睪',
};

/** Shapes that a source tells apart by their origin, and the character that each comes from. */
const ORIGINS: Readonly<Record<string, PartName>> = {
  '⺼': { glyph: '月', standsFor: '肉' },
  '⻏': { glyph: '阝', standsFor: '邑' },
  龰: { glyph: '龰', standsFor: '止' },
  𤣩: { glyph: '王', standsFor: '玉' },
};

export const partName = (source: string): PartName =>
  ORIGINS[source] ?? { glyph: SAME_SHAPES[source] ?? source, standsFor: null };
