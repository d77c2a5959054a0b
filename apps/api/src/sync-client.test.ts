import { HOUR_MS } from '@mandarin/study/days';
import { editProfile } from '@mandarin/study/profile';
import { RefusedError, UnreachableError } from '@mandarin/study/sync';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { accounts } from './db/schema';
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
    const tablet = await newDevice({ script: 'traditional', notation: 'zhuyin', region: 'taiwan' });
    await tablet.save('好');
    await tablet.review('学');
    await tablet.enter('sign-in', credentials);
    await phone.client.sync();

    expect(tablet.store.snapshot().profile).toMatchObject({
      script: 'simplified',
      notation: 'pinyin',
      region: 'mainland',
      accountId,
    });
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
