import { Stack } from 'expo-router';
import { PlanChecker } from '@/features/billing/components/plan-checker';
import { Onboarding } from '@/features/onboarding/components/onboarding';
import { ContentGate } from '@/features/shell/components/content-gate';
import { SoleWindowGate } from '@/features/shell/components/sole-window-gate';
import { StudyGate } from '@/features/study/components/study-gate';

export { CrashScreen as ErrorBoundary } from '@/features/shell/components/crash-screen';

export default function AppLayout() {
  return (
    <SoleWindowGate>
      <ContentGate>
        <StudyGate onboarding={<Onboarding />}>
          <PlanChecker />
          <Stack screenOptions={{ headerShown: false }} />
        </StudyGate>
      </ContentGate>
    </SoleWindowGate>
  );
}
