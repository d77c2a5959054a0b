import { useLocalSearchParams } from 'expo-router';
import { PassageGate } from '@/features/reading/components/passage-gate';
import { Reader } from '@/features/reading/components/reader';

export default function ReaderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PassageGate id={id}>{(passage) => <Reader passage={passage} />}</PassageGate>;
}
