import type { CharacterLinks, Position } from '@mandarin/content/links';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePills } from '@/components/choice-pills';
import { NotFound } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { useLearnedIds } from '@/study/queries';
import { useKeptState } from '@/hooks/use-kept-state';
import { openAppearances } from '../navigation';
import { TileRows } from './tile-rows';
import { GridList } from './grid-list';
import { tileFor } from './linked-tile';
import { MoreButton } from './more-button';

const MOST_POSITIONS = 4;

/** One row for each of the positions in which a glyph is most often met. */
export function AppearsInCard({ links: { glyph, script, appearsIn } }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  const tile = tileFor(useLearnedIds());
  if (!appearsIn.length) return null;
  const count = appearsIn.reduce((sum, { members }) => sum + members.length, 0);
  return (
    <RaisedCard
      title={t('links.appears.title')}
      aside={
        <MoreButton
          label={t('links.all', { count })}
          spokenLabel={t('links.appears.seeAll', { count })}
          onPress={() => openAppearances(glyph, script)}
        />
      }
    >
      {appearsIn.slice(0, MOST_POSITIONS).map(({ position, members }) => (
        <TileRows
          key={position}
          title={t(`links.appears.position.${position}`)}
          items={members}
          renderItem={tile}
          mostRows={1}
        />
      ))}
    </RaisedCard>
  );
}

export function AppearsInList({ links: { appearsIn } }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  const tile = tileFor(useLearnedIds());
  const [chosen, setChosen] = useKeptState<Position | null>('position', null);
  const shown = appearsIn.find(({ position }) => position === chosen);
  const sections = useMemo(
    () =>
      (shown ? [shown] : appearsIn).map(({ position, members }) => ({
        title: t(`links.appears.position.${position}`),
        items: members,
      })),
    [appearsIn, shown, t],
  );
  if (!appearsIn.length) return <NotFound message={t('links.appears.notFound')} />;
  const choices = [
    { value: null, label: t('links.appears.anywhere') },
    ...appearsIn.map(({ position, members }) => ({
      value: position,
      label: `${t(`links.appears.position.${position}`)} · ${members.length}`,
    })),
  ];
  return (
    <>
      {appearsIn.length > 1 && (
        <ChoicePills scrolls label={t('links.appears.where')} choices={choices} chosen={chosen} onChoose={setChosen} />
      )}
      <GridList key={chosen} sections={sections} renderItem={tile} />
    </>
  );
}
