const DIGITS = '零一二三四五六七八九';
const PLACES = ['', '十', '百', '千'];
const MYRIADS = [
  { size: 1e8, name: '亿' },
  { size: 1e4, name: '万' },
];
/** A longer run of digits is a code, not an amount. */
const LONGEST_AMOUNT = 12;

const READINGS: Record<string, string> = {
  零: 'ling2',
  一: 'yi1',
  二: 'er4',
  两: 'liang3',
  三: 'san1',
  四: 'si4',
  五: 'wu3',
  六: 'liu4',
  七: 'qi1',
  八: 'ba1',
  九: 'jiu3',
  十: 'shi2',
  百: 'bai3',
  千: 'qian1',
  万: 'wan4',
  亿: 'yi4',
  点: 'dian3',
  分: 'fen1',
  之: 'zhi1',
};

/** Matches a number as it is written: "1998", "1,500", "3.14". */
export const NUMBER = /(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?/;

const YEAR = /^(1\d|20)\d\d$/;
// The first year of a span has its 年 after the second: 1990-1995年, 1990至1995年.
const YEAR_FOLLOWS = /^\s*([-–—~至到/]\s*\d{2,4}\s*)?年/;
// In 20-30% both numbers are percentages, and 百分之 is said once, before the first.
const PERCENT_FOLLOWS = /^([-–—~至到][\d.]+)?\s*%/;
const ENDS_SPAN = /\d[-–—~至到]$/;
/** After these, 2 names a place in a series (èr) and counts nothing (liǎng). */
const COUNTS_NOTHING = /^(\P{Script=Han}|[月日号楼级世的和与或到至是]|年级|$)/u;

const digitByDigit = (digits: string) => digits.replace(/\d/g, (digit) => DIGITS[Number(digit)]);

function belowMyriad(amount: number): string {
  const spelled = [...String(amount)]
    .map((digit, index, { length }) => DIGITS[Number(digit)] + (digit === '0' ? '' : PLACES[length - 1 - index]))
    .join('');
  return spelled.replace(/零+/g, '零').replace(/(.)零$/, '$1');
}

function inMyriads(amount: number): string {
  const myriad = MYRIADS.find(({ size }) => amount >= size);
  if (!myriad) return belowMyriad(amount);
  const rest = amount % myriad.size;
  const gap = rest < myriad.size / 10 ? '零' : '';
  return inMyriads(Math.floor(amount / myriad.size)) + myriad.name + (rest ? gap + inMyriads(rest) : '');
}

const asAmount = (digits: string) =>
  inMyriads(Number(digits))
    .replace(/^一十/, '十')
    .replace(/^二(?=[百万亿])|二(?=千)/g, '两');

/** How a number is said, in characters, given the text on either side of it. */
export function spellNumber(written: string, before: string, after: string): string {
  const [whole, decimals] = written.replaceAll(',', '').split('.');
  const isPercentage = PERCENT_FOLLOWS.test(after) && !ENDS_SPAN.test(before);
  if (YEAR.test(written) && YEAR_FOLLOWS.test(after)) return digitByDigit(written);
  if (written === '2' && !isPercentage && !before.endsWith('第') && !COUNTS_NOTHING.test(after)) return '两';
  // A date keeps its form: 05月 is 五月.
  const isCode = whole.length > LONGEST_AMOUNT || (/^0\d/.test(whole) && !/^[月日]/.test(after));
  const amount = (isCode ? digitByDigit(whole) : asAmount(whole)) + (decimals ? `点${digitByDigit(decimals)}` : '');
  return isPercentage ? `百分之${amount}` : amount;
}

/** The numbered pinyin of what `spellNumber` gave. */
export const numberPinyin = (spelled: string): string => [...spelled].map((glyph) => READINGS[glyph]).join(' ');
