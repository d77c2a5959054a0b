import type { Entry } from '@mandarin/content/dictionary';
import { isHan, type Script } from '@mandarin/content/text';
import type { Href } from 'expo-router';
import { routes } from '@/lib/routes';

/** A single character opens Character Detail, in the form that its row showed, and a word opens its entry. */
export const entryRoute = (entry: Entry, script: Script): Href =>
  isHan(entry[script]) ? routes.character(entry[script]) : routes.word(entry.id);
