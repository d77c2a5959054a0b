import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotFound, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { LockGate } from '@/features/billing';
import { LevelGrid, useLevelLists } from '@/features/characters';

export default function LevelRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ level: string }>();
  const lists = useLevelLists();
  const list = lists.data?.find(({ level }) => String(level) === params.level);
  const title = list ? t('common.level', { level: list.level }) : t('shell.tabs.characters');
  return (
    <Screen scrolls={false} bar={<TitleBar title={title} />}>
      <QueryView query={lists}>
        {() =>
          list ? (
            <LockGate content={{ level: list.level }}>
              <LevelGrid characters={list.characters} />
            </LockGate>
          ) : (
            <NotFound />
          )
        }
      </QueryView>
    </Screen>
  );
}
