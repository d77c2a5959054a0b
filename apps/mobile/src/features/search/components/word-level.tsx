import type { Entry } from '@mandarin/content/dictionary';
import { HskBadge } from '@/components/badge';

/** The HSK lists don't part the words of levels 7 to 9. */
const ADVANCED_BAND = { level: 7, label: '7–9' };

/** A character shows the level at which it is taught, as on its own screen, and a word the level that lists it. */
export function WordLevel({ entry: { characterLevel, hskLevel } }: { entry: Entry }) {
  const level = characterLevel ?? (hskLevel === ADVANCED_BAND.level ? ADVANCED_BAND.label : hskLevel);
  return level === null ? null : <HskBadge level={level} />;
}
