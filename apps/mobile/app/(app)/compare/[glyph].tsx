import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { Comparison, useCharacterLinks } from '@/features/links';

export default function CompareRoute() {
  const { t } = useTranslation();
  const { glyph } = useLocalSearchParams<{ glyph: string }>();
  return (
    <Screen bar={<TitleBar title={t('links.confuse.compare')} />}>
      <QueryView query={useCharacterLinks(glyph)} notFound={t('links.confuse.notFound')}>
        {(links) => <Comparison links={links} />}
      </QueryView>
    </Screen>
  );
}
