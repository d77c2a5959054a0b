// The 214 Kangxi radicals in order: the full form, its other forms, and a model-written name for learners.
const TABLE = `
一 one|丨 line|丶 dot|丿 slash|乙乚乛 twist|亅 hook|二 two|亠 lid|人亻 person|儿 legs|入 enter|八丷 eight, divide
冂 frame|冖 cover|冫 ice|几 table|凵 open box|刀刂⺈ knife|力 strength|勹 wrap|匕 spoon|匚 box|匸 hide
十 ten|卜⺊ divination|卩㔾 kneel, seal|厂 cliff|厶 private|又 right hand|口 mouth|囗 enclosure|土 earth|士 scholar
夂 go|夊 go slowly|夕 evening|大 big|女 woman|子 child|宀 roof|寸 inch, hand|小⺌⺍ small|尢兀 lame|尸 body|屮 sprout
山 mountain|巛川 river|工 work|己已巳 oneself|巾 cloth|干 shield|幺 tiny|广 building|廴 stride|廾 two hands|弋 dart
弓 bow|彐彑 snout|彡 bristles|彳 step|心忄⺗ heart|戈 halberd|戶户 door|手扌龵 hand|支 branch|攴攵 strike|文 writing
斗 dipper|斤 axe|方 square|无旡 without|日 sun|曰 say|月 moon|木 tree|欠 yawn|止 stop, foot|歹 death|殳 weapon
毋母 do not, mother|比 compare|毛 fur|氏 clan|气 air|水氵氺 water|火灬 fire|爪爫 claw|父 father|爻 crosses
爿丬 bed|片 slice|牙 tooth|牛牜 ox|犬犭 dog, animal|玄 dark|玉王 jade|瓜 melon|瓦 tile|甘 sweet|生 life|用 use|田 field
疋 cloth roll|疒 sickness|癶 footsteps|白 white|皮 skin|皿 dish|目 eye|矛 spear|矢 arrow|石 stone|示礻 altar|禸 track
禾 grain|穴 cave|立 stand|竹⺮ bamboo|米 rice|糸纟糹 silk|缶 jar|网罒 net|羊 sheep|羽 feather|老耂 old|而 beard|耒 plough
耳 ear|聿肀 brush|肉月 flesh|臣 minister|自 self|至 arrive|臼 mortar|舌 tongue|舛 two feet|舟 boat|艮 stubborn
色 colour|艸艹 grass|虍 tiger|虫 insect|血 blood|行 walk|衣衤 clothes|襾覀西 cover, west|見见 see|角 horn|言讠 speech
谷 valley|豆 bean|豕 pig|豸 beast|貝贝 shell, money|赤 red|走 run|足 foot|身 body|車车 cart|辛 bitter|辰 morning
辵辶 movement|邑阝 town|酉 wine jar|釆 distinguish|里 village|金钅 metal|長长镸 long|門门 gate|阜阝 mound|隶 capture
隹 small bird|雨 rain|青 blue-green|非 wrong|面 face|革 hide|韋韦 leather|韭 chives|音 sound|頁页 head, page
風风 wind|飛飞 fly|食饣飠 food|首 head|香 fragrance|馬马 horse|骨 bone|高 tall|髟 long hair|鬥 fight|鬯 ritual wine
鬲 cauldron|鬼 ghost|魚鱼 fish|鳥鸟 bird|鹵卤 salt|鹿 deer|麥麦 wheat|麻 hemp|黃黄 yellow|黍 millet|黑 black
黹 embroidery|黽黾 frog|鼎 tripod|鼓 drum|鼠 rat|鼻 nose|齊齐 even|齒齿 teeth|龍龙 dragon|龜龟 turtle|龠 flute`;

export interface KangxiRadical {
  glyph: string;
  name: string;
  /** The full form first. */
  forms: string[];
}

/** Radical number n is at index n - 1. */
export const KANGXI_RADICALS: readonly KangxiRadical[] = TABLE.trim()
  .split(/[|\n]/)
  .map((line) => {
    const forms = [...line.slice(0, line.indexOf(' '))];
    return { glyph: forms[0], name: line.slice(line.indexOf(' ') + 1), forms };
  });

/** The radical that a shape is, or is a form of: 月 gives the moon, though it is also a form of 肉. */
export const radicalOfForm = (form: string): KangxiRadical | undefined =>
  KANGXI_RADICALS.find(({ glyph }) => glyph === form) ?? KANGXI_RADICALS.find(({ forms }) => forms.includes(form));

/** A form that is never a character, and only ever stands for one radical. */
export const isBoundForm = (form: string): boolean => /[亻刂忄扌氵灬爫犭礻衤纟糹耂艹讠钅饣飠辶攵牜⺮⺗]/.test(form);
