import type { ContentDatabase, SqlValue } from '@mandarin/content/pack';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/**
 * Keeps its statements prepared, which saves two of the five trips to SQLite's thread that each query takes. A statement
 * runs one query at a time, so queries that overlap get one each.
 */
export function asContentDatabase(database: Pick<SQLiteDatabase, 'prepareAsync'>): ContentDatabase {
  const idleBySql = new Map<string, SQLiteStatement[]>();
  return {
    async all<Row>(sql: string, params: readonly SqlValue[] = []) {
      const idle = idleBySql.get(sql) ?? [];
      idleBySql.set(sql, idle);
      const statement = idle.pop() ?? (await database.prepareAsync(sql));
      try {
        const result = await statement.executeAsync<Row>([...params]);
        return await result.getAllAsync();
      } finally {
        idle.push(statement);
      }
    },
  };
}
