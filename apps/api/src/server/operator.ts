import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { forgotPasswordSchema, RESET_CODE } from '@mandarin/study/sync';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import * as z from 'zod/mini';
import { readBody } from '../common/json-body';
import { logFailure, reasonOf } from '../system/log';
import { issueResetCode } from '../modules/auth/new-password';
import { randomSecret } from '../modules/auth/tokens';
import { openBacking, type Backing } from './backing';
import { isFolderInUse } from './folder-lock';
import type { Options } from './options';

const PATIENCE_MS = 60_000;

const deskSchema = z.object({ port: z.int(), token: z.string() });
const replySchema = z.object({ code: z.nullable(z.string()) });

const deskFile = (dataFolder: string) => join(dataFolder, 'operator.json');

/**
 * Only one process can open the embedded database, so the operator's command asks the running server. It does so on a
 * loopback port of its own, with a token from a file that only the server's user can read.
 */
export async function openOperatorDesk(backing: Backing, { databaseUrl, dataFolder }: Options): Promise<Backing> {
  if (databaseUrl) return backing;
  const token = randomSecret();
  const desk = new Hono().post('/', bearerAuth({ token }), async (context) => {
    const { email } = await readBody(context, forgotPasswordSchema);
    return backing
      .services()
      .then((services) => issueResetCode(services, email))
      .then(
        (code) => context.json({ code }),
        (error: unknown) => context.text(reasonOf(error), 503),
      );
  });
  const server = createServer(getRequestListener(desk.fetch)).listen(0, '127.0.0.1');
  const file = deskFile(dataFolder);
  try {
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    rmSync(file, { force: true });
    writeFileSync(file, JSON.stringify({ port, token }), { mode: 0o600, flag: 'wx' });
  } catch (error) {
    logFailure('Getting ready for --reset-code', error);
  }
  return {
    services: backing.services,
    close() {
      server.close();
      rmSync(file, { force: true });
      return backing.close();
    },
  };
}

async function askRunningServer(email: string, dataFolder: string): Promise<string | null> {
  const { port, token } = deskSchema.parse(JSON.parse(readFileSync(deskFile(dataFolder), 'utf8')));
  const response = await fetch(`http://127.0.0.1:${port}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  if (!response.ok) throw new Error(`The running server could not issue a code: ${await response.text()}`);
  return replySchema.parse(await response.json()).code;
}

async function issue(email: string, options: Options, migrationsFolder: string): Promise<string | null> {
  const { databaseUrl, dataFolder } = options;
  if (!databaseUrl && isFolderInUse(dataFolder)) return askRunningServer(email, dataFolder);
  if (!databaseUrl && !existsSync(join(dataFolder, 'database'))) {
    throw new Error(`There is no database in ${dataFolder}. Give the --data or DATABASE_URL that the server uses.`);
  }
  const backing = await openBacking(options, migrationsFolder);
  try {
    return await issueResetCode(await backing.services(), email);
  } finally {
    await backing.close();
  }
}

/** The operator's `--reset-code`, which works whether or not the server is running. Resolves with what to print. */
export async function requestResetCode(email: string, options: Options, migrationsFolder: string): Promise<string> {
  const code = await issue(email, options, migrationsFolder);
  if (code === null) throw new Error(`No account has the email ${email}.`);
  return (
    `The code for ${email} is ${code}\n` +
    `It works once, within ${RESET_CODE.minutes} minutes, under "Forgot your password?" in the app.`
  );
}
