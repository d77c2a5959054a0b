import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoicePills } from '@/components/choice-pills';
import { IconAction } from '@/components/icon-action';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { OwnTextList } from '@/features/own-texts';
import { Library } from '@/features/reading';
import { routes } from '@/common/routes';

const SHELVES = ['library', 'own'] as const;

export default function ReadTab() {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('library');
  const shelves = SHELVES.map((value) => ({ value, label: t(`reading.shelves.${value}`) }));
  const bar = (
    <TitleBar topLevel title={t('shell.tabs.read')}>
      <View style={{ maxWidth: '60%' }}>
        <ChoicePills label={t('reading.shelves.label')} choices={shelves} chosen={shelf} onChoose={setShelf} />
      </View>
      <IconAction icon="chart-line" label={t('reading.stats.title')} onPress={() => router.push(routes.readingStats)} />
    </TitleBar>
  );
  return (
    <Screen scrolls={false} bar={bar}>
      {shelf === 'library' ? <Library /> : <OwnTextList />}
    </Screen>
  );
}
