import { byCloseness, type LinkedGlyph, type SoundFamily } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { RaisedCard } from '@/components/raised-card';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useLearnedIds } from '@/study/queries';
import { openFamily } from '../navigation';
import { titleOfGroup } from '../sound-wording';
import { headName, printable } from '../wording';
import { TileRows } from './tile-rows';
import { tileFor } from './linked-tile';
import { MoreButton } from './more-button';
import { Prediction, Reliability } from './reliability';

/** The family that a glyph belongs to or heads, by how close each member sounds to that glyph. */
export function FamilyCard({ family, entry }: { family: SoundFamily; entry: LinkedGlyph }) {
  const write = useReadingWriter();
  const { glyph } = entry;
  const { t } = useTranslation();
  const tile = tileFor(useLearnedIds());
  const { head, members, core, script } = family;
  const count = members.length;
  const relatives = core.filter((member) => member.glyph !== glyph);
  const isHead = head.glyph === glyph;
  // The rare characters that a glyph gives its sound to are under "Appears in", and need no second card.
  if (isHead && !members.some(({ common }) => common)) return null;
  const readings = isHead ? family.readings : entry.readings.slice(0, 1);
  return (
    <RaisedCard
      title={isHead ? t('links.family.headed') : t('links.family.titled', { glyph: printable(head.glyph) }).trim()}
      aside={
        count > 1 && (
          <MoreButton
            label={t('links.all', { count })}
            spokenLabel={t('links.family.seeAll', { count, name: headName(t, write, head) })}
            onPress={() => openFamily(head.glyph, script)}
          />
        )
      }
    >
      {isHead ? <Reliability family={family} /> : <Prediction family={family} entry={entry} />}
      {byCloseness(readings, relatives).map((group) => (
        <TileRows
          key={group.closeness}
          title={titleOfGroup(t, write, readings, group)}
          items={group.members}
          renderItem={tile}
        />
      ))}
    </RaisedCard>
  );
}
