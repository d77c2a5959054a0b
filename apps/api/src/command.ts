import type { Server } from 'node:http';
import { join } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { createApi } from './app';
import { logFailure } from './system/log';
import { within } from './system/within';
import { archiveParts } from './modules/content/archive';
import { contentRoutes } from './modules/content/routes';
import { webRoutes } from './modules/web/routes';
import { openBacking, type Backing } from './server/backing';
import { addressesOf, callerAddress, listen, stopListening } from './server/network';
import { openOperatorDesk, requestResetCode } from './server/operator';
import { readOptions, usage, type Options } from './server/options';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
/** After this the process ends whatever the database is doing. What it acknowledged is on disk already. */
const STOP_TIMEOUT_MS = 8000;

/** Where this copy of the app keeps its files: in a checkout, or in an installed package. */
interface Installation {
  /** The web build, then any folder that adds files to it. */
  webFolders: string[];
  contentFolder: string;
  /** A copy of apps/api/migrations. */
  migrationsFolder: string;
  defaultDataFolder: string;
  /** Runs once the arguments are known to be good, before anything is served. */
  prepare?: () => Promise<void>;
}

async function serve(options: Options, installation: Installation, backing: Backing): Promise<Server> {
  await installation.prepare?.();
  const archive = join(options.dataFolder, 'content');
  await archiveParts(installation.contentFolder, archive).catch((error: unknown) =>
    logFailure("Keeping this release's downloads for phones that update late", error),
  );
  const app = createApi(backing.services, callerAddress(options.behindProxy))
    .route('/', contentRoutes(installation.contentFolder, archive))
    .route('/', webRoutes(installation.webFolders));
  return listen(options, getRequestListener(app.fetch));
}

/** Later signals change nothing: one Ctrl-C under npm arrives more than once. */
function stopOnSignal(server: Server, backing: Backing): void {
  let stopping: Promise<void> | undefined;
  async function stop() {
    try {
      await within(STOP_TIMEOUT_MS, stopListening(server).then(backing.close));
      process.exit(0);
    } catch (error) {
      logFailure('Stopping', error);
      process.exit(1);
    }
  }
  for (const signal of STOP_SIGNALS) process.on(signal, () => void (stopping ??= stop()));
}

function announce(server: Server): void {
  const { own, fromNetwork } = addressesOf(server);
  console.log(`Mandarin Reading Study is at ${own}`);
  for (const address of fromNetwork) console.log(`For the phone app on this network: EXPO_PUBLIC_API_URL=${address}`);
}

/** Resolves once the server is listening and its database is open. Rejects with a message that is meant to be printed. */
export async function runCommand(args: string[], installation: Installation): Promise<void> {
  const options = readOptions(args, process.env, installation.defaultDataFolder);
  if (options.help) return console.log(usage(installation.defaultDataFolder));
  if (options.resetCodeFor) {
    return console.log(await requestResetCode(options.resetCodeFor, options, installation.migrationsFolder));
  }

  // Preparing can take minutes, so a busy port or folder is found out first.
  await stopListening(await listen(options));
  const backing = await openOperatorDesk(await openBacking(options, installation.migrationsFolder), options);
  let server: Server | undefined;
  try {
    server = await serve(options, installation, backing);
    stopOnSignal(server, backing);
    announce(server);
    await backing.services();
  } catch (error) {
    if (server) await stopListening(server);
    await backing.close();
    throw error;
  }
}
