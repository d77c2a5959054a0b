import { dailyGoalSchema, editedAt, PROFILE_ID, type Profile } from '../records';

export type OnboardingChoices = Pick<Profile, 'script' | 'startLevel' | 'dailyGoal' | 'timezone'>;
export type ProfileEdit = Partial<OnboardingChoices & Pick<Profile, 'audioStyle' | 'accountId'>>;

export const newProfile = (choices: OnboardingChoices, now: number): Profile => ({
  type: 'profile',
  id: PROFILE_ID,
  accountId: null,
  audioStyle: 1,
  ...choices,
  createdAt: now,
  updatedAt: now,
});

export const editProfile = (profile: Profile, edit: ProfileEdit, now: number): Profile => ({
  ...profile,
  ...edit,
  updatedAt: editedAt(profile, now),
});

/** The goal that was typed, or null unless it is a whole number in range. Chinese keyboards type full-width digits. */
export function parseDailyGoal(typed: string): number | null {
  const digits = typed.normalize('NFKC').trim();
  return (/^\d+$/.test(digits) && dailyGoalSchema.safeParse(Number(digits)).data) || null;
}
