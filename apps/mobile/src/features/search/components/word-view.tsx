import type { Entry } from '@mandarin/content/dictionary';
import { useTranslation } from 'react-i18next';
import { RaisedCard } from '@/components/raised-card';
import { ExampleSentences } from '@/features/sentences/components/example-sentences';
import { useScript } from '@/hooks/use-script';
import type { WordDetails } from '../types';
import { EntryList } from './entry-list';
import { WordHeader } from './word-header';
import { WordsWith } from './words-with';

function EntriesCard({ title, entries }: { title: string; entries: readonly Entry[] }) {
  if (!entries.length) return null;
  return (
    <RaisedCard title={title}>
      <EntryList entries={entries} />
    </RaisedCard>
  );
}

/** A word's entry, with everything that it leads to. */
export function WordView({ word: { entry, characters, related } }: { word: WordDetails }) {
  const { t } = useTranslation();
  const script = useScript();
  return (
    <>
      <WordHeader entry={entry} />
      <EntriesCard title={t('search.word.otherReadings')} entries={related.otherReadings} />
      <EntriesCard title={t('search.word.variantOf')} entries={related.variantOf} />
      <EntriesCard title={t('search.word.characters')} entries={characters} />
      <EntriesCard title={t('search.word.measureWords')} entries={related.measureWords} />
      <ExampleSentences
        key={`sentences ${entry.id}`}
        subject={{ simplified: entry.simplified }}
        readings={[entry.pinyin]}
      />
      <EntriesCard title={t('search.word.seeAlso')} entries={related.seeAlso} />
      <WordsWith key={entry.id} text={entry[script]} />
    </>
  );
}
