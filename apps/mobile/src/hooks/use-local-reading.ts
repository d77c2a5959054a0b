import { createContext, use } from 'react';

/** Given a word in either script and its numbered pinyin in the dictionary, how it is read where the learner chose. */
export type LocalReading = (text: string, pinyin: string) => string;

export const LocalReadingContext = createContext<LocalReading>((_, pinyin) => pinyin);

/** Only for showing or saying a reading. Ids, routes and look-ups keep the dictionary's. */
export const useLocalReading = (): LocalReading => use(LocalReadingContext);
