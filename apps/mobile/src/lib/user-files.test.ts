import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { pickFile, saveTextFile } from './user-files';

const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get size() {
      return mockFiles.get(this.uri)?.length;
    }
    create(options?: { overwrite: boolean }) {
      if (mockFiles.has(this.uri) && !options?.overwrite) throw new Error('The file exists');
    }
    write = (text: string) => mockFiles.set(this.uri, text);
    text = async () => mockFiles.get(this.uri);
  },
}));

test('a second export of the day replaces the first, and goes to the share sheet', async () => {
  await saveTextFile('export.json', '[1]', 'application/json');
  await saveTextFile('export.json', '[2]', 'application/json');
  expect(mockFiles.get('file:///cache/export.json')).toBe('[2]');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/export.json', expect.anything());
});

test('a picked file gives its size and text, and cancelling gives nothing', async () => {
  mockFiles.set('file:///picked', '{}');
  const assets = [{ uri: 'file:///picked', name: 'picked', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  const file = await pickFile();
  expect([file?.bytes, await file?.text()]).toEqual([2, '{}']);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
