import type { Entry } from '@mandarin/content/dictionary';
import { inBothScripts, SCRIPT_CHOICE } from '@mandarin/content/notes';
import { runningPinyin } from '@mandarin/content/pinyin';
import type { Annotator } from '../text/annotator';

export const escapeMarkdown = (text: string): string => text.replace(/[\\*_`[\]<>~#]/g, '\\$&');

const CHOICE_OR_CHINESE = new RegExp(`${SCRIPT_CHOICE.source}|\\p{Script=Han}+`, 'gu');

/** Gives the Chinese inside English prose its traditional form too, except where the author has: {只|隻}. */
export const convertProse = (prose: string, annotate: Annotator): string =>
  prose.replace(CHOICE_OR_CHINESE, (text) =>
    text.startsWith('{') ? text : annotate(text).map(inBothScripts).join(''),
  );

/** A quotation of three lines: the Chinese, its pinyin and its translation. */
export function example(chinese: string, english: string, annotate: Annotator): string {
  const tokens = annotate(chinese);
  const lines = [
    escapeMarkdown(tokens.map(inBothScripts).join('')),
    `*${escapeMarkdown(runningPinyin(tokens))}*`,
    escapeMarkdown(english),
  ];
  return lines.map((line) => `> ${line}`).join('\\\n');
}

export const wordLink = (entry: Entry): string => `[${inBothScripts(entry)}](<${entry.id}>)`;
