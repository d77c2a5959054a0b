import type { LocalReading } from '@mandarin/content/regional';
import { createContext, use } from 'react';

export const LocalReadingContext = createContext<LocalReading>((_, pinyin) => pinyin);

/** Only for showing or saying a reading. Ids, routes and look-ups keep the dictionary's. */
export const useLocalReading = (): LocalReading => use(LocalReadingContext);
