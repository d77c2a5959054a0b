import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { accounts, pastMarks } from './db/schema';
import { markAfter, MARKS_KEPT } from './modules/sync/marks';
import { ENGINES } from './test-support/databases';
import type { Device } from './test-support/device';
import { devicesOn } from './test-support/devices-on';
import { standInOn } from './test-support/stand-in';

const TABLES = ['accounts', 'sessions', 'records', 'past_marks'];

describe.each(ENGINES)('a backup restored under a running server on $engine', ({ open }) => {
  const api = standInOn(open);
  const { newDevice, signedUp } = devicesOn(api);
  const run = (statement: string) => api.services.db.execute(statement);

  /** Resolves with what restores it. */
  async function backUp() {
    for (const table of TABLES) {
      await run(`drop table if exists saved_${table}`);
      await run(`create table saved_${table} as table ${table}`);
    }
    return async () => {
      await run('delete from accounts');
      for (const table of TABLES) await run(`insert into ${table} table saved_${table}`);
    };
  }

  async function twoDevices() {
    const account = await signedUp();
    const tablet = await newDevice();
    await tablet.enter('sign-in', account.credentials);
    await account.phone.client.sync();
    return { ...account, tablet };
  }

  async function study(device: Device, glyphs: string) {
    for (const glyph of glyphs) await device.review(glyph);
    await device.client.sync();
  }

  const studied = (device: Device) => [...device.store.snapshot().cards.values()].map((card) => card.subjectId).sort();

  it.each([
    ['ahead of', ''],
    ['level with', '学水'],
    ['behind', '学水火山'],
  ])('is noticed by a device whose cursor is %s the account’s', async (_, glyphs) => {
    const { phone, tablet, onServer } = await twoDevices();
    const restore = await backUp();
    await study(phone, '好人');
    await restore();
    await study(tablet, glyphs);

    await phone.client.sync();
    await tablet.client.sync();
    expect(studied(phone)).toEqual([...`好人${glyphs}`].sort());
    expect(await tablet.records()).toEqual(await phone.records());
    expect(await onServer()).toEqual(await phone.records());
  });

  it('is noticed by a device that only received what was lost, and each time', async () => {
    const { phone, tablet, onServer } = await twoDevices();
    const restore = await backUp();
    await study(phone, '好');
    for (let count = 0; count < 2; count++) {
      await tablet.client.sync();
      await restore();
      await study(tablet, '学水');
      expect(await onServer()).toHaveProperty(['card/好:recognise']);
    }
  });

  it('is mended by signing in again, where the device’s session is newer than the backup', async () => {
    const { phone, credentials, onServer } = await signedUp();
    const restore = await backUp();
    api.pass(3_600_000);
    await study(phone, '好');
    await restore();
    api.pass(3_600_000);
    await phone.client.sync();
    expect(phone.client.state().status).toBe('sign-in-again');
    await phone.enter('sign-in', credentials);
    expect(await onServer()).toHaveProperty(['card/好:recognise']);
  });

  it('is not suspected by a device that is merely behind, even as the ring of marks comes round', async () => {
    const { phone, tablet, accountId } = await twoDevices();
    const mark = markAfter(`${MARKS_KEPT - 3}.`);
    await api.services.db.update(accounts).set({ mark }).where(eq(accounts.id, accountId));
    await api.services.db.delete(pastMarks).where(eq(pastMarks.accountId, accountId));
    await phone.client.sync();
    for (const glyph of '学水火山') await study(tablet, glyph);
    phone.network.paths.length = 0;
    await phone.client.sync();
    expect([phone.network.paths, studied(phone).length]).toEqual([['/sync'], 4]);
  });
});
