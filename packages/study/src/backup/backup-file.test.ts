import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MODES } from '../records';
import { memoryKeyValue, openStudyStore } from '../store';
import { anyRecord, cardAt, inKeyOrder, logAt, NOW, nthGlyph, PROFILE } from '../test-support/records';
import { BackupError, exportHeader, isTooLargeToImport, readBackup, writeBackup } from '.';

const fileOf = (text: string) => ({ bytes: text.length, text: async () => text });
const RECORDS = [cardAt('好', 2), PROFILE];
const exported = (fields: object) => JSON.stringify({ ...exportHeader(NOW), records: RECORDS, ...fields }, null, 2);

test('export, reset and import gives back the same records', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyRecord, { maxLength: 30 }), async (records) => {
      const store = await openStudyStore(memoryKeyValue());
      for (const record of records) await store.update(() => [record]);
      const before = await store.allRecords();
      const text = writeBackup(before, NOW);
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
  ['newer', exported({ version: 2, records: undefined }), new BackupError('newerFormat')],
  ['damaged', exported({ records: [PROFILE, cardAt('好', 9)] }), new BackupError('damaged', 2)],
])('a file that is %s is refused', async (_name, text, error) => {
  await expect(readBackup(fileOf(text))).rejects.toThrow(error);
});

test('a file over 50 MB is refused unread', async () => {
  const file = { bytes: 50 * 1024 * 1024 + 1, text: () => Promise.reject(new Error('It was read')) };
  await expect(readBackup(file)).rejects.toThrow(new BackupError('tooLarge'));
});

test('an export is too large by its bytes, as the import counts them', () => {
  const full = 'x'.repeat(50 * 1024 * 1024);
  expect(isTooLargeToImport(full)).toBe(false);
  expect(isTooLargeToImport(`好${full.slice(1)}`)).toBe(true);
});

test('12,000 cards and 200,000 logs take less than two thirds of the limit', () => {
  const cards = Array.from({ length: 12_000 }, (_, index) =>
    cardAt(nthGlyph(index >> 2), 6, { mode: MODES[index % 4], form: '麵' }),
  );
  const logs = Array.from({ length: 200_000 }, (_, index) => logAt(`${String(index).padStart(16, '0')}.100`, NOW));
  expect(Buffer.byteLength(writeBackup([...cards, ...logs], NOW))).toBeLessThan((2 / 3) * 50 * 1024 * 1024);
});
