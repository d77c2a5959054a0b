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
  // A word of one character and its neighbour, which spell a rare word or a phrase: 花呢 tweed, 鱼生 sashimi.
  ['花呢 鱼生 个人站 常会 不太好 正月十五 九九八十 朵云', always],
  // Two words that spell a technical term or a rare word, always or in these places: 加盐 to salt a password.
  ['加盐 总能 百步 一节 一周', always],
  ['包菜', before('的叫')],
  ['里加', before('[盐糖水油点入了上一些]')],
  ['台上', after('[阳舞站平讲柜窗]')],
  ['写写', after('[大小]')],
  ['草绿', before('了')],
  ['下面', before('条')],
  ['年节', after('老')],
  ['一动', before('也?不')],
  ['还好', after('比.+')],
  ['大块 大包 多个 多层 层楼 位数', after(NUMERAL)],
  // The dictionary knows these only as names: two solar terms and Yamashita.
  ['大雪 小雪 山下', unless(before('节气|先生'))],
  ['一行', unless(before(`人|${NUMERAL}+人|来到|抵达`))],
  ['河流', before('经(?![过济常])')],
  ['能动', unless(before('[性的地]'))],
  ['表里', unless(before('如一|不一'))],
  ['里长', unless(after('[任选当位名的]'))],
  ['不下', before('[雨雪蛋来去班课车]|一场')],
  ['光是', after('的|[阳月灯]')],
  ['成龙', after('[做变画刻雕]')],
  ['百度 百里', after(NUMERAL)],
  ['日前 年前', after(`${NUMERAL}|[多十]`)],
  ['年长', after(NUMERAL)],
  ['大方', before('[块形格框]')],
  ['拿手', before('[机打里]')],
  ['就算', before('了$')],
  ['你好', after('[为对]')],
  ['学生会', before('[写说做用觉]')],
  ['把手', unless(after(`[门车的]|${COUNTED}个`))],
  ['海里 华里', unless(after(NUMERAL))],
  ['属下', before('的一')],
  ['并用 可不', unless(before('是|$'))],
  ['早点', unless(after('[吃买卖的]|吃[了过]'))],
  ['人才', before('[能会是可知有懂敢肯算吃]|开始|发现|明白')],
  ['会见', before('[到面]')],
  ['穿着', unless(either(before('打扮|得体|讲究|时髦|朴素|整齐|$'), after('的')))],
  ['总会', unless(before('$'))],
  ['得了', unless(before('吧'))],
  ['打的', unless(before('去|回|来|过[去来]'))],
  ['大都', after(`${DEGREE}|[长再]`)],
  ['着手 着眼 着装 着地 着色 着力 着想 着实 着落', after('地动|[拿拉牵举握挥伸闭睁眯瞪红含背拍搓摆看盯望穿带跟接]')],
  // The end of a longer number, and its measure word: 二十一天, 一千三百年, 两三次.
  ['一天 一个 一次 一年 一名 一层 一种 九天', after('[十百千零]')],
  ['百年 千年 万年 三次', after('[一二两三四五六七八九]')],
  // A measure word and what it counts: 一个人, 两只有斑点的狗.
  ['个人 个中 个头 个数 个位 种地 种花 种菜 种树 张大', after(COUNTED)],
  ['本书', after(`${COUNTED}|[多有买了]`)],
  ['一本 二本 三本 一部 一声 一则 一套 一门 几号 匹马 颗星', always],
  ['一面', either(after('[这那哪同另每着]'), before('镜子|墙|.?旗'))],
  ['一头', either(after('[这那哪另]'), before('.?[牛猪象驴狮鲸熊]'))],
  ['八分', before('多?钟')],
  ['一家', unless(before(`人|${NUMERAL}口|[都老]|$`))],
  ['三分', before('[之钟]')],
  ['大一 大二 大三 大四', before('[岁点些倍号]')],
  ['只有 只是 只要 只能 只会 只好 只见 只身 只得', after(`(?<![唯第之统万])${NUMERAL}|每`)],
  ['天才 天下 天生 天真', after(`${NUMERAL}|[今明昨每那]`)],
  ['十分', either(before('钟|之'), after(`${NUMERAL}|点`))],
  // Potential complements: 看得到, 听得出.
  ['得到 得出', after('[看听找买做想办收吃见猜闻认说拿够赶写答等摸用]|感觉|感受')],
  // Wiktionary reads its 得 as dé.
  ['跟得上', always],
  ['长得', after('[很太真最更]|这么|那么')],
  ['会长', either(before('[得出高大胖成满]|.次'), after('[不就才还]'))],
  // An adverb and the verb after it.
  ['还给', before(`(?:了)?${PRONOUN}(?:[买做带送写打发讲倒留寄看找]|准备|介绍)`)],
  ['才能', unless(after('的|[有和与]|音乐|艺术|领导|特殊|这种|一种'))],
  ['将来', before('到|临|自')],
  ['马上', after('[从在匹]|骑在|骑到')],
  ['在行', unless(after(DEGREE))],
  ['人为', unless(before('的|地|因素|错误|造成|破坏|灾|干'))],
  ['为人', before('[们类民]')],
  ['的话', after(`${PRONOUN}|(?:老师|父母|妈妈|爸爸|医生)[说讲]?|(?:${PRONOUN}|[所人们]|^)[说讲]|[说讲]过`)],
  ['的确', before('[定认切]')],
  ['好在', after('[最正刚只]')],
  ['要好 要点 要说 要不', after(`${PRONOUN}|[想需只不还也都后]`)],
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
