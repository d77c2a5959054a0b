import { NewerStorageError } from '@mandarin/study/store';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { StatePanel } from '@/components/state-panel';
import { NotationContext } from '@/hooks/use-notation';
import { ScriptContext } from '@/hooks/use-script';
import { showNotice } from '@/common/notices';
import { ProfileContext } from './queries';
import { RegionProvider } from './region-provider';
import { openStore, useSnapshot } from './store';

interface StudyGateProps {
  /** Shown in place of the children until there is a profile. The address stays, so a deep link survives it. */
  onboarding: ReactNode;
  children: ReactNode;
}

/** Shows the app once the learner's records are open. */
export function StudyGate({ onboarding, children }: StudyGateProps) {
  const { t } = useTranslation();
  const { data: store, error, refetch } = useQuery({ queryKey: ['study-store'], queryFn: openStore });
  const profile = useSnapshot((snapshot) => snapshot.profile);

  useEffect(() => {
    if (store?.damagedValues()) showNotice({ text: t('study.damaged') });
  }, [store, t]);

  if (error) {
    const message = t(error instanceof NewerStorageError ? 'study.newerFormat' : 'study.unreadable');
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <Screen>
        <StatePanel glyph="存" accent="danger" message={message} action={action} />
      </Screen>
    );
  }
  if (!store) return null;
  if (!profile) return onboarding;
  return (
    <ProfileContext value={profile}>
      <ScriptContext value={profile.script}>
        <NotationContext value={profile.notation}>
          <RegionProvider region={profile.region}>{children}</RegionProvider>
        </NotationContext>
      </ScriptContext>
    </ProfileContext>
  );
}
