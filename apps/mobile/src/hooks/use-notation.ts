import type { Notation } from '@mandarin/content/text';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

export const NotationContext = createContext<Notation>('pinyin');

/** Whether the learner reads pinyin or zhuyin. */
export const useNotation = (): Notation => use(NotationContext);

/** Fills `{{notation}}` and `{{Notation}}` in interface text. */
export function useNotationName() {
  const { t } = useTranslation();
  const notation = useNotation();
  return { notation: t(`common.notation.${notation}.inSentence`), Notation: t(`common.notation.${notation}.name`) };
}
