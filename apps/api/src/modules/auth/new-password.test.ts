import { createTransport } from 'nodemailer';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { resetCodes } from '../../db/schema';
import { smtpSender, transportOptions } from '../../server/mail';
import { bearer, newCredentials, post, signUp } from '../../test-support/api-user';
import { ENGINES } from '../../test-support/databases';
import { startMailServer } from '../../test-support/mail-server';
import { FROM, standInOn } from '../../test-support/stand-in';
import { issueResetCode } from './new-password';
import { accountOf, startSession } from './service';

const NEW = 'a new password';

let mail: Awaited<ReturnType<typeof startMailServer>>;
beforeAll(async () => void (mail = await startMailServer()));
afterAll(() => mail.close());

it('sends nothing to a mail server on another machine unless it offers TLS', async () => {
  const elsewhere = transportOptions('smtp://mail.example.com:587');
  const { url, from } = mail.settings;
  const sending = createTransport({ ...elsewhere, url }).sendMail({ from, to: 'a@example.com', text: '1' });
  await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
});

describe.each(ENGINES)('a new password on $engine', ({ open }) => {
  const api = standInOn(open);
  const { send } = api;
  beforeEach(() => void (api.services.sendMail = smtpSender(mail.settings)));

  const signIn = (email: string, password: string) => post(send, '/auth/sign-in', { email, password });
  const forgot = (email: string) => post(send, '/auth/forgot-password', { email });
  const reset = (email: string, code: string, headers = {}) =>
    post(send, '/auth/reset-password', { email, code, password: NEW }, headers);
  const isSignedIn = async (user: { accessToken: string }) => (await send('/export', { headers: bearer(user) })).ok;

  async function learner() {
    const credentials = newCredentials();
    const phone = await signUp(send, credentials);
    const change = (currentPassword: string) =>
      post(
        send,
        '/auth/change-password',
        { currentPassword, password: NEW },
        { ...bearer(phone), [FROM]: phone.account.id },
      );
    return { ...credentials, phone, change };
  }

  async function mailedCode(email: string): Promise<string> {
    const before = mail.codesFor(email).length;
    await forgot(email);
    await expect.poll(() => mail.codesFor(email).length).toBe(before + 1);
    return mail.codesFor(email)[before];
  }

  it('changes it, keeps this device signed in, and voids the other devices and any code', async () => {
    const { email, password, phone, change } = await learner();
    const tablet = await (await signIn(email, password)).json();
    const code = await mailedCode(email);
    expect((await change(password)).status).toBe(200);
    expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([true, false]);
    expect([(await signIn(email, password)).status, (await signIn(email, NEW)).status]).toEqual([401, 200]);
    expect((await reset(email, code)).status).toBe(403);
  });

  it('needs the current password for a change, and allows ten guesses at it', async () => {
    const { password, change } = await learner();
    for (let count = 0; count < 10; count++) expect((await change('a guess')).status).toBe(403);
    expect((await change(password)).status).toBe(429);
  });

  it('resets it with a mailed code, once, and ends every other sign-in', async () => {
    const { email, password, phone } = await learner();
    const code = await mailedCode(email);
    expect(JSON.stringify(await api.services.db.select().from(resetCodes))).not.toContain(code.replaceAll(' ', ''));
    const replies = await Promise.all([reset(email, code), reset(email, code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
    expect(await isSignedIn(await replies.find(({ ok }) => ok)!.json())).toBe(true);
    expect(await isSignedIn(phone)).toBe(false);
    expect([(await signIn(email, password)).status, (await signIn(email, NEW)).status]).toEqual([401, 200]);
    expect((await reset(email, code)).status).toBe(403);
  });

  it('takes a code typed with dashes and full-width digits', async () => {
    const { email } = await learner();
    const code = (await mailedCode(email)).replaceAll(' ', '-');
    const wide = code.replace(/\d/g, (digit) => String.fromCodePoint(0xff10 + Number(digit)));
    expect((await reset(email.toUpperCase(), ` ${wide}\n`)).status).toBe(200);
  });

  it("refuses a replaced code, an old one and another account's", async () => {
    const [{ email }, other] = [await learner(), await learner()];
    const [first, second] = [await mailedCode(email), await mailedCode(email)];
    expect((await reset(email, first)).status).toBe(403);
    expect((await reset(other.email, second)).status).toBe(403);
    api.pass(60 * 60_000);
    expect((await reset(email, second)).status).toBe(403);
  });

  it('answers alike whether or not the email has an account, up to and past the limits', async () => {
    async function repliesFor(email: string) {
      const replies = [];
      for (let count = 0; count < 4; count++) replies.push(await forgot(email));
      for (let count = 0; count < 11; count++) replies.push(await reset(email, '000000000000', { [FROM]: email }));
      return Promise.all(replies.map(async (reply) => [reply.status, await reply.text()]));
    }
    const [{ email }, stranger] = [await learner(), newCredentials()];
    const ofStranger = await repliesFor(stranger.email);
    expect(await repliesFor(email)).toEqual(ofStranger);
    expect(ofStranger.map(([status]) => status)).toEqual([202, 202, 202, 429, ...Array(10).fill(403), 429]);
    await expect.poll(() => mail.codesFor(email)).toHaveLength(3);
    expect(mail.codesFor(stranger.email)).toEqual([]);
  });

  it('tells the log, and not the caller, when the mail server refuses', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    api.services.sendMail = smtpSender({ ...mail.settings, url: mail.settings.url.replace('word', 'wrong') });
    expect((await forgot((await learner()).email)).status).toBe(202);
    await expect.poll(() => log.mock.calls).toEqual([[expect.stringMatching(/^Mailing a reset code failed: .*535/)]]);
    log.mockRestore();
  });

  it("points to the operator without a mail server, and leaves the operator's code good", async () => {
    api.services.sendMail = null;
    const { email } = await learner();
    const code = await issueResetCode(api.services, email);
    expect(await (await forgot(email)).json()).toEqual({ delivery: 'operator' });
    expect((await reset(email, code!)).status).toBe(200);
  });

  it('opens no session for a password that was replaced while it was being checked', async () => {
    const { email, password, change } = await learner();
    const checked = await accountOf(api.services, email);
    await change(password);
    await expect(startSession(api.services, checked!)).rejects.toMatchObject({ status: 401 });
  });
});
