import { useLocalSearchParams } from 'expo-router';
import { PassageGate } from '@/features/reading/components/passage-gate';
import { PassageRating } from '@/features/reading/components/passage-rating';
import { tappedCharacters } from '@/features/reading/tapped';

export default function PassageRatingRoute() {
  const { id, tapped = '' } = useLocalSearchParams<{ id: string; tapped?: string }>();
  return (
    <PassageGate id={id}>
      {(passage) => <PassageRating passage={passage} tapped={tappedCharacters(passage, String(tapped))} />}
    </PassageGate>
  );
}
