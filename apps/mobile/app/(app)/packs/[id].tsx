import { useLocalSearchParams } from 'expo-router';
import { PackScreen } from '@/features/packs/components/pack-screen';

export default function PackRoute() {
  return <PackScreen packId={useLocalSearchParams<{ id: string }>().id} />;
}
