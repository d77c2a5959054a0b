import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves `/content/manifest.json` and `/content/<pack hash>/<file>`. */
export function contentRoutes(folder: string): Hono {
  const serveFile = serveStatic({ root: folder, rewriteRequestPath: (path) => path.replace('/content', '') });
  return new Hono().get('/content/*', serveFile, (context) => context.notFound());
}
