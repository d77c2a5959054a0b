import { afterAll, beforeAll } from 'vitest';
import { createApi } from '../app';
import type { Services } from '../common/services';
import type { OpenDatabase } from '../db/database';
import { loadTokenKey } from '../modules/auth/tokens';
import type { Send } from './api-user';

/** The header by which a test says where a request comes from. Without it, each comes from somewhere new. */
export const FROM = 'X-Test-Address';

export interface StandIn {
  send: Send;
  services: Services;
  /** Moves the server's clock on. */
  pass(ms: number): void;
}

/** The real API, in this process, on a database that lasts for the enclosing `describe`. */
export function standInOn(open: () => Promise<OpenDatabase>): StandIn {
  let database: OpenDatabase;
  let services: Services;
  let now = Date.UTC(2027, 0, 1);
  let callers = 0;
  const api = createApi(
    async () => services,
    (context) => context.req.header(FROM) ?? `caller ${++callers}`,
  );

  beforeAll(async () => {
    database = await open();
    const { db, check: checkDatabase } = database;
    const tokenKey = await loadTokenKey(db);
    services = { db, checkDatabase, sendMail: null, tokenKey, passwordCost: 4, now: () => new Date(now) };
  });
  afterAll(() => database.close());

  return {
    send: (path, init) => api.request(path, init),
    get services() {
      return services;
    },
    pass: (ms) => void (now += ms),
  };
}
