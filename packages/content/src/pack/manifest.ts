import * as z from 'zod/mini';

/** Raised whenever a part's layout changes in a way that an app built earlier can't read. */
export const CONTENT_FORMAT = 1;

const partSchema = z.object({
  file: z.string(),
  bytes: z.number(),
  sha256: z.string(),
  /** A bundled part ships with the app. The others are downloaded once. */
  bundled: z.boolean(),
});

const creditSchema = z.object({ what: z.string(), credit: z.string(), licence: z.string(), url: z.string() });

const countsSchema = z.object({
  characters: z.number(),
  entries: z.number(),
  sentences: z.number(),
  passages: z.number(),
  passagesByTier: z.array(z.number()),
  topics: z.number(),
  voices: z.number(),
});

const manifestSchema = z.object({
  format: z.number(),
  /** Names this build: any change to any part changes it. */
  hash: z.string(),
  parts: z.record(z.string(), partSchema),
  counts: countsSchema,
  credits: z.array(creditSchema),
  /** True when the pack was built without the official HSK lists. */
  levelsEstimated: z.boolean(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type PartInfo = z.infer<typeof partSchema>;
export type Credit = z.infer<typeof creditSchema>;
export type Counts = z.infer<typeof countsSchema>;

type ContentFault = 'missing' | 'damaged' | 'other-version';

export class ContentPackError extends Error {
  constructor(
    readonly fault: ContentFault,
    /** The part's name, or "manifest". */
    readonly part: string,
    options?: ErrorOptions,
  ) {
    super(`Content pack: ${part} is ${fault === 'other-version' ? 'of another version' : fault}`, options);
  }
}

export function parseManifest(json: unknown): Manifest {
  const head = z.pick(manifestSchema, { format: true }).safeParse(json);
  if (head.success && head.data.format !== CONTENT_FORMAT) throw new ContentPackError('other-version', 'manifest');
  const parsed = manifestSchema.safeParse(json);
  if (!parsed.success) throw new ContentPackError('damaged', 'manifest', { cause: parsed.error });
  return parsed.data;
}

/** Where a part lies under the content folder. Only a change to the part itself moves it. */
export const partPath = (part: PartInfo): string => `${part.sha256}/${part.file}`;
