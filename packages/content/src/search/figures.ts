import { NUMBER, spellNumber } from '../speech/numbers';
import { isHan } from '../text';

const FIGURES = new RegExp(NUMBER.source, 'g');
const LONE_NUMBER = new RegExp(`^(${NUMBER.source})(%|st|nd|rd|th)?$`, 'i');

/** Text with the figures that touch a character spelled as they are said: 2个 is 两个, and 星期1 is 星期一. */
export const withFiguresSpelled = (text: string): string =>
  text.replace(FIGURES, (figures, at: number) => {
    const [before, after] = [text.slice(0, at), text.slice(at + figures.length)];
    return isHan(before.slice(-1)) || isHan(after.charAt(0)) ? spellNumber(figures, before, after) : figures;
  });

/** The Chinese for a text that is only a number, such as "365", "50%" or "3rd". */
export function numberInChinese(text: string): string | null {
  const [, figures, suffix = ''] = LONE_NUMBER.exec(text) ?? [];
  if (!figures) return null;
  const ordinal = /[a-z]/i.test(suffix) ? '第' : '';
  return ordinal + spellNumber(figures, ordinal, suffix);
}
