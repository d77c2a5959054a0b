import type { Notation } from '@mandarin/content/text';
import { createContext, use } from 'react';

export const NotationContext = createContext<Notation>('pinyin');

/** Whether the learner reads pinyin or zhuyin. */
export const useNotation = (): Notation => use(NotationContext);
