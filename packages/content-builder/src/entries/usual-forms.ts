/**
 * Traditional spellings that people use where the data would suggest another. For a character it is the form that it
 * has on its own: 系 is mostly written 係 (关系), yet alone it is a faculty.
 */
export const USUAL_FORMS: ReadonlySet<string> = new Set([
  ...'裡後面台系週乾隻表鐘醜鬆才家回向困借克谷布秋胡游別折制卷鬥準衝雲於了鹹獲淒蘋千出合喂佔滷岳御熏鏟',
  ...['複習', '一週', '回覆', '傢伙', '噁心', '抽煙', '世界盃', '彷彿', '瀰漫', '動盪'],
]);
