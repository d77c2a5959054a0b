const FIRST_RADICAL_FORM = 0x2e80;
// The ordinary character for each code point of the CJK Radicals Supplement, from Unicode's
// EquivalentUnifiedIdeograph.txt. NFKC maps only the Kangxi radicals, and PDFs use these too.
const RADICAL_FORMS = [
  ...'⺀厂乛乚乙亻冂𠘨刀刂卜㔾小小兀尣尢𡯂巳幺彑𫜹忄心扌攵⺚旡日月歺母民氵氺灬爫爫丬牛犭王𤴔目示礻𥫗糹纟罓罒㓁冗𦉫羊𦍌𦍋耂',
  ...'肀聿肉𦥑艹艹艹虎衤覀西见角𧢲讠贝𧾷车辶辶辶邑钅長镸长门𨸏阝雨青韦页风飞食𩙿飠饣𩠐马骨鬼鱼鸟卤麦黄黾斉齐歯齿竜龙龜亀龟',
];

/** Radicals, compatibility ideographs, and full-width digits and letters. */
const LOOK_ALIKES = /[\u2e80-\u2fd5\uf900-\ufaff\u{2f800}-\u{2fa1d}０-９Ａ-Ｚａ-ｚ]/gu;
const INVISIBLE = /[\p{Cf}\ufe00-\ufe0f\u{e0100}-\u{e01ef}]/gu;

const ordinaryForm = (glyph: string) =>
  RADICAL_FORMS[glyph.charCodeAt(0) - FIRST_RADICAL_FORM] ?? glyph.normalize('NFKC');

/** Text to read, with the ordinary character for each look-alike and nothing invisible. Its punctuation and lines stay. */
export const cleanProse = (text: string): string => text.replace(LOOK_ALIKES, ordinaryForm).replace(INVISIBLE, '');

/** The same for text to match, which also loses its full-width punctuation and its runs of space. */
export const cleanText = (text: string): string =>
  cleanProse(text.replaceAll('´', "'").normalize('NFKC'))
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
