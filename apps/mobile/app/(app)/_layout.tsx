import { Stack } from 'expo-router';
import { SyncTriggers } from '@/features/account/components/sync-triggers';
import { PlanChecker } from '@/features/billing/components/plan-checker';
import { DownloadResumer } from '@/features/downloads/components/download-resumer';
import { Onboarding } from '@/features/onboarding/components/onboarding';
import { ContentGate } from '@/features/shell/components/content-gate';
import { SoleWindowGate } from '@/features/shell/components/sole-window-gate';
import { WarmUp } from '@/features/shell/components/warm-up';
import { StudyGate } from '@/features/study/components/study-gate';

export { CrashScreen as ErrorBoundary } from '@/features/shell/components/crash-screen';

export default function AppLayout() {
  return (
    <SoleWindowGate>
      <ContentGate>
        <StudyGate onboarding={<Onboarding />}>
          <PlanChecker />
          <SyncTriggers />
          <DownloadResumer />
          <Stack screenOptions={{ headerShown: false }} />
          <WarmUp />
        </StudyGate>
      </ContentGate>
    </SoleWindowGate>
  );
}
