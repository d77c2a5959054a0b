import { hanGlyphs } from '@mandarin/content/text';
import type { SentencePair } from './readers';

const HAN_OR_MARK = '\\p{Script=Han}，。！？、；：“”‘’（）《》…';
const SPACE_BY_HAN = new RegExp(`\\s+(?=[${HAN_OR_MARK}])|(?<=[${HAN_OR_MARK}])\\s+`, 'gu');
const FULL_WIDTH: Readonly<Record<string, string>> = {
  ',': '，',
  '.': '。',
  '?': '？',
  '!': '！',
  ';': '；',
  ':': '：',
};

/** One house style: full-width punctuation, half-width digits and letters, curly quotes, no stray spaces. */
export function tidyChinese(text: string): string {
  const tidied = text
    .replace(/\p{Cf}/gu, '')
    .replace(/[０-９Ａ-Ｚａ-ｚ％]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\.{3,}|。{3,}|…+/g, '……')
    .replace(/[「『]/g, '“')
    .replace(/[」』]/g, '”')
    .replace(/["“]([^"“”]*)["”]/g, '“$1”')
    .replace(/\(([^()]*)\)/g, '（$1）')
    .replace(
      /(?<=[\p{Script=Han}”）》]) ?([,.?!;:])|([,?!;])(?= ?\p{Script=Han}| ?$)/gu,
      (mark) => FULL_WIDTH[mark.trim()],
    )
    .replace(/\s+/g, ' ')
    .replace(SPACE_BY_HAN, '')
    .trim();
  return /[\p{Script=Han}）》]$/u.test(tidied) ? `${tidied}。` : tidied;
}

export function tidyEnglish(text: string): string {
  const tidied = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.?!](?: |$))/g, '')
    .trim();
  return tidied.charAt(0).toUpperCase() + tidied.slice(1);
}

/** In Chinese characters. What is longer is a paragraph. */
const LONGEST = 110;

const chineseSentences = (text: string) => text.split(/(?<=[。！？]”?)(?![”。！？）])/);
const englishSentences = (text: string) =>
  text.split(/(?<=[a-z\d)]{2}[.!?]["”]?)(?<!\b(?:Mrs?|Prof|Gov|Sen|etc)\.) (?=["“]?[A-Z])/);

/** A long row becomes its sentences where the translation has as many. */
export function splitParagraph<Row extends SentencePair>(pair: Row): Row[] {
  if (hanGlyphs(pair.chinese).length < LONGEST / 2) return [pair];
  const [chinese, english] = [chineseSentences(pair.chinese), englishSentences(pair.english)];
  if (chinese.length !== english.length) return [pair];
  return chinese.map((sentence, at) => ({ ...pair, chinese: sentence, english: english[at] }));
}

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

const MARKUP =
  /[<>{}|\\_^*#@[\]\uFFFD]|https?:|www\.|&\w+;|[\p{Script=Hiragana}\p{Script=Katakana}\p{Extended_Pictographic}]/u;

/** Words of Cantonese, Wu and Hokkien, in simplified glyphs. */
const OTHER_LANGUAGE =
  /[嘅咗唔佢冇喺啲嘢哋嚟睇咁乜啱噉嗰㗎揾搵攞冚嘥噃侬覅朆𠲎佮𪜶]|阿拉(?![伯斯巴丁米善木贡])|辰光|勿[是要会好来去过晓]|而家(?![里人庭长中乡具])|[真就都唔即]系(?![统列着上好])|点解(?![释决答])|物事|啥人|事体|交关/u;

/** What is wrong with a tidied pair, or null. */
export function faultOf({ chinese, english }: Pick<SentencePair, 'chinese' | 'english'>): string | null {
  const glyphs = hanGlyphs(chinese).length;
  const words = count(english, /[A-Za-z\d][\w'’]*/g);
  if (glyphs < 2 || words === 0) return 'empty';
  if (glyphs > LONGEST) return 'too long';
  if (MARKUP.test(chinese) || /[<>{}|\\\uFFFD]|\p{Script=Han}{4}/u.test(english)) return 'markup';
  if (count(chinese, /[A-Za-z]/g) > 2 * glyphs) return 'hardly Chinese';
  if (count(chinese, /（/g) !== count(chinese, /）/g)) return 'open bracket';
  // Chinese takes about one and a half characters for an English word.
  if (glyphs > 4.5 * words + 4 || words > 2.5 * glyphs + 6) return 'translation of something else';
  return OTHER_LANGUAGE.test(chinese) ? 'not Mandarin' : null;
}

/** A sentence cut from a longer quotation keeps one of its two marks. */
export const withoutLoneQuotes = (text: string, marks: RegExp): string =>
  count(text, marks) % 2 === 0 ? text : text.replace(marks, '');
