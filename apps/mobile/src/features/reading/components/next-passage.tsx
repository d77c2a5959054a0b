import { nextPassage } from '@mandarin/content/passages';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { RaisedCard } from '@/components/raised-card';
import { useProfile } from '@/study/queries';
import { useScript } from '@/hooks/use-script';
import { openPassage } from '../navigation';
import { useLastRatings, usePassageList } from '../queries';
import { useStartingTier } from '../use-library-filter';

/** Suggests a passage in the tier of the learner's level. It shows nothing once they have read them all. */
export function NextPassage() {
  const { t } = useTranslation();
  const script = useScript();
  const { startLevel } = useProfile();
  const ratings = useLastRatings();
  const { data: passages = [] } = usePassageList(useStartingTier(), null);
  const next = nextPassage(passages, (id) => ratings.has(id), startLevel === 1);
  if (!next) return null;
  const details = [
    next.englishTitle,
    next.series && t('reading.library.part', next.series),
    t('reading.tier', { tier: next.tier }),
  ];
  return (
    <RaisedCard title={t('reading.next')} onPress={() => openPassage(next)}>
      <HanText>{next.title[script]}</HanText>
      <AppText variant="small" color="softText">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </RaisedCard>
  );
}
