import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/icon-action';

export function UndoButton({ onUndo }: { onUndo: () => void }) {
  const { t } = useTranslation();
  return <IconAction icon="undo" color="softText" label={t('review.undo')} onPress={onUndo} />;
}
