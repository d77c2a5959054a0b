import { useLocalSearchParams } from 'expo-router';
import { QuizSetup } from '@/features/review';

export default function QuizSetupRoute() {
  const { pack } = useLocalSearchParams<{ pack?: string }>();
  return <QuizSetup packId={pack ?? null} />;
}
