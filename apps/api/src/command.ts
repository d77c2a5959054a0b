import { parseArgs } from 'node:util';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { contentRoutes } from './modules/content/routes';
import { webRoutes } from './modules/web/routes';

/** Where this copy of the app keeps its files: in a checkout, or in an installed package. */
export interface Installation {
  /** The web build, then any folder that adds files to it. */
  webFolders: string[];
  contentFolder: string;
  defaultDataFolder: string;
  /** Runs once the arguments are known to be good, before anything is served. */
  prepare?: () => Promise<void>;
}

export async function runCommand(args: string[], installation: Installation): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: '8080' },
      data: { type: 'string', default: installation.defaultDataFolder },
    },
  });
  await installation.prepare?.();
  const app = new Hono()
    .route('/', contentRoutes(installation.contentFolder))
    .route('/', webRoutes(installation.webFolders));
  serve({ fetch: app.fetch, hostname: values.host, port: Number(values.port) }, ({ port }) =>
    console.log(`Mandarin Reading Study is at http://${values.host}:${port}`),
  );
}
