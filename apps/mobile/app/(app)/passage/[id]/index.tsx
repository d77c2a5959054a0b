import { router, useLocalSearchParams } from 'expo-router';
import { PassageCredit } from '@/features/reading/components/passage-credit';
import { PassageGate } from '@/features/reading/components/passage-gate';
import { Reader } from '@/features/reading/components/reader';

export default function ReaderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rate = (tapped: string) => router.push({ pathname: '/passage/[id]/rating', params: { id, tapped } });
  return (
    <PassageGate id={id}>
      {(text, { sourceUrl }) => <Reader text={text} credit={<PassageCredit sourceUrl={sourceUrl} />} onFinish={rate} />}
    </PassageGate>
  );
}
