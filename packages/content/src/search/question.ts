/** A question of usage, and the words that it is about, in any language. */
export interface Question {
  kind: 'measure-words' | 'opposites' | 'contrast';
  subjects: string[];
}

const LEAD_IN = /^(?:(?:what|which)(?:['’]?s| is| are)? )?(?:the |an? )?(?:chinese )?/i;
const MEASURE = '(?:(?:measure|measuring|count|counting) ?words?|classifiers?|mw|量[词詞])';
const OPPOSITE = '(?:opposites?|antonyms?|反[义義][词詞])';
const HAN = '\\p{Script=Han}+';
const VERSUS = / ?(?:\bvs\b\.?|\bversus\b) ?/i;
const LIST = / ?(?:,? (?:and|or|from) |[,、/]|\bvs\b\.?|(?<=.)[和与與跟](?=.)) ?|(?<=\p{Script=Han}) /iu;

const askedOf = (what: string) => [
  new RegExp(`^${what}(?: (?:to use |do (?:i|you) use |is used )?(?:for|of|to|with)\\b|:)? ?(.+)$`, 'iu'),
  new RegExp(`^(.+?)(?:['’]s |的| |(?<=\\p{Script=Han}))${what}(?:是什[么麼])?$`, 'iu'),
];
const ONE_SUBJECT = [
  ...askedOf(MEASURE).map((frame) => ({ kind: 'measure-words' as const, frame })),
  ...askedOf(OPPOSITE).map((frame) => ({ kind: 'opposites' as const, frame })),
];
const COMPARISONS = [
  /^(?:differences? between|compare|when to use) (.+)$/i,
  /^(.+?)(?: differences?|(?:的|有什[么麼])?(?:[区區][别別]|不同))$/i,
  new RegExp(`^(${HAN}(?: ?(?:or|/) ?${HAN})+)$`, 'iu'),
];
/** Most texts have none of these, and are spared the frames. */
const HINT = /word|classif|mw|oppos|anton|vs|versus|differ|compare|to use|[量反区區同/]|\p{Script=Han} ?or/iu;

const unquoted = (text: string) => text.replace(/^[\s"'“‘「]+|[\s"'”’」]+$/g, '');

/** Reads "measure word for dog", "opposite of 贵", "会 vs 能" and their like, from cleaned text. */
export function parseQuestion(typed: string): Question | null {
  if (!HINT.test(typed)) return null;
  const text = typed.replace(/[?.!。]+$/, '').replace(LEAD_IN, '');
  for (const { kind, frame } of ONE_SUBJECT) {
    const subject = unquoted(frame.exec(text)?.[1] ?? '');
    // "opposite" is not the opposite of "s", and "opposite of" has yet to name anything.
    if (subject && !/^(?:s|for|of|to|with)$/i.test(subject)) return { kind, subjects: [subject] };
  }
  const listed = COMPARISONS.map((frame) => frame.exec(text)?.[1]).find(Boolean);
  const subjects = (listed?.replace(/(?<=\P{ASCII})or(?=\P{ASCII})/gu, '/').split(LIST) ?? text.split(VERSUS)).map(
    unquoted,
  );
  return subjects.length > 1 && subjects.every(Boolean) ? { kind: 'contrast', subjects } : null;
}
