import type { WordDetails } from '@mandarin/content/usage';
import { useTranslation } from 'react-i18next';
import { AfterFirstPaint } from '@/components/after-first-paint';
import { WordNotes } from '@/features/notes';
import { WordsWith } from '@/features/search';
import { ExampleSentences } from '@/features/sentences';
import { useScript } from '@/hooks/use-script';
import { EntriesCard } from './entries-card';
import { WordHeader } from './word-header';
import { Counterparts } from './word-sides';
import { WordUsage } from './word-usage';

/** A word's entry, with everything that it leads to. Its first example is in view under it. */
export function WordView({ word }: { word: WordDetails }) {
  const { t } = useTranslation();
  const script = useScript();
  const { entry } = word;
  // The other side's word is the next thing to know only where that side lacks this one.
  const isOneSided = Boolean(entry.regional?.side);
  const counterparts = <Counterparts entry={entry} usage={word.usage} />;
  return (
    <>
      <WordHeader word={word} />
      <EntriesCard title={t('word.variantOf')} words={word.variantOf} />
      {isOneSided && counterparts}
      <ExampleSentences subject={{ simplified: entry.simplified }} readings={[entry.pinyin]} />
      <AfterFirstPaint>
        <EntriesCard title={t('word.otherReadings')} words={word.otherReadings} />
        {!isOneSided && counterparts}
        <WordUsage entry={entry} usage={word.usage} />
        <WordNotes entry={entry} />
        <EntriesCard title={t('word.characters')} words={word.characters} />
        <EntriesCard title={t('word.seeAlso')} words={word.seeAlso} />
        <WordsWith text={entry[script]} />
      </AfterFirstPaint>
    </>
  );
}
