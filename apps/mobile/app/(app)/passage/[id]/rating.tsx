import { useLocalSearchParams } from 'expo-router';
import { PassageGate } from '@/features/reading/components/passage-gate';
import { PassageRating } from '@/features/reading/components/passage-rating';

export default function PassageRatingRoute() {
  const { id, tapped = '' } = useLocalSearchParams<{ id: string; tapped?: string }>();
  return <PassageGate id={id}>{(text) => <PassageRating text={text} places={String(tapped)} />}</PassageGate>;
}
