import { loadHandwritingModel, recognise } from '@mandarin/content/handwriting';
import type { ContentPack } from '@mandarin/content/pack';
import { z } from 'zod';

const drawingSchema = z.array(z.array(z.tuple([z.number(), z.number()])));

export const answerStrokes = async (pack: ContentPack, value: unknown) => ({
  characters: recognise(await loadHandwritingModel(pack), drawingSchema.parse(value)),
});
