import { mainReading, nearlyFree, type LinkCatalogue, type NearlyFree } from '@mandarin/content/links';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useScript } from '@/hooks/use-script';
import { textSize } from '@/theme';
import { openCharacter } from '../navigation';
import { useKnowledge } from '../queries';
import { joined, printable } from '../wording';
import { CaptionTile } from './caption-tile';
import { MoreButton } from './more-button';
import { TileRows, useCardColumns } from './tile-rows';

const CELL_WIDTH = 72;
const ROWS = { first: 1, more: 3 };

/** The characters that cost this learner least, as they know the parts or the sound. Nothing until there are any. */
export function NearlyFreeCard({ catalogue }: { catalogue: LinkCatalogue }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const knowledge = useKnowledge(catalogue, useScript());
  const offers = useMemo(() => nearlyFree(knowledge), [knowledge]);
  const [rows, setRows] = useState(ROWS.first);
  const columns = useCardColumns(CELL_WIDTH);
  if (!offers.length) return null;

  function tile({ entry, parts, sound }: NearlyFree) {
    const names = parts.map((part) => printable(part) || printable(catalogue.byGlyph.get(part)?.radical ?? null));
    const caption = sound && !parts.length ? t('links.free.soundsLike', { glyph: sound.glyph }) : names.join(' + ');
    return (
      <CaptionTile
        label={joined(', ', entry.glyph, write.word(mainReading(entry), entry.glyph), caption)}
        caption={caption}
        onPress={() => openCharacter(entry.glyph)}
      >
        <HanText>{entry.glyph}</HanText>
        <PinyinText pinyin={mainReading(entry)} of={entry.glyph} size={textSize.caption} numberOfLines={1} />
      </CaptionTile>
    );
  }

  const groups = [
    { title: t('links.free.parts'), items: offers.filter(({ parts }) => parts.length > 0) },
    { title: t('links.free.sound'), items: offers.filter(({ parts }) => parts.length === 0) },
  ].filter(({ items }) => items.length > 0);
  const hasMore = groups.some(({ items }) => items.length > rows * columns);
  return (
    <RaisedCard
      title={t('links.free.title')}
      aside={
        hasMore && (
          <MoreButton
            label={t('links.free.more')}
            spokenLabel={t('links.free.moreSpoken')}
            icon="chevron-down"
            onPress={() => setRows(rows + ROWS.more)}
          />
        )
      }
    >
      <AppText variant="small" color="softText">
        {t('links.free.intro', { count: offers.length })}
      </AppText>
      {groups.map((group) => (
        <TileRows key={group.title} {...group} renderItem={tile} cellWidth={CELL_WIDTH} mostRows={rows} />
      ))}
    </RaisedCard>
  );
}
