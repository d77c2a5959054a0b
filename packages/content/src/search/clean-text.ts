const FIRST_RADICAL_FORM = 0x2e80;
// The ordinary character for each code point of the CJK Radicals Supplement, from Unicode's
// EquivalentUnifiedIdeograph.txt. NFKC maps only the Kangxi radicals, and PDFs use these too.
const RADICAL_FORMS = [
  ...'⺀厂乛乚乙亻冂𠘨刀刂卜㔾小小兀尣尢𡯂巳幺彑𫜹忄心扌攵⺚旡日月歺母民氵氺灬爫爫丬牛犭王𤴔目示礻𥫗糹纟罓罒㓁冗𦉫羊𦍌𦍋耂',
  ...'肀聿肉𦥑艹艹艹虎衤覀西见角𧢲讠贝𧾷车辶辶辶邑钅長镸长门𨸏阝雨青韦页风飞食𩙿飠饣𩠐马骨鬼鱼鸟卤麦黄黾斉齐歯齿竜龙龜亀龟',
];

/** Makes typed or pasted text plain: no full-width or invisible characters, radical look-alikes or runs of space. */
export const cleanText = (text: string): string =>
  text
    .replaceAll('´', "'")
    .normalize('NFKC')
    .replace(/[\u2e80-\u2ef3]/g, (radical) => RADICAL_FORMS[radical.charCodeAt(0) - FIRST_RADICAL_FORM])
    .replace(/[\p{Cf}\ufe00-\ufe0f\u{e0100}-\u{e01ef}]/gu, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
