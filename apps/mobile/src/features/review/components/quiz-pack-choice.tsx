import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '@/components/link-row';
import { RadioRow } from '@/components/radio-row';
import { RaisedCard } from '@/components/raised-card';
import { Sheet } from '@/components/sheet';
import { LockBadge, useLocks } from '@/features/billing';
import { useLevelPacks, useSavedPacks } from '@/features/packs';
import { routes } from '@/common/routes';
import { Gradually } from '@/components/gradually';

interface QuizPackChoiceProps {
  /** Null is "All due". */
  chosen: string | null;
  onChoose: (packId: string | null) => void;
  /** What a pack would put in the quiz. */
  holdings: (packId: string | null) => ReactNode;
}

/** Names the chosen pack in one row, which opens the long list of the others. */
export function QuizPackChoice({ chosen, onChoose, holdings }: QuizPackChoiceProps) {
  const { t } = useTranslation();
  const { isLocked } = useLocks();
  const [isOpen, setIsOpen] = useState(false);
  const packs = [
    { id: null, name: t('review.setup.allDue'), locked: false },
    ...useSavedPacks().map(({ id, name }) => ({ id, name, locked: false })),
    ...(useLevelPacks().data ?? []).map(({ id, name, level }) => ({ id, name, locked: isLocked({ level }) })),
  ];

  function choose({ id, locked }: (typeof packs)[number]) {
    setIsOpen(false);
    if (locked) router.push(routes.paywall);
    else onChoose(id);
  }

  return (
    <RaisedCard title={t('review.setup.cards')}>
      <LinkRow
        title={packs.find(({ id }) => id === chosen)?.name ?? t('review.setup.noPack')}
        detail={t('review.setup.changePack')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('review.setup.cards')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('review.setup.cards')}>
            <Gradually items={packs}>
              {(pack) => (
                <RadioRow
                  key={pack.id}
                  title={pack.name}
                  trailing={pack.locked ? <LockBadge /> : holdings(pack.id)}
                  isChosen={pack.id === chosen}
                  onPress={() => choose(pack)}
                />
              )}
            </Gradually>
          </View>
        </Sheet>
      )}
    </RaisedCard>
  );
}
