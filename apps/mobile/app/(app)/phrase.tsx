import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { PhraseView, usePhraseDetails } from '@/features/word';

export default function PhraseScreen() {
  const { t } = useTranslation();
  const { text = '', english = '' } = useLocalSearchParams<{ text?: string; english?: string }>();
  return (
    <Screen bar={<TitleBar title={t('word.phrase.title')} />}>
      <QueryView query={usePhraseDetails(String(text), String(english))} notFound={t('word.phrase.notFound')}>
        {(details) => <PhraseView {...details} />}
      </QueryView>
    </Screen>
  );
}
