import { isInSystemFonts } from '@mandarin/content/links';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { AppearsInList, useCharacterLinks } from '@/features/links';

export default function AppearsInRoute() {
  const { t } = useTranslation();
  const { glyph } = useLocalSearchParams<{ glyph: string }>();
  const title = isInSystemFonts(glyph) ? t('links.appears.titled', { glyph }) : t('links.appears.title');
  return (
    <Screen scrolls={false} bar={<TitleBar title={title} />}>
      <QueryView query={useCharacterLinks(glyph)} notFound={t('links.appears.notFound')}>
        {(links) => <AppearsInList links={links} />}
      </QueryView>
    </Screen>
  );
}
