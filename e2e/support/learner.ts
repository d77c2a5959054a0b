import { DAY_MS, HOUR_MS } from '@mandarin/study/days';
import { newProfile } from '@mandarin/study/profile';
import {
  ENTITLEMENT_ID,
  newCard,
  recordKey,
  type AnyRecord,
  type Card,
  type Mode,
  type Profile,
  type RecordOf,
  type RecordType,
  type StudyRecord,
} from '@mandarin/study/records';
import { memoryKeyValue, openStudyStore } from '@mandarin/study/store';
import { expect, type Page } from '@playwright/test';
import { button } from './controls';

type Values = [key: string, value: string][];

// An empty page on the app's origin, where its storage can be filled before the app starts.
const BLANK_PAGE = '/blank-page-for-seeding';

/** Completes Onboarding through the screen. The app then shows `at`. */
export async function onboard(
  page: Page,
  { at = '/', script, level, goal }: { at?: string; script?: 'Traditional'; level?: number; goal?: number } = {},
): Promise<void> {
  await page.goto(at);
  if (script) await page.getByRole('radio', { name: script }).click();
  if (level) await page.getByRole('radio', { name: `HSK ${level}` }).click();
  if (goal) await page.getByLabel('Daily goal').fill(String(goal));
  await button(page, 'Start').click();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeHidden();
}

/** Adds `values` to the app's key-value storage, and resolves with all that it held before. */
export const exchangeStoredValues = (page: Page, values: Values = []): Promise<Values> =>
  page.evaluate(
    (added) =>
      new Promise<Values>((resolve, reject) => {
        const opening = indexedDB.open('mandarin-reading-study');
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('values', 'readwrite');
          const store = transaction.objectStore('values');
          const [keys, held] = [store.getAllKeys(), store.getAll()];
          for (const [key, value] of added) store.put(value, key);
          transaction.onabort = () => reject(transaction.error);
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(keys.result.map((key, index) => [String(key), held.result[index]]));
          };
        };
      }),
    values,
  );

interface Learner {
  /** The address to open afterwards, or null to open none. */
  at?: string | null;
  /** The server, where it is not the one that all tests share. */
  origin?: string;
  profile?: Partial<Profile>;
  records?: readonly StudyRecord[];
}

/** Stores an onboarded learner in a browser that has none yet, and opens the app. Quicker than `onboard`. */
export async function seedLearner(
  page: Page,
  { at = '/', origin = '', profile, records = [] }: Learner = {},
): Promise<void> {
  const values = new Map<string, string>();
  const store = await openStudyStore(memoryKeyValue(values));
  await page.route(`**${BLANK_PAGE}`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto(origin + BLANK_PAGE);
  const timezone = await page.evaluate(() => new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const settings = newProfile({ script: 'simplified', startLevel: 1, dailyGoal: 20, timezone, ...profile }, 0);
  await store.importRecords([...settings, ...records]);
  await exchangeStoredValues(page, [...values]);
  await page.unroute(`**${BLANK_PAGE}`);
  if (at !== null) await page.goto(origin + at);
}

const storedStore = async (page: Page) => openStudyStore(memoryKeyValue(new Map(await exchangeStoredValues(page))));

export const storedProfile = async (page: Page): Promise<Profile | null> =>
  (await storedStore(page)).snapshot().profile;

/** Every record that the app would find if it were killed and opened now, or those of one type. */
export async function storedRecords<Type extends RecordType>(page: Page, type?: Type): Promise<RecordOf<Type>[]> {
  const store = await storedStore(page);
  return (await store.allRecords()).filter((record): record is RecordOf<Type> => !type || record.type === type);
}

/** The stored records in a form that compares equal whatever their order. */
export const recordsByKey = async (page: Page): Promise<Record<string, AnyRecord>> =>
  Object.fromEntries((await storedRecords(page)).map((record) => [recordKey(record), record]));

/** A card that was reviewed and fell due an hour ago, unless `fields` say otherwise. */
export function reviewedCard(subjectId: string, stage: number, fields: Partial<Card> & { mode?: Mode } = {}): Card {
  const reviewedAt = Date.now() - 2 * DAY_MS;
  const card = newCard(subjectId, fields.mode ?? 'recognise');
  return { ...card, stage, lastReviewedAt: reviewedAt, updatedAt: reviewedAt, dueAt: Date.now() - HOUR_MS, ...fields };
}

/** A yearly plan that was bought and checked at `now`. */
export const subscription = (now = Date.now()): RecordOf<'entitlement'> => ({
  type: 'entitlement',
  id: ENTITLEMENT_ID,
  status: 'active',
  plan: 'yearly',
  expiresAt: now + 365 * DAY_MS,
  renews: true,
  checkedAt: now,
  updatedAt: now,
});

/** Makes the app's storage act full, until the returned function is called. */
export async function failWrites(page: Page): Promise<() => Promise<void>> {
  const working = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return put;
  });
  return () => working.evaluate((put) => void (IDBObjectStore.prototype.put = put));
}
