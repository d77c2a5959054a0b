import { DAY_MS } from '@mandarin/study/days';
import { ACCOUNT_GONE, type Credentials, type RefreshRequest, type SignedIn, type Tokens } from '@mandarin/study/sync';
import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import { HttpError, notSignedIn } from '../../common/http-error';
import type { Services } from '../../common/services';
import { builtOnce } from '../../db/built-once';
import type { Database } from '../../db/database';
import { accounts, sessions } from '../../db/schema';
import { inHashingTurn } from './hashing-turn';
import { hashPassword, matches } from './passwords';
import { countAttempt, guess, guessLimits, type Limit } from './rate-limit';
import { nextRefreshToken, randomSecret, sessionIdIn, sha256, accessTokenFor, type Caller } from './tokens';

/** A session ends once it has gone this long without a refresh. */
const SESSION_DAYS = 90;

const AS_CALLER = { accountId: sessions.accountId, sessionId: sessions.id };

const signUpLimits = (address: string): Limit[] => [{ subject: `sign-up ${address}`, allowed: 100, minutes: 60 }];

const wrongCredentials = () => new HttpError(401, 'wrong-credentials', 'The email or password is wrong.');

const sessionEnd = ({ now }: Services) => new Date(now().getTime() + SESSION_DAYS * DAY_MS);

export type Account = typeof accounts.$inferSelect;

export async function accountOf({ db }: Services, email: string): Promise<Account | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

export async function startSession(services: Services, { id, email, passwordHash }: Account): Promise<SignedIn> {
  const refreshToken = randomSecret();
  const caller = await services.db.transaction(async (db) => {
    // A password that was replaced while it was being checked must not open a session after all the others have ended.
    const isUnchanged = and(eq(accounts.id, id), eq(accounts.passwordHash, passwordHash));
    const [account] = await db.select({ id: accounts.id }).from(accounts).where(isUnchanged).for('share');
    if (!account) throw wrongCredentials();
    await db.delete(sessions).where(and(eq(sessions.accountId, id), lte(sessions.expiresAt, services.now())));
    const [started] = await db
      .insert(sessions)
      .values({ accountId: id, refreshHash: sha256(refreshToken), expiresAt: sessionEnd(services) })
      .returning(AS_CALLER);
    return started;
  });
  return { account: { id, email }, accessToken: await accessTokenFor(services, caller), refreshToken };
}

export async function signUp(services: Services, { email, password }: Credentials, address: string): Promise<SignedIn> {
  await countAttempt(services, signUpLimits(address));
  const passwordHash = await inHashingTurn(() => hashPassword(password, services.passwordCost));
  const [account] = await services.db
    .insert(accounts)
    .values({ email, passwordHash })
    .onConflictDoNothing()
    .returning();
  if (!account) throw new HttpError(409, 'email-taken', 'That email already has an account. Sign in instead.');
  return startSession(services, account);
}

/** The account, if this is its password. */
export function checkPassword(services: Services, { email, password }: Credentials, address: string) {
  return guess(services, guessLimits('password', address, email), async () => {
    const account = await accountOf(services, email);
    return (await matches(password, account?.passwordHash, services.passwordCost)) ? account : undefined;
  });
}

export async function signIn(services: Services, credentials: Credentials, address: string): Promise<SignedIn> {
  const account = await checkPassword(services, credentials, address);
  if (!account) throw wrongCredentials();
  return startSession(services, account);
}

/** Nothing is kept of a deleted account, so a device names the one that it was signed in to. An id can't be guessed. */
async function whyNoSession({ db }: Services, accountId?: string): Promise<HttpError> {
  const isGone = accountId !== undefined && (await db.$count(accounts, eq(accounts.id, accountId))) === 0;
  return isGone ? new HttpError(410, ACCOUNT_GONE, 'This account no longer exists.') : notSignedIn();
}

export async function refresh(
  services: Services,
  { refreshToken: presented, accountId }: RefreshRequest,
): Promise<Tokens> {
  const presentedHash = sha256(presented);
  const refreshToken = await nextRefreshToken(services, presented);
  const isPresented = or(eq(sessions.refreshHash, presentedHash), eq(sessions.previousRefreshHash, presentedHash));
  const [caller] = await services.db
    .update(sessions)
    .set({ refreshHash: sha256(refreshToken), previousRefreshHash: presentedHash, expiresAt: sessionEnd(services) })
    .where(and(isPresented, gt(sessions.expiresAt, services.now())))
    .returning(AS_CALLER);
  if (!caller) throw await whyNoSession(services, accountId);
  return { accessToken: await accessTokenFor(services, caller), refreshToken };
}

const callerQuery = builtOnce((db) =>
  db
    .select(AS_CALLER)
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

/** Looks the session up on every request, so that signing out and deleting the account take effect at once. */
export async function identify(services: Services, accessToken: string): Promise<Caller> {
  const sessionId = await sessionIdIn(services, accessToken);
  const [caller] = sessionId ? await callerQuery(services.db).execute({ sessionId }) : [];
  if (!caller) throw notSignedIn();
  return caller;
}

export async function signOut({ db }: Services, { sessionId }: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function signEveryoneOut(db: Database): Promise<void> {
  await db.delete(sessions);
}
