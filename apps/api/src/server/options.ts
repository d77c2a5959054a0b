import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { emailSchema } from '@mandarin/study/sync';
import { reasonOf } from '../system/log';
import { readMailSettings, type MailSettings } from './mail';

const SECRET_MIN_LENGTH = 32;
const LAST_PORT = 65_535;

export interface Options {
  help: boolean;
  host: string;
  port: number;
  dataFolder: string;
  behindProxy: boolean;
  endSessions: boolean;
  /** The email to issue a password reset code for, in place of serving. */
  resetCodeFor?: string;
  mail?: MailSettings;
  databaseUrl?: string;
  tokenSecret?: string;
}

export const usage = (defaultDataFolder: string): string => `\
Serves Mandarin Reading Study: the web app, its content, accounts and sync.

Options:
  --host <address>      Where to listen (default 127.0.0.1). With 0.0.0.0, phones on your network can reach it.
  --port <number>       The port (default 8080). With 0, any free one.
  --data <folder>       Where the embedded database lives (default ${defaultDataFolder}).
  --behind-proxy        Take each caller's address from the X-Forwarded-For header of one reverse proxy.
  --end-sessions        Sign every device out first.
  --reset-code <email>  Print a code with which that account can choose a new password, and serve nothing.
  -h, --help            Show this.

Environment:
  DATABASE_URL  A PostgreSQL server to use instead of the embedded database: postgres://user:password@host/name
  TOKEN_SECRET  Signs tokens; ${SECRET_MIN_LENGTH} characters or more. Without it one is made and kept in the database.
  SMTP_URL      Your mail server, which sends password reset codes: smtp://user:password@host:587, or smtps://
  MAIL_FROM     The sender of those mails. Needed with SMTP_URL.`;

function readFlags(args: string[], defaultDataFolder: string) {
  try {
    return parseArgs({
      args,
      options: {
        host: { type: 'string', default: '127.0.0.1' },
        port: { type: 'string', default: '8080' },
        data: { type: 'string', default: defaultDataFolder },
        'behind-proxy': { type: 'boolean', default: false },
        'end-sessions': { type: 'boolean', default: false },
        'reset-code': { type: 'string' },
        help: { type: 'boolean', short: 'h', default: false },
      },
    }).values;
  } catch (error) {
    throw new Error(`${reasonOf(error)}\nRun with --help to see the options.`);
  }
}

/** Throws an error that says what to change. */
export function readOptions(args: string[], env: NodeJS.ProcessEnv, defaultDataFolder: string): Options {
  const flags = readFlags(args, defaultDataFolder);
  const databaseUrl = env.DATABASE_URL || undefined;
  const tokenSecret = env.TOKEN_SECRET || undefined;

  if (!/^\d+$/.test(flags.port) || Number(flags.port) > LAST_PORT) {
    throw new Error(`--port takes a number from 0 to ${LAST_PORT}, not "${flags.port}".`);
  }
  // Node would take an empty host to mean every network.
  if (!flags.host) throw new Error('--host needs an address.');
  if (!flags.data) throw new Error('--data needs a folder.');
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error('DATABASE_URL must begin with postgres:// or postgresql://.');
  }
  if (tokenSecret && tokenSecret.length < SECRET_MIN_LENGTH) {
    throw new Error(`TOKEN_SECRET must have ${SECRET_MIN_LENGTH} characters or more.`);
  }
  const resetCodeFor = emailSchema.safeParse(flags['reset-code']).data;
  if (flags['reset-code'] !== undefined && !resetCodeFor) {
    throw new Error(`--reset-code takes the email of an account, not "${flags['reset-code']}".`);
  }
  return {
    help: flags.help,
    host: flags.host,
    port: Number(flags.port),
    dataFolder: resolve(flags.data),
    behindProxy: flags['behind-proxy'],
    endSessions: flags['end-sessions'],
    resetCodeFor,
    mail: readMailSettings(env),
    databaseUrl,
    tokenSecret,
  };
}
