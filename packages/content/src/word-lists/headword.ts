const HAN = '\\p{Script=Han}';
const HAS_HAN = new RegExp(HAN, 'u');

/** Characters with what belongs among them: T恤, 卡拉OK, 电脑[電腦], 因为……所以……, 你好吗？ */
const CHINESE = new RegExp(
  `(?:(?<![\\p{L}\\d])[A-Z\\d]{1,4}|[…“「《]+)?${HAN}(?:(?:[^\\p{L}\\n]{1,8}|[A-Za-z]{1,20}[，、]?)?${HAN})*` +
    `(?:[A-Z]{1,3}(?![\\p{L}\\d]))?[-…。！？!?”」》）)\\]】]*`,
  'u',
);
const SENTENCE = new RegExp(`^${HAN}[^\\n]*[。！？]$`, 'u');
const RUBY = new RegExp(`(?<=${HAN})\\[([\\p{Script=Latin}\\d: ]+)\\]`, 'gu');
const ASIDE = /[(（[【]([^)）\]】]*)[)）\]】]?/g;
const NUMBERING = /^(?:[(（]?\d+[.)）、．:]|[-*•·])\s*(?!\d)/;

export const hasHan = (text: string): boolean => HAS_HAN.test(text);
export const hasLetters = (text: string): boolean => /\p{L}/u.test(text);
export const hasTones = (text: string): boolean =>
  /[\u0300\u0301\u0304\u0306\u030c]|[a-z][1-5]/i.test(text.normalize('NFD'));
export const withoutNumbering = (text: string): string => text.replace(NUMBERING, '');

export interface Headword {
  /** As the learner's own entry would be written. */
  text: string;
  /** What to look up, the likeliest first. */
  spellings: string[];
  /** What may be the same word in the other script. */
  twin?: string;
  /** The rest of the field. */
  beside: string;
}

const closedUp = (text: string) => text.replace(/(?<![A-Za-z]) | (?![A-Za-z])/g, '');

/** The Chinese of a field in plain text, or null if it has none. */
export function headwordIn(field: string): Headword | null {
  if (!hasHan(field)) return null;
  const ruby = field.includes('[') ? [...field.matchAll(RUBY)].map(([, pinyin]) => pinyin) : [];
  const plain = withoutNumbering(ruby.length > 0 ? field.replace(RUBY, '') : field);
  const found = (SENTENCE.test(plain) && !hasTones(plain) ? SENTENCE : CHINESE).exec(plain);
  if (!found) return null;
  const beside = [...ruby, plain.slice(found.index + found[0].length), plain.slice(0, found.index)].join(' ').trim();

  const [aside] = [...found[0].matchAll(ASIDE)].map(([, inside]) => closedUp(inside));
  // A bracket that was opened before the Chinese began, as in "hello (你好)", closes nothing of it.
  const written = closedUp(aside === undefined ? found[0].replace(/[)）\]】]|-+$/g, '') : found[0]).replaceAll(
    '|',
    '/',
  );
  const main = written.replace(ASIDE, '');
  const [first, second] = main.split(/[/／｜]/);
  const twin = [aside, second].find((other) => other?.length === first.length);
  return {
    text: twin && twin === aside ? main : written,
    spellings: [...new Set([main, written, first])],
    twin,
    beside,
  };
}
