import { createHash } from 'node:crypto';
import { createContentPack, type Manifest, type PartInfo } from '@mandarin/content/pack';
import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import { fetch } from 'expo/fetch';
import { APP_BUNDLE, disk, files, Paths, wipeDisk } from '@/test-support/file-system';
import {
  pauseDownload,
  removeAllDownloads,
  removeDownload,
  resumeDownloads,
  startDownload,
  takeStock,
  useDownloads,
} from './downloads';
import { partLoader } from './pack-files';

jest.mock('expo-file-system', () => jest.requireActual('@/test-support/file-system'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm: string, bytes: Uint8Array) =>
    Uint8Array.from(jest.requireActual('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));
jest.mock('../api-address', () => ({ API_ADDRESS: 'http://127.0.0.1:1' }));
jest.mock('../../../generated/bundled-content', () => ({ bundledAssets: { dictionary: 1 } }), { virtual: true });

const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));
const partOf = (file: string, text: string, bundled = false): PartInfo => ({
  file,
  bytes: text.length,
  sha256: createHash('sha256').update(text).digest('hex'),
  bundled,
});
const packOf = (hash: string, parts: Manifest['parts']) => ({ hash, parts }) as Manifest;

const voice = partOf('voice-2.bin', 'abcdefgh');
const manifest = packOf('build1', { 'voice-2': voice, dictionary: partOf('dictionary.db', 'words', true) });
const UNPACKED = `${Paths.cache.uri}ExponentAsset-new.db`;

const stateOfVoice = () => useDownloads.getState()['voice-2'];
const readVoice = async (from = manifest) =>
  Buffer.from(await createContentPack(from, partLoader()).bytes('voice-2')).toString();
const requests = () => jest.mocked(fetch).mock.calls.map(([url, init]) => [url, init?.headers]);

/** The next reply. After its pieces the connection ends, breaks, or brings nothing more. */
function reply(
  status: number,
  pieces: string[],
  then: 'ends' | 'breaks' | 'stalls' = 'ends',
  type = 'application/octet-stream',
) {
  async function read() {
    const piece = pieces.shift();
    if (piece !== undefined) return { value: bytesOf(piece) };
    if (then === 'breaks') throw new Error('The network connection was lost');
    return then === 'ends' ? { done: true } : new Promise(() => undefined);
  }
  const response = {
    status,
    ok: status < 300,
    headers: new Map([['Content-Type', type]]),
    body: { getReader: () => ({ read }) },
  };
  jest.mocked(fetch).mockResolvedValueOnce(response as unknown as Awaited<ReturnType<typeof fetch>>);
}

async function launch(pack = manifest) {
  useDownloads.setState({}, true);
  await takeStock(pack);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  const asset = { hash: 'new', localUri: UNPACKED };
  jest.mocked(Asset.fromModule).mockReturnValue({ ...asset, downloadAsync: async () => asset } as unknown as Asset);
  wipeDisk();
  await launch();
});

describe('a download', () => {
  it('is not opened before it is whole, and resumes from its partial file after a restart', async () => {
    reply(200, ['', 'ab', 'cd'], 'breaks');
    await startDownload(manifest, 'voice-2');
    expect(stateOfVoice()).toEqual({ status: 'failed', fault: 'network', received: 4 });
    await expect(readVoice()).rejects.toMatchObject({ fault: 'missing' });

    await launch();
    expect(stateOfVoice()).toEqual({ status: 'absent', received: 4 });
    reply(206, ['efgh']);
    await Promise.all([startDownload(manifest, 'voice-2'), startDownload(manifest, 'voice-2')]);

    const url = `http://127.0.0.1:1/content/${voice.sha256}/voice-2.bin`;
    expect(requests()).toEqual([
      [url, { 'Cache-Control': 'no-store' }],
      [url, { 'Cache-Control': 'no-store', Range: 'bytes=4-', 'If-Range': `"${voice.sha256}"` }],
    ]);
    expect([stateOfVoice()?.status, await readVoice()]).toEqual(['present', 'abcdefgh']);
  });

  it('that comes 8 kB at a time is written and shown in a few batches', async () => {
    const pieces = Array.from({ length: 250 }, (_, index) => String(index).padEnd(8192, '.'));
    const large = packOf('build1', { 'voice-2': partOf('voice-2.bin', pieces.join('')) });
    const onChange = jest.fn();
    const stopWatching = useDownloads.subscribe(onChange);
    reply(200, [...pieces]);
    await startDownload(large, 'voice-2');
    stopWatching();
    expect(await readVoice(large)).toBe(pieces.join(''));
    expect([disk.opens, onChange.mock.calls.length]).toEqual([5, 7]);
  });

  it('is stopped and leaves nothing when all are removed', async () => {
    reply(200, ['ab', 'cd'], 'stalls');
    const running = startDownload(manifest, 'voice-2');
    await jest.advanceTimersByTimeAsync(100);
    await Promise.all([removeAllDownloads(), running]);
    expect([stateOfVoice(), files.size]).toEqual([{ status: 'absent', received: 0 }, 0]);
  });

  it('starts over when the server ignores the range', async () => {
    reply(200, ['abcd']);
    await startDownload(manifest, 'voice-2');
    reply(200, ['abcdefgh']);
    resumeDownloads(manifest);
    await jest.runAllTimersAsync();
    expect(await readVoice()).toBe('abcdefgh');
  });

  it('keeps its partial file when a Wi-Fi sign-in page answers', async () => {
    reply(200, ['abcd']);
    await startDownload(manifest, 'voice-2');
    reply(200, ['<h1>Welcome</h1>'], 'ends', 'text/html; charset=utf-8');
    await startDownload(manifest, 'voice-2');
    expect(stateOfVoice()).toEqual({ status: 'failed', fault: 'network', received: 4 });
  });

  it.each(['abcdefgX', 'abcdefgh and more'])('is thrown away when %j arrives', async (text) => {
    reply(200, [text]);
    await startDownload(manifest, 'voice-2');
    expect([stateOfVoice(), files.size]).toEqual([{ status: 'failed', fault: 'damaged', received: 0 }, 0]);
  });

  it('fails when the connection stalls, and merely stops when it is paused', async () => {
    reply(200, ['ab'], 'stalls');
    await Promise.all([startDownload(manifest, 'voice-2'), jest.advanceTimersByTimeAsync(20_000)]);
    expect(stateOfVoice()).toEqual({ status: 'failed', fault: 'network', received: 2 });

    reply(206, ['cd'], 'stalls');
    const running = startDownload(manifest, 'voice-2');
    await jest.advanceTimersByTimeAsync(1000);
    expect(stateOfVoice()).toEqual({ status: 'running', received: 4 });
    pauseDownload('voice-2');
    await running;
    expect(stateOfVoice()).toEqual({ status: 'absent', received: 4 });
  });

  it.each([
    [404, false, 'other-version'],
    [503, false, 'network'],
    [200, true, 'storage'],
  ])('names the fault when the server answers %i and a full disk is %s', async (status, isFull, fault) => {
    disk.isFull = isFull;
    reply(status, ['abcdefgh']);
    await startDownload(manifest, 'voice-2');
    expect(stateOfVoice()).toEqual({ status: 'failed', fault, received: 0 });
  });
});

describe('a downloaded part', () => {
  beforeEach(async () => {
    reply(200, ['abcdefgh']);
    await startDownload(manifest, 'voice-2');
  });

  it('outlasts an update that leaves it as it was', async () => {
    const updated = packOf('build2', manifest.parts);
    await launch(updated);
    expect([stateOfVoice()?.status, await readVoice(updated)]).toEqual(['present', 'abcdefgh']);
  });

  it('is never opened by a build in which it differs, and is cleared away', async () => {
    const updated = packOf('build2', { 'voice-2': partOf('voice-2.bin', 'ABCDEFGH') });
    await expect(readVoice(updated)).rejects.toMatchObject({ fault: 'missing' });
    await launch(updated);
    expect([stateOfVoice()?.status, files.size]).toEqual(['absent', 0]);
  });

  it('can be removed', async () => {
    await removeDownload('voice-2', voice);
    expect([stateOfVoice()?.status, files.size]).toEqual(['absent', 0]);
  });
});

describe('a bundled part', () => {
  const openDictionary = () => createContentPack(manifest, partLoader()).database('dictionary');

  it('is opened by URI where expo-asset put it, and older copies are cleared away', async () => {
    const font = `${Paths.cache.uri}ExponentAsset-font.ttf`;
    for (const uri of [UNPACKED, font, `${Paths.cache.uri}ExponentAsset-old.db`]) files.set(uri, bytesOf('words'));
    await openDictionary();
    expect(openDatabaseAsync).toHaveBeenCalledWith('ExponentAsset-new.db', {}, 'file:///My%20App/cache/');
    expect([...files.keys()]).toEqual([UNPACKED, font]);
  });

  it('is read from a copy where it lies in the app’s read-only bundle, as on iOS', async () => {
    const asset = { hash: 'new', localUri: `${APP_BUNDLE}assets/dictionary.bin` };
    jest.mocked(Asset.fromModule).mockReturnValue({ ...asset, downloadAsync: async () => asset } as unknown as Asset);
    files.set(asset.localUri, bytesOf('words'));
    files.set(`${Paths.cache.uri}ExponentAsset-new.bin`, bytesOf('wo'));
    for (let launches = 0; launches < 2; launches++) {
      expect(await createContentPack(manifest, partLoader()).bytes('dictionary')).toEqual(bytesOf('words'));
    }
    expect(files.size).toBe(2);
  });

  it('is not handed to SQLite when it is missing or cut short', async () => {
    await expect(openDictionary()).rejects.toMatchObject({ fault: 'missing' });
    files.set(UNPACKED, bytesOf('wor'));
    await expect(openDictionary()).rejects.toMatchObject({ fault: 'damaged' });
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });
});
