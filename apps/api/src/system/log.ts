import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's own message lists the query's values, which may be secrets, so this gives the database's instead. */
export function reasonOf(error: unknown): string {
  if (error instanceof DrizzleQueryError) return reasonOf(error.cause);
  // Node reports a host with several addresses as one error for each, under an empty message.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export const logFailure = (what: string, error: unknown): void => console.error(`${what} failed: ${reasonOf(error)}`);
