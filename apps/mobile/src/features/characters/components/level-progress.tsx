import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ProgressTrack } from '@/components/progress-track';
import { useLearnedIds } from '@/study/queries';
import type { LevelList } from '../queries';

export function LevelProgress({ characters }: Pick<LevelList, 'characters'>) {
  const { t } = useTranslation();
  const learnedIds = useLearnedIds();
  const learned = characters.filter(({ id }) => learnedIds.has(id)).length;
  const label = t('characters.learnedOf', { learned, total: characters.length });
  return (
    <>
      <ProgressTrack label={label} done={learned} total={characters.length} />
      <AppText variant="small" color="softText">
        {label}
      </AppText>
    </>
  );
}
