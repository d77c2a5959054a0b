import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { StatePanel } from '@/components/state-panel';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: () => void retry() };
  return (
    <Screen>
      <StatePanel glyph="停" accent="danger" message={t('shell.crashed')} action={action} />
    </Screen>
  );
}
