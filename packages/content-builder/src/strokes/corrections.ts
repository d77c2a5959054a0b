/**
 * Glyphs whose strokes hanzi-writer-data lists out of order: its indexes, in the order that they are written.
 * Its radical strokes already count in the right order.
 */
export const WRITING_ORDERS: Readonly<Record<string, readonly number[]>> = {
  // The folded stroke comes before the two sweeps that hang from it, as in 场.
  肠: [0, 1, 2, 3, 5, 4, 6],
  // 人 comes before 羽, and each half of 羽 is finished before the next.
  翰: [0, 1, 2, 3, 4, 5, 6, 7, 11, 14, 10, 8, 9, 13, 15, 12],
};

/** Glyphs that the data draws in another form, and that form. */
export const VARIANT_DRAWINGS: Readonly<Record<string, string>> = { 為: '爲', 偽: '僞' };

/** Traditional forms of taught characters that the data lacks, and the variant that is shown in their place. */
export const STAND_INS: Readonly<Record<string, string>> = { 汙: '污', 溼: '濕', 譁: '嘩' };
