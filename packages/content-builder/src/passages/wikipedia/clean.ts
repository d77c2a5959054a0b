import { hanGlyphs } from '@mandarin/content/text';

/*
 * The corpora were stripped of templates, which leaves holes where a foreign name, a date or a formula stood. Asides
 * with a hole are removed. A sentence with a hole anywhere else can't be mended, so its paragraph is left out.
 */

const FULL_WIDTH: Record<string, string> = { ',': '，', ';': '；', ':': '：', '!': '！', '?': '？' };
/** Wikipedia's markup for words that differ by region, -{zh-cn:软件;zh-tw:軟體}-, or are not to be converted, -{里}-. */
const SCRIPT_VARIANTS = /-\{\s*(?:zh[a-z-]*\s*:)?([^{};|]*)[^{}|]*\}-/g;
/** Text that was converted to simplified script kept 著 for 着. It is right only in words about writing and fame. */
const UNCONVERTED_ZHE =
  /(?<![显顯昭卓名原巨鉅专專论論编編译譯合所土遗遺撰共史人])著(?![名作称稱述书書有录錄者《文于於])/g;
const INNERMOST_ASIDE = /（([^（）]*)）/g;
/** An aside is kept when it is short, Chinese and whole, as a year or a modern place name is. */
const WHOLE_ASIDE = /^(?!.*[为為称稱作写寫名即语語文或]$)[\p{Script=Han}\d][\p{Script=Han}\d－]{1,12}\p{Script=Han}$/u;
const KEPT_ASIDE = /\uE000([^\uE001]*)\uE001/g;

function withoutBrokenAsides(text: string): string {
  // Kept asides wear private-use brackets meanwhile, so that the next round reaches the aside around them.
  const next = text.replace(INNERMOST_ASIDE, (_, aside: string) =>
    WHOLE_ASIDE.test(aside) ? `\uE000${aside}\uE001` : '',
  );
  return next === text ? text.replace(KEPT_ASIDE, '（$1）') : withoutBrokenAsides(next);
}

/** Evens out the punctuation and spacing of a paragraph, and removes its foreign and broken asides. */
export function tidyParagraph(paragraph: string): string {
  const even = paragraph
    .replace(SCRIPT_VARIANTS, '$1')
    .replace(/"(\p{Script=Han}[^"。]*)"/gu, '“$1”')
    .replace(/[Ａ-Ｚａ-ｚ０-９％]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/(?<![A-Za-z\d]) | (?![A-Za-z\d])/g, '')
    .replace(/(?<!\d)[,;:!?]|[,;:!?](?!\d)/g, (mark) => FULL_WIDTH[mark])
    .replace(/(?<=\p{Script=Han})[‧・•．](?=\p{Script=Han})/gu, '·')
    .replace(/(?<=[\d年月日])[-–—─~～](?=\d)/g, '－')
    .replace(/[─－]{2}/g, '——')
    .replaceAll('﹑', '、')
    .replaceAll('(', '（')
    .replaceAll(')', '）');
  return (
    withoutBrokenAsides(even)
      // The dates of a life stood between these commas, after the name.
      .replace(/^([^，。是为為]+)，，/, '$1，')
      .replace(/(?<!目)的的(?![确確士])/g, '的')
      .replaceAll('牠', '它')
      .replace(UNCONVERTED_ZHE, '着')
      // Wikipedia's own conversion takes 明了 for a word in 證明了.
      .replace(/(?<=[證說表發]明)瞭/g, '了')
  );
}

const CLOSER_OF: Record<string, string> = {
  '（': '）',
  '《': '》',
  '〈': '〉',
  '「': '」',
  '『': '』',
  '“': '”',
  '‘': '’',
};
const CLOSERS = new Set(Object.values(CLOSER_OF));

/** The whole sentences that a text starts with. A bracket or quote that does not match ends them. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  const awaited: string[] = [];
  let sentence = '';
  for (const glyph of text) {
    sentence += glyph;
    if (glyph in CLOSER_OF) awaited.push(CLOSER_OF[glyph]);
    else if (CLOSERS.has(glyph) && awaited.pop() !== glyph) break;
    if (awaited.length === 0 && '。！？」”'.includes(glyph) && /[。！？][」”]?$/.test(sentence)) {
      sentences.push(sentence);
      sentence = '';
    }
  }
  return sentences;
}

const LONGEST_SENTENCE = 150;
const SHORTEST_SENTENCE = 3;
const MOST_LIST_ITEMS = 9;
/** Below this share of Chinese characters, a sentence is mostly names, codes or figures. */
const LEAST_CHINESE_SHARE = 0.35;

const anyOf = (...patterns: RegExp[]) => new RegExp(patterns.map(({ source }) => source).join('|'), 'u');
const followedByStop = (...patterns: RegExp[]) => new RegExp(`(?:${anyOf(...patterns).source})[，。、；）]`, 'u');

/** They see both scripts. Each look-behind names the whole words that end in the same character. */
const FAULTS = {
  /** Markup, formulas and other scripts. */
  foreign: anyOf(
    /[^\u4e00-\u9fffA-Za-z\d〇，。、；：！？（）《》〈〉「」『』“”‘’·—－…%℃／.,\- ]/,
    /(?<!\d)[.,]|\.(?!\d)/,
  ),
  foreignPhrase: anyOf(/[A-Za-z]+ [A-Za-z]+ [A-Za-z]/, /[a-z]{9}/, /[A-Za-z]-|-[A-Za-z]/, /(?<![A-Za-z\d])[a-z]/),
  /** Subscripts and superscripts were stripped too, so Fe₂O₃ reads FeO. */
  formula: anyOf(
    /(?:化[学學]|分子|[结結][构構]|通)式/,
    /(?:[A-Z][a-z]){2}|[A-Z][a-z][A-Z](?![a-z])/,
    /\d ?[ck]?m(?![a-z])/,
  ),
  emptyMarks: anyOf(/^[，。、；：）·—－%-]/, /[，、；：（《〈「『“·－][，。、；：）》〉」』”·－]/),
  /** A word that needs something after it has nothing. */
  openEnd: followedByStop(
    /(?<![认認行作以所人有无無])[为為]/,
    /(?<![但于於可就而凡即亦也的])是/,
    /(?<![属屬至在])[于於]|(?<![甚冬夏而以乃])至|(?<![参參普埃涉提])[与與及]|[或把]/,
    /(?<![现現存所实實自内內外潜潛正健])在|(?<![自理原缘緣路为為])由/,
    /[积積度大高长長重口][约約]|[全总總][长長]|(?<=[，、])(?:身高|[体體]重|海拔|面[积積]|人口)(?=，)|[高可长長][达達]|[源来來]自|包括|[乘除]以/,
    /[称稱记記读讀译譯又亦]作|(?<![是的])[简簡又亦俗全][称稱]/,
  ),
  /** A word that needs something before it has nothing. */
  openStart: anyOf(
    /(?:^|[，、；])(?:的(?![确確士])|等(?![到待于於同级級])|之[间間]|是指?的|年[，至]|[米吨噸]，|[与與和及]、)/,
    /(?<![人行作认認存内內外所现現潜潛实實自理原参參普涉提饱飽温溫柔])[为為在于於从從由与與和及或](?:的(?![确確士])|[开開]始，)/,
    /[为為是约約达達有](?:公里|公尺|平方|千米|厘米|毫米)|[为為约約达達至在到]左右|[由从從至到](?:降低|增加|提高|升至|增至|降至)/,
  ),
  /** Two small words meet where a noun stood between them. */
  closedGap: anyOf(
    /[从從由](?:演化|演[变變]|[发發]展|衍生|改[编編])而|[由是]以[和与與](?![平谐諧])/,
    /(?<![目是有真])的(?:有[较較更很]|已[^知故]|都[可是会會有能]|之[一间間]|所[经經属屬]|[与與及或并並](?![会會格行列购購])|[为為于於](?![人了期数數首]))/,
    /[于於从從由][与與及或]|[种種个個位座][并並与與及]以|[与與和及、][与與及]|(?:^|，)[与與和跟](?:同[样樣]|一[样樣]|相[同比似]|不同|[类類]似)，/,
  ),
  /** A role leads up to a name, but a pronoun follows: 是意大利诗人和电影先驱者，他在…… */
  lostName: /(?:由|源|因|作者|代表)是[^，。]*[家者人手员員师師]，[他她]/,
  /** A sentence may end in 的 only to close a 是. */
  lostNoun: /^[^是为為]*(?<!目)的。|[，、][^，、是]{2,5}(?<![目样樣])的。/,
  pointsAway: anyOf(
    /如下|如上|[上下左右][图圖]|[上下][表文]|[上前]述|下列|以下[是为為的几幾列]/,
    /[参參详詳另请請][见見阅閱]|本文|[条條]目/,
  ),
  stutter:
    /([是了在为為于於和])\1|(\p{Script=Han}{3,8})(?:\2|或\2[是，。])|(?<=[、的为為])(\p{Script=Han}{4,16})[、和]\3[、和，。]/u,
  /** A clause this long has lost a full stop, or has a heading stuck to it. */
  breathless: /[^，。、；：！？（）《》「」“”]{42}|引种栽培(?![，。；])/,
  /** Slips that are common on Wikipedia: 者 for 着, and the dot of foreign names for a full stop. */
  slip: anyOf(
    /(?:覆[盖蓋]|意味|伴?[随隨]|沿|朝|[围圍][绕繞])者|(?<![所持拥擁享私占佔])有者|被受[争爭]/,
    /·[当當这這在是而但其]/,
  ),
  numbered: anyOf(/^\d+[、）]|^[一二三四五]、/, /：.*：/, /^[^，]{1,6}：/),
};

/** Why a tidied sentence is unfit to read, or null when it is sound. */
export function sentenceFault(sentence: string): string | null {
  const length = [...sentence].length;
  const chinese = hanGlyphs(sentence).length;
  if (length > LONGEST_SENTENCE || chinese < SHORTEST_SENTENCE) return 'length';
  if (chinese < length * LEAST_CHINESE_SHARE) return 'figures';
  if (sentence.split('、').length > MOST_LIST_ITEMS) return 'list';
  return Object.entries(FAULTS).find(([, pattern]) => pattern.test(sentence))?.[0] ?? null;
}

const HOLES: readonly (string | null)[] = ['openEnd', 'openStart', 'closedGap', 'lostName', 'lostNoun'];

/** The sound sentences that a paragraph starts with. It never skips one, since the next may lean on it. */
export function soundOpening(paragraph: string): string[] {
  const sentences = splitSentences(tidyParagraph(paragraph));
  const faults = sentences.map(sentenceFault);
  // A paragraph with a hole that can be seen is likely to have one that can't.
  if (faults.some((fault) => HOLES.includes(fault))) return [];
  const end = sentences.findIndex((sentence, index) => faults[index] !== null || sentences.indexOf(sentence) < index);
  return end < 0 ? sentences : sentences.slice(0, end);
}
