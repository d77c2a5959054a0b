import * as z from 'zod/mini';

/**
 * How this device stands to the account that its records belong to.
 * - `deleting`: signed in, with a deletion sent whose outcome is not known.
 * - `lapsed`: the server ended the session.
 * - `gone`: the account has been deleted, and the learner has yet to take note. After that, `orphaned`.
 */
export const STANDINGS = ['signed-in', 'deleting', 'lapsed', 'signed-out', 'gone', 'orphaned'] as const;

export type AccountStanding = (typeof STANDINGS)[number];

export type LinkEvent = 'left' | 'session-ended' | 'deletion-sent' | 'account-answered' | 'account-gone';

const LOSING_SESSION = { left: 'signed-out', 'session-ended': 'lapsed', 'account-gone': 'gone' } as const;

/**
 * An event that a standing doesn't list leaves it as it is. None removes the link: only erasing the records does, and
 * only `linkTo` replaces it.
 */
const TRANSITIONS: Record<AccountStanding, Partial<Record<LinkEvent, AccountStanding>>> = {
  'signed-in': { ...LOSING_SESSION, 'deletion-sent': 'deleting' },
  deleting: { ...LOSING_SESSION, 'account-answered': 'signed-in' },
  lapsed: { left: 'signed-out' },
  'signed-out': {},
  gone: { left: 'orphaned' },
  orphaned: {},
};

export const standingAfter = (standing: AccountStanding, event: LinkEvent): AccountStanding =>
  TRANSITIONS[standing][event] ?? standing;

export const hasSession = (standing?: AccountStanding): boolean => standing === 'signed-in' || standing === 'deleting';

export const isAccountGone = (standing: AccountStanding | null): boolean =>
  standing === 'gone' || standing === 'orphaned';

const progressSchema = z.object({
  cursor: z.number(),
  /** Names the account's latest write as of the last reply. A server that has lost that write doesn't know it. */
  mark: z.optional(z.string()),
  /** True until the account's records have all come down once. */
  isJoining: z.boolean(),
  /** True from each sign-in until they have come down anew. */
  isCatchingUp: z.optional(z.boolean()),
  lastSyncedAt: z.nullable(z.number()),
});

const ownedSchema = z.extend(progressSchema, { accountId: z.string(), email: z.string() });

const currentSchema = z.extend(ownedSchema, { standing: z.enum(STANDINGS) });

export type SyncProgress = z.infer<typeof progressSchema>;

/** Ties this device's records to an account for as long as they are here. A guest's device has none. */
export type Link = z.infer<typeof currentSchema>;

const format1Schema = z.pipe(
  z.extend(ownedSchema, { isSignedOut: z.boolean() }),
  z.transform(({ isSignedOut, ...rest }): Link => ({ ...rest, standing: isSignedOut ? 'signed-out' : 'signed-in' })),
);

export const linkSchema = z.union([currentSchema, format1Schema]);

/** Every sign-in trades all records anew, since the session may have ended with a restore that lost some of them. */
export function linkTo({ id, email }: { id: string; email: string }, before: Link | null): Link {
  const { isJoining, lastSyncedAt } = before?.accountId === id ? before : { isJoining: true, lastSyncedAt: null };
  return { accountId: id, email, standing: 'signed-in', cursor: 0, isJoining, isCatchingUp: true, lastSyncedAt };
}

/** One value that lasts between launches. A value that can't be read counts as null. */
export interface Kept<Value> {
  read(): Promise<Value | null>;
  write(value: Value | null): Promise<void>;
}
