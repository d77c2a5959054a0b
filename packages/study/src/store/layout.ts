import { utcDayOf, type Day } from '../days';
import type { RecordType, StudyRecord } from '../records';

/*
 * The keys of storage format 1; docs/review.md describes their values. Records are grouped in buckets, and a bucket
 * is cut into numbered pages. A page is named by both: "card/all/3", "reviewLog/2027-01-06/0".
 */

export const STORAGE_FORMAT = 1;
export const FORMAT_KEY = 'format';
export const RESETTING_KEY = 'resetting';
export const JOURNAL = 'journal/';
export const RECORDS = 'records/';
export const UNSENT = 'unsent/';
export const SET_ASIDE = 'set-aside/';

/** What follows `prefix` in each key that has it. */
export const namesUnder = (prefix: string, keys: readonly string[]): string[] =>
  keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));

/** Keeps a page of the largest valid records under 1 MB, which is half of what Android can read from one row. */
export const recordsPerPage = (type: RecordType): number => (type === 'readingLog' ? 100 : 500);

const REVIEW_LOGS = 'reviewLog/';

export const reviewLogBucket = (utcDay: Day): string => REVIEW_LOGS + utcDay;
export const holdsReviewLogs = (bucket: string): boolean => bucket.startsWith(REVIEW_LOGS);

const utcMonthOf = (instant: number) => utcDayOf(instant).slice(0, 7);

export function bucketOf(record: StudyRecord): string {
  switch (record.type) {
    case 'reviewLog':
      return reviewLogBucket(utcDayOf(record.reviewedAt));
    case 'readingLog':
      return `readingLog/${utcMonthOf(record.readAt)}`;
    case 'sessionLog':
      return `sessionLog/${utcMonthOf(record.finishedAt)}`;
    default:
      return `${record.type}/all`;
  }
}

export const bucketOfPage = (page: string): string => page.slice(0, page.lastIndexOf('/'));
