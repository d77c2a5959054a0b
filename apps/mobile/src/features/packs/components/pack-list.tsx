import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/link-row';
import { QueryView } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { LockBadge } from '@/features/billing/components/lock-badge';
import { useLocks } from '@/features/billing/use-locks';
import { useLearnedIds } from '@/features/study/queries';
import { routes } from '@/lib/routes';
import { useLevelPacks, useSavedPacks } from '../queries';
import type { SavedPack } from '../types';
import { NewPackButton } from './new-pack-button';

export function PackList() {
  const { t } = useTranslation();
  const savedPacks = useSavedPacks();
  const levelPacks = useLevelPacks();
  const learnedIds = useLearnedIds();
  const { isLocked } = useLocks();
  const open = (packId: string) => router.push(routes.pack(packId));

  const row = ({ id, name, characterIds }: SavedPack, locked = false) => {
    const learned = characterIds.filter((characterId) => learnedIds.has(characterId)).length;
    const size = t('packs.characterCount', { count: characterIds.length });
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
        {savedPacks.map((pack) => row(pack))}
        <NewPackButton onCreated={open} />
      </RaisedCard>
      <RaisedCard title={t('packs.levels')}>
        <QueryView query={levelPacks}>
          {(packs) => packs.map((pack) => row(pack, isLocked({ level: pack.level })))}
        </QueryView>
      </RaisedCard>
    </>
  );
}
