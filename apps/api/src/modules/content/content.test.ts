import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { archiveParts } from './archive';
import { contentRoutes } from './routes';

const PART = '/content/abc/voice-2.bin';
const root = mkdtempSync(join(tmpdir(), 'mandarin-content-'));
afterAll(() => rmSync(root, { recursive: true }));
const [folder, archive] = ['content', 'archive'].map((name) => join(root, name));

/** Replaces the content folder, as an upgrade does. */
function release(...parts) {
  rmSync(folder, { recursive: true, force: true });
  for (const { sha256, file, text } of parts) {
    mkdirSync(join(folder, sha256), { recursive: true });
    writeFileSync(join(folder, sha256, file), text);
  }
  const described = Object.fromEntries(parts.map((part) => [part.file, { bundled: false, ...part }]));
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify({ parts: described }));
}

release(
  { sha256: 'def', file: 'voice-2.bin', text: 'earlier' },
  { sha256: 'b0', file: 'dictionary.db', text: 'in the app', bundled: true },
);
await archiveParts(folder, archive, 0);
release({ sha256: 'abc', file: 'voice-2.bin', text: '0123456789' });
writeFileSync(join(folder, 'abc', 'stray.txt'), 'not a part');

const routes = contentRoutes(folder, archive);

it('still serves the downloads of an earlier release, and resumes them', async () => {
  const response = await routes.request('/content/def/voice-2.bin', {
    headers: { Range: 'bytes=3-', 'If-Range': '"def"' },
  });
  expect([response.status, await response.text()]).toEqual([206, 'lier']);
  expect(readdirSync(archive)).toEqual(['def']);
});

it('keeps no part on a disk that is nearly full', async () => {
  const cramped = join(root, 'cramped');
  await expect(archiveParts(folder, cramped, Infinity)).rejects.toThrow('MB free');
  expect(readdirSync(join(cramped, 'abc'))).toEqual([]);
});

it.each([
  [{}, 200, '0123456789'],
  [{ Range: 'bytes=6-' }, 206, '6789'],
  [{ Range: 'bytes=2-3', 'If-Range': '"abc"' }, 206, '23'],
  [{ Range: 'bytes=6-', 'If-Range': '"other"' }, 200, '0123456789'],
  [{ Range: 'pages=1' }, 200, '0123456789'],
  [{ 'If-None-Match': '"abc"' }, 304, ''],
])('answers %j with %i', async (headers, status, text) => {
  const response = await routes.request(PART, { headers });
  expect([response.status, await response.text()]).toEqual([status, text]);
  expect(response.headers.get('ETag')).toBe('"abc"');
});

it('refuses a range beyond the end', async () => {
  const response = await routes.request(PART, { headers: { Range: 'bytes=10-' } });
  expect([response.status, response.headers.get('Content-Range')]).toEqual([416, 'bytes */10']);
});

it.each(['123/voice-2.bin', 'abc/stray.txt', 'abc/..%2Fmanifest.json', 'abc/..%2Fabc%2Fvoice-2.bin', 'abc'])(
  'has no %s',
  async (path) => {
    expect((await routes.request(`/content/${path}`)).status).toBe(404);
  },
);

it('has the manifest checked on every use', async () => {
  const { headers } = await routes.request('/content/manifest.json');
  expect(headers.get('Cache-Control')).toBe('no-cache');
  const again = await routes.request('/content/manifest.json', { headers: { 'If-None-Match': headers.get('ETag')! } });
  expect(again.status).toBe(304);
});
