import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Manifest } from '@mandarin/content/pack';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { seedLearner, subscription } from './support/learner';
import { test as base, expect } from './support/test';

const VOICE = 'Yue Tan';

interface Line {
  address: string;
  bytes: number;
  /** The Range header of each request for the part, and the status that the app's server gave it. */
  requests: [range: string | undefined, status: number | undefined][];
  /** What happens to the next reply. */
  next: 'whole' | 'half' | 'garbled';
  cut(): void;
}

/**
 * Stands between the browser and the app's server, since Playwright can't break a reply part of the way. It offers the
 * stroke data as voice 4, so that there is a part to download in a content pack built without corpora too.
 */
const test = base.extend<{ line: Line }>({
  async line({}, run) {
    const app = process.env.E2E_ADDRESS!;
    const manifest: Manifest = await (await fetch(`${app}/content/manifest.json`)).json();
    const part = { ...manifest.parts.strokes, file: 'stand-in.bin', bundled: false };
    const parts = { 'voice-1': manifest.parts.strokes, ...manifest.parts, 'voice-4': part };
    const line: Line = { address: '', bytes: part.bytes, requests: [], next: 'whole', cut: () => undefined };

    async function relay(incoming: IncomingMessage, outgoing: ServerResponse) {
      const { url = '', headers } = incoming;
      if (url.endsWith('/manifest.json')) return outgoing.end(JSON.stringify({ ...manifest, parts }));
      const source = app + url.replace(part.file, manifest.parts.strokes.file);
      const [reply]: IncomingMessage[] = await once(request(source, { headers }).end(), 'response');
      outgoing.writeHead(reply.statusCode!, reply.headers);
      if (!url.endsWith(part.file)) return reply.pipe(outgoing);

      line.requests.push([headers.range, reply.statusCode]);
      const body = await buffer(reply);
      if (line.next === 'garbled') body[1000] ^= 1;
      if (line.next === 'half') outgoing.write(body.subarray(0, Math.floor(body.length / 2)));
      else outgoing.end(body);
      line.cut = () => outgoing.destroy();
      line.next = 'whole';
    }

    const server = createServer(relay).listen(0, '127.0.0.1');
    await once(server, 'listening');
    line.address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    await run(line);
    server.close().closeAllConnections();
  },
  baseURL: ({ line }, run) => run(line.address),
});

test.use({ expectedLogs: /Failed to load resource/ });

const progress = (page: Page) => page.getByRole('progressbar', { name: `Download of ${VOICE}` });

async function cutAtHalf(page: Page, line: Line): Promise<void> {
  await seedLearner(page, { at: '/downloads', records: [subscription()] });
  line.next = 'half';
  await button(page, `Download ${VOICE}`).click();
  await expect(progress(page)).toHaveAttribute('aria-valuenow', '50');
  line.cut();
  await expect(page.getByText('Download failed, retry')).toBeVisible();
}

test('a download cut at half resumes with a Range request, after a restart too', async ({ page, line }) => {
  await cutAtHalf(page, line);
  await page.reload();
  await expect(progress(page)).toHaveAttribute('aria-valuenow', '50');
  await button(page, `Resume ${VOICE}`).click();
  await expect(page.getByText(/^Downloaded/)).toBeVisible();

  expect(line.requests).toEqual([
    [undefined, 200],
    [expect.stringMatching(/^bytes=\d+-$/), 206],
  ]);
  expect(Number(/\d+/.exec(line.requests[1][0]!)) / line.bytes).toBeCloseTo(0.5, 1);

  await page.reload();
  await button(page, `Remove ${VOICE}`).click();
  await button(page, 'Remove').click();
  await expect(button(page, `Download ${VOICE}`)).toBeVisible();
});

test('a broken download goes on by itself when the network comes back', async ({ page, context, line }) => {
  await cutAtHalf(page, line);
  await context.setOffline(true);
  await button(page, `Retry ${VOICE}`).click();
  await expect(page.getByText('Download failed, retry')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText(/^Downloaded/)).toBeVisible();
});

test('a part that fails its hash check is not kept', async ({ page, line }) => {
  await seedLearner(page, { at: '/downloads', records: [subscription()] });
  line.next = 'garbled';
  await button(page, `Download ${VOICE}`).click();
  await expect(page.getByText('What arrived was damaged')).toBeVisible();
  await button(page, `Retry ${VOICE}`).click();
  await expect(page.getByText(/^Downloaded/)).toBeVisible();
  expect(line.requests.map(([, status]) => status)).toEqual([200, 200]);
});

test('a free learner is led to the Paywall, and downloads nothing', async ({ page, line }) => {
  await seedLearner(page, { at: '/settings' });
  await button(page, /^Downloads/).click();
  await expect(button(page, /^Download all/)).toBeHidden();
  await page.getByRole('button', { name: VOICE }).click();
  await expect(page).toHaveURL(/\/paywall/);
  expect(line.requests).toEqual([]);
});

test('a reset removes the downloads too', async ({ page }) => {
  await seedLearner(page, { at: '/downloads', records: [subscription()] });
  await button(page, `Download ${VOICE}`).click();
  await expect(page.getByText(/^Downloaded/)).toBeVisible();
  await page.goto('/settings');
  await button(page, /^Reset the app/).click();
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await seedLearner(page, { at: '/downloads', records: [subscription()] });
  await expect(button(page, `Download ${VOICE}`)).toBeVisible();
});
