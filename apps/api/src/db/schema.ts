import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

const moment = (name: string) => timestamp(name, { withTimezone: true }).notNull();

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  /** The highest revision given to any of this account's records. */
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
  /** Names the latest write of its records, as "slot.random". */
  mark: text('mark')
    .notNull()
    .default(sql`'0.' || gen_random_uuid()`),
  /** The size of its records' JSON. */
  storedBytes: bigint('stored_bytes', { mode: 'number' }).notNull().default(0),
  /** The format of its records. An older one is upgraded when the account is next used. */
  recordFormat: integer('record_format').notNull().default(1),
  createdAt: moment('created_at').defaultNow(),
});

const owner = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

/** One signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    accountId: owner(),
    refreshHash: text('refresh_hash').notNull().unique(),
    /** Stays good until its successor is used, in case the reply that carried the successor was lost. */
    previousRefreshHash: text('previous_refresh_hash').unique(),
    expiresAt: moment('expires_at'),
  },
  (table) => [index('sessions_by_account').on(table.accountId)],
);

/** The one code with which an account's password can be replaced. */
export const resetCodes = pgTable('reset_codes', {
  accountId: owner().primaryKey(),
  codeHash: text('code_hash').notNull(),
  expiresAt: moment('expires_at'),
});

/** The marks that an account had before its latest writes, in a ring. See modules/sync/marks.ts. */
export const pastMarks = pgTable(
  'past_marks',
  { accountId: owner(), slot: integer('slot').notNull(), mark: text('mark').notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.slot] })],
);

/** The winning version of each of a learner's records. */
export const records = pgTable(
  'records',
  {
    accountId: owner(),
    key: text('key').notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    /** Kept as text, since no query looks inside it and replies pass it on unparsed. */
    json: text('json').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.key] }),
    uniqueIndex('records_by_revision').on(table.accountId, table.revision),
  ],
);

/** Rate-limit counters, here so that every API process shares them. */
export const attempts = pgTable(
  'attempts',
  { key: text('key').primaryKey(), count: integer('count').notNull(), resetsAt: moment('resets_at') },
  (table) => [index('attempts_by_reset').on(table.resetsAt)],
);

export const secrets = pgTable('secrets', { name: text('name').primaryKey(), value: text('value').notNull() });
