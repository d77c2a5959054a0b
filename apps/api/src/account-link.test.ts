import { DeletionInDoubtError, SessionEndedError, UnreachableError } from '@mandarin/study/sync';
import { describe, expect, it, vi } from 'vitest';
import { issueResetCode } from './modules/auth/new-password';
import { accountOf } from './modules/auth/service';
import { newCredentials } from './test-support/api-user';
import { ENGINES } from './test-support/databases';
import type { Device } from './test-support/device';
import { devicesOn } from './test-support/devices-on';
import { standInOn } from './test-support/stand-in';

const SECRET_CARD = ['card/密:recognise'];

describe.each(ENGINES)('a device’s link to an account on $engine', ({ open }) => {
  const api = standInOn(open);
  const { newDevice, signedUp } = devicesOn(api);
  const standing = ({ client }: Device) => client.state().standing;

  /** A Traditional learner's device, with a card that has been synced, and the account's other device. */
  async function learner() {
    const credentials = newCredentials();
    const [phone, tablet] = [await newDevice({ script: 'traditional', dailyGoal: 77 }), await newDevice()];
    await phone.review('密');
    await phone.enter('sign-up', credentials);
    await tablet.enter('sign-in', credentials);
    return { credentials, phone, tablet };
  }

  type Learner = Awaited<ReturnType<typeof learner>>;

  const WAYS_OUT: [string, (mei: Learner) => Promise<unknown>][] = [
    ['signed-out', ({ phone }) => phone.client.signOut()],
    ['orphaned', ({ phone }) => phone.client.deleteAccount()],
    ['gone', ({ phone, tablet }) => tablet.client.deleteAccount().then(phone.client.sync)],
    [
      'lapsed',
      ({ phone, tablet, credentials }) =>
        tablet.client
          .changePassword({ currentPassword: credentials.password, password: 'another password' })
          .then(phone.client.sync),
    ],
  ];

  describe.each(WAYS_OUT)('once %s', (expected, leave) => {
    async function askedToSwitch() {
      const [mei, jun] = [await learner(), await signedUp()];
      await leave(mei);
      await mei.phone.launch();
      expect(standing(mei.phone)).toBe(expected);
      const held = await mei.phone.client.enter('sign-in', jun.credentials);
      const isAccountGone = ['gone', 'orphaned'].includes(expected);
      expect(held).toMatchObject({ email: mei.credentials.email, isAccountGone });
      return { phone: mei.phone, jun, held: held! };
    }

    it('sends nothing to another account, and changes nothing, if the question is cancelled', async () => {
      const { phone, jun, held } = await askedToSwitch();
      held.cancel();
      await phone.client.sync();
      await expect.poll(jun.sessionCount).toBe(1);
      expect([standing(phone), phone.card('密')?.stage]).toEqual([expected, 1]);
      expect(await jun.onServer()).not.toHaveProperty(SECRET_CARD);
    });

    it('takes the records along if they are kept, under the new account’s settings', async () => {
      const { phone, jun, held } = await askedToSwitch();
      await held.keep();
      await phone.idle();
      expect(await jun.onServer()).toHaveProperty(SECRET_CARD);
      expect(phone.store.snapshot().profile).toMatchObject({ script: 'simplified', accountId: jun.accountId });
    });

    it('leaves nothing of them if they are removed', async () => {
      const { phone, jun, held } = await askedToSwitch();
      await held.replace();
      await phone.idle();
      expect(await phone.records()).toEqual(await jun.phone.records());
      expect(await jun.onServer()).toEqual(await jun.phone.records());
    });
  });

  it('asks before it makes an account, which then gets none of the last learner’s settings', async () => {
    const { phone } = await learner();
    await phone.client.signOut();
    const credentials = newCredentials();
    const held = await phone.client.enter('sign-up', credentials);
    expect(await accountOf(api.services, credentials.email)).toBeUndefined();
    await held!.replace();
    await phone.idle();
    expect([standing(phone), await phone.records()]).toEqual(['signed-in', {}]);
  });

  it('erases nothing if that account can’t be made', async () => {
    const { phone, credentials } = await learner();
    await phone.client.signOut();
    const held = await phone.client.enter('sign-up', credentials);
    await expect(held!.replace()).rejects.toThrow('already has an account');
    expect([standing(phone), phone.card('密')?.stage]).toEqual(['signed-out', 1]);
  });

  it('asks even if a deleted account’s email has been taken again', async () => {
    const { phone, credentials } = await learner();
    await phone.client.deleteAccount();
    await (await newDevice()).enter('sign-up', credentials);
    expect(await phone.client.enter('sign-in', credentials)).toMatchObject({ isAccountGone: true });
  });

  it('keeps work done as a guest after a sign-out, and counts it before it could be removed', async () => {
    const [{ phone, credentials, onServer }, jun] = [await signedUp(), await signedUp()];
    await phone.client.signOut();
    await phone.review('密');
    expect(await phone.client.enter('sign-in', jun.credentials)).toMatchObject({ unsent: 2 });
    await phone.enter('sign-in', credentials);
    expect(await onServer()).toHaveProperty(SECRET_CARD);
  });

  it('lets no card that was begun after a sign-out lower the account’s', async () => {
    const { phone, tablet, credentials } = await learner();
    await phone.client.signOut();
    for (const grade of ['easy', 'easy'] as const) await tablet.review('我', grade);
    await tablet.client.sync();
    api.pass(1000);
    await phone.review('我');
    await phone.enter('sign-in', credentials);
    expect(phone.card('我')?.stage).toBe(4);
  });

  it('sends the last changes before it signs out, ends the session and keeps the records', async () => {
    const { phone, sessionCount, onServer } = await signedUp();
    await phone.review('密');
    expect(await phone.client.signOut()).toMatchObject({ unsent: 0 });
    expect([standing(phone), await phone.keptTokens.read(), phone.card('密')?.stage]).toEqual(['signed-out', null, 1]);
    await expect.poll(sessionCount).toBe(0);
    expect(await onServer()).toHaveProperty(SECRET_CARD);
  });

  it('waits 4 s for a stalled sync, and then signs out with a count of what is unsent', async () => {
    const { phone } = await signedUp();
    await phone.review('密');
    phone.network.faults = ['stalled'];
    const signingOut = phone.client.signOut();
    await expect.poll(() => phone.network.paths).toEqual(['/sync']);
    [...phone.network.timers].find(({ ms }) => ms === 4000)!.task();
    expect([await signingOut, standing(phone)]).toEqual([expect.objectContaining({ unsent: 2 }), 'signed-out']);
  });

  it('lets no reply that was on its way refill a device that was reset', async () => {
    const { phone, tablet } = await learner();
    await tablet.review('好');
    await tablet.client.sync();
    let reset: Promise<void> | undefined;
    phone.network.beforeReply = async () => void (reset ??= phone.client.erase());
    await phone.client.sync();
    await reset;
    expect([await phone.records(), await phone.keptLink.read(), standing(phone)]).toEqual([{}, null, null]);
  });

  it('still knows whose the records are after a reset that failed', async () => {
    const [{ phone }, jun] = [await learner(), await signedUp()];
    vi.spyOn(phone.store, 'reset').mockRejectedValueOnce(new Error('No space'));
    await expect(phone.client.erase()).rejects.toThrow('No space');
    expect(standing(phone)).toBe('lapsed');
    await phone.launch();
    expect(await phone.client.enter('sign-in', jun.credentials)).not.toBeNull();
  });

  it('learns that the account was deleted elsewhere, and goes on as a guest with the progress', async () => {
    const { phone, tablet } = await learner();
    await tablet.client.deleteAccount();
    await expect(phone.client.exportAccount()).rejects.toBeInstanceOf(SessionEndedError);
    await expect.poll(() => phone.client.state().status).toBe('account-gone');
    await phone.client.signOut();
    expect([phone.client.state().status, phone.card('密')?.stage]).toEqual(['guest', 1]);
    expect(phone.store.snapshot().profile?.accountId).toBeNull();
  });

  it('finds out that a deletion went through when only its reply was lost', async () => {
    const { phone } = await signedUp();
    phone.network.faults = ['reply lost'];
    await phone.client.deleteAccount();
    expect(standing(phone)).toBe('orphaned');
  });

  it.each(['request lost', 'portal'] as const)('finds out that it did not after a %s', async (fault) => {
    const { phone } = await signedUp();
    phone.network.faults = [fault];
    await expect(phone.client.deleteAccount()).rejects.toBeInstanceOf(UnreachableError);
    expect(standing(phone)).toBe('signed-in');
  });

  it.each([
    ['reply lost', { standing: 'gone' }],
    ['portal', { standing: 'signed-in', wasNotDeleted: true }],
  ] as const)('holds a deletion in doubt after a %s, until a later launch gets an answer', async (fault, outcome) => {
    const { phone } = await signedUp();
    phone.network.faults = [fault, 'portal', 'portal'];
    await expect(phone.client.deleteAccount()).rejects.toBeInstanceOf(DeletionInDoubtError);
    await phone.idle();
    await phone.launch();
    expect(standing(phone)).toBe('deleting');
    await phone.client.sync();
    expect(phone.client.state()).toMatchObject(outcome);
  });

  it('takes a Wi-Fi portal’s page for no answer to anything else either', async () => {
    const { phone, credentials } = await signedUp();
    const { client } = phone;
    const change = { currentPassword: credentials.password, password: 'another password' };
    for (const call of [
      client.exportAccount,
      () => client.changePassword(change),
      () => client.askForResetCode('a@b.cn'),
    ]) {
      phone.network.faults = ['portal'];
      await expect(call()).rejects.toBeInstanceOf(UnreachableError);
    }
    expect(JSON.parse(await client.exportAccount())).toHaveProperty('account.email', credentials.email);
  });

  it('signs in with a reset code, after which the other device must sign in again', async () => {
    const { phone, credentials } = await learner();
    const laptop = await newDevice();
    const code = (await issueResetCode(api.services, credentials.email))!;
    await laptop.enter('reset-password', { email: credentials.email, code, password: 'another password' });
    await phone.client.sync();
    expect([laptop.card('密')?.stage, standing(phone)]).toEqual([1, 'lapsed']);
  });
});
