import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { getConnInfo } from '@hono/node-server/conninfo';
import { reasonOf } from '../system/log';
import type { AddressOf } from '../modules/auth/routes';
import type { Options } from './options';
import { codeOf } from '../system/system-error';

/** How long requests that are under way get to finish when the server stops. */
const DRAIN_MS = 3000;
const EVERY_NETWORK = ['0.0.0.0', '::'];

function explain(error: unknown, { host, port }: Options): string {
  switch (codeOf(error)) {
    case 'EADDRINUSE':
      return `Port ${port} is in use. Stop what is using it, or choose another with --port.`;
    case 'EACCES':
      return `This user may not listen on port ${port}. Choose one from 1024 up with --port.`;
    default:
      return `Can't listen on "${host}" (${reasonOf(error)}). Give --host an address of this machine.`;
  }
}

export async function listen(options: Options, listener?: RequestListener): Promise<Server> {
  const server = createServer(listener).listen(options.port, options.host);
  await once(server, 'listening').catch((error: unknown) => {
    throw new Error(explain(error, options));
  });
  return server;
}

export async function stopListening(server: Server): Promise<void> {
  const patience = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearTimeout(patience);
}

/** The address to open on this machine, then any by which a phone can come. */
export function addressesOf(
  server: Server,
  listInterfaces = networkInterfaces,
): { own: string; fromNetwork: string[] } {
  const { address, port } = server.address() as AddressInfo;
  const url = (host: string) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  if (!EVERY_NETWORK.includes(address)) return { own: url(address), fromNetwork: [] };
  const outward = Object.values(listInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  return { own: url('127.0.0.1'), fromNetwork: outward.map((found) => url(found.address)) };
}

/** Only the last entry of X-Forwarded-For is our proxy's. A caller can write the others. */
export const callerAddress =
  (behindProxy: boolean): AddressOf =>
  (context) => {
    const forwarded = behindProxy ? context.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() : undefined;
    return forwarded || getConnInfo(context).remote.address || 'unknown';
  };
