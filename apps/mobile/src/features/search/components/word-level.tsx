import { LevelBadge } from '@/components/badge';

/** The HSK lists don't part the words of levels 7 to 9. */
const ADVANCED_BAND = { level: 7, label: '7–9' };

export const levelLabel = (level: number): string => (level === ADVANCED_BAND.level ? ADVANCED_BAND.label : `${level}`);

export function WordLevel({ level }: { level: number | null }) {
  return level === null ? null : <LevelBadge level={levelLabel(level)} />;
}
