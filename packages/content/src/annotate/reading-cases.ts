import { DEGREE, NUMERAL, PRONOUN } from './patterns';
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
  writtenAs,
  type Case,
  type Cases,
} from './place';

const counted = after(`${NUMERAL}|[这那哪每某各]|多少`);
const graded = after(DEGREE);
/** Followed by what only follows a verb. */
const inflected = before('[了着过]|一下|起来');

/** One reading where the test holds, and the usual one elsewhere. */
const except = (choice: string, test: Case[1], usual: string): Case[] => [
  [choice, test],
  [usual, otherwise],
];

/** Content words with several readings. */
export const READING_CASES: Cases = {
  长: [
    [
      'chang2',
      any(
        all(graded, not(after('不'))),
        before('有短'),
        all(before(`约|达|${NUMERAL}|度|时间|头发`), not(after('[会能]|[蛋水土地]里'))),
        all(after(`[米尺寸]|(?:[公英]|${NUMERAL}多?)里|头发(?:变|留)?`), not(before('回来'))),
      ),
    ],
    [
      'zhang3',
      any(
        before('长了|回来'),
        after('[向往]上'),
        all(after('再'), before('第')),
        all(after('[会能]|[蛋水土地]里'), before(`${NUMERAL}|新`)),
      ),
    ],
    ['zhang3', before('[得着出高大满胖成在到有过草毛牙]|了(?!$)|不[大高出]|起|什么样|[这那]么大|这样|啥样|知识|见识')],
    [
      'zhang3',
      any(
        afterWord('[会在能没新刚]|开始'),
        after('[科处局厅所部司院站团营连排队组乡镇县州村]|委员|护士|参谋|检察|理事'),
      ),
    ],
    ['chang2', otherwise],
  ],
  行: except('hang2', all(counted, not(all(after('^[这那]'), before('$|[吗吧]|不行')))), 'xing2'),
  种: [
    ['zhong3', any(counted, after('[多数该此品物]'))],
    [
      'zhong4',
      any(
        inflected,
        before('[在下上满出花树菜草地田]|水果|什么|一[些棵]|水稻|小麦|玉米|蔬菜|庄稼|粮食|土豆|西瓜'),
        afterWord(`${PRONOUN}|[想要会能去来里上难]|可以|喜欢|容易|适合`),
      ),
    ],
    ['zhong3', otherwise],
  ],
  重: [
    ['zhong4', any(graded, before(`[约达了的得]|${NUMERAL}`))],
    ['chong2', any(after(NUMERAL), before('[写做读说来试装启建修排考拍设置回返获填发开播印编选画看算]'))],
    ['zhong4', otherwise],
  ],
  教: except('jiao4', any(after('[信传入该国邪新]'), all(afterClass('N'), before('$|[的徒派义]'))), 'jiao1'),
  数: [
    ['shu3', after('数[一了]')],
    ['shu4', any(counted, after('[个的]'), before('[次十百千万月年天日周]|小时'))],
    [
      'shu3',
      any(
        inflected,
        before('到|一数|数|不[清过完]|得[清过]|钱|星星|羊|错|完'),
        after('[会在]|开始'),
        afterWord(PRONOUN),
      ),
    ],
    ['shu4', otherwise],
  ],
  倒: [
    [
      'dao4',
      any(
        before(
          `(?:了|[点些]|${NUMERAL}|[杯碗])*[杯碗水茶酒油]|垃圾|咖啡|牛奶|[是进入掉出满车着不也很挺还没有想觉]|过来|${NUMERAL}`,
        ),
        after('把.*(?:[水茶酒奶油汤]|垃圾).*|给.{1,3}|[往向].+里|[挂拿贴装写]'),
      ),
    ],
    ['dao3', otherwise],
  ],
  干: [
    // Reign names and the trigram keep 乾 in simplified text too.
    ['qian2', all(writtenAs('乾'), before('[兴元道祐佑封符德化宁亨统卦宫陵]'))],
    [
      '乾',
      any(
        all(after('最'), before('的')),
        after(
          '水一|气[越更]|[很太真变擦晒烘吹风晾喝哭流烧抽吸榨拧挤舔又]|有点|[服衫裤袜巾漆口嘴唇舌喉咙井河湖发][都还已经没快就]*',
        ),
        before('毛巾|衣服|[布柴果粮货花面]|辣椒|透'),
      ),
    ],
    ['乾', any(all(after('是'), before('的$')), all(afterClass('n'), before('了$')))],
    ['gan4', otherwise],
  ],
  发: except('fa4', all(afterWord('[金白黑长短卷红假染秀棕直银灰毛脱]|.色'), not(beforeClass('a'))), 'fa1'),
  觉: except('jiao4', any(after('睡.{0,5}'), afterWord('[一个午好]|一个'), before('[也都]?[不没]?睡')), 'jue2'),
  空: except('kong4', any(afterWord('[有没抽]|没有|有没有'), before(`出|${NUMERAL}[行格]`)), 'kong1'),
  假: except('jia4', any(after('[请放休度].{0,6}|[天周月年]的?|个')), 'jia3'),
  差: [
    ['chai1', after('出.{1,3}')],
    ['cha1', all(after('之|温度|时间|高度'), before('$|[是为]'))],
    ['cha4', otherwise],
  ],
  弹: except(
    'dan4',
    any(after('[颗枚发中]|[榴光雾泪烧]'), all(afterClass('n'), not(afterClass('v')), before('$'))),
    'tan2',
  ),
  调: except(
    'tiao2',
    any(
      before('[高低大小成好慢快亮暗准]|一下|音|[到至](?:最|静|\\d)|得|一?杯|[酒味色]|.{1,3}(?:小时|分钟)'),
      after('把.*(?:音|钟|表|温度|电视).*'),
      all(after('人来'), before('$')),
    ),
    'diao4',
  ),
  转: except(
    'zhuan4',
    any(
      before(`(?:了)?${NUMERAL}*[个]?圈|来转去|个不停|一?转|得|一[次周]$`),
      after('[绕围]着?.+|转[来一]?|不停地|(?:地球|轮子|风车|风扇).*'),
    ),
    'zhuan3',
  ),
  背: except(
    'bei1',
    all(
      before(`[着起负]|上(?:了|书包|包)|${PRONOUN}|了?.?个?(?:书包|包|行李|孩子|黑锅)`),
      not(after('[的在]|[马牛驼]')),
      not(before(`着${PRONOUN}|${PRONOUN}的.?[诗词句课文]`)),
    ),
    'bei4',
  ),
  处: except('chu3', all(before('[在于得以]|不[来好]'), not(counted)), 'chu4'),
  量: except(
    'liang2',
    any(inflected, before('一量|体温|血压|尺寸|身高|体重'), afterWord(`${PRONOUN}|[来去]`)),
    'liang4',
  ),
  传: except('zhuan4', before('》'), 'chuan2'),
  待: except('dai1', any(before(`[在了着过上到会]|${NUMERAL}|下去|多[久长]|不住|得|很久`)), 'dai4'),
  卷: except('juan4', any(after(`第.{1,4}|[上下全本]|\\d`), all(counted, not(beforeClass('n')))), 'juan3'),
  吐: except('tu4', any(after('[想要快又]'), before('了?$|血|得')), 'tu3'),
  炸: except('zha2', before('.{0,2}(?:[鸡鱼虾肉薯饼圈]|土豆|豆腐|洋葱|春卷|丸子|食)'), 'zha4'),
  系: [
    ['ji4', any(before('[上好着紧]|了?.{0,3}(?:安全带|鞋带|领带|围裙|腰带|绳)'), after('把.+'))],
    ['系', otherwise],
  ],
  率: except('shuai4', before('[军兵部队众团领师]|大军|.{0,4}(?:军队|部队|代表团)'), 'lü4'),
  划: except('hua2', before('[船破伤了着过水桨到开]|火柴|独木舟|一|\\d'), 'hua4'),
  钉: except('ding4', any(inflected, before('[在上到好住死]|钉子')), 'ding1'),
  缝: except('feng4', any(counted, after('[条道门墙石的]')), 'feng2'),
  中: except(
    'zhong4',
    any(afterWord('[射击打猜选砸刺踢说]'), before('了.{0,4}(?:[奖毒枪弹计]|彩票|圈套|埋伏)|彩票|[头大]奖')),
    'zhong1',
  ),
  当: except(
    'dang4',
    any(
      all(before('[掉]|是'), afterWord(`${PRONOUN}|[就只权]`)),
      all(after('把.+'), beforeClass('n')),
      all(afterWord(PRONOUN), before(`${PRONOUN}是`)),
      all(afterWord('[就只权]'), before('[在没]')),
    ),
    'dang1',
  ),
  挨: except('ai2', before('了?.{0,2}[打骂饿冻批揍罚]'), 'ai1'),
  相: except('xiang4', after('照[了过的个]?(?:.?张)?|[很不]上'), 'xiang1'),
  地道: except(
    'di4 dao4',
    any(after('[挖条进出过入]了?|秘密的?|地下'), before('[里中内口战]|通[往向到]|的?[入出尽][口头]')),
    'di4 dao5',
  ),
  好学: except(
    'hao3 xue2',
    any(after(`(?:[语文字课琴车舞]|这个|那个|什么)[也都还]?${DEGREE}?`), before('[吗多]|还是难')),
    'hao4 xue2',
  ),
  正当: except('zheng4 dang1', any(before(`${PRONOUN}|.*时候?$`), all(after('^'), beforeClass('N'))), 'zheng4 dang4'),
  大意: except('da4 yi5', any(graded, before('了'), after('[别能要]')), 'da4 yi4'),
  人家: except('ren2 jia1', after(`的|[户多些通穷]|有钱`), 'ren2 jia5'),
  好: [['hao3', otherwise]],
  少: [['shao3', otherwise]],
  乐: except('yue4', any(after('[古民管弦圣摇滚]|爵士|古典|流行|交响'), before('[队团手器曲]')), 'le4'),
  切: [['qie1', otherwise]],
  省: [['sheng3', otherwise]],
  扇: except('shan1', any(inflected, before(`扇子|风|${PRONOUN}`)), 'shan4'),
  盛: except('cheng2', any(inflected, before('[饭汤水满]|一?碗')), 'sheng4'),
  铺: except('pu4', all(afterClass('n'), before('$|[的里]')), 'pu1'),
  藏: except('zang4', before('[族语文区传人]'), 'cang2'),
  朝: [['chao2', otherwise]],
  血: [['xue4', otherwise]],
  尽: except('jin3', before('[可早快量]'), 'jin4'),
  散: except('san3', before('[装架]'), 'san4'),
  闷: except('men1', any(before('[在热]'), after('(?:天气|空气|房间|屋里|这里).*')), 'men4'),
  哄: [['hong3', otherwise]],
  奔: except('ben4', before('[向着往]'), 'ben1'),
  晃: [['huang4', otherwise]],
  啊: except('a1', after('^[“"「]?'), 'a5'),
  哦: except('o5', all(not(after('^[“"「]?')), before('$')), 'o4'),
  哪: except('na5', all(after('天'), before('$')), 'na3'),
  落: except('la4', all(after('把.+'), before('[在了下]|家')), 'luo4'),
  教会: except('jiao1 hui4', before(`了|${PRONOUN}`), 'jiao4 hui4'),
  背着: except('bei4 zhe5', before(`${PRONOUN}(?!的)|手`), 'bei1 zhe5'),
  说道: [['shuo1 dao4', otherwise]],
  谈谈: [['tan2 tan5', otherwise]],
  大都: [['da4 dou1', otherwise]],
  明朝: [['Ming2 chao2', otherwise]],
  花儿: [['hua1 r5', otherwise]],
  尽可能: [['jin3 ke3 neng2', otherwise]],
  子: except('zi3', any(after('^|[之其长次幼独生有的交]'), afterWord(NUMERAL)), 'zi5'),
};

/** Words that one simplified spelling and one reading stand for, which traditional script tells apart. */
export const FORM_CASES: Cases = {
  里: [['里', after(`${NUMERAL}|${NUMERAL}多`)]],
  面: [
    [
      '麵',
      any(
        after('[碗吃煮汤炒拉泡拌凉揉和]|吃[了过点些的]|[牛鸡猪]肉|意大利|鸡蛋|乌冬|荞麦|这碗'),
        before('[很真太]?好吃|煮'),
        all(afterWord('[是用的]|这种'), before('做[的得成]')),
        after('杯'),
        before('还?没?发[好了]'),
        all(afterWord('这种'), before('[是很]')),
      ),
    ],
  ],
  表: [
    [
      '錶',
      any(
        after('[块只][新旧好金名]?|戴|戴[着了]?.{0,3}|看了?看?|买了|对一下'),
        before('[慢快停]了|不[走准]|上是.{1,2}点|出了毛病'),
        all(after(`${PRONOUN}的`), before('[快慢停坏丢走不]')),
      ),
    ],
  ],
  回复: except('回復', any(before('[原正平健体自]|到(?:[原正以从]|了)|了?(?:正常|平静|原)'), after('渐|慢慢')), '回覆'),
  冲: [['沖', any(before('[水澡凉洗走掉茶]|了?个澡|了?一?杯|咖啡|厕所|马桶|干净|奶粉'), after('[水浪].{0,2}'))]],
  制: [['製', any(before('[的成]'), after('[木铁钢铜纸皮金银石竹土自]|[中美日德英法]国?'))]],
  刮: [['颳', any(before('[着了起过]?.{0,2}风'), after('风.{0,3}'))]],
  困: [['睏', all(any(graded, before('了|得|死')), not(after('被')))]],
  游: [['遊', any(after('日|自助|自由'), all(afterClass('N'), before('$')))]],
  周: except('週', any(all(counted, not(after('[绕转].{0,6}一'))), after('[上下本整个数]'), before(NUMERAL)), '周'),
  喂: except('喂', all(after('^[“"「]?喂?'), before('$|喂')), '餵'),
  占: except('占', before('[卜卦星]'), '佔'),
  脏: [['zang1', otherwise]],
  签: [['籤', after('[抽求支根]|抽.{1,2}')]],
  扎: [['紮', before('[着了起个]?.{0,2}(?:辫子|头发|马尾)')]],
  谷: [['穀', before('[物类粒仓]')]],
};
