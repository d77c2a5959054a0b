const HAN = /^\p{Script=Han}$/u;

export const isHan = (glyph: string): boolean => HAN.test(glyph);

/** The Chinese characters of a text, in order, with repeats. */
export const hanGlyphs = (text: string): string[] => [...text].filter(isHan);
