import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/badge';

export function StageBadge({ stage }: { stage: number }) {
  const { t } = useTranslation();
  return stage === 0 ? (
    <Badge accent="sound" label={t('study.newCard')} />
  ) : (
    <Badge accent="meaning" label={t('study.stage', { stage })} />
  );
}
