import { useLocalSearchParams } from 'expo-router';
import { PackScreen } from '@/features/packs';

export default function PackRoute() {
  return <PackScreen packId={useLocalSearchParams<{ id: string }>().id} />;
}
