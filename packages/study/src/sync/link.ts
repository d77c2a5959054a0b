import * as z from 'zod/mini';

/** Ties this device's records to an account. It outlasts a sign-out, so that they never go up to another. */
export const linkSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  cursor: z.number(),
  /** True until the account's records have all come down once. */
  isJoining: z.boolean(),
  /** True if the learner chose to sign out, as opposed to the session having ended. */
  isSignedOut: z.boolean(),
  lastSyncedAt: z.nullable(z.number()),
});

export type Link = z.infer<typeof linkSchema>;

/** One value that lasts between launches. A value that can't be read counts as null. */
export interface Kept<Value> {
  read(): Promise<Value | null>;
  write(value: Value | null): Promise<void>;
}
