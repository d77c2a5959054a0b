const HAN = /^\p{Script=Han}$/u;
const EACH_HAN = /\p{Script=Han}/gu;

export const isHan = (glyph: string): boolean => HAN.test(glyph);

/** The Chinese characters of a text, in order, with repeats. */
export const hanGlyphs = (text: string): string[] => text.match(EACH_HAN) ?? [];
