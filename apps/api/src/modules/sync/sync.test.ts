import { readBackup } from '@mandarin/study/backup';
import { newCard, type Pack, type ReadingLog } from '@mandarin/study/records';
import { gradeCard } from '@mandarin/study/review';
import { PAGE_LIMIT } from '@mandarin/study/sync';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { accounts, records, sessions } from '../../db/schema';
import {
  bearer,
  idsOf,
  newCredentials,
  post,
  pullAll,
  reviewLog,
  reviewLogs,
  signUp,
  syncBody,
  syncPage,
} from '../../test-support/api-user';
import { ENGINES } from '../../test-support/databases';
import { standInOn } from '../../test-support/stand-in';
import { ACCOUNT_LIMIT_BYTES } from './service';
import { bytesOf, standingWithHeld, store } from './stored-records';

const pack = (name: string, updatedAt: number): Pack => ({ type: 'pack', id: 'food', name, updatedAt, deleted: false });

describe.each(ENGINES)('records on $engine', ({ open }) => {
  const api = standInOn(open);
  const { send } = api;

  it('returns what others changed, and not what was just sent', async () => {
    const user = await signUp(send);
    const [fromPhone, fromTablet] = [reviewLog(), reviewLog()];
    const phone = await syncPage(send, user, 0, [fromPhone]);
    const tablet = await syncPage(send, user, 0, [fromTablet]);
    expect([phone.records, tablet.records]).toEqual([[], [fromPhone]]);
    expect(await pullAll(send, user, phone.cursor)).toEqual([fromTablet]);
    expect(await pullAll(send, user, tablet.cursor)).toEqual([]);
  });

  it('keeps the latest version, and hands it to a device that sends an older one', async () => {
    const user = await signUp(send);
    await syncPage(send, user, 0, [pack('Newer', 20), pack('Oldest', 5)]);
    expect((await syncPage(send, user, 0, [pack('Older', 10)])).records).toEqual([pack('Newer', 20)]);
  });

  it('keeps a reviewed card over one saved later', async () => {
    const user = await signUp(send);
    const [reviewed] = gradeCard(newCard('好', 'recognise'), 'easy', 'log', 20);
    await syncPage(send, user, 0, [reviewed]);
    await syncPage(send, user, 0, [newCard('好', 'recognise')]);
    expect(await pullAll(send, user)).toEqual([reviewed]);
  });

  it('makes nothing of a repeated request', async () => {
    const user = await signUp(send);
    const sent = [pack('Food', 1), ...reviewLogs(3)];
    const { cursor } = await syncPage(send, user, 0, sent);
    await syncPage(send, user, 0, sent);
    expect(await pullAll(send, user, cursor)).toEqual([]);
    expect(await pullAll(send, user)).toHaveLength(4);
  });

  it('pages, and skips nothing when a device sends while it is behind', async () => {
    const user = await signUp(send);
    const pages = [reviewLogs(1000), reviewLogs(1000), reviewLogs(1)];
    for (const page of pages) await syncPage(send, user, 0, page);
    const own = reviewLog();
    const first = await syncPage(send, user, 0, [own]);
    expect([first.records.length, first.more]).toEqual([PAGE_LIMIT.records, true]);
    const rest = await pullAll(send, user, first.cursor);
    expect(idsOf([...first.records, ...rest])).toEqual(idsOf([...pages.flat(), own]));
  });

  it('pages across a long run of revisions that hold nothing', async () => {
    const user = await signUp(send);
    const [logs, last] = [reviewLogs(1000), reviewLogs(1)];
    const version = (updatedAt: number) => logs.map(({ id }) => ({ ...pack('Food', updatedAt), id }));
    for (let count = 0; count < 7; count++) await syncPage(send, user, count * 1000, version(count));
    await syncPage(send, user, 0, last);
    expect(await pullAll(send, user)).toEqual([...version(6), ...last]);
  });

  it('keeps what one request stored while another beside it is refused', async () => {
    const user = await signUp(send);
    const logs = reviewLogs(20);
    await Promise.allSettled(logs.map((log, index) => syncPage(send, user, index % 2 ? 999 : 0, [log])));
    expect(idsOf(await pullAll(send, user))).toEqual(idsOf(logs.filter((_, index) => index % 2 === 0)));
  });

  it('stores nothing after a point in the history that another write has passed', async () => {
    const user = await signUp(send);
    const { cursor: revision, mark } = await syncPage(send, user, 0, [pack('Food', 1)]);
    const latest = await syncPage(send, user, revision, [pack('Drink', 3)]);
    expect(await store(api.services.db, user.account.id, [pack('Stale', 2)], { revision, mark }, 0)).toBeNull();
    expect(await syncPage(send, user, 0)).toEqual({ ...latest, records: [pack('Drink', 3)] });
  });

  it('merges and counts every one of many syncs of an account at once', async () => {
    const user = await signUp(send);
    await syncPage(send, user, 0);
    const logs = reviewLogs(20);
    await Promise.all(logs.map((log, index) => syncPage(send, user, 0, [log, pack('Food', 20 - index)])));
    const held = await pullAll(send, user);
    expect(new Set(held)).toEqual(new Set([...logs, pack('Food', 20)]));
    const storedBytes = held.reduce((sum, record) => sum + bytesOf(record), 0);
    expect(await standingWithHeld(api.services.db, user.account.id, [])).toMatchObject({ storedBytes });
  });

  it('never tells a device that it has caught up without a record that was being replaced', async () => {
    const user = await signUp(send);
    await syncPage(send, user, 0, [pack('Food', 1)]);
    for (let version = 2; version < 20; version++) {
      const [, page] = await Promise.all([syncPage(send, user, 0, [pack('Food', version)]), syncPage(send, user, 0)]);
      expect(page.more || page.records.length === 1).toBe(true);
    }
  });

  it('opens no transaction for a sync that meets no other', async () => {
    const user = await signUp(send);
    const { cursor } = await syncPage(send, user, 0, [pack('Food', 1)]);
    const transaction = vi.spyOn(api.services.db, 'transaction');
    await syncPage(send, user, cursor, [pack('Drink', 2)]);
    expect(await pullAll(send, user)).toEqual([pack('Drink', 2)]);
    expect(transaction).not.toHaveBeenCalled();
  });

  it.each<Record<string, string>>([
    { 'Content-Length': '1000002' },
    { 'Content-Length': '2', 'Transfer-Encoding': 'chunked' },
  ])('refuses too many bytes under %j', async (headers) => {
    const response = await post(send, '/sync', 'x'.repeat(1e6), { ...bearer(await signUp(send)), ...headers });
    expect(response.status).toBe(413);
  });

  it('refuses in words what would overfill an account, and counts a replaced record once', async () => {
    const [user, other] = [await signUp(send), await signUp(send)];
    const storedBytes = ACCOUNT_LIMIT_BYTES - Buffer.byteLength(JSON.stringify(pack('吃饭', 1)));
    await api.services.db.update(accounts).set({ storedBytes }).where(eq(accounts.id, user.account.id));
    for (const version of [pack('吃饭', 1), pack('吃', 2), pack('喝水', 3)]) await syncPage(send, user, 0, [version]);

    await expect(syncPage(send, user, 0, [pack('喝水!', 4)])).rejects.toThrow(/403 .*is full: it can hold 200 MB/);
    expect(await pullAll(send, user)).toEqual([pack('喝水', 3)]);
    expect((await syncPage(send, other, 0, reviewLogs(1))).cursor).toBe(1);
  });

  it('cuts a page short when its records are large', async () => {
    const user = await signUp(send);
    const tappedCharacterIds = Array<string>(1000).fill('好');
    const large = reviewLogs(100).map(({ id }): ReadingLog => ({
      type: 'readingLog',
      id,
      passageId: 'p',
      comprehension: 0,
      readAt: 0,
      tappedCharacterIds,
    }));
    await syncPage(send, user, 0, large);
    expect((await syncPage(send, user, 0)).records.length).toBeLessThan(100);
    expect(await pullAll(send, user)).toEqual(large);
  });

  it.each([`'); drop table records; --`, '{"a",NULL}\\', '𠮷野家 🍜', '</script>\u2028'])(
    'keeps %j as text',
    async (name) => {
      const user = await signUp(send);
      const card = newCard([...name][0], 'recall');
      await syncPage(send, user, 0, [pack(name, 1), card]);
      expect(await pullAll(send, user)).toEqual([pack(name, 1), card]);
    },
  );

  it('keeps accounts apart, even where their ids are the same', async () => {
    const [mei, jun] = [await signUp(send), await signUp(send)];
    await syncPage(send, mei, 0, [pack('Mei’s', 1), reviewLog('only-mei')]);
    const junsPack = { ...pack('Jun’s', 2), accountId: mei.account.id };
    const naming = { ...syncBody(0, [junsPack]), accountId: mei.account.id };
    await post(send, '/sync', naming, bearer(jun));
    expect(await pullAll(send, mei)).toEqual([pack('Mei’s', 1), reviewLog('only-mei')]);
    expect(await pullAll(send, jun)).toEqual([junsPack]);
  });

  it.each([
    ['no cursor', { cursor: undefined }, 400, /^cursor/],
    ['a negative cursor', { cursor: -1, records: [] }, 400, /^cursor/],
    ['a cursor too large to hold', { cursor: 1e30, records: [] }, 400, /^cursor/],
    ['a cursor never given out', { cursor: 7, records: [reviewLog()] }, 409, /Start again from 0/],
    ['a record without an id', { cursor: 0, records: [{ type: 'note' }] }, 400, /^records\.0\.id/],
    [
      'an app of release 0.1',
      { version: undefined, records: [{ type: 'card', characterId: '好' }] },
      426,
      /^Update the app/,
    ],
    ['an app newer than the server', { version: 3, records: [reviewLog()] }, 409, /^The server needs an update/],
    ['one bad record', { cursor: 0, records: [reviewLog(), pack('\u0000', 1)] }, 400, /^records\.1\.name/],
    ['too many records', { cursor: 0, records: reviewLogs(1001) }, 400, /^records: .*1000/],
    ['too many bytes', { cursor: 0, records: [], padding: 'x'.repeat(1e6) }, 413, /1000000 bytes/],
  ])('refuses %s, and stores nothing', async (_, body, status, message) => {
    const user = await signUp(send);
    const response = await post(send, '/sync', { ...syncBody(0), ...body }, bearer(user));
    expect(response.status).toBe(status);
    expect((await response.json()).message).toMatch(message);
    expect(await syncPage(send, user, 0)).toMatchObject({ cursor: 0, more: false, records: [], corrections: [] });
  });

  it.each([
    ['POST', '/sync'],
    ['GET', '/export'],
    ['DELETE', '/account'],
    ['POST', '/auth/sign-out'],
  ])('refuses %s %s without a token', async (method, path) => {
    const response = await send(path, { method });
    expect([response.status, response.headers.get('WWW-Authenticate')]).toEqual([401, 'Bearer']);
  });

  it.each([0, 6000])(
    'exports an account of %i records, and no other, as a file that the app imports',
    async (count) => {
      const [user, other] = [await signUp(send), await signUp(send)];
      await syncPage(send, other, 0, reviewLogs(1));
      const logs = reviewLogs(count);
      for (let cursor = 0; cursor < count; cursor += 1000)
        await syncPage(send, user, cursor, logs.slice(cursor, cursor + 1000));
      const text = await (await send('/export', { headers: bearer(user) })).text();
      expect(JSON.parse(text).account).toEqual({ ...user.account, createdAt: expect.any(String) });
      expect(idsOf(await readBackup({ bytes: text.length, text: async () => text }))).toEqual(idsOf(logs));
    },
  );

  it('deletes an account with its sessions and records, and frees its email', async () => {
    const credentials = newCredentials();
    const [user, other] = [await signUp(send, credentials), await signUp(send)];
    for (const owner of [user, other]) await syncPage(send, owner, 0, [pack('Food', 1)]);
    expect((await send('/account', { method: 'DELETE', headers: bearer(user) })).status).toBe(204);

    await expect(pullAll(send, user)).rejects.toThrow('401');
    expect((await post(send, '/auth/refresh', user)).status).toBe(401);
    for (const table of [records, sessions]) {
      expect(await api.services.db.$count(table, eq(table.accountId, user.account.id))).toBe(0);
    }
    expect(await pullAll(send, other)).toHaveLength(1);
    expect(await pullAll(send, await signUp(send, credentials))).toEqual([]);
  });

  it('reports its health, and answers an unknown address in JSON', async () => {
    expect(await (await send('/health')).json()).toEqual({ status: 'ok' });
    expect(await (await send('/nowhere')).json()).toMatchObject({ error: 'not-found' });
  });
});
