import type { Database } from './database';

/**
 * A query whose SQL is built once for each database, and not on every request that runs it. It has no
 * name, so PostgreSQL plans it anew each time: a plan that was kept from an empty table would not suit a full one.
 */
export function builtOnce<Query>(build: (db: Database) => { prepare(name: string): Query }): (db: Database) => Query {
  const built = new WeakMap<Database, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db).prepare('');
    built.set(db, query);
    return query;
  };
}
