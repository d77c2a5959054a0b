import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { MapView, useCharacterLinks } from '@/features/links';

export default function MapRoute() {
  const { t } = useTranslation();
  const { glyph } = useLocalSearchParams<{ glyph: string }>();
  return (
    <Screen bar={<TitleBar title={t('links.map.title')} />}>
      <Stack.Screen options={{ animation: 'fade' }} />
      <QueryView query={useCharacterLinks(glyph)} notFound={t('links.map.notFound')}>
        {(links) => <MapView links={links} />}
      </QueryView>
    </Screen>
  );
}
