import { cleanProse } from '../text';
import { fieldText } from './field-text';
import { hasHan, hasLetters, hasTones, headwordIn, withoutNumbering } from './headword';
import { isHeader, titleIn } from './labels';
import { checkRowCount } from './limits';
import { endsBatch, type Pace } from './pace';
import { splitGloss } from './row-pinyin';
import type { ListRow } from './types';

export type KeyOf = (spelling: string) => string;

const TOKEN = /([\s,，、;；/|]*)([^\s,，、;；/|。！？]+[。！？]*)/g;
const BEGINS_WORD = /^["“]?[A-Z]{0,3}\p{Script=Han}/u;
const SENTENCE_END = /[。！？]$/;
const LONGEST_ORDINARY_LINE = 1000;

/** Pinyin for the whole of "我 爱 你" shows that it is not three words. */
function isOnePhrase(line: string): boolean {
  const headword = line.length < LONGEST_ORDINARY_LINE && hasTones(line) ? headwordIn(line) : null;
  return (
    headword !== null && !hasHan(headword.beside) && splitGloss(headword.beside, headword.text).readings.length > 0
  );
}

/** Cuts a line into its words, each with the pinyin and the meaning that follow it. */
function itemsIn(line: string, keyOf: KeyOf): string[] {
  if (isOnePhrase(line)) return [line];
  const tokens = [...line.matchAll(TOKEN)].map(([, gap, text]) => ({ gap, text: withoutNumbering(text), raw: text }));
  const isProse = /[。！？]/.test(line);
  const items: string[] = [];
  let item = '';
  let [hasWord, hasGloss, isInBrackets] = [false, false, false];

  tokens.forEach(({ gap, text, raw }, index) => {
    const next = tokens.at(index + 1)?.text ?? '';
    const isNumbering = /^\d*$/.test(text) && (BEGINS_WORD.test(next) || index === 0);
    if (isNumbering) return;
    const isAnotherWord = hasWord && !isInBrackets && BEGINS_WORD.test(text);
    if (isAnotherWord && !hasGloss && text !== item && keyOf(text) === keyOf(item)) {
      item += `[${text}]`;
      return;
    }
    const continues = hasGloss
      ? !/[,，、;；]/.test(gap) && (next === '' || hasHan(next))
      : isProse && !gap.includes('、') && !SENTENCE_END.test(item);
    if (isAnotherWord && !continues) {
      items.push(item);
      [item, hasWord, hasGloss] = ['', false, false];
    }
    item += item ? gap + raw : text;
    hasGloss ||= !hasHan(text) && hasLetters(text);
    hasWord ||= hasHan(text);
    const lastBracket = raw.match(/[(（[【)）\]】]/g)?.at(-1);
    if (lastBracket) isInBrackets = '(（[【'.includes(lastBracket);
  });
  return [...items, item].filter(hasLetters);
}

/** A list as people type one: a word a line or many, under titles or not. */
export async function typedRows(lines: readonly string[], keyOf: KeyOf, pace: Pace): Promise<ListRow[]> {
  const rows: ListRow[] = [];
  let groups: string[] = [];
  for (const [index, raw] of lines.entries()) {
    const line = raw.length > LONGEST_ORDINARY_LINE ? cleanProse(raw) : fieldText(raw);
    const title = line.length > LONGEST_ORDINARY_LINE ? null : titleIn(line.replace(/[,;]+$/, ''));
    if (title) groups = title.name ? [title.name] : [];
    else if (rows.length === 0 && isHeader([line])) continue;
    for (const item of itemsIn(title?.rest ?? line, keyOf))
      rows.push({ line: index + 1, groups, word: fieldText(item) });
    checkRowCount(rows.length);
    if (endsBatch(index)) await pace();
  }
  return rows;
}
