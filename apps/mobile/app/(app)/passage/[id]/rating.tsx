import { useLocalSearchParams } from 'expo-router';
import { PassageGate } from '@/features/reading/components/passage-gate';
import { PassageRating } from '@/features/reading/components/passage-rating';
import { tappedItems } from '@/features/reading/tapped';

export default function PassageRatingRoute() {
  const { id, tapped = '' } = useLocalSearchParams<{ id: string; tapped?: string }>();
  return (
    <PassageGate id={id}>
      {(passage) => <PassageRating passage={passage} tapped={tappedItems(passage, String(tapped))} />}
    </PassageGate>
  );
}
