const VARIANT_THEN_STANDARD =
  '裏裡 爲為 僞偽 箇個 麽麼 麪麵 衆眾 綫線 説說 啓啟 峯峰 羣群 牀床 踫碰 駡罵 纔才 燬毀 脣唇 悽淒 舖鋪 汙污 溼濕 譁嘩';

const STANDARD_FORMS = new Map(VARIANT_THEN_STANDARD.split(' ').map(([variant, standard]) => [variant, standard]));
const VARIANT = new RegExp(`[${[...STANDARD_FORMS.keys()].join('')}]`, 'g');

/** Traditional text with its rarer variant glyphs (裏, 爲, 汙) replaced by the forms that the app teaches. */
export const inStandardForms = (text: string): string =>
  text.replace(VARIANT, (variant) => STANDARD_FORMS.get(variant) ?? variant);
