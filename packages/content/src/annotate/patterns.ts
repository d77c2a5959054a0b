/** Pieces of regular expressions over simplified text, which several rules share. */

export const NUMERAL = '[\\d０-９〇零一二两三四五六七八九十百千万亿几半]';
export const PRONOUN = '(?:[我你您他她它咱]们?|自己|别人|大家)';
export const DEGREE =
  '(?:很|太|真|最|更|挺|好|多|较|够|越|极|稍|非常|特别|十分|相当|比较|这么|那么|多么|有点儿?|有些|一样|不)';

/** Tests the end of the text before a word. */
export const endsIn = (pattern: string): RegExp => new RegExp(`(?:${pattern}) ?$`, 'u');

/** Tests the start of the text after a word. */
export const startsWith = (pattern: string): RegExp => new RegExp(`^ ?(?:${pattern})`, 'u');
