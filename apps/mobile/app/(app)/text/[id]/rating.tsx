import { useLocalSearchParams } from 'expo-router';
import { OwnTextGate } from '@/features/own-texts';
import { PassageRating } from '@/features/reading';

export default function OwnTextRatingRoute() {
  const { id, tapped = '' } = useLocalSearchParams<{ id: string; tapped?: string }>();
  return <OwnTextGate id={id}>{({ text }) => <PassageRating text={text} places={String(tapped)} />}</OwnTextGate>;
}
