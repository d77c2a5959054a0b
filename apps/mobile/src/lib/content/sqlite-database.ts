import type { ContentDatabase, SqlValue } from '@mandarin/content/pack';
import type { SQLiteDatabase } from 'expo-sqlite';

export const asContentDatabase = (database: SQLiteDatabase): ContentDatabase => ({
  all: <Row>(sql: string, params: readonly SqlValue[] = []) => database.getAllAsync<Row>(sql, [...params]),
});
