import type { Database } from '../db/database';

/** What the modules' services work with. */
export interface Services {
  db: Database;
  /** Signs access tokens and derives each refresh token from the one before. */
  tokenKey: CryptoKey;
  /** scrypt's N, as a power of two. */
  passwordCost: number;
  now(): Date;
}

/** Gives the services once the database is open. */
export type ServicesSource = () => Promise<Services>;
