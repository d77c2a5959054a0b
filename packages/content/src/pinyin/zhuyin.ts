const pairs = (signs: string, spellings: string): Partial<Record<string, string>> =>
  Object.fromEntries(spellings.split(' ').map((spelling, index) => [signs[index], spelling]));

const INITIALS = pairs('ㄅㄆㄇㄈㄉㄊㄋㄌㄍㄎㄏㄐㄑㄒㄓㄔㄕㄖㄗㄘㄙ', 'b p m f d t n l g k h j q x zh ch sh r z c s');
const MEDIALS = pairs('ㄧㄨㄩ', 'i u ü');
const ENDINGS = pairs('ㄚㄛㄜㄝㄞㄟㄠㄡㄢㄣㄤㄥㄦ', 'a o e ê ai ei ao ou an en ang eng er');
const TONE_DIGITS = pairs('ˉˊˇˋ˙', '1 2 3 4 5');

/** Finals that pinyin shortens or respells after an initial. */
const AFTER_INITIAL: Partial<Record<string, string>> = {
  iê: 'ie',
  iou: 'iu',
  ien: 'in',
  ieng: 'ing',
  uei: 'ui',
  uen: 'un',
  ueng: 'ong',
  üê: 'üe',
  üen: 'ün',
  üeng: 'iong',
};

const SYLLABLE = /(˙?)(?=[ㄅ-ㄩ])([ㄅ-ㄙ]?)([ㄧㄨㄩ]?)([ㄚ-ㄦ]?)([ˉˊˇˋ˙]?)/g;

function withoutInitial(final: string): string {
  const short = AFTER_INITIAL[final] ?? final;
  if (/^(i|in|ing)$/.test(short)) return `y${short}`;
  if (short === 'iong' || short.startsWith('ü')) return short.replace(/^i/, 'y').replace(/^ü/, 'yu');
  return final === 'u' ? 'wu' : final.replace(/^iê/, 'ye').replace(/^i/, 'y').replace(/^u/, 'w');
}

function spell(initial: string, final: string): string {
  if (!initial) return withoutInitial(final);
  if (!final) return /^[zcsr]/.test(initial) ? `${initial}i` : initial;
  const short = AFTER_INITIAL[final] ?? final;
  return initial + (/^[jqx]/.test(initial) ? short.replace('ü', 'u') : short);
}

/**
 * Respells the zhuyin in a text as pinyin, a space after each syllable: "ㄋㄧˇㄏㄠˇ" becomes "ni3 hao3". A syllable
 * without a tone sign gets no digit, because it may be the first tone or just untyped.
 */
export const zhuyinToPinyin = (text: string): string =>
  text
    .replace(SYLLABLE, (_, dot: string, initial: string, medial: string, ending: string, tone: string) => {
      const final = (MEDIALS[medial] ?? '') + (ENDINGS[ending] ?? '');
      return `${spell(INITIALS[initial] ?? '', final)}${TONE_DIGITS[tone || dot] ?? ''} `;
    })
    .replace(/ +/g, ' ')
    .trim();
