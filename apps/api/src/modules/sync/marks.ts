import { randomUUID } from 'node:crypto';
import { UNKNOWN_CURSOR } from '@mandarin/study/sync';
import { and, eq } from 'drizzle-orm';
import { HttpError } from '../../common/http-error';
import type { Database } from '../../db/database';
import { pastMarks } from '../../db/schema';

// A database that is restored from a backup gives the same revisions out again, so a cursor can't show that history was
// lost. Each write therefore also gets a random mark, and a device presents the latest that it was told of.

/** A device that is more writes behind than this trades everything anew, which costs only time. */
export const MARKS_KEPT = 10_000;

export const slotOf = (mark: string): number => Number.parseInt(mark, 10);

export const markAfter = (mark: string): string => `${(slotOf(mark) + 1) % MARKS_KEPT}.${randomUUID()}`;

export const unknownCursor = (): HttpError =>
  new HttpError(409, UNKNOWN_CURSOR, 'The server does not know this point in the history. Start again from 0.');

/** Refuses a device that has seen a write which this database doesn't hold. */
export async function checkMark(db: Database, accountId: string, current: string, seen?: string): Promise<void> {
  if (seen === undefined || seen === current) return;
  const isSeen = and(eq(pastMarks.accountId, accountId), eq(pastMarks.slot, slotOf(seen)), eq(pastMarks.mark, seen));
  if ((await db.$count(pastMarks, isSeen)) === 0) throw unknownCursor();
}
