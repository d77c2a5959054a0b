import { DAY_MS } from '@mandarin/study/days';
import type { Credentials, SignedIn, Tokens } from '@mandarin/study/sync';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import { HttpError, notSignedIn } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Database } from '../../db/database';
import { accounts, sessions } from '../../db/schema';
import { hashPassword, isPassword } from './passwords';
import { countAttempt, excuseAttempt, type Limit } from './rate-limit';
import { nextRefreshToken, randomSecret, sessionIdIn, sha256, signAccessToken, type Caller } from './tokens';

/** A session ends once it has gone this long without a refresh. */
const SESSION_DAYS = 90;

const AS_CALLER = { accountId: sessions.accountId, sessionId: sessions.id };

const signUpLimits = (address: string): Limit[] => [{ subject: `sign-up ${address}`, allowed: 100, minutes: 60 }];

// The tight limit is on the pair, so that a stranger at one address can't lock a learner out.
const signInLimits = (address: string, email: string): Limit[] => [
  { subject: `sign-in from ${address} as ${email}`, allowed: 10, minutes: 15 },
  { subject: `sign-in from ${address}`, allowed: 100, minutes: 15 },
  { subject: `sign-in as ${email}`, allowed: 100, minutes: 60 },
];

const sessionEnd = ({ now }: Services) => new Date(now().getTime() + SESSION_DAYS * DAY_MS);

async function startSession(services: Services, { id, email }: SignedIn['account']): Promise<SignedIn> {
  const { db, now } = services;
  await db.delete(sessions).where(and(eq(sessions.accountId, id), lte(sessions.expiresAt, now())));
  const refreshToken = randomSecret();
  const [caller] = await db
    .insert(sessions)
    .values({ accountId: id, refreshHash: sha256(refreshToken), expiresAt: sessionEnd(services) })
    .returning(AS_CALLER);
  return { account: { id, email }, accessToken: await signAccessToken(services, caller), refreshToken };
}

export async function signUp(services: Services, { email, password }: Credentials, address: string): Promise<SignedIn> {
  await countAttempt(services, signUpLimits(address));
  const passwordHash = await hashPassword(password, services.passwordCost);
  const [account] = await services.db
    .insert(accounts)
    .values({ email, passwordHash })
    .onConflictDoNothing()
    .returning();
  if (!account) throw new HttpError(409, 'email-taken', 'That email already has an account. Sign in instead.');
  return startSession(services, account);
}

export async function signIn(services: Services, { email, password }: Credentials, address: string): Promise<SignedIn> {
  const limits = signInLimits(address, email);
  await countAttempt(services, limits);
  const [account] = await services.db.select().from(accounts).where(eq(accounts.email, email));
  // An unknown email takes as long to refuse as a wrong password.
  if (!account) await hashPassword(password, services.passwordCost);
  if (!account || !(await isPassword(password, account.passwordHash))) {
    throw new HttpError(401, 'wrong-credentials', 'The email or password is wrong.');
  }
  await excuseAttempt(services, limits);
  return startSession(services, account);
}

export async function refresh(services: Services, presented: string): Promise<Tokens> {
  const presentedHash = sha256(presented);
  const refreshToken = await nextRefreshToken(services, presented);
  const isPresented = or(eq(sessions.refreshHash, presentedHash), eq(sessions.previousRefreshHash, presentedHash));
  const [caller] = await services.db
    .update(sessions)
    .set({ refreshHash: sha256(refreshToken), previousRefreshHash: presentedHash, expiresAt: sessionEnd(services) })
    .where(and(isPresented, gt(sessions.expiresAt, services.now())))
    .returning(AS_CALLER);
  if (!caller) throw notSignedIn();
  return { accessToken: await signAccessToken(services, caller), refreshToken };
}

/** Looks the session up on every request, so that signing out and deleting the account take effect at once. */
export async function identify(services: Services, accessToken: string): Promise<Caller> {
  const sessionId = await sessionIdIn(services, accessToken);
  const [caller] = sessionId
    ? await services.db.select(AS_CALLER).from(sessions).where(eq(sessions.id, sessionId))
    : [];
  if (!caller) throw notSignedIn();
  return caller;
}

export async function signOut({ db }: Services, { sessionId }: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function signEveryoneOut(db: Database): Promise<void> {
  await db.delete(sessions);
}
