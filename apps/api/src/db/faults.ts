import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { codeOf } from '../system/system-error';

/** The embedded database has died, or could not start. */
export class DatabaseDownError extends Error {}

/** PostgreSQL's classes for a broken connection, a lack of space or memory, a shutdown and a failing disk. */
const OUTAGE_STATE = /^(08|53|57|58)/;
const ANY_STATE = /^\d[\dA-Z]{4}$|^(P0|XX)\d{3}$/;

/** Whether a query failed because of the database's condition, so that the same query may work later. */
export function isDatabaseDown(error: unknown): boolean {
  if (error instanceof DatabaseDownError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const state = String(codeOf(error.cause));
  // A server that turns a connection away says FATAL, whatever the state.
  if (error.cause instanceof pg.DatabaseError && error.cause.severity === 'FATAL') return true;
  // A failure without a state never reached PostgreSQL.
  return OUTAGE_STATE.test(state) || !ANY_STATE.test(state);
}
