import type { ContentPack } from '@mandarin/content/pack';
import type { Region } from '@mandarin/content/text';
import { answerCharacter } from './character';
import { answerList } from './list';
import { answerRead } from './read';
import { answerSearch } from './search';
import { answerStrokes } from './strokes';
import { answerWord } from './word';

/** Answers one kind of request, given the value under its key. It throws when that value has the wrong shape. */
type Answerer = (pack: ContentPack, value: unknown, region: Region) => Promise<object>;

export const ANSWERERS: Record<string, Answerer> = {
  search: answerSearch,
  read: answerRead,
  strokes: answerStrokes,
  character: answerCharacter,
  word: answerWord,
  list: answerList,
  stats: async (pack) => pack.manifest.counts,
};
