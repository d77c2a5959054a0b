/**
 * Each character of release 0.1.0's content pack with a traditional form other than its everyday one, and that form's
 * first reading, from CC-CEDICT. A server has no content pack, and must upgrade a card just as a device does, so this
 * table never changes.
 */
const OTHER_FORMS = `
䴘鷉ti1 䴙鸊pi4 万万mo4 丐匃gai4 丐匄gai4 丑丑chou3 丘坵qiu1 个箇ge4 丰丰feng1 为爲wei2 举擧ju3 乃廼nai3 么麽me5
乘椉cheng2 乾乹qian2 乾亁qian2 于于yu2 云云yun2 亡亾wang2 产産chan3 亩畂mu3 亩畆mu3 亩畮mu3 享亯xiang3 仆仆pu1
仇讐chou2 从从cong2 仑崘lun2 仑崙lun2 仙僊xian1 以㕥yi3 以㠯yi3 价价jie4 仿倣fang3 众衆zhong4 伙伙huo3 伞繖san3
伪僞wei3 伫竚zhu4 似佀si4 余余yu2 佛彿fu2 佛髴fu2 你妳ni3 佣佣yong4 佩珮pei4 侃偘kan3 侄侄zhi2 侄妷zhi2 侦遉zhen1
俊㑺jun4 俊儁jun4 俟竢si4 俯俛fu3 倏倐shu1 倏儵shu1 倦勌juan4 假叚jia3 僵殭jiang1 克尅ke4 兔兎tu4 兜兠dou1 冉冄ran3
冒冐mao4 冗宂rong3 农辳nong2 冢冢zhong3 冤寃yuan1 冥㝠ming2 冬鼕dong1 冰氷bing1 冲沖chong1 净凈jing4 凄凄qi1 凄悽qi1
准准zhun3 几几ji1 凡凢fan2 凫鳬fu2 凭凴ping2 凳櫈deng4 凶凶xiong1 出齣chu1 函圅han2 刊栞kan1 划划hua2 创剏chuang4
创剙chuang4 刨鑤bao4 别彆bie4 刮颳gua1 制製zhi4 刾㓨ci2 剃薙ti4 剃鬀ti4 剑劒jian4 剩賸sheng4 剿勦chao1 劫刦jie2
劫刧jie2 劫刼jie2 勋勛xun1 勋勲xun1 勤懃qin2 匆怱cong1 匆悤cong1 匝帀za1 千韆qian1 升陞sheng1 卒䘚zu2 博愽bo2 卜蔔bo2
占占zhan4 卤鹵lu3 卮巵zhi1 卯夘mao3 卯戼mao3 却㕁que4 卷捲juan3 厂厂han3 厄戹e4 历厤li4 历曆li4 历歴li4 厕厠ce4 厘厘li2
厨㕑chu2 厩廐jiu4 厮厮si1 叁叁san1 参㕘can1 参叅can1 参葠shen1 参蓡shen1 双双shuang1 发髮fa4 叙敍xu4 叠曡die2 叠疉die2
叩敂kou4 只秖zhi1 只衹zhi3 只隻zhi1 叫呌jiao4 台檯tai2 台臺tai2 台颱tai2 叶叶xie2 叹歎tan4 吁吁xu1 吃喫chi1 合閤he2
吊弔diao4 同衕tong4 后后hou4 向嚮xiang4 向曏xiang4 吝恡lin4 听听yin3 启唘qi3 启啓qi3 吻脗wen3 呆獃dai1 周周zhou1
呼嘑hu1 和咊he2 咒呪zhou4 咨咨zi1 咩哶mie1 咬齩yao3 咱偺zan2 咱喒zan2 咸咸xian2 咽咽ye4 咿吚yi1 哄閧hong4 哄鬨hong4
哗譁hua2 哺餔bu1 唇脣chun2 唣唕zao4 啖啗dan4 啖噉dan4 啮囓nie4 啮齧nie4 啼嗁ti2 喂餧wei4 喂餵wei4 喋啑die2 喧諠xuan1
嗥嘷hao2 嗥獋hao2 嘎嘠ga2 嘻譆xi1 噪譟zao4 回迴hui2 回逥hui2 因囙yin1 团糰tuan2 困睏kun4 圣圣sheng4 场塲chang2
址阯zhi3 坂岅ban3 坎埳kan3 坑阬keng1 坛罈tan2 坝垻ba4 坞隖wu4 坳㘭ao4 垛垜duo3 堙陻yin1 堤隄di1 塍堘cheng2 塔墖ta3
墙墻qiang2 墩墪dun1 壳殻qiao4 备俻bei4 复複fu4 夜亱ye4 夭殀yao1 夸夸kua1 夹裌jia2 奁匲lian2 奁匳lian2 奁籢lian2
奔犇ben1 奔逩ben4 奶嬭nai3 奸姦jian1 妆粧zhuang1 妇媍fu4 妊姙ren4 妒妬du4 妙玅miao4 妫嬀gui1 姊姉zi3 姜姜jiang1
姻婣yin1 娘孃niang2 娴嫺xian2 婀娿e1 婿壻xu4 嫩嫰nen4 孽孼nie4 宁寕ning4 宁甯ning2 它牠ta1 宝寳bao3 宴醼yan4 家傢jia1
宿㝛su4 寇㓂kou4 寇宼kou4 寓庽yu4 寝寑qin3 察詧cha2 寨砦zhai4 射䠶she4 尔尒er3 尝嚐chang2 尝甞chang2 尸尸shi1 尽儘jin3
局侷ju2 局跼ju2 屃屓xi4 岁嵗sui4 岛㠀dao3 岩嵒yan2 岩巖yan2 岩巗yan2 岭岭ling2 岳嶽yue4 岸㟁an4 峒峝tong2 峨峩e2
峭陗qiao4 峰峯feng1 崭嶃chan2 巡廵xun2 布佈bu4 帆㠶fan1 帆颿fan1 帘帘lian2 帙袠zhi4 帚箒zhou3 席蓆xi2 帮幇bang1
帮幚bang1 帽㡌mao4 幕幙mu4 干乾gan1 干干gan1 年秊nian2 并併bing4 并并bing1 并竝bing4 幸倖xing4 广广yan3 庄庄zhuang1
床牀chuang2 废癈fei4 庵菴an1 庶庻shu4 廉㢘lian2 廉亷lian2 弄挵nong4 弥瀰mi2 强彊jiang4 当噹dang1 录彔lu4 录録lu4
彝彞yi2 往徃wang3 征征zheng1 径逕jing4 徇狥xun4 御禦yu4 德悳de2 德惪de2 徽幑hui1 志誌zhi4 念唸nian4 怪恠guai4
恍怳huang3 恒恒heng2 恤䘏xu4 恤卹xu4 恤賉xu4 恩㤙en1 恪愙ke4 恿惥yong3 恿慂yong3 悍猂han4 悖誖bei4 悫慤que4 悴顇cui4
惬㥦qie4 惭慙can2 愆諐qian1 愈癒yu4 愧媿kui4 愿愿yuan4 慎昚shen4 慑慴she4 慨嘅kai3 憔癄qiao2 憔顦qiao2 憩憇qi4
懒嬾lan3 戏戯xi4 戚慼qi1 戚慽qi1 戛戞jia2 戮剹lu4 才纔cai2 扎紥za1 扎紮zha1 托託tuo1 扛摃gang1 扣釦kou4 扬敭yang2
扯撦che3 扼搤e4 折摺zhe2 抬擡tai2 拐枴guai3 拐柺guai3 拖拕tuo1 拗抝ao4 拟儗ni3 拿㧱na2 拿拏na2 挡攩dang3 挲挱suo1
挽輓wan3 捆綑kun3 捍扞han4 捏揑nie1 据㨿ju4 据据ju1 捶搥chui2 捷㨗jie2 掏搯tao1 插揷cha1 揿搇qin4 搜蒐sou1 携㩗xie2
携㩦xie2 携擕xie2 摆襬bai3 撰譔zhuan4 操撡cao1 效俲xiao4 效傚xiao4 效効xiao4 救捄jiu4 敕勅chi4 敕勑chi4 散㪚san4
敦㪟dun1 斗斗dou3 斗鬦dou4 斗鬪dou4 斗鬭dou4 斫斲zhuo2 斫斵zhuo2 旗旂qi2 时旹shi2 昆崐kun1 昆崑kun1 昏昬hun1 映暎ying4
春旾chun1 是昰shi4 昵昵ni4 晃㨪huang3 晒晒shai4 暂蹔zan4 暖㬉nuan3 暖煖nuan3 暖煗nuan3 暗晻an4 暗闇an4 曲麯qu1 曲麴qu1
最㝡zui4 朘脧zui1 望朢wang4 期朞qi1 朱硃zhu1 朴朴po4 朵朶duo3 杂襍za2 杆杆gan1 杠杠gang1 杯桮bei1 杯盃bei1 杰杰jie2
松松song1 板闆ban3 构搆gou4 枪鎗qiang1 柏栢bai3 柜柜gui4 柳栁liu3 柳桺liu3 柿柹shi4 栗慄li4 核覈he2 桌槕zhuo1
桑桒sang1 梁樑liang2 梅楳mei2 棂欞ling2 棋棊qi2 棋碁qi2 棕椶zong1 棰箠chui2 棱棱leng2 棹棹zhuo1 楠枏nan2 楠柟nan2
楦楥xuan4 楫檝ji2 概槩gai4 榜牓bang3 榨搾zha4 槁槀gao3 樯艢qiang2 樽罇zun1 橛橜jue2 橹㯭lu3 橹樐lu3 橹艣lu3 橹艪lu3
檐簷yan2 欢懽huan1 欢讙huan1 欢驩huan1 欲欲yu4 歌謌ge1 毁燬hui3 毁譭hui3 毗毘pi2 毙獘bi4 毡氊zhan1 汇彙hui4 汇滙hui4
污汙wu1 污汚wu1 沈沈shen3 沩潙wei2 沾霑zhan1 泄泄xie4 法㳒fa3 法灋fa3 泛汎fan4 注註zhu4 泯冺min3 洼洼wa1 浙淛zhe4
浚濬jun4 浣澣huan4 涂涂tu2 涅湼nie4 涌涌chong1 涎㳄xian2 涧㵎jian4 涩澁se4 淀淀dian4 淫滛yin2 深㴱shen1 淳湻chun2
游遊you2 湿溼shi1 溪谿xi1 溯遡su4 滟灧yan4 漓灕li2 漱潄shu4 澄澂cheng2 灶竈zao4 灾烖zai1 炉鑪lu2 炕匟kang4 炮砲pao4
炯烱jiong3 炼鍊lian4 烟菸yan1 烨㷸ye4 烨爗ye4 焊釬han4 焊銲han4 焰燄yan4 煮煑zhu3 熏燻xun1 熙熈xi1 燕鷰yan4 燮爕xie4
狭陿xia2 狷獧juan4 狸貍li2 猿猨yuan2 猿蝯yuan2 獐麞zhang1 獾䝔huan1 獾貛huan1 玩翫wan2 玳瑇dai4 珍珎zhen1 球毬qiu2
琅瑯lang2 琉瑠liu2 琉璢liu2 琴琹qin2 瑰瓌gui1 璃琍li2 璃瓈li2 璇璿xuan2 瓮瓮weng4 瓮罋weng4 瓶缾ping2 留㽞liu2
留畱liu2 略畧lüe4 疏疎shu1 症癥zheng1 痒痒yang3 痱疿fei4 痴癡chi1 瘤癅liu2 瘪㿜bie3 皋皐gao1 皋臯gao1 皓皜hao4 盍盇he2
眦眦zi4 眯眯mi2 眷睠juan4 着着zhe5 睬倸cai3 睹覩du3 睾睾gao1 睿叡rui4 瞅矁chou3 瞰矙kan4 矩榘ju3 矿鑛kuang4 砖塼zhuan1
砖甎zhuan1 砧碪zhen1 确确que4 碇椗ding4 碇矴ding4 碌磟liu4 碗㼝wan3 碗椀wan3 碗盌wan3 碰掽peng4 碰踫peng4 碱鹻jian3
磷燐lin2 磷粦lin2 祀禩si4 祢祢ni3 祸旤huo4 离离chi1 秋秌qiu1 秋鞦qiu1 秕粃bi3 秘祕mi4 秸稭jie1 稗粺bai4 稚稺zhi4
稚穉zhi4 稿稾gao3 窑窰yao2 窗牎chuang1 窗牕chuang1 窗窓chuang1 窗窻chuang1 窥闚kui1 竖竪shu4 端耑duan1 笋笋sun3
笑咲xiao4 笺椾jian1 笺牋jian1 筏栰fa2 筑筑zhu4 筒筩tong3 策筞ce4 策筴ce4 筲䈰shao1 签籤qian1 箸筯zhu4 篡簒cuan4
簪簮zan1 粗觕cu1 粗麤cu1 粳秔jing1 粳稉jing1 粽糉zong4 糊䊀hu2 糊餬hu2 糍餈ci2 糕餻gao1 糖餹tang2 糠穅kang1 糠粇kang1
糯稬nuo4 糯穤nuo4 系係xi4 系繫ji4 累纍lei2 繁緐fan2 纂篹zuan3 纤縴qian4 纸帋zhi3 线綫xian4 绁絏xie4 绕遶rao4 绝絶jue2
绣綉xiu4 绦縧tao1 绵緜mian2 绷綳beng1 绿緑lü4 缄椷jian1 缊緼yun4 缰繮jiang1 罂甖ying1 罐鑵guan4 罔㒺wang3 罚罸fa2
罪辠zui4 羁覊ji1 羌羗qiang1 群羣qun2 翅翄chi4 翱翺ao2 翳瞖yi4 翻飜fan1 考攷kao3 耕畊geng1 耽躭dan1 肛疘gang1
肠膓chang2 肯肎ken3 肴殽yao2 肴餚yao2 胁脇xie2 背揹bei1 胚肧pei1 胡衚hu2 胡鬍hu2 胫踁jing4 胭臙yan1 胳肐ge1 胸胷xiong1
脆脃cui4 脉䘑mai4 脉衇mai4 脏臟zang4 腊腊xi1 腊臈la4 腌腌yan1 腮顋sai1 腿骽tui3 膀髈bang3 膘臕biao1 膝厀xi1 膳饍shan4
膻羴shan1 膻羶shan1 臀臋tun2 致緻zhi4 舍舍she4 船舩chuan2 艳艶yan4 艳艷yan4 艳豓yan4 花芲hua1 花蘤hua1 芸蕓yun2
苏囌su1 苏甦su1 苏蘓su1 苧薴ning2 苹苹ping2 范范fan4 茧蠒jian3 草艸cao3 荔茘li4 荞蕎qiao2 荡盪dang4 荫廕yin4 药葯yao4
莅涖li4 获穫huo4 莺鸎ying1 莼蒓chun2 菱蔆ling2 萱萲xuan1 萱蕿xuan1 萱藼xuan1 萱蘐xuan1 萼蕚e4 葬塟zang4 蒂蔕di4
蒙懞meng2 蒙濛meng2 蒙矇meng1 蓑簑suo1 蔂虆lei2 蔑衊mie4 蕊橤rui3 蕊蕋rui3 蕊蘂rui3 薯藷shu3 藤籐teng2 虫虫chong2
虱虱shi1 虻蝱meng2 蚊螡wen2 蚊蟁wen2 蛇虵she2 蛔痐hui2 蛔蚘hui2 蛔蛕hui2 蛔蜖hui2 蛙鼃wa1 蜂䗬feng1 蜂蠭feng1 蝎蝎xie1
蝶蜨die2 螂蜋lang2 融螎rong2 蟆蟇ma2 蟹蠏xie4 蠕蝡ru2 蠢惷chun3 衄䶊nü4 衄衂nü4 衔啣xian2 衔衘xian2 表錶biao3 衽袵ren4
袅嫋niao3 袅嬝niao3 袅褭niao3 袒襢tan3 袜韈wa4 袜韤wa4 裙帬qun2 裙裠qun2 裤袴ku4 裥襇jian3 裴裵pei2 裸臝luo3 裸躶luo3
褒襃bao1 褓緥bao3 襁襁qiang3 规槼gui1 觅覔mi4 视眎shi4 视眡shi4 讹譌e2 证証zheng4 诉愬su4 词䛐ci2 话諙hua4 说説shuo1
谟謩mo2 谣謡yao2 谥謚shi4 谪讁zhe2 谷穀gu3 豆荳dou4 赃贜zang1 赍賷ji1 赍齎ji1 赖頼lai4 赝贋yan4 赞讃zan4 赞賛zan4
赞贊zan4 赣灨gan4 赣贑gan4 趁趂chen4 趟䠀tang1 跖跖zhi2 跷蹻qiao1 跺跥duo4 踊踊yong3 踩跴cai3 踪踪zong1 蹄蹏ti2
蹴蹵cu4 躬躳gong1 软輭ruan3 辄輙zhe2 辞辤ci2 辟辟pi4 辣辢la4 迥㢠jiong3 迥逈jiong3 迫廹po4 迹蹟ji4 迹迹ji4 适适kuo4
逼偪bi1 逾踰yu2 遁遯dun4 遍徧bian4 邪衺xie2 邻隣lin2 郁欝yu4 郁郁yu4 郁鬰yu4 酬詶chou2 酬酧chou2 酬醻chou2 醇醕chun2
采采cai3 里裏li3 里里li3 野埜ye3 鉴鋻jian4 鉴鍳jian4 鉴鑒jian4 针鍼zhen1 钟鍾zhong1 钩鈎gou1 钵鉢bo1 钻鑚zuan4
铅鈆qian1 铲剷chan3 铺舖pu4 锁鎻suo3 锈銹xiu4 锉剉cuo4 锐鋭rui4 锤鎚chui2 锹鍫qiao1 镋鎲tang3 镰䥥lian2 镰鎌lian2
闲閑xian2 闸牐zha2 闹閙nao4 阅閲yue4 阔濶kuo4 阱穽jing3 阴隂yin1 阶堦jie1 附坿fu4 隶隷li4 雁鴈yan4 雇僱gu4 雍雝yong1
雕彫diao1 雕鵰diao1 霉黴mei2 霓蜺ni2 霸覇ba4 面麪mian4 面麵mian4 靴鞾xue1 鞋鞵xie2 鞍鞌an1 韧靭ren4 韧靱ren4 韭韮jiu3
须鬚xu1 颓穨tui2 颓頽tui2 颜顔yan2 额頟e2 飒䬃sa4 飘飃piao1 飧飱sun1 饥饑ji1 饪餁ren4 饮㱃yin3 饲飤si4 饷饟xiang3
馆舘guan3 馈餽kui4 馍饝mo2 馔籑zhuan4 驮䭾tuo2 驱敺qu1 驱駈qu1 驳駮bo2 驴馿lü2 驼駞tuo2 骂駡ma4 验騐yan4 骡驘luo2
髯髥ran2 鬃騣zong1 鬃鬉zong1 魂䰟hun2 鲜尟xian3 鲜尠xian3 鲜鱻xian1 鲞鮝xiang3 鲠骾geng3 鲧鮌gun3 鳄鰐e4 鳌鼇ao2
鳖鼈bie1 鳝鱓shan4 鸡鷄ji1 鸦鵶ya1 鹅䳘e2 鹅鵞e2 鹇鷳xian2 鹚鷀ci2 麟麐lin2 麸䴸fu1 麻蔴ma2 鼓皷gu3 鿭鑈nie4
`;

let readings: ReadonlyMap<string, string> | undefined;

/** The subject that a card of format 1 asked about, or null if that is the character in its everyday form. */
export function otherSubject(characterId: string, form: string | null): string | null {
  readings ??= new Map([...OTHER_FORMS.matchAll(/([^\sa-z]+)(\S+)/g)].map(([, glyphs, pinyin]) => [glyphs, pinyin]));
  const reading = form && readings.get(characterId + form);
  return reading ? `${characterId}|${form}|${reading}` : null;
}
