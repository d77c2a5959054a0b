import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves the web build. Any address that a browser navigates to gets the app, which does its own routing. */
export function webRoutes(folders: readonly string[]): Hono {
  const routes = new Hono();
  routes.use(async (context, next) => {
    await next();
    const hasHashInName = context.res.ok && /^\/(_expo\/static|assets)\//.test(context.req.path);
    context.header('Cache-Control', hasHashInName ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  for (const root of folders) routes.get('*', serveStatic({ root }));
  const serveApp = serveStatic({ root: folders[0], path: 'index.html' });
  routes.get('*', (context, next) =>
    context.req.header('Accept')?.includes('text/html') ? serveApp(context, next) : next(),
  );
  return routes;
}
