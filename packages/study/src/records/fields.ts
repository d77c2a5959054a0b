import * as z from 'zod/mini';

/** The last millisecond of the year 9999. */
export const LAST_INSTANT = 253_402_300_799_999;

export const wholeNumber = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));

/** Milliseconds since 1970, UTC. */
export const instant = wholeNumber(0, LAST_INSTANT);

export const madeUpId = z.string().check(z.regex(/^[\w.-]{1,64}$/));

/** Counted in code points. Control characters and halves of a surrogate pair are refused: PostgreSQL can't hold some. */
export const plainText = (maxLength: number) =>
  z.string().check(z.regex(new RegExp(`^[^\\p{Cc}\\p{Cs}]{1,${maxLength}}$`, 'u')));

export const glyph = plainText(1);

export const count = wholeNumber(0, 1_000_000);

/** How many of the versions before it a record remembers. */
export const REMEMBERED_VERSIONS = 5;

/** The fields of every record that can be edited. `versions.ts` keeps them. */
export const versioned = {
  updatedAt: instant,
  /** The `updatedAt` that this version was made with, where it has since been given another. */
  madeAt: z.optional(instant),
  /** When the versions that this one follows from were made, the latest last. */
  replaces: z.optional(z.array(instant)),
};
