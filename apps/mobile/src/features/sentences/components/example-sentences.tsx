import type { ExampleSubject } from '@mandarin/content/sentences';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { QueryView } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { useKeptState } from '@/hooks/use-kept-state';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useLevelsWithExamples } from '../queries';
import { SentenceList } from './sentence-list';

interface ExampleSentencesProps {
  subject: Omit<ExampleSubject, 'pinyin'>;
  /** Numbered, the main one first. The learner chooses among those that have examples. */
  readings: readonly string[];
}

/** The card of example sentences for a character or a word. */
export function ExampleSentences({ subject, readings }: ExampleSentencesProps) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const [chosen, setChosen] = useKeptState<string | null>('reading-of-sentences', null);
  const labelOf = (pinyin: string) => (pinyin === 'r5' ? '-' : '') + write.word(pinyin, subject.simplified);
  return (
    <RaisedCard title={t('sentences.title')}>
      <QueryView query={useLevelsWithExamples(subject)}>
        {(levels) => {
          const offered = readings.map((pinyin) => pinyin.toLowerCase()).filter((pinyin) => levels.has(pinyin));
          if (offered.length === 0) return <AppText color="softText">{t('sentences.none')}</AppText>;
          const pinyin = chosen ?? offered[0];
          const choices = offered.map((value) => ({ value, label: labelOf(value) }));
          return (
            <>
              {choices.length > 1 && (
                <ChoicePills label={t('sentences.readings')} choices={choices} chosen={pinyin} onChoose={setChosen} />
              )}
              <SentenceList key={pinyin} subject={{ ...subject, pinyin }} levels={levels.get(pinyin) ?? []} />
            </>
          );
        }}
      </QueryView>
    </RaisedCard>
  );
}
