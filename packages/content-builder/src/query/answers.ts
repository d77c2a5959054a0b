import { readText } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { withMeanings } from '@mandarin/content/senses';
import { cleanProse } from '@mandarin/content/text';
import { z } from 'zod';
import { answerCharacter } from './character';
import { answerList } from './list';
import { answerSearch } from './search';
import { answerStrokes } from './strokes';
import { answerWord } from './word';

/** Answers one kind of request, given the value under its key. It throws when that value has the wrong shape. */
type Answerer = (pack: ContentPack, value: unknown) => Promise<object>;

export const ANSWERERS: Record<string, Answerer> = {
  search: answerSearch,
  read: async (pack, text) => ({
    tokens: await withMeanings(pack, await readText(pack, cleanProse(z.string().parse(text)))),
  }),
  strokes: answerStrokes,
  character: answerCharacter,
  word: answerWord,
  list: answerList,
  stats: async (pack) => pack.manifest.counts,
};
