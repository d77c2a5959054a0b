import { eq, inArray, lte, sql } from 'drizzle-orm';
import { HttpError } from '../../common/http-error';
import type { Services } from '../../common/services';
import { attempts } from '../../db/schema';
import { inHashingTurn } from './hashing-turn';
import { sha256 } from './tokens';

export interface Limit {
  /** Whose attempts are counted together, and at what. */
  subject: string;
  allowed: number;
  minutes: number;
}

// Hashed, so that the table holds no email or network address as it was given.
const keyOf = (limit: Limit) => sha256(limit.subject);

function tooMany(seconds: number): HttpError {
  const minutes = Math.ceil(seconds / 60);
  const message = `Too many attempts. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`;
  return new HttpError(429, 'too-many-attempts', message, { 'Retry-After': String(seconds) });
}

async function forgetOldAttempts({ db, now }: Services): Promise<void> {
  const old = db.select({ key: attempts.key }).from(attempts).where(lte(attempts.resetsAt, now()));
  // Two requests that sweep at once must not wait for each other's rows.
  await db.delete(attempts).where(inArray(attempts.key, old.for('update', { skipLocked: true })));
}

/**
 * Counts an attempt against each limit in turn, and refuses at the first that is used up. The count comes before the
 * work, so attempts sent all at once gain nothing.
 */
export async function countAttempt(services: Services, limits: readonly Limit[]): Promise<void> {
  await forgetOldAttempts(services);
  const now = services.now().getTime();
  for (const [place, limit] of limits.entries()) {
    const [{ count, resetsAt }] = await services.db
      .insert(attempts)
      .values({ key: keyOf(limit), count: 1, resetsAt: new Date(now + limit.minutes * 60_000) })
      .onConflictDoUpdate({ target: attempts.key, set: { count: sql`${attempts.count} + 1` } })
      .returning();
    if (count <= limit.allowed) continue;
    await excuseAttempt(services, limits.slice(0, place + 1));
    throw tooMany(Math.max(1, Math.ceil((resetsAt.getTime() - now) / 1000)));
  }
}

/** Takes back the count of an attempt that turned out to be honest, or was never made. */
async function excuseAttempt({ db }: Services, limits: readonly Limit[]): Promise<void> {
  for (const limit of limits) {
    await db
      .update(attempts)
      .set({ count: sql`${attempts.count} - 1` })
      .where(eq(attempts.key, keyOf(limit)));
  }
}

/** The tight limit is on the pair, so that a stranger at one address can't lock a learner out. */
export const guessLimits = (secret: 'password' | 'code', address: string, email: string): Limit[] => [
  { subject: `${secret} from ${address} as ${email}`, allowed: 10, minutes: 15 },
  { subject: `${secret} from ${address}`, allowed: 100, minutes: 15 },
  { subject: `${secret} as ${email}`, allowed: 100, minutes: 60 },
];

/**
 * Runs a check of a secret, which counts against `limits` unless it finds something. Only a check that is running is
 * counted ahead of its result, so right passwords that wait for their turn don't use up the limit.
 */
export function guess<Found>(services: Services, limits: readonly Limit[], check: () => Promise<Found | undefined>) {
  return inHashingTurn(async () => {
    await countAttempt(services, limits);
    const found = await check();
    if (found) await excuseAttempt(services, limits);
    return found;
  });
}
