import { router, useLocalSearchParams } from 'expo-router';
import { PassageCredit, PassageGate, Reader } from '@/features/reading';

export default function ReaderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rate = (tapped: string) => router.push({ pathname: '/passage/[id]/rating', params: { id, tapped } });
  return (
    <PassageGate id={id}>
      {(text, { sourceUrl }) => <Reader text={text} credit={<PassageCredit sourceUrl={sourceUrl} />} onFinish={rate} />}
    </PassageGate>
  );
}
