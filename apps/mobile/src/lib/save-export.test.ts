import { isTooLargeToImport } from '@mandarin/study/backup';
import { useNotice } from './notices';
import { saveExport } from './save-export';
import { saveJsonFile } from './user-files';

jest.mock('./user-files', () => ({ saveJsonFile: jest.fn() }));
jest.mock('@mandarin/study/backup', () => ({ BACKUP_MAX_MB: 50, isTooLargeToImport: jest.fn() }));

test('an export past the limit is still saved, with a notice that stays', async () => {
  await saveExport('small', '[]');
  expect(useNotice.getState().notice).toBeNull();

  jest.mocked(isTooLargeToImport).mockReturnValueOnce(true);
  await saveExport('large', '[1]');
  expect(saveJsonFile).toHaveBeenLastCalledWith(expect.stringMatching(/^large-\d{4}-\d\d-\d\d\.json$/), '[1]');
  expect(useNotice.getState().notice).toMatchObject({
    text: expect.stringContaining('over 50 MB'),
    action: { label: 'OK' },
  });
});
