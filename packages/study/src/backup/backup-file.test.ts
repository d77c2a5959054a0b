import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memoryKeyValue, openStudyStore } from '../store';
import { anyRecord, cardAt, inKeyOrder, LATER_RECORDS, logAt, NOW } from '../test-support/records';
import { BackupError, readBackup, writeBackup } from '.';

const fileOf = (text: string) => ({ bytes: text.length, text: async () => text });
const RECORDS = [cardAt('好', 2), ...LATER_RECORDS];
const HEADER = { format: 'mandarin-reading-study', version: 2 };
const exported = (fields: object) => JSON.stringify({ ...HEADER, records: RECORDS, ...fields }, null, 2);

test('export, reset and import gives back the same records', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyRecord, { maxLength: 30 }), async (records) => {
      const store = await openStudyStore(memoryKeyValue());
      for (const record of records) await store.update(() => [record]);
      const before = await store.allRecords();
      const text = await writeBackup(before, NOW);
      await store.reset();
      expect(await store.allRecords()).toEqual([]);
      await store.importRecords(await readBackup(fileOf(text)));
      expect(inKeyOrder(await store.allRecords())).toEqual(inKeyOrder(before));
      expect(await store.importRecords(await readBackup(fileOf(text)))).toBe(0);
    }),
    { seed: 8, numRuns: 50 },
  ));

test.each([
  ['a byte-order mark', `\ufeff${exported({})}`],
  ['CRLF', `${exported({})}\n`.replaceAll('\n', '\r\n')],
  ['fields that it doesn’t know', exported({ account: { email: 'a@example.com' } })],
])('a file with %s is read', async (_name, text) => {
  expect(await readBackup(fileOf(text))).toEqual(RECORDS);
});

test.each([
  ['empty', '', new BackupError('wrongFile')],
  ['a spreadsheet', 'front,back\n好,good', new BackupError('wrongFile')],
  ['other JSON', '{"records":[]}', new BackupError('wrongFile')],
  ['null', 'null', new BackupError('wrongFile')],
  ['cut short', exported({}).slice(0, -20), new BackupError('wrongFile')],
  ['without records', exported({ records: undefined }), new BackupError('wrongFile')],
  ['newer', exported({ version: 3, records: undefined }), new BackupError('newerFormat')],
  ['damaged', exported({ records: [logAt('a', NOW), cardAt('好', 9)] }), new BackupError('damaged', 2)],
])('a file that is %s is refused', async (_name, text, error) => {
  await expect(readBackup(fileOf(text))).rejects.toThrow(error);
});

test('a file that no text can hold is refused unread', async () => {
  const file = { bytes: 512 * 1024 * 1024 + 1, text: () => Promise.reject(new Error('It was read')) };
  await expect(readBackup(file)).rejects.toThrow(new BackupError('tooLarge'));
});

test('an export of over 50 MB comes back whole, and other work runs while it is written and read', async () => {
  const logs = Array.from({ length: 275_000 }, (_, index) => logAt(String(index).padStart(64, '0'), NOW));
  let turns = 0;
  const ticking = setInterval(() => turns++);
  const text = await writeBackup(logs, NOW);
  const turnsOfWriting = turns;
  const read = await readBackup(fileOf(text));
  clearInterval(ticking);
  expect(Buffer.byteLength(text)).toBeGreaterThan(50 * 1024 * 1024);
  expect(JSON.stringify(read) === JSON.stringify(logs)).toBe(true);
  expect(Math.min(turnsOfWriting, turns - turnsOfWriting)).toBeGreaterThan(50);
});

test('an export is plain JSON, an empty one too, and one that lost its end is refused', async () => {
  expect(await readBackup(fileOf(await writeBackup([], NOW)))).toEqual([]);
  const text = await writeBackup(RECORDS, NOW);
  expect(JSON.parse(text)).toMatchObject({ ...HEADER, records: RECORDS });
  await expect(readBackup(fileOf(text.slice(0, text.lastIndexOf(',\n'))))).rejects.toThrow(
    new BackupError('wrongFile'),
  );
});

test.each([1, 2])(
  'a long file of version %i is never cut inside a name that looks like a boundary',
  async (version) => {
    const pack = { type: 'pack', name: '},{"type":" },{', deleted: false, updatedAt: 1 };
    const records = Array.from({ length: 12_000 }, (_, index) => ({ ...pack, id: `p${index}` }));
    const text = version === 1 ? JSON.stringify({ ...HEADER, version, records }) : await writeBackup(records, NOW);
    expect(await readBackup(fileOf(text))).toEqual(records);
  },
);
