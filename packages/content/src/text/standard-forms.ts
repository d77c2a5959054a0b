const VARIANT_THEN_STANDARD =
  '裏裡 爲為 僞偽 箇個 麽麼 麪麵 衆眾 綫線 説說 啓啟 峯峰 羣群 牀床 踫碰 駡罵 纔才 燬毀 脣唇 悽淒 舖鋪 汙污 溼濕 譁嘩';

const STANDARD_FORMS = new Map(VARIANT_THEN_STANDARD.split(' ').map(([variant, standard]) => [variant, standard]));
const VARIANT = new RegExp(`[${[...STANDARD_FORMS.keys()].join('')}]`, 'g');

/** Traditional text with its rarer variant glyphs (裏, 爲, 汙) replaced by the forms that the app teaches. */
export const inStandardForms = (text: string): string =>
  text.replace(VARIANT, (variant) => STANDARD_FORMS.get(variant) ?? variant);

const USUAL_IN_TEXT: Readonly<Record<string, string>> = { 臺: '台', 着: '著' };
const VARIANT_OR_LESS_USUAL = new RegExp(`${VARIANT.source}|[${Object.keys(USUAL_IN_TEXT).join('')}]`, 'g');

/**
 * The same for running text, which also keeps to one of two accepted forms: 台, where the dictionary spells 舞臺 beside
 * 電視台, and Taiwan's 著 for Hong Kong's 着.
 */
export const inRunningForms = (traditional: string): string =>
  traditional.replace(VARIANT_OR_LESS_USUAL, (glyph) => STANDARD_FORMS.get(glyph) ?? USUAL_IN_TEXT[glyph]);
