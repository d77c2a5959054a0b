import { createHash, randomBytes, subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Services } from '../../common/services';
import type { Database } from '../../db/database';
import { secrets } from '../../db/schema';

const ACCESS_SECONDS = 15 * 60;

export interface Caller {
  accountId: string;
  sessionId: string;
}

export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('base64url');

/** The first process to ask makes the secret, and every other finds that one. */
async function storedSecret(db: Database): Promise<string> {
  const name = 'token';
  const [{ value }] = await db
    .insert(secrets)
    .values({ name, value: randomSecret() })
    .onConflictDoUpdate({ target: secrets.name, set: { name } })
    .returning();
  return value;
}

export async function loadTokenKey(db: Database, givenSecret?: string): Promise<CryptoKey> {
  const secret = Buffer.from(givenSecret ?? (await storedSecret(db)));
  return subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
}

export function accessTokenFor({ tokenKey, now }: Services, { accountId, sessionId }: Caller): Promise<string> {
  const issuedAt = Math.floor(now().getTime() / 1000);
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(accountId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_SECONDS)
    .sign(tokenKey);
}

/** The session that an access token names, or null if the token is forged, malformed or expired. */
export function sessionIdIn({ tokenKey, now }: Services, token: string): Promise<string | null> {
  return jwtVerify<{ sid: string }>(token, tokenKey, { algorithms: ['HS256'], currentDate: now() }).then(
    ({ payload }) => payload.sid,
    () => null,
  );
}

/**
 * Derived instead of drawn, so that a refresh which is repeated, or overtaken by its own retry, gives the same token
 * each time. The prefix keeps the result from ever being the signature of an access token.
 */
export async function nextRefreshToken({ tokenKey }: Services, token: string): Promise<string> {
  return Buffer.from(await subtle.sign('HMAC', tokenKey, Buffer.from(`refresh ${token}`))).toString('base64url');
}
