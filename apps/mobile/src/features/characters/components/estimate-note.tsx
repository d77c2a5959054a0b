import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { useContentPack } from '@/hooks/use-content';

/** Says so when the content pack was built without the official HSK lists. */
export function EstimateNote() {
  const { t } = useTranslation();
  if (!useContentPack().manifest.levelsEstimated) return null;
  return (
    <AppText variant="small" color="softText">
      {t('characters.estimated')}
    </AppText>
  );
}
