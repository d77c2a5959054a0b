import { radicalOf } from '@mandarin/content/links';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFound, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { RadicalView, useLinkCatalogue } from '@/features/links';

export default function RadicalRoute() {
  const { t } = useTranslation();
  const { glyph, form } = useLocalSearchParams<{ glyph: string; form?: string }>();
  return (
    <Screen scrolls={false} bar={<TitleBar title={t('links.radical.title')} />}>
      <QueryView query={useLinkCatalogue()}>
        {(catalogue) => {
          const radical = radicalOf(catalogue, glyph);
          if (!radical) return <NotFound message={t('links.radical.notFound')} />;
          return <RadicalView catalogue={catalogue} radical={radical} firstForm={form ?? glyph} />;
        }}
      </QueryView>
    </Screen>
  );
}
