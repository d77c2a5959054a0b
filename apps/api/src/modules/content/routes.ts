import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { etag } from 'hono/etag';

const ONE_RANGE = /^bytes=(\d+-\d*|-\d+)$/;

/**
 * Serves `/content/manifest.json` and `/content/<hash>/<file>`, to guests too. A part that `folder` lacks may be in
 * an archive, for a phone that still has an earlier release.
 */
export function contentRoutes(folder: string, ...archives: string[]) {
  // Read anew each time, since the pack may be rebuilt while the server runs.
  const readManifest = () => readFile(join(folder, 'manifest.json'), 'utf8');

  return new Hono()
    .basePath('/content')
    .get('/manifest.json', etag(), async (context) =>
      context.body(await readManifest(), 200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-cache' }),
    )
    .get('/:hash{[0-9a-f]+}/:file{[\\w-]+\\.(?:db|bin)}', async (context) => {
      const { hash, file } = context.req.param();
      const path = [folder, ...archives].map((root) => join(root, hash, file)).find((place) => existsSync(place));
      if (!path) return context.notFound();

      const tag = `"${hash}"`;
      const headers = { ETag: tag, 'Accept-Ranges': 'bytes', 'Cache-Control': 'public, max-age=31536000, immutable' };
      if (context.req.header('If-None-Match')?.includes(tag)) return context.body(null, 304, headers);

      // `serveStatic` knows nothing of If-Range, and answers a range that it can't read as if it were one.
      const { range = '', 'if-range': ifRange = tag } = context.req.header();
      if (ifRange !== tag || !ONE_RANGE.test(range)) context.req.raw.headers.delete('Range');

      const response = await serveStatic({ path })(context, async () => undefined);
      if (!response) return context.notFound();
      if (response.ok) for (const [name, value] of Object.entries(headers)) response.headers.set(name, value);
      return response;
    })
    .get('*', (context) => context.notFound());
}
