// Each pattern is narrowed so that the everyday words which contain it pass: 他妈妈, 操场, 可能性交给, 大麻烦, 八月经过.

const SEXUAL = [
  '做爱(?![好心])|(?<![能要理感男女个惯弹])性(?:交(?![通流换易给往])|爱(?!好)|行为|生活|高潮|器官|欲|虐|侵|骚扰|伴侣|工作者|幻想|服务|奴|感(?![染觉冒受到])|暴力|关系)',
  '色情|情色|黄片|毛片|十八禁|18禁|成人(?:游戏|漫画|动画|电影|影片|片)|三级片|春药|淫|嫖|妓|娼|卖春|援交|[强轮通鸡诱]奸|奸[杀污]|强暴|猥亵|乱伦|恋童|一夜情|约炮|炮友|打炮',
  '自慰|口交(?![通易流给])|肛交|射精|精液|勃起|阴[茎道蒂唇毛部囊]|龟头|睾丸|肛门|乳[头房]|奶子|咪咪|鸡[巴鸡]|屌|屄|肏|处[女男](?![座作航])|避孕套|安全套|保险套',
  '裸[体照露睡]|[全半]裸|脱光|脱衣舞|(?:[和跟与].{1,6})上过?床|发情|好色|色狼|色鬼|巨乳',
];
const ABUSIVE = [
  '[他你她]妈的(?![话手生朋名车房钱])|(?<![妈姑姨舅大干爸])妈的[，！。,!]|[操干草日]你(?![的们])|[我卧][操槽](?![作心纵控场])|去你的|去死|该死的|狗娘|狗日|狗屁|狗屎|放屁|滚蛋|滚开',
  '傻[逼屄比B瓜]|[牛装二]逼|婊|贱[人货]|荡妇|王八蛋|[混浑笨]蛋|杂种|畜生|白痴|弱智|智障|脑残|蠢[货猪蛋]|人渣|废物[。！!]|死胖子|丑八怪|吃屎',
  '黑鬼|支那|[洋日本]鬼子|小日本|高丽棒子|阿三|基佬|人妖|娘娘腔',
];
const GORY = [
  '[分碎焚奸鞭]尸|肢解|斩首|砍头|[砍割]下.{0,4}[头首]|割喉|割腕|开膛|剖腹(?!产)|剥皮|凌迟|腰斩|活埋|虐杀|酷刑|血肉模糊|脑浆|挖[出掉].{0,3}眼|阉割|吃人肉|烧死|勒死|捅死|砍死|吊死',
  '自杀|自残|上吊|自尽|自缢|杀了[你我]|[杀宰弄]死你|宰了',
];
const CHINESE = new RegExp([...SEXUAL, ...ABUSIVE, ...GORY].join('|'), 'u');

const ENGLISH =
  /\b(?:\w*fuck\w*|\w*shit(?:s|ty|ting)?|bitch\w*|bastards?|ass(?:holes?)?|arse\w*|cunts?|pussy|dickheads?|cocks|whores?|sluts?|nigg\w+|fag(?:got)?s?|retard(?:s|ed)?|damn(?:ed|it)?|goddamn\w*|piss\w*|sex|sexy|sexual(?:ly)?|porn\w*|rap(?:e[sd]?|ing|ists?)|masturbat\w+|orgasms?|penis\w*|vagina\w*|boobs?|tits|blowjobs?|horny|erotic\w*|prostitut\w+|brothels?|condoms?|virgin(?:s|ity)|incest\w*|p[ae]+dophil\w+|molest\w*|idiots?|morons?|crap(?:py)?|(?:the|to|oh) hell|(?:you're|you are|is|are) (?:so |really )?stupid|naked(?! eye)|nudes?|breasts|(?:slept|sleep(?:s|ing)?) with(?! (?:the|a|an|(?:his|her|my|your) \w+ (?:open|on))\b)|ma[dk](?:es?|ing) love|seduc\w+|suicides?|behead\w*|dismember\w*|decapitat\w*|mutilat\w*|kill (?:your|my|him|her)self)\b/i;

/** Whether text is abusive, sexual or gory, going by its simplified Chinese and, if there is one, its translation. */
export const isUnsuitable = (simplified: string, english = ''): boolean =>
  CHINESE.test(simplified) || ENGLISH.test(english);
