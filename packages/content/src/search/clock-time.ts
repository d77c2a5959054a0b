import { numberInChinese } from './figures';

const UNITS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const TEENS = 'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUES = new Map([
  ...[...UNITS, ...TEENS].map((word, at): [string, number] => [word, at + 1]),
  ...TENS.map((word, at): [string, number] => [word, 20 + 10 * at]),
]);
const TENS_AND_UNIT = new RegExp(`\\b(${TENS.join('|')})[ -](${UNITS.slice(0, 9).join('|')})\\b`, 'g');
const valueOf = (word: string) => VALUES.get(word) ?? 0;

const MINUTE_NAMES: Partial<Record<string, number>> = { half: 30, quarter: 15 };
const BY_THE_HOUR = /^(?:a )?(half|quarter|\d\d?)(?: minutes)? (past|after|to) (\d\d?)$/;
const BY_THE_CLOCK = /^(\d\d?)(?:[ :.](\d\d))? ?(o['’]? ?clock|[ap]\.?m\.?)?$/;
const LAST = { hour: 24, minute: 59, noon: 12, afternoon: 5 };

const said = (value: number) => numberInChinese(String(value));

function minutesSaid(minutes: number): string {
  return minutes === 15 ? '一刻' : `${said(minutes)}分`;
}

function timeSaid(hour: number, minutes: number): string | null {
  if (hour > LAST.hour || minutes > LAST.minute) return null;
  const past = minutes === 30 ? '半' : minutes > 0 ? minutesSaid(minutes) : '';
  return `${hour === 2 ? '两' : said(hour)}点${past}`;
}

function partOfDay(hour: number, suffix: string): string {
  if (suffix.startsWith('a')) return hour % LAST.noon <= LAST.afternoon ? '凌晨' : '上午';
  if (!suffix.startsWith('p')) return '';
  return hour === LAST.noon ? '中午' : hour <= LAST.afternoon ? '下午' : '晚上';
}

/** The Chinese for a time of day in English: "half past three", "ten to six", "7 pm", "nine thirty". */
export function timeInChinese(english: string): string | null {
  const text = english
    .toLowerCase()
    .replace(/^(?:it['’]?s|it is|at) /, '')
    .replace(TENS_AND_UNIT, (_, tens: string, unit: string) => String(valueOf(tens) + valueOf(unit)))
    .replace(/[a-z]+/g, (word) => String(VALUES.get(word) ?? word));

  const [, amount, direction, nearHour] = BY_THE_HOUR.exec(text) ?? [];
  if (amount) {
    const minutes = MINUTE_NAMES[amount] ?? Number(amount);
    if (direction !== 'to') return timeSaid(Number(nearHour), minutes);
    // "nine to five" and "one to one" are no times.
    const hour = minutes % 5 === 0 && minutes < 30 && timeSaid(Number(nearHour), 0);
    return hour ? `差${minutesSaid(minutes)}${hour}` : null;
  }
  const [, hour, minutes, suffix = ''] = BY_THE_CLOCK.exec(text) ?? [];
  const time =
    hour && (suffix || (minutes && Number(hour) <= LAST.noon)) && timeSaid(Number(hour), Number(minutes ?? 0));
  return time ? partOfDay(Number(hour), suffix) + time : null;
}
