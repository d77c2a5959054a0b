import {
  freshLookAlikes,
  isWithinReach,
  mainReading,
  nearestToLearner,
  type CharacterLinks,
  type LookAlike,
} from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { MainlandNote } from '@/features/strokes';
import { useLearnedIds } from '@/study/queries';
import { textSize } from '@/theme';
import { openCharacter, openComparison } from '../navigation';
import { useStanding } from '../queries';
import { firstMeaning, joined } from '../wording';
import { CaptionTile } from './caption-tile';
import { MarkedGlyph } from './marked-glyph';
import { MoreButton } from './more-button';
import { TileRows } from './tile-rows';

const DRAWING_SIZE = 56;
const CELL_WIDTH = 72;

/** A glyph's look-alikes from outside its sound family, each with what sets it apart marked. */
export function LookAlikeCard({ links }: { links: CharacterLinks }) {
  const write = useReadingWriter();
  const { glyph, script, lookAlikes } = links;
  const { t } = useTranslation();
  const learnedIds = useLearnedIds();
  const standing = useStanding(links);
  const shown = nearestToLearner(freshLookAlikes(links), standing);
  const hasKin = lookAlikes.some(({ isKin }) => isKin);
  if (!shown.length && !hasKin) return null;
  const near = shown.filter(({ entry }) => isWithinReach(standing, entry));

  function tile({ entry, contrast }: LookAlike) {
    const reading = mainReading(entry);
    const caption = firstMeaning(entry.meaning);
    return (
      <CaptionTile
        label={joined(', ', entry.glyph, write.word(reading, entry.glyph), caption)}
        caption={caption}
        learned={learnedIds.has(entry.subject)}
        onPress={() => openCharacter(entry.glyph)}
      >
        <MarkedGlyph glyph={entry.glyph} side={contrast.sides[1]} size={DRAWING_SIZE} />
        <PinyinText pinyin={reading} of={entry.glyph} size={textSize.caption} numberOfLines={1} />
      </CaptionTile>
    );
  }

  return (
    <RaisedCard
      title={t('links.confuse.title')}
      aside={
        <MoreButton
          label={t('links.confuse.compare')}
          spokenLabel={t('links.confuse.seeAll', { glyph })}
          onPress={() => openComparison(glyph, script)}
        />
      }
    >
      <TileRows
        items={near.length ? near : shown}
        renderItem={tile}
        cellWidth={CELL_WIDTH}
        mostRows={near.length ? 2 : 1}
      />
      {shown.length > 0 && <MainlandNote about="drawings" />}
      {hasKin && (
        <AppText variant="small" color="softText">
          {t(shown.length ? 'links.confuse.kinToo' : 'links.confuse.kinOnly')}
        </AppText>
      )}
    </RaisedCard>
  );
}
