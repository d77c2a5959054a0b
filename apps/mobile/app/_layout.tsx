import { Slot } from 'expo-router';
import { AppFrame } from '@/features/shell';

export default function RootLayout() {
  return (
    <AppFrame>
      <Slot />
    </AppFrame>
  );
}
