import { asCode, asCount, asNumber, digitByDigit } from './numbers';

/** Figures in a text, with their signs and units, and the characters that they are said with. */
export interface SpokenFigure {
  start: number;
  end: number;
  said: string;
}

interface Around {
  before: string;
  after: string;
}

/** One way of writing figures. `say` gives null where the text around shows that it is not meant. */
interface Notation {
  pattern: string;
  say(groups: (string | undefined)[], around: Around): string | null;
}

/** In characters: as much of the text on either side as can change how a figure is said. */
const REACH = 12;
const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?`;
const DASH = '[-–—~〜]';

const UNITS: Readonly<Record<string, string>> = {
  'km/h': '公里每小时',
  'm/s': '米每秒',
  km2: '平方公里',
  m2: '平方米',
  m3: '立方米',
  km: '公里',
  cm: '厘米',
  mm: '毫米',
  kg: '公斤',
  mg: '毫克',
  ml: '毫升',
  mL: '毫升',
  m: '米',
  g: '克',
  L: '升',
  '°C': '摄氏度',
  '°F': '华氏度',
  '°': '度',
};
const CURRENCIES: Readonly<Record<string, string>> = { '¥': '元', $: '美元', '€': '欧元', '£': '英镑' };
const SHARES: Readonly<Record<string, string>> = { '%': '百分之', '‰': '千分之' };
const UNIT = String.raw`(?: ?(%|‰|(?:${Object.keys(UNITS).join('|')})(?![A-Za-z\d])))?`;

const YEAR = /^(?:1\d|20)\d\d$/;
// The first year of a span has its 年 after the second: 1990至1995年.
const YEAR_FOLLOWS = /^\s*(?:[至到/、]\s*\d{2,4}\s*)?年/;
/** After these, 2 names a place in a series (èr) and counts nothing (liǎng). */
const COUNTS_NOTHING = /^(?:\P{Script=Han}|[月日号楼级世的和与或到至是]|年级|$)/u;
const COUNTED = /^ ?[多余个位名人次元块万亿年天米克斤分秒岁度种条张本只家辆台件公厘毫吨%]/;

const NAMES_A_CODE =
  /(?:电话|手机|号码|热线|分机|传真|邮编|密码|验证码|房间|房号|门牌|航班|车牌|拨打|拨)号?码?[是为:\s]*$/;
const ROOM_FOLLOWS = /^ ?(?:号?房|室|号?病房|号?教室|宿舍|路(?:公交|汽?车))/;
const EMERGENCY = /^(?:110|119|120|122|114|911|12306|12315|12345)$/;
const CALLS = /(?:打|叫|报警|呼叫)了?$/;
const SERVICE_FOLLOWS = /^(?:报警|急救|火警|电话|热线|救护)/;
const TELLS_A_SCORE = /比分|比例|比率|[以按]$|^(?:战胜|击败|大胜|获胜|领先|落后|[赢输胜负]|战平|的比)/;

function isCode(digits: string, { before, after }: Around): boolean {
  if (ROOM_FOLLOWS.test(after)) return digits.length <= 4;
  if (COUNTED.test(after)) return false;
  const isCalled = before + after === '' || CALLS.test(before) || SERVICE_FOLLOWS.test(after);
  return NAMES_A_CODE.test(before) || /^(?:1[3-9]\d{9}|0\d{6,})$/.test(digits) || (EMERGENCY.test(digits) && isCalled);
}

function clockTime(hour: string, minute: string, second?: string): string {
  const part = (digits: string, unit: string) =>
    Number(digits) === 0 ? '' : `${digits.startsWith('0') ? '零' : ''}${asNumber(String(Number(digits)))}${unit}`;
  const minutes = minute === '30' && !second ? '半' : part(minute, '分');
  return `${asCount(String(Number(hour)))}点${minutes}${part(second ?? '0', '秒')}`;
}

/** An amount or a range, with what it is measured in. */
function amount(
  [minus, currency = '', from = '', fromUnit, to, unit = fromUnit ?? '']: (string | undefined)[],
  around: Around,
) {
  const { before, after } = around;
  if (
    YEAR.test(from) &&
    !unit &&
    !currency &&
    (YEAR_FOLLOWS.test(after) || (YEAR.test(to ?? '') && !COUNTED.test(after)))
  ) {
    return digitByDigit(from) + (to ? `到${digitByDigit(to)}` : '');
  }
  const measure = UNITS[unit] ?? CURRENCIES[currency] ?? '';
  // 20到30% are both percentages, and 百分之 is said once, before the first.
  const share = SHARES[unit] ?? (/^[至到][\d.]+%/.test(after) ? SHARES['%'] : '');
  const isShareSaid = /\d[至到]$/.test(before);
  const isCounting = !share && !before.endsWith('第') && (measure !== '' || !COUNTS_NOTHING.test(after));
  // A date keeps its form: 05月 is 五月.
  const say = (written: string) =>
    (isCounting ? asCount : asNumber)(/^[月日]/.test(after) ? written.replace(/^0(?=\d)/, '') : written);
  const sign = minus ? (unit.startsWith('°') || after.startsWith('度') ? '零下' : '负') : '';
  return `${sign}${isShareSaid ? '' : share}${say(from)}${to ? `到${say(to)}` : ''}${measure}`;
}

const TIME = String.raw`([01]?\d|2[0-4]):([0-5]\d)(?::([0-5]\d))?(?!\d)`;

/** The first that fits is taken. */
const NOTATIONS: readonly Notation[] = [
  {
    pattern: String.raw`((?:1\d|20)\d\d)([-/.])(0?[1-9]|1[0-2])\2([12]\d|3[01]|0?[1-9])(?!\d)`,
    say: ([year = '', , month, day]) =>
      `${digitByDigit(year)}年${asNumber(String(Number(month)))}月${asNumber(String(Number(day)))}日`,
  },
  {
    pattern: String.raw`(\+\d{1,3}[- ]?)?(\d{3,4}[- ]\d{3,4}[- ]\d{4}|0\d{2,3}-\d{7,8}|1[3-9]\d{9})(?!\d)`,
    say: ([country, number = ''], { after }) =>
      COUNTED.test(after) ? null : (country ? `加${asCode(country)}` : '') + asCode(number),
  },
  {
    pattern: String.raw`\d{3,}(?:-\d{3,})*(?![\d.,:/]\d|\d)`,
    say: ([digits = ''], around) => (isCode(digits, around) ? asCode(digits) : null),
  },
  {
    pattern: `${TIME}(?:${DASH}${TIME})?`,
    say: ([hour = '', minute = '', second, endHour, endMinute = '', endSecond], { before, after }) =>
      TELLS_A_SCORE.test(before) || TELLS_A_SCORE.test(after)
        ? null
        : clockTime(hour, minute, second) + (endHour ? `到${clockTime(endHour, endMinute, endSecond)}` : ''),
  },
  { pattern: `(${NUMBER}):(${NUMBER})`, say: ([first = '', second = '']) => `${asNumber(first)}比${asNumber(second)}` },
  {
    pattern: String.raw`(\d{1,3})[/⁄]([1-9]\d{0,3})(?![\d/])`,
    say: ([top = '', bottom = '']) => `${asNumber(bottom)}分之${asNumber(top)}`,
  },
  { pattern: String.raw`(\d+)(?:st|nd|rd|th|ST|ND|RD|TH)\b`, say: ([place = '']) => `第${asNumber(place)}` },
  { pattern: `([-−])?([¥$€£])?(${NUMBER})${UNIT}(?:${DASH}(${NUMBER})${UNIT})?`, say: amount },
];

const MATCHERS = NOTATIONS.map(({ pattern, say }) => ({ matcher: new RegExp(`^(?:${pattern})`), say }));
/** A dash is a minus only where it joins nothing: not in COVID-19. */
const BEGINNING = /\d|[¥$€£+](?=\d)|(?:^|[^\w)%-])([-−])(?=\d)/g;

function figureAt(text: string, start: number): SpokenFigure | null {
  const rest = text.slice(start);
  for (const { matcher, say } of MATCHERS) {
    const [written, ...groups] = matcher.exec(rest) ?? [];
    if (!written) continue;
    const end = start + written.length;
    const around = { before: text.slice(Math.max(0, start - REACH), start), after: text.slice(end, end + REACH) };
    const said = say(groups.length > 0 ? groups : [written], around);
    if (said) return { start, end, said };
  }
  return null;
}

/** The figures of a simplified text without full-width characters, in order. */
export function figuresIn(text: string): SpokenFigure[] {
  const figures: SpokenFigure[] = [];
  for (const { 0: found, 1: minus, index } of text.matchAll(BEGINNING)) {
    const start = minus ? index + found.length - 1 : index;
    const figure = start >= (figures.at(-1)?.end ?? 0) ? figureAt(text, start) : null;
    if (figure) figures.push(figure);
  }
  return figures;
}
