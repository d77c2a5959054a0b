import { subjectOfWord, subjectsOfGlyphs } from '@mandarin/content/flashcards';
import type { ContentPack } from '@mandarin/content/pack';
import type { Script } from '@mandarin/content/text';
import type { SavedSubject } from '@mandarin/study/packs';
import type { Savable } from './types';

export const shownText = (savable: Savable, script: Script): string =>
  'word' in savable ? savable.word[script] : [...new Set(savable.glyphs)].join('');

export async function subjectsOf(content: ContentPack, savable: Savable, script: Script): Promise<SavedSubject[]> {
  if ('glyphs' in savable) {
    return (await subjectsOfGlyphs(content, savable.glyphs, script)).map((subjectId) => ({ subjectId }));
  }
  const { word, sentence, meaning } = savable;
  const own = meaning ? { pinyin: null, meaning } : undefined;
  return [{ subjectId: await subjectOfWord(content, word), sentence, own }];
}
