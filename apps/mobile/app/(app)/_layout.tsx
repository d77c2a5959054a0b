import { SyncTriggers } from '@/features/account';
import { PlanChecker } from '@/features/billing';
import { DownloadResumer } from '@/features/downloads';
import { Onboarding } from '@/features/onboarding';
import { ContentGate, ScreenStack, SoleWindowGate, WarmUp } from '@/features/shell';
import { StudyGate } from '@/study/study-gate';

export { CrashScreen as ErrorBoundary } from '@/features/shell';

export default function AppLayout() {
  return (
    <SoleWindowGate>
      <ContentGate>
        <StudyGate onboarding={<Onboarding />}>
          <PlanChecker />
          <SyncTriggers />
          <DownloadResumer />
          <ScreenStack />
          <WarmUp />
        </StudyGate>
      </ContentGate>
    </SoleWindowGate>
  );
}
