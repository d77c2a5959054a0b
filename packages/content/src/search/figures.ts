import { figuresIn } from '../speech/figures';
import { isHan } from '../text';

/** Text with the figures that touch a character spelled as they are said: 2个 is 两个, and 星期1 is 星期一. */
export const withFiguresSpelled = (text: string): string =>
  figuresIn(text)
    .filter(({ start, end }) => isHan(text.charAt(start - 1)) || isHan(text.charAt(end)))
    .reduceRight((spelled, { start, end, said }) => spelled.slice(0, start) + said + spelled.slice(end), text);

/** The Chinese for a text that is only a figure, such as "365", "50%", "3rd", "1/2", "8:30" or "5 km". */
export function numberInChinese(text: string): string | null {
  const figure = figuresIn(text).at(0);
  return figure?.start === 0 && figure.end === text.length ? figure.said : null;
}
