import { byCloseness, type SoundFamily } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { RaisedCard } from '@/components/raised-card';
import { useLearnedIds } from '@/features/study/queries';
import { openFamily } from '../navigation';
import { headName, printable } from '../wording';
import { CardGrid } from './card-grid';
import { tileFor } from './linked-tile';
import { MoreButton } from './more-button';
import { Reliability } from './reliability';

const MOST_ROWS = 2;

/** The family that `glyph` belongs to or heads. */
export function FamilyCard({ family, glyph }: { family: SoundFamily; glyph: string }) {
  const { t } = useTranslation();
  const tile = tileFor(useLearnedIds());
  const { head, members, core, script } = family;
  const count = members.length;
  const relatives = core.filter((member) => member.glyph !== glyph);
  // The rare characters that a glyph gives its sound to are under "Appears in", and need no second card.
  const headsOnlyRare = head.glyph === glyph && !members.some(({ common }) => common);
  if (!relatives.length || headsOnlyRare) return null;
  return (
    <RaisedCard
      title={
        head.glyph === glyph
          ? t('links.family.headed')
          : t('links.family.titled', { glyph: printable(head.glyph) }).trim()
      }
      aside={
        <MoreButton
          label={t('links.all', { count })}
          spokenLabel={t('links.family.seeAll', { count, name: headName(t, head) })}
          onPress={() => openFamily(head.glyph, script)}
        />
      }
    >
      <Reliability family={family} />
      {byCloseness(family, relatives).map((group) => (
        <CardGrid
          key={group.closeness}
          title={t(`links.family.closeness.${group.closeness}`)}
          items={group.members}
          renderItem={tile}
          mostRows={MOST_ROWS}
        />
      ))}
    </RaisedCard>
  );
}
