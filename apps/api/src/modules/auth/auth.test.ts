import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@mandarin/study/days';
import { SignJWT, UnsecuredJWT, decodeJwt } from 'jose';
import { describe, expect, it, vi } from 'vitest';
import { accounts, attempts, sessions } from '../../db/schema';
import { bearer, newCredentials, post, signUp } from '../../test-support/api-user';
import { ENGINES } from '../../test-support/databases';
import { FROM, standInOn } from '../../test-support/stand-in';
import { inHashingTurn } from './hashing-turn';
import { hashPassword, isPassword, PASSWORD_COST } from './passwords';
import { loadTokenKey } from './tokens';

const MINUTE_MS = 60_000;

it('salts a password, and takes it however its letters were composed', async () => {
  const stored = await hashPassword('lǚxíng 2027', PASSWORD_COST);
  expect(stored).toMatch(/^scrypt\$15\$/);
  expect(await hashPassword('lǚxíng 2027', 4)).not.toBe(await hashPassword('lǚxíng 2027', 4));
  expect(await isPassword('lǚxíng ２０２７'.normalize('NFD'), stored)).toBe(true);
  expect(await isPassword('lǔxíng 2027', stored)).toBe(false);
});

it('leaves threads free for other work while hashing, and turns away a queue that is too long', async () => {
  let running = 0;
  let most = 0;
  async function work() {
    most = Math.max(most, ++running);
    await setImmediate();
    running--;
  }
  const outcomes = await Promise.allSettled(Array.from({ length: 110 }, () => inHashingTurn(work)));
  expect(most).toBeLessThanOrEqual(2);
  expect(outcomes[99].status).toBe('fulfilled');
  expect(outcomes[109]).toMatchObject({ reason: { status: 503, code: 'busy' } });
});

describe.each(ENGINES)('accounts on $engine', ({ open }) => {
  const api = standInOn(open);
  const { send } = api;
  const signIn = (credentials: unknown, from?: string) =>
    post(send, '/auth/sign-in', credentials, from ? { [FROM]: from } : {});
  const refresh = (refreshToken: string) => post(send, '/auth/refresh', { refreshToken });
  const refreshed = async (refreshToken: string) => (await refresh(refreshToken)).json();
  const syncStatus = async (tokens: { accessToken: string }) =>
    (await post(send, '/sync', { version: 2, cursor: 0, sentAt: 0, records: [] }, bearer(tokens))).status;

  it('signs in to the account that was made, whatever the case of the email', async () => {
    const credentials = newCredentials();
    const { account } = await signUp(send, credentials);
    const response = await signIn({ ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
    const signedIn = await response.json();
    expect(signedIn.account).toEqual(account);
    expect(await syncStatus(signedIn)).toBe(200);
    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it('gives an email to one of two sign-ups at once', async () => {
    const credentials = newCredentials();
    const replies = await Promise.all([1, 2].map(() => post(send, '/auth/sign-up', credentials)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('refuses a wrong password and an unknown email alike', async () => {
    const credentials = newCredentials();
    await signUp(send, credentials);
    for (const wrong of [{ ...credentials, password: 'x' }, newCredentials()]) {
      const response = await signIn(wrong);
      expect(response.status).toBe(401);
      expect(await response.json()).toEqual({ error: 'wrong-credentials', message: 'The email or password is wrong.' });
    }
  });

  it.each([
    [{ email: 'nobody', password: 'long enough' }, 400, /^email: Enter an email/],
    [{ email: 'a\u0000@example.com', password: 'long enough' }, 400, /^email/],
    [{ email: `${'a'.repeat(250)}@example.com`, password: 'long enough' }, 400, /^email/],
    [{ email: 'a@example.com', password: 'short' }, 400, /^password: .*8 to 200/],
    [{ email: 'a@example.com', password: 12345678 }, 400, /^password/],
    [null, 400, /^body: .*expected object/],
    [{ email: 'a@example.com', password: 'x'.repeat(5000) }, 413, /larger than 4096 bytes/],
  ])('refuses sign-up %#, and says why', async (body, status, message) => {
    const response = await post(send, '/auth/sign-up', body);
    expect(response.status).toBe(status);
    expect((await response.json()).message).toMatch(message);
  });

  it('refuses a body that is not JSON', async () => {
    const asJson = { 'Content-Type': 'application/json' };
    expect((await send('/auth/sign-in', { method: 'POST', headers: asJson, body: '{"email' })).status).toBe(400);
    expect((await send('/auth/sign-in', { method: 'POST', body: JSON.stringify(newCredentials()) })).status).toBe(415);
  });

  it('stores no password or token', async () => {
    const credentials = newCredentials();
    const first = await signUp(send, credentials);
    const second = await refreshed(first.refreshToken);
    const rows = await Promise.all([accounts, sessions, attempts].map((table) => api.services.db.select().from(table)));
    for (const secret of [credentials.password, first.refreshToken, second.refreshToken, second.accessToken]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });

  it('lets an access token lapse after 15 minutes, and a session after 90 idle days', async () => {
    const user = await signUp(send);
    api.pass(15 * MINUTE_MS);
    expect(await syncStatus(user)).toBe(401);
    api.pass(89 * DAY_MS);
    const renewed = await refreshed(user.refreshToken);
    expect(await syncStatus(renewed)).toBe(200);
    api.pass(90 * DAY_MS);
    expect((await refresh(renewed.refreshToken)).status).toBe(401);
  });

  it('rotates refresh tokens, and voids one only when its successor is used', async () => {
    const { refreshToken: first } = await signUp(send);
    const { refreshToken: second } = await refreshed(first);
    expect(second).not.toBe(first);
    // The reply was lost, or a copy of the request comes late.
    expect((await refreshed(first)).refreshToken).toBe(second);

    const { refreshToken: third } = await refreshed(second);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(200);
  });

  it('ends one session at once on sign-out, and leaves the others', async () => {
    const credentials = newCredentials();
    const phone = await signUp(send, credentials);
    const tablet = await (await signIn(credentials)).json();
    expect((await send('/auth/sign-out', { method: 'POST', headers: bearer(phone) })).status).toBe(204);
    expect(await syncStatus(phone)).toBe(401);
    expect((await refresh(phone.refreshToken)).status).toBe(401);
    expect(await syncStatus(tablet)).toBe(200);
  });

  it('accepts no token but its own access tokens', async () => {
    const user = await signUp(send);
    const claims = decodeJwt(user.accessToken);
    const otherKey = await loadTokenKey(api.services.db, 'another server’s secret, 32 long or more');
    const ofAnotherServer = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(otherKey);
    for (const accessToken of [ofAnotherServer, new UnsecuredJWT(claims).encode(), user.refreshToken, '']) {
      expect(await syncStatus({ accessToken })).toBe(401);
    }
    expect((await refresh(user.accessToken.slice(0, 200))).status).toBe(401);
  });

  it('allows ten wrong passwords from one address, even at once, and then makes it wait', async () => {
    const credentials = newCredentials();
    await signUp(send, credentials);
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => signIn({ ...credentials, password: 'x' }, 'café')),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

    const refused = await signIn(credentials, 'café');
    expect([refused.status, refused.headers.get('Retry-After')]).toEqual([429, '900']);
    expect((await refused.json()).message).toBe('Too many attempts. Try again in 15 minutes.');
    expect((await signIn(credentials, 'home')).status).toBe(200);
    api.pass(15 * MINUTE_MS);
    expect((await signIn(credentials, 'café')).status).toBe(200);
  });

  it('does not count right passwords, even at once', async () => {
    const credentials = newCredentials();
    await signUp(send, credentials);
    const replies = await Promise.all(Array.from({ length: 15 }, () => signIn(credentials, 'school')));
    expect(replies.map(({ status }) => status)).toEqual(Array(15).fill(200));
  });

  it('tells a device that its account is gone, as opposed to its session', async () => {
    const credentials = newCredentials();
    const phone = await signUp(send, credentials);
    const tablet = await (await signIn(credentials)).json();
    const ask = () => post(send, '/auth/refresh', { refreshToken: phone.refreshToken, accountId: phone.account.id });
    await send('/auth/sign-out', { method: 'POST', headers: bearer(phone) });
    expect((await ask()).status).toBe(401);
    await send('/account', { method: 'DELETE', headers: bearer(tablet) });
    expect(await (await ask()).json()).toMatchObject({ error: 'account-gone' });
  });

  it('answers 503 when the database says that its disk is full', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    const { db } = api.services;
    await db.execute(`create function full_disk() returns trigger language plpgsql as 'begin raise disk_full; end'`);
    await db.execute('create trigger full_disk before insert on accounts execute function full_disk()');
    const response = await post(send, '/auth/sign-up', newCredentials());
    await db.execute('drop function full_disk cascade');
    expect([response.status, log.mock.calls]).toEqual([503, [['POST /auth/sign-up failed: disk_full']]]);
    log.mockRestore();
  });

  it.each([
    ['one email from many addresses', (email: string) => signIn({ email, password: 'x' })],
    ['many emails from one address', () => signIn(newCredentials(), 'library')],
    ['sign-ups from one address', () => post(send, '/auth/sign-up', newCredentials(), { [FROM]: 'library' })],
  ])('limits %s to a hundred', async (_, attempt) => {
    const { email } = newCredentials();
    for (let count = 0; count < 100; count++) expect((await attempt(email)).status).not.toBe(429);
    expect((await attempt(email)).status).toBe(429);
  });

  it('logs a failed query without its values', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    const credentials = newCredentials();
    await api.services.db.execute('alter table accounts rename to elsewhere');
    const response = await post(send, '/auth/sign-up', credentials);
    await api.services.db.execute('alter table elsewhere rename to accounts');
    expect(response.status).toBe(500);
    expect(log.mock.calls).toEqual([['POST /auth/sign-up failed: relation "accounts" does not exist']]);
    log.mockRestore();
  });
});
