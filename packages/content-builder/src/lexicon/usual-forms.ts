/**
 * The traditional form that a character has as a word on its own, where the words that contain it would suggest
 * another: 系 is mostly written 係 (关系), yet alone it is a faculty.
 */
export const USUAL_FORMS: ReadonlySet<string> = new Set([
  ...'裡 後 面 台 系 週 乾 隻 表 鐘 醜 鬆 才 家 回 向 困 借 克 谷 布 秋 胡 游 別 折 制 卷 鬥 準 衝 雲 於 了 鹹 獲 淒 蘋 千 出 合'.split(
    ' ',
  ),
]);
