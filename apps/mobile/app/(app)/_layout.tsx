import { Stack } from 'expo-router';
import { ContentGate } from '@/features/shell/components/content-gate';
import { SoleWindowGate } from '@/features/shell/components/sole-window-gate';

export { CrashScreen as ErrorBoundary } from '@/features/shell/components/crash-screen';

export default function AppLayout() {
  return (
    <SoleWindowGate>
      <ContentGate>
        <Stack screenOptions={{ headerShown: false }} />
      </ContentGate>
    </SoleWindowGate>
  );
}
