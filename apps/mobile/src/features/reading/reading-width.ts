import { SIGN_JOINER } from '@mandarin/content/notation';

/** In ems, and on the wide side, since system fonts differ. */
const WIDTHS = { square: 1, wide: 0.95, usual: 0.62, narrow: 0.4, space: 0.3 };
const WIDE = 'mw';
const NARROW = 'iīíǐìjlftr’';

function widthOf(sign: string): number {
  if (sign === SIGN_JOINER) return 0;
  if (sign >= 'ㄅ') return WIDTHS.square;
  if (sign === ' ') return WIDTHS.space;
  if (WIDE.includes(sign) || sign !== sign.toLowerCase()) return WIDTHS.wide;
  return NARROW.includes(sign) ? WIDTHS.narrow : WIDTHS.usual;
}

/** The room that a reading needs, in ems. Measuring hundreds of them would take a second layout of the page. */
export const readingWidth = (reading: string): number => [...reading].reduce((width, sign) => width + widthOf(sign), 0);
