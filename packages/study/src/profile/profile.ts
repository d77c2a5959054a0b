import { dailyGoalSchema, USUAL_READINGS, written, type Profile, type Setting, type Snapshot } from '../records';

export type OnboardingChoices = Pick<Profile, 'script' | 'startLevel' | 'dailyGoal' | 'timezone'> &
  Partial<Pick<Profile, 'notation' | 'region'>>;
export type ProfileEdit = Partial<Profile>;

/** The settings that an edit changes. The others keep their times, so an edit of them on another device stands. */
export const editProfile = ({ settings }: Pick<Snapshot, 'settings'>, edit: ProfileEdit, now: number): Setting[] =>
  Object.entries(edit)
    .filter(([id, value]) => settings.get(id)?.value !== value)
    .map(([id, value]) => written(settings.get(id), { type: 'setting', id, value, updatedAt: now }, now));

export const newProfile = (choices: OnboardingChoices & ProfileEdit, now: number): Setting[] =>
  editProfile({ settings: new Map() }, { ...USUAL_READINGS, audioStyle: 1, createdAt: now, ...choices }, now);

/** The goal that was typed, or null unless it is a whole number in range. Chinese keyboards type full-width digits. */
export function parseDailyGoal(typed: string): number | null {
  const digits = typed.normalize('NFKC').trim();
  return (/^\d+$/.test(digits) && dailyGoalSchema.safeParse(Number(digits)).data) || null;
}
