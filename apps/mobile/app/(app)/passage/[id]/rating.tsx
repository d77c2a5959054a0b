import { useLocalSearchParams } from 'expo-router';
import { PassageGate, PassageRating } from '@/features/reading';

export default function PassageRatingRoute() {
  const { id, tapped = '' } = useLocalSearchParams<{ id: string; tapped?: string }>();
  return <PassageGate id={id}>{(text) => <PassageRating text={text} places={String(tapped)} />}</PassageGate>;
}
