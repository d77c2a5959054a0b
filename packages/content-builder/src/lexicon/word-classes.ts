import type { Entry } from '@mandarin/content/dictionary';

const SYLLABUS_CLASSES: Readonly<Record<string, string>> = {
  动: 'v',
  形: 'a',
  名: 'n',
  副: 'd',
  代: 'r',
  数: 'm',
  量: 'q',
  介: 'p',
  连: 'c',
  助: 'u',
};

/** "形、（副）" becomes "ad". */
export const syllabusClasses = (labels: string): string =>
  [...labels].map((label) => SYLLABUS_CLASSES[label] ?? '').join('');

/** Where the first letter of a jieba tag isn't our class. Idioms (i, l) have none. */
const TAG_CLASSES: Readonly<Record<string, string>> = {
  t: 'n',
  s: 'n',
  f: 'n',
  z: 'a',
  b: 'a',
  vn: 'nv',
  an: 'an',
  ad: 'ad',
};

/**
 * The syllabus knows the classes of each listed reading. jieba has one tag for a spelling, so it only counts for the
 * commonest entry; and a sense in "to" shows a verb.
 */
export function wordClassesOf(entry: Entry, jiebaTag: string | undefined): string {
  if (/^[A-Z][a-zü]/.test(entry.pinyin)) return 'N';
  const isVerbSense = (sense: string) => /^(?:\([^)]*\) )*to /.test(sense);
  const tag = jiebaTag ?? '';
  const tagged = TAG_CLASSES[tag] ?? (/^n[rstz]/.test(tag) ? '' : (/^[vandrmqpcu]/.exec(tag)?.[0] ?? ''));
  const classes = entry.wordClasses || tagged + (isVerbSense(entry.senses[0]) ? 'v' : '');
  return [...new Set(classes)].join('');
}
