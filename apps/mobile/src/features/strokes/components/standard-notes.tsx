import type { StandardStrokes } from '@mandarin/content/strokes';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { useRegion } from '@/hooks/use-region';

/** Names the standard that some strokes follow, and says so when it is not the learner's. */
export function StandardName({ drawing, centered }: { drawing: StandardStrokes; centered?: boolean }) {
  const { t } = useTranslation();
  const { standard, mainlandCount } = drawing;
  const isChosen = useRegion() === standard;
  return (
    <AppText variant="caption" color="softText" centered={centered}>
      {mainlandCount
        ? t('strokes.standard.olderForm', { total: mainlandCount })
        : t(`strokes.standard.${isChosen ? standard : 'lacking'}`)}
    </AppText>
  );
}

/** Tells a learner of Taiwan's usage of something that follows the mainland's strokes for everyone. */
export function MainlandNote({ about, centered }: { about: 'counts' | 'drawings' | 'parts'; centered?: boolean }) {
  const { t } = useTranslation();
  if (useRegion() === 'mainland') return null;
  return (
    <AppText variant="caption" color="softText" centered={centered}>
      {t(`strokes.mainlandOnly.${about}`)}
    </AppText>
  );
}
