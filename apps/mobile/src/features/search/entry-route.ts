import type { Entry } from '@mandarin/content/dictionary';
import { isHan, type Script } from '@mandarin/content/text';
import type { Href } from 'expo-router';
import { routes } from '@/common/routes';

/** A single character opens Character Detail, in the form and the reading that its row showed, and a word its entry. */
export const entryRoute = (entry: Entry, script: Script): Href =>
  isHan(entry[script])
    ? // The entry that has a character's level is the reading that the screen leads with anyway.
      routes.character(entry[script], entry.characterLevel ? undefined : entry.pinyin.toLowerCase())
    : routes.word(entry.id);
