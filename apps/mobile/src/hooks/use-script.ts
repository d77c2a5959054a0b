import type { Script } from '@mandarin/content/text';
import { createContext, use } from 'react';

export const ScriptContext = createContext<Script>('simplified');

/** The script that the learner chose. */
export const useScript = (): Script => use(ScriptContext);
