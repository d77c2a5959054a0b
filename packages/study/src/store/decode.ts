import { isRecord, type AnyRecord } from '../records';

/** The list that a stored value holds, or null if it holds anything else. */
export function decodeList(text: string): unknown[] | null {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

/** The valid records of a page or a journal entry, and whether it held anything besides. */
export function decodeRecords(text: string): { records: AnyRecord[]; damaged: boolean } {
  const items = decodeList(text);
  const records = items?.filter(isRecord) ?? [];
  return { records, damaged: records.length !== items?.length };
}
