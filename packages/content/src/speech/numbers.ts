const DIGITS = '零一二三四五六七八九';
const PLACES = ['', '十', '百', '千'];
const MYRIADS = [
  { size: 1e8, name: '亿' },
  { size: 1e4, name: '万' },
];
/** A longer run of digits is a code, not an amount. */
const LONGEST_AMOUNT = 12;

/** Every character that a figure may be said with. */
const READINGS = new Map(
  `零ling2 一yi1 幺yao1 二er4 两liang3 三san1 四si4 五wu3 六liu4 七qi1 八ba1 九jiu3 十shi2 百bai3 千qian1 万wan4 亿yi4
  点dian3 分fen1 之zhi1 半ban4 秒miao3 年nian2 月yue4 日ri4 到dao4 比bi3 负fu4 下xia4 加jia1 第di4 每mei3 小xiao3 时shi2
  公gong1 里li3 米mi3 厘li2 毫hao2 平ping2 立li4 方fang1 斤jin1 克ke4 升sheng1 摄she4 华hua2 氏shi4 度du4 元yuan2 美mei3
  欧ou1 英ying1 镑bang4`
    .split(/\s+/)
    .map((reading) => [reading[0], reading.slice(1)]),
);

/** The numbered pinyin of a figure as it is said. */
export const numberPinyin = (said: string): string => [...said].map((glyph) => READINGS.get(glyph)).join(' ');

export const digitByDigit = (digits: string): string => digits.replace(/\d/g, (digit) => DIGITS[Number(digit)]);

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

/** A phone or room number, in which 1 is yāo so that it isn't heard as 7. */
export const asCode = (written: string): string => digitByDigit(written.replace(/\D/g, '')).replaceAll('一', '幺');

/** A number as it is written, in characters: "1,500", "3.14", "007". */
export function asNumber(written: string): string {
  const [whole, decimals] = written.replaceAll(',', '').split('.');
  const isCode = whole.length > LONGEST_AMOUNT || /^0\d/.test(whole);
  return (isCode ? digitByDigit(whole) : asAmount(whole)) + (decimals ? `点${digitByDigit(decimals)}` : '');
}

/** The same before a measure word or a unit, where 2 is liǎng. */
export const asCount = (written: string): string => (written === '2' ? '两' : asNumber(written));
