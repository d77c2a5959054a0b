import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { contentRoutes } from './routes';

const PART = '/content/build2/voice-2.bin';
const folder = mkdtempSync(join(tmpdir(), 'mandarin-content-'));
for (const build of ['build1', 'build2']) {
  mkdirSync(join(folder, build));
  writeFileSync(join(folder, build, 'voice-2.bin'), '0123456789');
}
writeFileSync(join(folder, 'build2', 'stray.txt'), 'not a part');
writeFileSync(
  join(folder, 'manifest.json'),
  JSON.stringify({ hash: 'build2', parts: { 'voice-2': { file: 'voice-2.bin', sha256: 'abc' } } }),
);
afterAll(() => rmSync(folder, { recursive: true }));

const routes = contentRoutes(folder);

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

it.each(['build1/voice-2.bin', 'build2/stray.txt', 'build2/..%2Fmanifest.json', 'build2'])(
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
