import { utcDayOf, type Day } from '../days';
import { isKnown, isOfType, type AnyRecord } from '../records';

/*
 * The keys of storage format 2; docs/review.md describes their values. Records are grouped in buckets, and a bucket
 * is cut into numbered pages. A page is named by both: "card/main/3", "reviewLog/2027-01-06/0".
 */

export const FORMAT_KEY = 'format';
export const RESETTING_KEY = 'resetting';
export const JOURNAL = 'changes/';
export const RECORDS = 'records/';
export const UNSENT = 'unsent/';
export const SET_ASIDE = 'set-aside/';

/** What follows `prefix` in each key that has it. */
export const namesUnder = (prefix: string, keys: readonly string[]): string[] =>
  keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));

/** Keeps a page of the largest valid records near 1 MB, which is half of what Android can read from one row. */
export function recordsPerPage(record: AnyRecord): number {
  if (record.type === 'readingLog') return 100;
  return isKnown(record) ? 250 : 20;
}

const REVIEW_LOGS = 'reviewLog/';

export const reviewLogBucket = (utcDay: Day): string => REVIEW_LOGS + utcDay;
export const holdsReviewLogs = (bucket: string): boolean => bucket.startsWith(REVIEW_LOGS);

const utcMonthOf = (instant: number) => utcDayOf(instant).slice(0, 7);

export const SETTINGS_BUCKET = 'setting/main';

export function bucketOf(record: AnyRecord): string {
  if (isOfType(record, 'reviewLog')) return reviewLogBucket(utcDayOf(record.reviewedAt));
  if (isOfType(record, 'readingLog')) return `readingLog/${utcMonthOf(record.readAt)}`;
  if (isOfType(record, 'sessionLog')) return `sessionLog/${utcMonthOf(record.finishedAt)}`;
  return `${record.type}/main`;
}

export const bucketOfPage = (page: string): string => page.slice(0, page.lastIndexOf('/'));
