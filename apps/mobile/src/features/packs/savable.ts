import type { Script } from '@mandarin/content/text';
import type { Savable } from './types';

export const shownText = (savable: Savable, script: Script): string =>
  'word' in savable ? savable.word[script] : [...new Set(savable.glyphs)].join('');
