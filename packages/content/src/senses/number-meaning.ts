const DIGITS = '零一二三四五六七八九';
const PLACES: Partial<Record<string, number>> = { 十: 10, 百: 100, 千: 1000, 万: 1e4, 亿: 1e8 };
const NUMERALS = /^[〇零幺一二两三四五六七八九十百千万亿]+$/;
const MYRIAD = 1e4;
/** Neighbouring digits give a rough amount: 七八十 is seventy or eighty. */
const ROUGH = /一二|二三|三[四五]|四五|五六|六七|七八|八九/;
/** Each digit is followed by a place or ends the number. */
const WELL_FORMED = /^(?:[一二三四五六七八九]?[十百千万亿]+零?)*[一二三四五六七八九]?$/;

function amountOf(numeral: string): number {
  let [total, digit, lastPlace] = [0, 0, 0];
  for (const glyph of numeral) {
    const place = PLACES[glyph];
    if (!place) {
      digit = DIGITS.indexOf(glyph);
      if (digit === 0) lastPlace = 0;
      continue;
    }
    // 万 and 亿 multiply all that stands before them, back to a larger place.
    const multiplied = place >= MYRIAD ? total % (place * MYRIAD) : 0;
    total += (multiplied + digit || 1) * place - multiplied;
    [digit, lastPlace] = [0, place];
  }
  // A last digit without its place has the next one down: 一千三 is 1,300.
  return total + digit * Math.max(1, lastPlace / 10);
}

/** A number that is written in characters, in figures. Null for any other text. */
export function numberMeaning(simplified: string): string | null {
  if (!NUMERALS.test(simplified)) return null;
  const numeral = simplified.replaceAll('幺', '一').replaceAll('两', '二').replaceAll('〇', '零');
  const rough = ROUGH.exec(numeral)?.[0];
  const readings = rough ? [...rough].map((digit) => numeral.replace(rough, digit)) : [numeral];
  if (readings.every((reading) => WELL_FORMED.test(reading))) {
    return readings.map((reading) => amountOf(reading).toLocaleString('en-US')).join(' or ');
  }
  // A year is read digit by digit.
  const digits = [...numeral].map((glyph) => DIGITS.indexOf(glyph));
  return digits.includes(-1) ? null : digits.join('');
}

/** "3rd" for 第三. Null for any other text. */
export function ordinalMeaning(simplified: string): string | null {
  const figures = /^第./.test(simplified) ? numberMeaning(simplified.slice(1)) : null;
  if (!figures) return null;
  return figures + (/1\d$/.test(figures) ? 'th' : (['th', 'st', 'nd', 'rd'][Number(figures.at(-1))] ?? 'th'));
}
