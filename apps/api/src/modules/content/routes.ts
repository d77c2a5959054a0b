import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { etag } from 'hono/etag';
import * as z from 'zod/mini';

/** As much of the content pack's manifest as serving it takes. */
const manifestSchema = z.object({
  hash: z.string(),
  parts: z.record(z.string(), z.object({ file: z.string(), sha256: z.string() })),
});

const ONE_RANGE = /^bytes=(\d+-\d*|-\d+)$/;

/** Serves `/content/manifest.json` and `/content/<pack hash>/<file>`, to guests too. */
export function contentRoutes(folder: string) {
  // Read anew each time, since the pack may be rebuilt while the server runs.
  const readManifest = () => readFile(join(folder, 'manifest.json'), 'utf8');
  const serveFile = serveStatic({ root: folder, rewriteRequestPath: (path) => path.replace('/content', '') });

  return new Hono()
    .basePath('/content')
    .get('/manifest.json', etag(), async (context) =>
      context.body(await readManifest(), 200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-cache' }),
    )
    .get('/:hash/:file', async (context) => {
      const manifest = manifestSchema.parse(JSON.parse(await readManifest()));
      const part = Object.values(manifest.parts).find(({ file }) => file === context.req.param('file'));
      if (!part || context.req.param('hash') !== manifest.hash) return context.notFound();

      const tag = `"${part.sha256}"`;
      const headers = { ETag: tag, 'Accept-Ranges': 'bytes', 'Cache-Control': 'public, max-age=31536000, immutable' };
      if (context.req.header('If-None-Match')?.includes(tag)) return context.body(null, 304, headers);

      // `serveStatic` knows nothing of If-Range, and answers a range that it can't read as if it were one.
      const { range = '', 'if-range': ifRange = tag } = context.req.header();
      if (ifRange !== tag || !ONE_RANGE.test(range)) context.req.raw.headers.delete('Range');

      const response = await serveFile(context, async () => undefined);
      if (!response) return context.notFound();
      if (response.ok) for (const [name, value] of Object.entries(headers)) response.headers.set(name, value);
      return response;
    })
    .get('*', (context) => context.notFound());
}
