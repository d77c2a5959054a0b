import { Parser } from 'htmlparser2';
import { cleanProse } from '../text';

/** More than a card can show, and little enough that no pattern is slow on it. */
const LONGEST_FIELD = 2000;

const BREAKING_TAGS = 'br|div|p|li|ul|ol|tr|td|th|table|hr|h[1-6]|blockquote';
const HIDDEN_TAGS = 'script|style|rt|rp|svg|iframe|audio|video|object';
const INLINE_TAGS = 'a|b|i|u|s|em|strong|span|font|img|sub|sup|small|big|ruby|code|pre|mark|center|input';
const BREAKS = new RegExp(`^(${BREAKING_TAGS})$`);
const HIDES = new RegExp(`^(${HIDDEN_TAGS})$`);
// Only real tags count, because dictionaries write labels such as <formal>.
const HTML = new RegExp(`</?(${BREAKING_TAGS}|${HIDDEN_TAGS}|${INLINE_TAGS})[\\s/>]|<\\w+ [\\w-]+=|<!--|&#?\\w+;`, 'i');

const SOUND = /\[sound:[^\]]{0,300}\]|\[\/?anki:[^\]]{0,300}\]/g;
const CLOZE = /\{\{c\d+::(.{0,300}?)(?:::.{0,300}?)?\}\}/g;
const PLECO_LINE_BREAK = /\ueab1/g;
/** A colour's two bytes, and the ids between a cross-reference's marks, look like text. */
const PLECO_CODES = /\ueac1..|[\uead0-\ueada][\w\uead0-\ueada]{0,80}[\uead0-\ueada]|[\ue000-\uf8ff]/g;
/** What keeps a spreadsheet from running a cell as a formula. */
const FORMULA_GUARD = /^'(?=[-=+@"])/;

function textOfHtml(html: string): string {
  let text = '';
  let hidingTags = 0;
  const onTag = (step: number) => (name: string) => {
    if (HIDES.test(name)) hidingTags += step;
    if (BREAKS.test(name)) text += '\n';
  };
  const ontext = (piece: string) => (text += hidingTags > 0 ? '' : piece);
  new Parser({ onopentagname: onTag(1), onclosetag: onTag(-1), ontext }).end(html);
  return text;
}

/** A field without markup or anything unprintable. Its line breaks stay. */
export function fieldText(field: string): string {
  const text = (HTML.test(field) ? textOfHtml(field) : field)
    .slice(0, LONGEST_FIELD)
    .replace(SOUND, '')
    .replace(CLOZE, '$1')
    .replace(PLECO_LINE_BREAK, '\n')
    .replace(PLECO_CODES, '');
  return cleanProse(text)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .trim()
    .replace(FORMULA_GUARD, '');
}
