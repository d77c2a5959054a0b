import { DomUtils, parseDocument } from 'htmlparser2';
import subsrt from 'subsrt-ts';
import { decodeText } from '../decoding';
import { cleanProse } from '../text';

export const MAX_TEXT_LENGTH = 200_000;
/** Subtitles of the greatest length stay within this, with their times and tags, in any encoding. */
const MAX_RAW_SIZE = 8_000_000;
const LONGEST_SUGGESTED_TITLE = 20;

export type TextFault = 'tooLong' | 'notUnicode' | 'noChinese';

export class TextError extends Error {
  constructor(readonly fault: TextFault) {
    super(`The text can't be read: ${fault}`);
  }
}

const CUE_TIMES = /^[\d:]{5,8}[.,]\d{1,3} *--> *\d/m;
const CHINESE = String.raw`[\p{Script=Han}\u3001-\u303f\uff01-\uff65]`;
const SPACE_IN_CHINESE = new RegExp(`(${CHINESE}) | (?=${CHINESE})`, 'gu');

const countOf = (pattern: RegExp, text: string) => text.length - text.replace(pattern, '').length;

/** Chinese characters, without punctuation, digits and letters. */
export const countCharacters = (text: string): number => text.match(/\p{Script=Han}/gu)?.length ?? 0;

/** SubRip's cues are WebVTT's but for a comma, and this parser takes both. */
const spokenLines = (subtitles: string) =>
  subsrt
    .parse(subtitles, { format: 'vtt' })
    .flatMap((cue) => (cue.type === 'caption' ? DomUtils.textContent(parseDocument(cue.text)) : []))
    .join('\n');

const tidyLines = (text: string) =>
  text
    .split('\n')
    .map((line) => line.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim())
    .join('\n');

/** What was pasted or opened, as it is kept: a paragraph or a subtitle on each line. Throws a `TextError`. */
export function prepareText(raw: string): string {
  if (raw.length > MAX_RAW_SIZE) throw new TextError('tooLong');
  const lines = tidyLines(cleanProse(raw).replace(/\r\n?|[\u2028\u2029]/g, '\n'));
  const text = (CUE_TIMES.test(lines) ? tidyLines(spokenLines(lines.replace(/\n{3,}/g, '\n\n').trim())) : lines)
    .replace(SPACE_IN_CHINESE, '$1')
    .replace(/\n+/g, '\n')
    .trim();
  // A pair of surrogates is one character, and a line's end is none.
  if (text.length - countOf(/[\n\udc00-\udfff]/g, text) > MAX_TEXT_LENGTH) throw new TextError('tooLong');
  if (!/\p{Script=Han}/u.test(text)) throw new TextError('noChinese');
  return text;
}

/** The same for a file of text or subtitles. */
export async function prepareFile(file: { bytes: number; data(): Promise<Uint8Array> }): Promise<string> {
  if (file.bytes > MAX_RAW_SIZE) throw new TextError('tooLong');
  const raw = decodeText(await file.data());
  // A stray replacement mark may have been in the text as it was copied. Another encoding makes one of most characters.
  if (raw.includes('\0') || 10 * countOf(/\ufffd/g, raw) > countCharacters(raw)) throw new TextError('notUnicode');
  return prepareText(raw);
}

/** The start of a prepared text's first sentence. */
export const suggestedTitle = (text: string): string =>
  [...(/[^\n。！？]+/.exec(text)?.[0] ?? '')].slice(0, LONGEST_SUGGESTED_TITLE).join('').trim();
