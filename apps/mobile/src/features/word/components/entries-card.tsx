import type { ComponentProps } from 'react';
import { RaisedCard } from '@/components/raised-card';
import { EntryList } from '@/features/search';

/** Shows nothing where there are no words. */
export function EntriesCard({ title, words }: { title: string } & ComponentProps<typeof EntryList>) {
  if (!words.length) return null;
  return (
    <RaisedCard title={title}>
      <EntryList words={words} />
    </RaisedCard>
  );
}
