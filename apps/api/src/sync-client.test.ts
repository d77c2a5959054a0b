import { HOUR_MS } from '@mandarin/study/days';
import { editProfile } from '@mandarin/study/profile';
import { RefusedError, SessionEndedError, UnreachableError } from '@mandarin/study/sync';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { accounts, records } from './db/schema';
import { signEveryoneOut } from './modules/auth/service';
import { ACCOUNT_LIMIT_BYTES } from './modules/sync/service';
import { newCredentials, reviewLogs } from './test-support/api-user';
import { openPglite } from './test-support/databases';
import { Device } from './test-support/device';
import { devicesOn } from './test-support/devices-on';
import { Network } from './test-support/network';
import { standInOn } from './test-support/stand-in';

const api = standInOn(openPglite);
const { newDevice, signedUp } = devicesOn(api);

describe('signing in', () => {
  it('merges a guest’s progress into the account, whose Profile wins', async () => {
    const { phone, credentials, accountId } = await signedUp();
    await phone.review('好', 'easy');
    await phone.client.sync();

    api.pass(1000);
    const tablet = await newDevice({ script: 'traditional' });
    await tablet.save('好');
    await tablet.review('学');
    await tablet.enter('sign-in', credentials);
    await phone.client.sync();

    expect(tablet.store.snapshot().profile).toMatchObject({ script: 'simplified', accountId });
    expect([tablet.card('好')?.stage, phone.card('学')?.stage]).toEqual([2, 1]);
    expect(await tablet.records()).toEqual(await phone.records());
  });

  it('still lets the account’s Profile win when the first sync is cut and the app restarts', async () => {
    const { credentials } = await signedUp();
    api.pass(1000);
    const tablet = await newDevice({ dailyGoal: 99 });
    tablet.network.faults = [null, 'reply lost'];
    await tablet.enter('sign-in', credentials);
    await tablet.launch();
    await tablet.client.sync();
    expect(tablet.store.snapshot().profile?.dailyGoal).toBe(20);
  });

  it('gives the server’s message and changes nothing when refused', async () => {
    const device = await newDevice();
    const before = [await device.records(), device.client.state()];
    const refusal = await device.enter('sign-in', newCredentials()).catch((error: unknown) => error);
    expect(refusal).toBeInstanceOf(RefusedError);
    expect(refusal).toHaveProperty('message', 'The email or password is wrong.');
    expect([await device.records(), device.client.state()]).toEqual(before);
  });

  it('takes a Wi-Fi sign-in page for no answer', async () => {
    const device = await Device.onboarded(new Network(() => new Response('<h1>Welcome</h1>')), Date.now);
    await expect(device.enter('sign-in', newCredentials())).rejects.toBeInstanceOf(UnreachableError);
  });

  it('never sends one account’s records to another', async () => {
    const [mei, jun] = [await signedUp(), await signedUp()];
    const { phone } = mei;
    await phone.review('密');
    await phone.client.signOut();
    await phone.launch();

    const declined = await phone.client.enter('sign-in', jun.credentials);
    expect(declined?.otherEmail).toBe(mei.credentials.email);
    declined?.cancel();
    await expect.poll(jun.sessionCount).toBe(1);
    expect([phone.client.state().status, phone.card('密')?.stage]).toEqual(['guest', 1]);

    await (await phone.client.enter('sign-in', jun.credentials))?.replace();
    await phone.idle();
    expect(Object.keys(await jun.onServer()).filter((key) => !key.startsWith('setting/'))).toEqual([]);
    expect(await phone.records()).toEqual(await jun.phone.records());
  });

  it('ignores tokens that outlived a reinstall', async () => {
    const { phone } = await signedUp();
    await phone.keptLink.write(null);
    await phone.launch();
    expect(phone.client.state().status).toBe('guest');
  });
});

describe('syncing', () => {
  it('sends nothing for a guest', async () => {
    const device = await newDevice();
    await device.finishSession();
    await device.client.sync();
    expect([device.network.paths, device.network.timers.size]).toEqual([[], 0]);
  });

  it('follows a finished review at once, and other changes a little later', async () => {
    const { phone } = await signedUp();
    await phone.review('好');
    await phone.review('学');
    await phone.idle();
    expect(phone.network.paths).toEqual([]);
    expect(phone.network.runTimers()).toEqual([30_000]);
    await phone.idle();
    await phone.finishSession();
    await phone.idle();
    expect(phone.network.paths).toEqual(['/sync', '/sync']);
    expect(await phone.store.unsent(1)).toEqual([]);
  });

  it('pages both ways', async () => {
    const { phone, onServer } = await signedUp();
    await phone.store.importRecords(reviewLogs(2500));
    await phone.client.sync();
    expect(phone.network.paths).toHaveLength(3);
    expect(await onServer()).toEqual(await phone.records());
  });

  it('keeps a change that is made while its record is on the way', async () => {
    const { phone, onServer } = await signedUp();
    await phone.review('好');
    phone.network.beforeReply = vi.fn().mockImplementationOnce(() => phone.review('好'));
    await phone.client.sync();
    expect((await onServer())['card/好:recognise']).toMatchObject({ stage: 2 });
  });

  it('gives up after 10 s, stays signed in and usable, and backs off until it succeeds', async () => {
    const { phone } = await signedUp();
    phone.network.faults = ['stalled', ...Array(9).fill('500')];
    const syncing = phone.client.sync();
    await expect.poll(() => phone.network.paths).toEqual(['/sync']);
    await phone.store.update((snapshot) => editProfile(snapshot, { dailyGoal: 50 }, phone.now()));
    const [timeout] = phone.network.timers;
    expect(timeout.ms).toBe(10_000);
    timeout.task();
    await syncing;
    expect(phone.client.state()).toMatchObject({ status: 'signed-in', fault: 'unreachable' });

    const waits = [];
    while (phone.client.state().fault) {
      waits.push(...phone.network.runTimers());
      await phone.idle();
    }
    expect(waits.map((ms) => ms / 1000)).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
    expect([phone.network.timers.size, await phone.store.unsent(1)]).toEqual([0, []]);
  });

  it('gives a server that was restored from a backup all that it lost', async () => {
    const { phone, accountId, onServer } = await signedUp();
    await phone.review('好');
    await phone.client.sync();
    await api.services.db.delete(records).where(eq(records.accountId, accountId));
    await api.services.db.update(accounts).set({ revision: 0 }).where(eq(accounts.id, accountId));
    await phone.client.sync();
    expect(await onServer()).toEqual(await phone.records());
  });

  it('mends a restore at the next sign-in, even after another device has taken the account past its cursor', async () => {
    const { phone, credentials, accountId, onServer } = await signedUp();
    const tablet = await newDevice();
    await tablet.enter('sign-in', credentials);
    await phone.review('好');
    await phone.client.sync();
    await api.services.db.delete(records).where(eq(records.accountId, accountId));
    await api.services.db.update(accounts).set({ revision: 0 }).where(eq(accounts.id, accountId));
    await signEveryoneOut(api.services.db);

    for (const glyph of '学水火') await tablet.review(glyph);
    for (const device of [tablet, phone]) {
      await device.client.sync();
      expect(device.client.state().status).toBe('sign-in-again');
      await device.enter('sign-in', credentials);
    }
    expect([...'好学水火'].map((glyph) => phone.card(glyph)?.stage)).toEqual([1, 1, 1, 1]);
    expect(await onServer()).toEqual(await phone.records());
  });

  it('says when the account is full, and keeps what it could not send', async () => {
    const { phone, accountId } = await signedUp();
    await api.services.db.update(accounts).set({ storedBytes: ACCOUNT_LIMIT_BYTES }).where(eq(accounts.id, accountId));
    await phone.review('好');
    await phone.client.sync();
    expect(phone.client.state()).toMatchObject({ status: 'signed-in', fault: 'full' });
    expect(await phone.store.unsent(10)).toHaveLength(2);
  });
});

describe('tokens', () => {
  it.each([0, 30 * HOUR_MS, -30 * HOUR_MS])(
    'are refreshed shortly before they expire, with a clock %i ms out',
    async (skew) => {
      const { phone } = await signedUp(skew);
      api.pass(13 * 60_000);
      await phone.client.sync();
      api.pass(90_000);
      await phone.client.sync();
      expect(phone.network.paths).toEqual(['/sync', '/auth/refresh', '/sync']);
    },
  );

  it('are refreshed once after a 401', async () => {
    const { phone } = await signedUp();
    phone.network.faults = ['401'];
    await phone.client.sync();
    expect(phone.network.paths).toEqual(['/sync', '/auth/refresh', '/sync']);
    expect(phone.client.state()).toMatchObject({ status: 'signed-in', fault: null });
  });

  it('survive a lost reply to a refresh, and a restart', async () => {
    const { phone } = await signedUp();
    api.pass(HOUR_MS);
    phone.network.faults = ['reply lost'];
    await phone.client.sync();
    await phone.launch();
    await phone.client.sync();
    expect(phone.client.state()).toMatchObject({ status: 'signed-in', fault: null, lastSyncedAt: phone.now() });
  });

  it('give way to "Sign in again" when the refresh is refused, and nothing is lost', async () => {
    const { phone, credentials, onServer } = await signedUp();
    await phone.review('好');
    phone.network.faults = ['401', '401'];
    await phone.client.sync();
    expect(phone.client.state()).toMatchObject({ status: 'sign-in-again', email: credentials.email, fault: null });
    expect([phone.network.paths, phone.network.timers.size]).toEqual([['/sync', '/auth/refresh'], 0]);

    await phone.launch();
    expect(phone.client.state().status).toBe('sign-in-again');
    await phone.enter('sign-in', credentials);
    expect(await onServer()).toHaveProperty(['card/好:recognise']);
  });
});

describe('leaving', () => {
  it('signs out without waiting for a stalled sync, ends the session and keeps the records', async () => {
    const { phone, sessionCount } = await signedUp();
    await phone.review('好');
    phone.network.faults = ['stalled'];
    void phone.client.sync();
    await expect.poll(() => phone.network.paths).toEqual(['/sync']);
    await phone.client.signOut();
    expect([phone.client.state().status, await phone.keptTokens.read()]).toEqual(['guest', null]);
    expect(phone.card('好')).toBeDefined();
    await expect.poll(sessionCount).toBe(0);
  });

  it('lets no reply that was on its way refill a device that was reset', async () => {
    const { phone, credentials } = await signedUp();
    const tablet = await newDevice();
    await tablet.review('好');
    await tablet.enter('sign-in', credentials);
    let reset: Promise<void> | undefined;
    phone.network.beforeReply = async () => void (reset ??= phone.client.forget().then(phone.store.reset));
    await phone.client.sync();
    await reset;
    expect([await phone.records(), await phone.keptLink.read()]).toEqual([{}, null]);
  });

  it('deletes the server’s copy, and leaves the records free to join a new account', async () => {
    const { phone, onServer } = await signedUp();
    await phone.review('好');
    await phone.client.sync();
    await phone.client.deleteAccount();
    await expect(onServer()).rejects.toThrow('The email or password is wrong.');
    expect(phone.client.state()).toMatchObject({ status: 'guest', email: '' });
    expect(phone.store.snapshot().profile?.accountId).toBeNull();

    await phone.enter('sign-up', newCredentials());
    expect(await phone.client.exportAccount()).toContain('好:recognise');
  });

  it('stays signed in when the deletion does not get through', async () => {
    const { phone } = await signedUp();
    phone.network.faults = ['request lost'];
    await expect(phone.client.deleteAccount()).rejects.toBeInstanceOf(UnreachableError);
    expect(phone.client.state().status).toBe('signed-in');
  });

  it('keeps the records of an account that was deleted elsewhere and is made again', async () => {
    const { phone, credentials, onServer } = await signedUp();
    const tablet = await newDevice();
    await tablet.review('好');
    await tablet.enter('sign-in', credentials);
    await phone.client.deleteAccount();
    await expect(tablet.client.exportAccount()).rejects.toBeInstanceOf(SessionEndedError);
    expect(tablet.client.state().status).toBe('sign-in-again');

    await tablet.enter('sign-up', credentials);
    expect(await onServer()).toHaveProperty(['card/好:recognise']);
  });
});
