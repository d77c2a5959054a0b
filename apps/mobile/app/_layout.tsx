import { Slot } from 'expo-router';
import { AppFrame } from '@/features/shell/components/app-frame';

export default function RootLayout() {
  return (
    <AppFrame>
      <Slot />
    </AppFrame>
  );
}
