import { packTokens, unpackTokens } from '@mandarin/content/annotate';
import { readText } from '@mandarin/content/dictionary';
import { hanGlyphs, type Script, type Token } from '@mandarin/content/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';

const pack = await openBuiltPack();
const read = (text: string) => readText(pack, text);
const spelled = (tokens: readonly Token[], script: Script) => tokens.map((token) => token[script]).join('');

describe('the reading of the character in brackets', () => {
  test.each(
    [
      ['le5', '他还[了]书 你迟到[了] 时间到[了] 我受不了[了]'],
      ['liao3', '我吃不[了]这么多 你吃得[了]吗 我受不[了]了'],
      ['de5', '她唱[得]很好 他汉语学[得]比我快 你知道[得]比我清楚 他认真[地]学习 他慢慢[地]走 我[的]目的'],
      ['dei3', '我[得]走了 你[得]多喝水 这件事[得]好好想想 你[得]了解他 小王[得]还我钱'],
      ['he1', '[喝]水 [喝]咖啡 多[喝]热水'],
      ['de2', '他[得]了第一名 我们[得]到了帮助'],
      ['di4', '[地]上有水 这块[地]很大 我的目[的]'],
      ['zhe5', '他看[着]我 她穿[着]红裙子 他穿[著]外套'],
      ['zhao2', '我睡不[着] 书找[着]了 别[着]急'],
      ['zhu4', '這是他所[著]的書 [著]名的作家'],
      ['hai2', '他[还]没来 他[还]给我买了礼物 现在[还]不清楚'],
      ['huan2', '他还没[还]钱 请[还]给我 我明天[还]你'],
      ['chang2', '这条路很[长] 桥[长]三百米 头发太[长]了'],
      ['zhang3', '孩子[长]高了 他[长]得像妈妈 他[长]大了'],
      ['hang2', '我去银[行] 第二[行]写错了'],
      ['xing2', '这样也[行] 那[行]，走吧'],
      ['zhi1', '我有一[只]猫 两[只]有斑点的狗 这[只]猫很小'],
      ['zhi3', '我[只]想睡觉 这[只]是开始'],
      ['dou1', '我们[都]会去 北京是首都，我们[都]喜欢'],
      ['wei4', '他[为]我做了饭 大家都在[为]考试做准备'],
      ['wei2', '以米饭[为]主食 病死率约[为]10%'],
      ['zhong4', '她在花园里[种]了玫瑰 箱子太[重]了 他[中]了头奖'],
      ['chong2', '请[重]写一遍'],
      ['jiao1', '他[教]我数学'],
      ['shu3', '他在[数]钱'],
      ['dao4', '请给我[倒]杯茶'],
      ['dao3', '一棵树[倒]了'],
      ['gan1', '衣服[干]了'],
      ['gan4', '你[干]得好'],
      ['guo5', '我去[过]北京'],
      ['guo4', '时间[过]得真快'],
      ['jiao4', '睡个好[觉]'],
      ['bei1', '他[背]着书包'],
      ['zeng1', '[曾]先生曾经来过'],
      ['shan4', '我姓[单]'],
      ['zhang3', '人一生会[长]两次牙 小鸡在蛋里[长]二十天'],
      ['hang2', '你干哪一[行] 请空两[行]'],
      ['xing2', '他们一[行]五人'],
      ['huan2', '钱还没[还]呢'],
      ['de2', '他[得]的是什么病'],
      ['de5', '把肉一片一片[地]放好'],
      ['di4', '刚从[地]里长出来'],
      ['zhe5', '他慢慢地动[着]手和脚'],
      ['ne5', '哪里有花[呢]'],
      ['shu3', '你数一[数]'],
      ['zhong4', '他们[种]出了新的水稻'],
      ['dao4', '把垃圾[倒]了 照片挂[倒]了'],
      ['dang4', '别把我[当]小孩'],
      ['bei4', '孩子会[背]他的诗'],
      ['ai2', '他[挨]了一顿骂'],
      ['yi5', '你太大[意]了'],
      ['jia1', '有电视的人[家]很少'],
      ['gan1', '世界上最[干]的地方'],
      ['wei2', '运营区间[为]北京至上海'],
      ['zheng1', '[正]月十五'],
      ['dao4', '他们挖了一条地[道] 地[道]里很黑'],
      ['su5', '请告[诉]我'],
      ['fang5', '这个地[方]很美'],
      ['shao5', '多[少]钱'],
      ['shi5', '讲个故[事]'],
      ['qie1', '把苹果[切]开'],
      ['dao5', '他的中文很地[道]'],
      ['hao3', '法语[好]学吗'],
      ['hao4', '他从小就很[好]学'],
      ['ting5', '你听[听]这首歌'],
      ['zhao5', '我再找[找]'],
      ['tan5', '我们谈[谈]吧'],
      ['de5', '我喜欢[得]很 你打[得]过他吗 我跟[得]上'],
      ['dei3', '你可[得]慢慢学'],
      ['de2', '一年要[得]两三次'],
      ['wei4', '它不是[为]人发明的'],
      ['chang2', '面条有[长]有短'],
      ['zhang3', '竹子向上[长] 头发[长]回来了'],
      ['tiao2', '一天只能[调]一个小时'],
      ['xiang4', '我们照了[相]'],
      ['dang4', '就[当]在家一样'],
      ['dang1', '正[当]她要吃的时候'],
      ['zhi1', '这是[只]老狗'],
      ['huan2', '快[还]我书'],
      ['luo4', '她的目光[落]在信上'],
      ['r5', '他喜欢闻香味[儿]'],
    ].flatMap(([syllable, texts]) => texts.split(' ').map((text) => [text, syllable])),
  )('%s is %s', async (marked, syllable) => {
    const at = hanGlyphs(marked.slice(0, marked.indexOf('['))).length;
    const tokens = await read(marked.replace(/[[\]]/g, ''));
    expect(tokens.flatMap((token) => token.pinyin?.toLowerCase().split(' ') ?? [])[at]).toBe(syllable);
  });
});

test.each([
  ['皮肤发炎', '皮膚發炎'],
  ['她的头发很长', '她的頭髮很長'],
  ['美国历史和日历', '美國歷史和日曆'],
  ['一个中年人', '一個中年人'],
  ['皇后走在后面', '皇后走在後面'],
  ['这里离那里五公里', '這裡離那裡五公里'],
  ['村里有学校', '村裡有學校'],
  ['鱼在海里', '魚在海裡'],
  ['我们见了面，吃了一碗面', '我們見了面，吃了一碗麵'],
  ['干部吃饼干', '幹部吃餅乾'],
  ['茶几上有几本书', '茶几上有幾本書'],
  ['乾隆皇帝很干净', '乾隆皇帝很乾淨'],
  ['著名的作家看着我', '著名的作家看著我'],
  ['喂，你喂猫了吗', '喂，你餵貓了嗎'],
  ['周先生复习了两周', '周先生複習了兩週'],
  ['这是宋朝的乾兴元年', '這是宋朝的乾興元年'],
  ['包子是面做的', '包子是麵做的'],
  ['她扎着辫子', '她紮著辮子'],
  ['请回复我的邮件', '請回覆我的郵件'],
  ['慢慢回复正常', '慢慢回復正常'],
  ['舞台、阳台和电视台', '舞台、陽台和電視台'],
  ['一周的假', '一週的假'],
  ['绕太阳走一周', '繞太陽走一周'],
  ['这表慢了三分钟', '這錶慢了三分鐘'],
  ['衬衫还没干', '襯衫還沒乾'],
  ['洗得干干净净', '洗得乾乾淨淨'],
  ['我在谷歌上查了牛腩面', '我在谷歌上查了牛腩麵'],
  ['这个系的老师系着领带', '這個系的老師繫著領帶'],
  ['空气污染', '空氣污染'],
  ['加里森来了', '加里森來了'],
])('%s is %s, and back', async (simplified, traditional) => {
  expect(spelled(await read(simplified), 'traditional')).toBe(traditional);
  expect(spelled(await read(traditional), 'simplified')).toBe(simplified);
});

test.each([
  '研究 生命 的 起源',
  '结婚 的 和 尚未 结婚 的',
  '请 把 手 给 我',
  '我 买 了 三 本 书',
  '他 比 我 大 三 岁',
  '三百五十二 个 学生',
  '两 个 人 站 在 一起',
  '水 到 一百 度 就 开',
  '他 往 山 下 走',
  '二十一 天',
  '一千三百 年',
  '做 米饭 、 下 面条',
  '往 水 里 加 盐',
  '学生 会 写 汉字',
  '这 条 河 流 经 市区',
  '这 本 书 是 我 的',
  '这 棵 树 有 几 米 高',
  '瑞克 花 了 3.5 元 。',
])('cuts %s', async (cut) => {
  const tokens = await read(cut.replaceAll(' ', ''));
  expect(tokens.map((token) => token.simplified).join(' ')).toBe(cut);
});

test.each([
  ['小王在看书', '小王', 'person', 'Xiao3 Wang2', '小王'],
  ['我认识沈先生', '沈', 'surname', 'Shen3', '沈'],
  ['曾志华明天来', '曾志华', 'person', 'Zeng1 Zhi4 hua2', '曾志華'],
  ['我跟克莱纳先生谈过', '克莱纳', 'foreign', 'Ke4 lai2 na4', '克萊納'],
  ['她出生在柳溪镇', '柳溪镇', 'place', 'Liu3 xi1 zhen4', '柳溪鎮'],
])('in %s, %s is a name', async (text, simplified, name, pinyin, traditional) => {
  expect(await read(text)).toContainEqual(expect.objectContaining({ simplified, name, pinyin, traditional }));
});

test.skipIf(pack.manifest.levelsEstimated)(
  'a foreign name has its glyphs’ readings in names (needs the polyphone and Wikipedia corpora)',
  async () => {
    expect(await read('我跟克什纳先生谈过')).toContainEqual(
      expect.objectContaining({ simplified: '克什纳', name: 'foreign', pinyin: 'Ke4 shi2 na4', traditional: '克什納' }),
    );
  },
);

test('a pet’s name is not taken for the word that is spelled like it', async () => {
  expect((await read('波波是我的猫'))[0]).toMatchObject({ simplified: '波波', name: 'person', entryId: null });
});

test.each(['他曾在这里工作', '小鸟飞上了高山', '我们向医生道谢', '白马比黄牛跑得快', '白棋先走', '他在拉琴'])(
  '%s has no name',
  async (text) => {
    expect((await read(text)).filter((token) => token.name)).toEqual([]);
  },
);

test.each([
  ['她穿着白T恤', 'T恤', 'T xu4'],
  ['我的u盘丢了', 'U盘', 'U pan2'],
  ['今天ＡＡ制', 'AA制', 'A A zhi4'],
  ['我们为他打call', '打call', 'da3 c a l l'],
  ['一共520元', '520', null],
])('%s has the token %s', async (text, simplified, pinyin) => {
  const tokens = await read(text);
  expect(tokens).toContainEqual(expect.objectContaining({ simplified, pinyin }));
  expect(unpackTokens(packTokens(tokens))).toEqual(tokens);
});

test('reads a word whose glyph was wrongly simplified', async () => {
  expect((await read('干隆皇帝')).map((token) => token.pinyin)).not.toContain(null);
});

test('reads mixed scripts and variant glyphs as the usual words', async () => {
  const tokens = await read('這裏爲什麽有头髮');
  expect([spelled(tokens, 'simplified'), spelled(tokens, 'traditional')]).toEqual([
    '这里为什么有头发',
    '這裡為什麼有頭髮',
  ]);
});

test('writes 台 and 著 whichever form a traditional text has', async () => {
  expect(spelled(await read('臺灣的舞臺上下着雨'), 'traditional')).toBe('台灣的舞台上下著雨');
});

const anyText = fc.string({
  unit: fc.constantFrom(...'我们了得地着还长一二儿里克瑞乾髮𠮷王恤，。 aT3|😀\ud800'),
  maxLength: 20,
});

test('any text keeps its length, with a syllable for each character of a word, and survives storage', async () => {
  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      const tokens = await read(text);
      expect([spelled(tokens, 'simplified').length, spelled(tokens, 'traditional').length]).toEqual([
        text.length,
        text.length,
      ]);
      for (const { pinyin, simplified } of tokens)
        if (pinyin) expect(pinyin.split(' ')).toHaveLength([...simplified].length);
      expect(unpackTokens(packTokens(tokens))).toEqual(tokens);
    }),
    { seed: 1, numRuns: 300 },
  );
});
