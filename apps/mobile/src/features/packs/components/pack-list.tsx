import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/link-row';
import { QueryView } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { LockBadge, useLocks } from '@/features/billing';
import { useLearnedIds } from '@/study/queries';
import { routes } from '@/common/routes';
import { Gradually } from '@/components/gradually';
import { useLevelPacks, useSavedPacks } from '../queries';
import type { LevelPack, SavedPack } from '../types';
import { NewPackButton } from './new-pack-button';

export function PackList() {
  const { t } = useTranslation();
  const savedPacks = useSavedPacks();
  const levelPacks = useLevelPacks();
  const learnedIds = useLearnedIds();
  const { isLocked } = useLocks();
  const open = (packId: string) => router.push(routes.pack(packId));

  const row = ({ id, name, subjectIds }: SavedPack, holds: LevelPack['holds'] | 'cards', locked = false) => {
    const learned = subjectIds.filter((subjectId) => learnedIds.has(subjectId)).length;
    const size = t(`packs.size.${holds}`, { count: subjectIds.length });
    return (
      <LinkRow
        key={id}
        title={name}
        detail={learned > 0 ? t('packs.withLearned', { size, learned }) : size}
        trailing={locked ? <LockBadge /> : undefined}
        onPress={() => open(id)}
      />
    );
  };
  return (
    <>
      <RaisedCard title={t('packs.own')}>
        <Gradually items={savedPacks}>{(pack) => row(pack, 'cards')}</Gradually>
        <NewPackButton onCreated={open} />
        <RaisedButton
          kind="plain"
          icon="tray-arrow-down"
          label={t('wordLists.title')}
          onPress={() => router.push(routes.importWords)}
        />
      </RaisedCard>
      <QueryView query={levelPacks}>
        {(packs) =>
          (['characters', 'words'] as const).map((holds) => (
            <RaisedCard key={holds} title={t(`packs.levels.${holds}`)}>
              {packs
                .filter((pack) => pack.holds === holds)
                .map((pack) => row(pack, holds, isLocked({ level: pack.level })))}
            </RaisedCard>
          ))
        }
      </QueryView>
    </>
  );
}
