import { loadHandwritingModel, recognise } from '@mandarin/content/handwriting';
import { z } from 'zod';
import type { Answerer } from './answers';

const drawingSchema = z.array(z.array(z.tuple([z.number(), z.number()])));

export const answerStrokes: Answerer = async (pack, value) => ({
  characters: recognise(await loadHandwritingModel(pack), drawingSchema.parse(value)),
});
