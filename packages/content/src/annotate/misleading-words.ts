import { DEGREE, endsIn, NUMERAL, PRONOUN, startsWith } from './patterns';

/** Given the simplified text on each side, says that these characters are not the dictionary's word here. */
type Veto = (before: string, after: string) => boolean;

const WINDOW = 8;

const always: Veto = () => true;
function after(pattern: string): Veto {
  const test = endsIn(pattern);
  return (before) => test.test(before);
}
function before(pattern: string): Veto {
  const test = startsWith(pattern);
  return (_, following) => test.test(following);
}
const unless =
  (veto: Veto): Veto =>
  (...sides) =>
    !veto(...sides);
const either =
  (...vetoes: Veto[]): Veto =>
  (...sides) =>
    vetoes.some((veto) => veto(...sides));

const COUNTED = `${NUMERAL}|[这那哪每某整]`;

/** Dictionary words that are more often, or in some places, two words that happen to meet. */
const VETOES: readonly (readonly [words: string, veto: Veto])[] = [
  // Rare words that look like a word and its particle, with another reading: 到了 dàoliǎo, 中的 zhòngdì.
  [
    '到了 美的 端的 花都 中的 面的 了了 的的 都会 着了 不着 了得 得着 地将 了当 了断 的当 没过 会要 要得 上好 多会 一着 人中',
    always,
  ],
  // A preposition or a verb and its object, or a noun and its place word.
  ['把门 把头 不想 喂狗 学好 加点 大鱼 大树 山上 市里 在读 他家 想见 买点 湖里 汤里 村里 汉语学 甲第', always],
  ['把手', unless(after(`[门车的]|${COUNTED}个`))],
  ['海里 华里', unless(after(NUMERAL))],
  ['属下', before('的一')],
  ['并用 可不', unless(before('是|$'))],
  ['早点', unless(after('[吃买卖的]|吃[了过]'))],
  ['人才', before('[能会是可知有懂]')],
  ['会见', before('[到面]')],
  ['穿着', unless(either(before('打扮|得体|讲究|时髦|朴素|整齐|$'), after('的')))],
  ['总会', unless(before('$'))],
  ['得了', unless(before('吧'))],
  ['打的', unless(before('去|回|来|过[去来]'))],
  ['大都', after(`${DEGREE}|[长再]`)],
  ['着手 着眼 着装 着地 着色 着力 着想 着实 着落', after('[拿拉牵举握挥伸闭睁眯瞪红含背拍搓摆看盯望穿带跟接]')],
  // A measure word and what it counts: 一个人, 两只有斑点的狗.
  ['个人 个中 个头 个数 个位 本书 种地 种花 种菜 种树 张大', after(COUNTED)],
  ['一本 二本 三本 一部 一声 一则 一套 一门 几号 匹马 颗星', always],
  ['一家', unless(before(`人|${NUMERAL}口|[都老]|$`))],
  ['三分', before('[之钟]')],
  ['大一 大二 大三 大四', before('[岁点些倍号]')],
  ['只有 只是 只要 只能 只会 只好 只见 只身 只得', after(`(?<![唯第之统万])${NUMERAL}|每`)],
  ['天才 天下 天生 天真', after(`${NUMERAL}|[今明昨每那]`)],
  ['十分', either(before('钟|之'), after(`${NUMERAL}|点`))],
  // Potential complements: 看得到, 听得出.
  ['得到 得出', after('[看听找买做想办收吃见猜闻认说拿够赶写答等摸用]|感觉|感受')],
  ['长得', after('[很太真最更]|这么|那么')],
  ['会长', before('[得出高大胖成满]')],
  // An adverb and the verb after it.
  ['还给', before(`(?:了)?${PRONOUN}(?:[买做带送写打发讲倒留寄看找]|准备|介绍)`)],
  ['才能', unless(after('的|[有和与]|音乐|艺术|领导|特殊|这种|一种'))],
  ['将来', before('到|临|自')],
  ['马上', after('[从在匹]|骑在|骑到')],
  ['在行', unless(after(DEGREE))],
  ['人为', unless(before('的|地|因素|错误|造成|破坏|灾|干'))],
  ['为人', before('[们类民]')],
  ['的话', after(`(?:${PRONOUN}|老师|父母|妈妈|爸爸|医生)[说讲]?|所说|[说讲]过`)],
  ['的确', before('[定认切]')],
  ['好在', after('[最正刚只]')],
  ['要好 要点 要说 要不', after(`${PRONOUN}|[想需只不还也都]`)],
];

const VETO_BY_WORD = new Map(VETOES.flatMap(([words, veto]) => words.split(' ').map((word) => [word, veto] as const)));

export function isMisleading(
  word: string,
  run: { simplified: readonly string[]; lead: string },
  start: number,
  end: number,
): boolean {
  const veto = VETO_BY_WORD.get(word);
  if (!veto) return false;
  const preceding = run.simplified.slice(Math.max(0, start - WINDOW), start).join('');
  return veto(start < WINDOW ? run.lead + preceding : preceding, run.simplified.slice(end, end + WINDOW).join(''));
}
