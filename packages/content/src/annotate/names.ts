import { isProperNoun, simplifiedOf, type Piece, type Word } from './word';

/** The characters that spell foreign names by sound. */
const SOUND_GLYPHS = new Set(
  '阿埃艾爱安昂奥巴芭拜班邦保鲍贝本比彼毕宾波伯勃博卜布查茨达戴黛丹道德登迪狄蒂丁杜顿多厄恩尔法凡范菲费芬丰佛夫弗福芙富盖甘冈戈哥格根贡古瓜圭哈海罕汉豪何惠赫黑亨胡华霍基吉姬加贾嘉杰捷金喀卡凯坎康考柯科可克肯库夸奎昆拉莱赖兰朗劳勒雷蕾黎里理利莉丽连莲列烈林琳隆卢鲁露路伦罗洛萝吕马玛迈麦曼芒梅门蒙米蜜密敏摩莫默姆穆纳娜奈南内尼妮涅宁纽努诺欧帕潘庞培佩彭皮珀普齐奇琪恰乔切琴琼丘屈让茹瑞若撒萨塞赛桑瑟森沙莎珊尚绍舍什圣施诗史舒丝司思斯松苏索塔泰坦汤唐特提廷图托妥瓦万旺威韦维薇卫温文翁沃乌伍西希锡夏肖谢辛欣休逊雅亚扬耶叶伊依因尤约泽扎詹珍芝朱兹佐干',
);
/** Sound glyphs that are also everyday words, which don't belong to a name at its edges. */
const EVERYDAY = new Set(
  '何汤爱本比道多可里连路让万因干提门加黑海拉查切撒班保盖根连米马密内皮蒙依约舍拜登托扎夸康理列古松华',
);

/** Those among them that often stand right before a name. */
const GRAMMATICAL = new Set('爱本比道多可里连路让万因干提门内约夸');

/** How a name reads or writes a glyph, where that isn't its commonest way. */
const IN_NAMES: Readonly<Record<string, string>> = {
  什: 'shi2',
  勒: 'le4',
  佛: 'fo2',
  塞: 'sai4',
  切: 'qie4',
  舍: 'she4',
  蒙: 'meng2',
  撒: 'sa1',
  贾: 'jia3',
  娜: 'na4',
  莎: 'sha1',
  查: 'cha2',
  里: '里',
  干: '干',
  范: '范',
  松: '松',
  托: '托',
  扎: '扎',
  杰: '傑',
};

const TITLE =
  /^(?:先生|女士|小姐|太太|夫人|老师|教授|医生|大夫|经理|老板|师傅|同学|阿姨|叔叔|博士|律师|主任|校长|某|氏)$/;
/** Surnames that are read or written otherwise than the everyday word. */
const SURNAMES = new Set('曾单解区仇朴查任华盖乐纪燕缪翟贾周于余范钟姜叶沈郁');
/** Those among them that, as words, often come before a title: 曾任校长, 任教授, 于先生. */
const ALSO_VERBS = new Set('任查于解盖');

export const pick = (piece: Piece, choice: string): Word | undefined =>
  piece.candidates.find((word) => word.pinyin === choice || word.traditional === choice);

/** The surname that this piece is, when a title or the like shows that it is one: 曾先生, 姓单, 老周. */
export function surnameAt(pieces: readonly Piece[], at: number): Word | undefined {
  const glyph = simplifiedOf(pieces[at]);
  if (glyph.length > 1) return undefined;
  const [previous, next] = [pieces[at - 1], pieces[at + 1]].map((piece) => (piece ? simplifiedOf(piece) : ''));
  const isTitled =
    TITLE.test(next) &&
    (SURNAMES.has(glyph) ? !ALSO_VERBS.has(glyph) || /先生|女士|小姐/.test(next) : isOftenSurname(pieces[at]));
  const isNamed =
    (previous === '姓' && !/^[的是和名]$/.test(glyph)) ||
    (/^[老小]$/.test(previous) && SURNAMES.has(glyph) && !ALSO_VERBS.has(glyph));
  return isTitled || isNamed ? pieces[at].candidates.find(isProperNoun) : undefined;
}

const isOftenSurname = (piece: Piece) =>
  '王李张刘陈杨黄赵吴徐孙马朱胡郭何林罗高郑梁谢宋唐许韩冯邓曹彭田董潘袁蔡蒋杜苏魏吕丁白江金'.includes(
    simplifiedOf(piece),
  );

const isSoundPiece = (piece: Piece | undefined) => {
  if (!piece?.word) return false;
  const glyphs = piece.word.simplified;
  return glyphs.length === 1
    ? SOUND_GLYPHS.has(glyphs)
    : isProperNoun(piece.word) && glyphs.length === 2 && [...glyphs].every((glyph) => SOUND_GLYPHS.has(glyph));
};

/** How many pieces from here spell a foreign name that the dictionary lacks (瑞克); 0 when they don't. */
export function foreignNameLength(pieces: readonly Piece[], at: number): number {
  if (!isSoundPiece(pieces[at])) return 0;
  const isEdge = (index: number) => isSoundPiece(pieces[index]) && !EVERYDAY.has(simplifiedOf(pieces[index]));
  const isLone = (index: number) => simplifiedOf(pieces[index]).length === 1;
  // 里 starts many names, but after a word it is "in".
  const canLead = () => !pieces[at - 1]?.word || !GRAMMATICAL.has(simplifiedOf(pieces[at]));
  const canStart = isEdge(at) || (isEdge(at + 1) && isLone(at + 1) && canLead());
  if (!canStart) return 0;
  let end = at + 1;
  while (isSoundPiece(pieces[end])) end++;
  // After a known name 里 and 比 are words, but after a lone sound glyph they end the name: 加里, 托比.
  const canEnd = (index: number) =>
    isEdge(index) || (/^[里比拉米马]$/.test(simplifiedOf(pieces[index])) && isLone(index - 1) && isEdge(index - 1));
  while (end > at + 1 && !canEnd(end - 1)) end--;
  const hasLoneGlyph = pieces.slice(at, end).some((piece) => simplifiedOf(piece).length === 1);
  return end - at >= 2 && hasLoneGlyph ? end - at : 0;
}

/** The word that a piece is inside a foreign name. */
export function asNamePart(piece: Piece): Piece {
  const choice = IN_NAMES[simplifiedOf(piece)];
  return { ...piece, word: (choice && pick(piece, choice)) || piece.word };
}
