import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { WordLevel } from '@/features/search/components/word-level';
import { WordView } from '@/features/search/components/word-view';
import { useWordDetails } from '@/features/search/queries';

export default function WordScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const details = useWordDetails(id);
  const bar = (
    <TitleBar title={t('search.word.title')}>{details.data && <WordLevel entry={details.data.entry} />}</TitleBar>
  );
  return (
    <Screen bar={bar}>
      <QueryView query={details} notFound={t('search.word.notFound')}>
        {(word) => <WordView word={word} />}
      </QueryView>
    </Screen>
  );
}
