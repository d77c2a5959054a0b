import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { PartsFinder, useLinkCatalogue } from '@/features/links';

export default function FindByPartsRoute() {
  const { t } = useTranslation();
  return (
    <Screen scrolls={false} bar={<TitleBar title={t('links.parts.title')} />}>
      <QueryView query={useLinkCatalogue()}>{(catalogue) => <PartsFinder catalogue={catalogue} />}</QueryView>
    </Screen>
  );
}
