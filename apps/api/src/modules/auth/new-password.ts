import { randomInt } from 'node:crypto';
import {
  RESET_CODE,
  type CodeDelivery,
  type PasswordChange,
  type PasswordReset,
  type SignedIn,
} from '@mandarin/study/sync';
import { and, eq, gt, ne } from 'drizzle-orm';
import { HttpError, notSignedIn } from '../../common/http-error';
import { logFailure } from '../../system/log';
import type { SendMail, Services } from '../../common/services';
import type { Database } from '../../db/database';
import { accounts, resetCodes, sessions } from '../../db/schema';
import { inHashingTurn } from './hashing-turn';
import { hashPassword, matches } from './passwords';
import { countAttempt, guess, guessLimits, type Limit } from './rate-limit';
import { accountOf, checkPassword, startSession, type Account } from './service';
import type { Caller } from './tokens';

const mailLimits = (address: string, email: string): Limit[] => [
  { subject: `reset mail from ${address}`, allowed: 20, minutes: 60 },
  { subject: `reset mail to ${email}`, allowed: 3, minutes: RESET_CODE.minutes },
];

const wrongPassword = () => new HttpError(403, 'wrong-password', 'Your current password is wrong.');
const wrongCode = () =>
  new HttpError(403, 'wrong-code', 'The email or code is wrong, or the code has expired. Only the newest code works.');

const hashInTurn = ({ passwordCost }: Services, secret: string) =>
  inHashingTurn(() => hashPassword(secret, passwordCost));

/** Voids all else that opened the account. Finds nothing if the password has been replaced since `account` was read. */
async function replacePassword(db: Database, account: Account, passwordHash: string, keptSessionId?: string) {
  return db.transaction(async (transaction): Promise<Account | undefined> => {
    const [changed] = await transaction
      .update(accounts)
      .set({ passwordHash })
      .where(and(eq(accounts.id, account.id), eq(accounts.passwordHash, account.passwordHash)))
      .returning();
    if (!changed) return undefined;
    const isAnother = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
    await transaction.delete(sessions).where(and(eq(sessions.accountId, account.id), isAnother));
    await transaction.delete(resetCodes).where(eq(resetCodes.accountId, account.id));
    return changed;
  });
}

export async function changePassword(services: Services, caller: Caller, change: PasswordChange, address: string) {
  const { db } = services;
  const [own] = await db.select({ email: accounts.email }).from(accounts).where(eq(accounts.id, caller.accountId));
  if (!own) throw notSignedIn();
  const account = await checkPassword(services, { email: own.email, password: change.currentPassword }, address);
  if (!account) throw wrongPassword();
  const passwordHash = await hashInTurn(services, change.password);
  if (!(await replacePassword(db, account, passwordHash, caller.sessionId))) throw wrongPassword();
}

/** Replaces the account's code, and resolves with the new one in groups of four. Null if there is no such account. */
export async function issueResetCode(services: Services, email: string): Promise<string | null> {
  const code = String(randomInt(10 ** RESET_CODE.digits)).padStart(RESET_CODE.digits, '0');
  // Hashed as a password is, since a quick hash of so few digits could be undone.
  const codeHash = await hashInTurn(services, code);
  const account = await accountOf(services, email);
  if (!account) return null;
  const issued = { codeHash, expiresAt: new Date(services.now().getTime() + RESET_CODE.minutes * 60_000) };
  await services.db
    .insert(resetCodes)
    .values({ accountId: account.id, ...issued })
    .onConflictDoUpdate({ target: resetCodes.accountId, set: issued });
  return code.replace(/\d{4}(?=\d)/g, '$& ');
}

async function issueAndMail(services: Services, sendMail: SendMail, email: string): Promise<void> {
  const code = await issueResetCode(services, email);
  if (code === null) return;
  const text = [
    'Enter this code in Mandarin Reading Study to choose a new password:',
    code,
    `It works once, within ${RESET_CODE.minutes} minutes.`,
    'If you did not ask for it, do nothing: your password stays as it is.',
  ].join('\n\n');
  await sendMail({ to: email, subject: 'Your code for a new password', text });
}

export async function mailResetCode(services: Services, email: string, address: string): Promise<CodeDelivery> {
  const { sendMail } = services;
  if (!sendMail) return { delivery: 'operator' };
  await countAttempt(services, mailLimits(address, email));
  // Not awaited, so that neither the time of the reply nor a failure tells whether the email has an account.
  issueAndMail(services, sendMail, email).catch((error: unknown) => logFailure('Mailing a reset code', error));
  return { delivery: 'mail' };
}

/** Signs this device in, and every other out. */
export async function resetPassword(services: Services, reset: PasswordReset, address: string): Promise<SignedIn> {
  const { db, now, passwordCost } = services;
  const account = await guess(services, guessLimits('code', address, reset.email), async () => {
    const [found] = await db
      .select()
      .from(accounts)
      .innerJoin(resetCodes, eq(resetCodes.accountId, accounts.id))
      .where(and(eq(accounts.email, reset.email), gt(resetCodes.expiresAt, now())));
    return (await matches(reset.code, found?.reset_codes.codeHash, passwordCost)) ? found.accounts : undefined;
  });
  const changed = account && (await replacePassword(db, account, await hashInTurn(services, reset.password)));
  if (!changed) throw wrongCode();
  return startSession(services, changed);
}
