import * as z from 'zod/mini';
import { count, instant, madeUpId, plainText } from '../records/fields';

export const TEXT_TITLE_MAX_LENGTH = 80;
/** In UTF-16 units. Above the longest text that can be added, and within what Android reads from one row. */
const BODY_MAX_LENGTH = 620_000;

export const textSummarySchema = z.object({
  id: madeUpId,
  title: plainText(TEXT_TITLE_MAX_LENGTH),
  /** Estimated when it was added. */
  tier: z.literal([1, 2, 3, 4, 5]),
  characterCount: count,
  addedAt: instant,
  updatedAt: instant,
});

export const OWN_TEXT_TYPE = 'ownText';

/** As an export holds it. It is no record of the study store, so nothing can sync it. */
export const ownTextSchema = z.extend(textSummarySchema, {
  type: z.literal(OWN_TEXT_TYPE),
  body: z.string().check(z.minLength(1), z.maxLength(BODY_MAX_LENGTH)),
});

export type TextSummary = z.infer<typeof textSummarySchema>;
export type OwnText = z.infer<typeof ownTextSchema>;

/** A title as it is kept. Empty when nothing usable was typed. */
export const tidyTitle = (typed: string): string =>
  [...typed.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim()].slice(0, TEXT_TITLE_MAX_LENGTH).join('');
