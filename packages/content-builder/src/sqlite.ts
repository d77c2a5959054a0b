import type { ContentDatabase, SqlValue } from '@mandarin/content/pack';
import initSqlJs, { type Database, type Statement } from 'sql.js';

type Rows = Iterable<readonly SqlValue[]>;

function insertRows(database: Database, table: string, rows: Rows): void {
  let insert: Statement | undefined;
  for (const row of rows) {
    insert ??= database.prepare(`INSERT INTO ${table} VALUES (${row.map(() => '?').join(',')})`);
    insert.run([...row]);
  }
  insert?.free();
}

/** The bytes of a compact SQLite file with this schema, and these rows (in column order) in each table. */
export async function writeDatabase(schema: string, tables: Record<string, Rows>): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  // Rows come in no key's order, so pages would keep leaving a cache of the usual size.
  database.exec(`PRAGMA cache_size = -100000; PRAGMA journal_mode = OFF; ${schema}; BEGIN`);
  for (const [table, rows] of Object.entries(tables)) insertRows(database, table, rows);
  database.exec('COMMIT; VACUUM');
  const bytes = database.export();
  database.close();
  return bytes;
}

/** Opens a SQLite file that is held in memory. */
export async function readDatabase(bytes: Uint8Array): Promise<ContentDatabase> {
  const database = new (await initSqlJs()).Database(bytes);
  // Nothing else can write to this copy, so there is no need to check for changes before each statement.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  const statements = new Map<string, Statement>();
  return {
    async all<Row>(sql: string, params: readonly SqlValue[] = []) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      const columns = statement.getColumnNames();
      const rows: Row[] = [];
      statement.bind([...params]);
      while (statement.step()) {
        const row: Record<string, SqlValue> = {};
        statement.get().forEach((value, index) => (row[columns[index]] = value));
        rows.push(row as Row);
      }
      return rows;
    },
  };
}
