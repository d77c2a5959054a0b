import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { WordLevel } from '@/features/search';
import { useWordDetails, WordView } from '@/features/word';

export default function WordScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const details = useWordDetails(id);
  const bar = <TitleBar title={t('word.title')}>{details.data && <WordLevel entry={details.data.entry} />}</TitleBar>;
  return (
    <Screen bar={bar}>
      <QueryView query={details} notFound={t('word.notFound')}>
        {(word) => <WordView key={id} word={word} />}
      </QueryView>
    </Screen>
  );
}
