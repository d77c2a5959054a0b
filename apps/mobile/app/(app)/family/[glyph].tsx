import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { FamilyView, useLinkCatalogue } from '@/features/links';

export default function FamilyRoute() {
  const { t } = useTranslation();
  const { glyph } = useLocalSearchParams<{ glyph: string }>();
  return (
    <Screen scrolls={false} bar={<TitleBar title={t('links.family.title')} />}>
      <QueryView query={useLinkCatalogue()}>
        {(catalogue) => <FamilyView catalogue={catalogue} glyph={glyph} />}
      </QueryView>
    </Screen>
  );
}
