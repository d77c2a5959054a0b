import { NUMERAL, PRONOUN } from './patterns';
import {
  after,
  afterClass,
  afterWord,
  all,
  any,
  before,
  beforeClass,
  not,
  otherwise,
  verbFollows,
  type Cases,
} from './place';

const MODAL = afterWord(
  '[要想会能该就还也都可总又才只不没别先再真必]|可以|可能|应该|必须|打算|希望|觉得|认为|恐怕|需要|准备|喜欢|怎么|如何|一起|是',
);
const afterVerb = all(afterClass('v'), not(MODAL));
/** What stands before can take a complement: 跑得快, 好得多. */
const afterPredicate = all(afterClass('va'), not(MODAL), not(afterWord('一定|肯定|确实|绝对|最好|首先|现在|最后')));

const isWriting = any(after('[所编合译专原撰]'), before('有(?![一点些])|《|书立说'));

/** The grammatical words whose reading turns on the classes of their neighbours. */
export const PARTICLE_CASES: Cases = {
  了: [
    ['liao3', all(after('.不'), not(after(`${PRONOUN}不|[就还也]不`)))],
    ['liao3', ({ pieces, at }) => pieces[at - 1]?.word?.pinyin === 'de5' && pieces[at - 1].written === '得'],
    ['le5', otherwise],
  ],
  不了: [
    ['bu4 le5', all(after('^|[我就还也]'), before('$|吧'))],
    ['bu4 liao3', otherwise],
  ],
  得: [
    [
      'de2',
      all(
        before('了(?!解)|过'),
        not(
          afterWord(
            '[吃喝做去来走跑受忍管帮干办拿用买装放治救改瞒骗少免搬坐住写看赢活打比斗等到进]|解决|承受|负担|应付|处理',
          ),
        ),
      ),
    ],
    ['de2', before('的(?:是|.{0,3}[病奖分])')],
    ['de5', any(before('很$|不得了|要命'), after('比.+想'))],
    ['de5', afterPredicate],
    ['dei3', all(afterWord('可'), before('慢慢|好好|小心|注意|当心|[快早多]点'))],
    ['de2', before(`${NUMERAL}+次(?:$|病|感冒)`)],
    ['de2', any(before(`第|[奖分病]|冠军|满分|癌|感冒|流感|${NUMERAL}+分|$`), after('所|[可应非]'))],
    [
      'de5',
      all(before('[很太真像比]|非常|特别|如此|厉害|要命|怎么样'), not(afterClass('rd')), not(MODAL), not(after('^'))),
    ],
    ['dei3', any(afterClass('rdcN'), MODAL, after('^'), all(afterClass('n'), beforeClass('vpd')))],
    ['de5', otherwise],
  ],
  地: [
    ['de5', all(afterWord('.{4}|(.)\\1'), not(afterClass('nN')))],
    ['de5', after('一(.)一\\1|不时')],
    ['di4', any(afterWord('从|往|一块'), before('里(?!里)'))],
    [
      'di4',
      any(
        afterWord(`[的在此该两各本当某一块片扫拖种耕满落倒之等]|这块|那块|${NUMERAL}+`),
        after('^'),
        before('$|的|[里上下]$'),
      ),
    ],
    ['de5', any(afterClass('ad'), afterWord('(.)\\1|.(.)\\2|.{4,}|一.一.|不.+|[有无].+|.+[般似样性]'))],
    ['de5', all(beforeClass('vpda'), not(before('[是为有]|位于')), not(afterClass('N')), afterWord('..+'))],
    ['di4', otherwise],
  ],
  着: [
    ['zhu4', all(isWriting, not(afterWord('[看拿读带抱捧写背]')))],
    [
      'zhao2',
      any(
        after('[睡找够猜摸用管犯买见点数][不得]|[没未][找猜买见睡点]'),
        all(afterWord('[睡找猜点烧买逮]'), before('了')),
      ),
    ],
    ['zhao2', all(before('了?[火凉迷魔]'), not(afterVerb))],
    ['zhe5', otherwise],
  ],
  // Simplified text keeps 著 for zhù, but a short traditional sentence may have no glyph that shows its script.
  著: [['zhe5', all(afterVerb, not(isWriting))]],
  过: [
    [
      'guo4',
      any(afterWord('[走跑跳飞游穿越爬开驶流划掠路转翻绕渡跨胜躲逃放接回滑闪飘擦熬挺盖高多好]'), before('[来去]$')),
    ],
    ['guo5', all(any(afterVerb, afterWord('想|喜欢|打算')), not(before('[得着]|生日|年|日子|马路')))],
    ['guo4', otherwise],
  ],
  还: [
    ['huan2', before('了|[钱债书款清账]|回[去来]|贷款|你的?钱|我的?钱|[不得](?:起|清(?!楚))')],
    ['huan2', all(before(`${PRONOUN}?(?:$|[吧吗的])`), not(after('^')))],
    ['huan2', all(before('给'), after('把.+'))],
    ['huan2', all(after('没有?'), before('[呢过完上]'))],
    ['hai2', otherwise],
  ],
  都: [
    ['du1', afterWord('[之建定迁]')],
    ['dou1', otherwise],
  ],
  只: [
    ['zhi1', all(after(`${NUMERAL}|[每哪]|多少`), not(after('第一|[周期]一|之一|唯一|[千万]万')))],
    [
      'zhi1',
      all(afterWord('[这那]|[有是像养买了]|变成|看到|看见'), not(beforeClass('vpd')), not(before(`${NUMERAL}|不过`))),
    ],
    ['zhi1', all(after('[是有像]'), before('.?[猫狗鸟鸡鸭]$'))],
    ['zhi3', otherwise],
  ],
  为: [
    ['wei4', any(before('着'), all(after('[是门]'), before('.{1,4}(?:发明|设计|准备)的?$')))],
    [
      'wei2',
      after(
        '[称视选改变分列定译誉评升转化命名封立尊奉聘沦合划归缩降增减达约则即均皆多亦更最较极颇广尤甚大略身作成现原共]|区间|范围|面积|长度|高度|名称|分别|描述|翻译|理解|解释|发展|调整|确认|表现|任命',
      ),
    ],
    ['wei2', any(after('(?<![可所难足予加得])以(?![后前及来为]).+'), before('.{1,8}所(?![有以])'))],
    ['wei4', before(`${PRONOUN}|[此谁啥]|.+而|.+(?:感到|骄傲|自豪|高兴|难过|担心|服务|提供|做准备)`)],
    ['wei2', after('[称视].+')],
    ['wei4', any(afterWord(`${PRONOUN}|[在来要能想去会]|正在`), all(after('^'), beforeClass('v')))],
    ['wei2', before(NUMERAL + '(?![个家位名些])')],
    ['wei4', verbFollows],
    ['wei2', otherwise],
  ],
  儿: [['er2', otherwise]],
};
