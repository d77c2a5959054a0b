import { Badge } from '@/components/badge';
import { t } from '@/common/i18n';

export function StageBadge({ stage }: { stage: number }) {
  return stage === 0 ? (
    <Badge accent="sound" label={t('study.newCard')} />
  ) : (
    <Badge accent="meaning" label={t('study.stage', { stage })} />
  );
}
