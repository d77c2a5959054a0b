import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { CharacterBrowser } from '@/features/characters';

export default function CharactersTab() {
  const { t } = useTranslation();
  return (
    <Screen scrolls={false} bar={<TitleBar topLevel title={t('shell.tabs.characters')} />}>
      <CharacterBrowser />
    </Screen>
  );
}
