import type { Database } from '../db/database';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

/** What the modules' services work with. */
export interface Services {
  db: Database;
  checkDatabase(): Promise<void>;
  /** Null if the operator has set no SMTP server. */
  sendMail: SendMail | null;
  /** Signs access tokens and derives each refresh token from the one before. */
  tokenKey: CryptoKey;
  /** scrypt's N, as a power of two. */
  passwordCost: number;
  now(): Date;
}

/** Gives the services once the database is open. */
export type ServicesSource = () => Promise<Services>;
