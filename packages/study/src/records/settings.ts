import * as z from 'zod/mini';
import { instant, madeUpId, plainText, wholeNumber } from './fields';

export const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export const DAILY_GOAL = { min: 10, max: 200, initial: 20 } as const;

/** Stored for a learner who never chose, so that an account has them to set against a guest's at sign-in. */
export const USUAL_READINGS = { notation: 'pinyin', region: 'mainland' } as const;

export const dailyGoalSchema = wholeNumber(DAILY_GOAL.min, DAILY_GOAL.max);

/**
 * Each field is stored as a `setting` record of its own, so a new one needs only a line here. Its default stands in
 * while there is no record, or the record holds a value that only a later version knows.
 */
export const profileSchema = z.object({
  script: z.catch(z.enum(['simplified', 'traditional']), 'simplified'),
  notation: z.catch(z.enum(['pinyin', 'zhuyin']), USUAL_READINGS.notation),
  region: z.catch(z.enum(['mainland', 'taiwan']), USUAL_READINGS.region),
  startLevel: z.catch(wholeNumber(1, LEVELS.length), 1),
  dailyGoal: z.catch(dailyGoalSchema, DAILY_GOAL.initial),
  audioStyle: z.catch(wholeNumber(1, 4), 1),
  timezone: z.catch(plainText(64), 'UTC'),
  accountId: z.catch(z.nullable(madeUpId), null),
  /** It has no default: until it is stored there is no profile. */
  createdAt: instant,
});

export type Profile = z.infer<typeof profileSchema>;
