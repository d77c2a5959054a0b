import type { CharacterLinks, LookAlike } from '@mandarin/content/links';
import { markedPinyin } from '@mandarin/content/pinyin';
import { useTranslation } from 'react-i18next';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { GlyphDrawing } from '@/features/strokes/components/glyph-drawing';
import { useLearnedIds } from '@/features/study/queries';
import { textSize } from '@/theme';
import { openCharacter, openComparison } from '../navigation';
import { colorStrokes } from '../stroke-colors';
import { firstMeaning, joined, partCaption } from '../wording';
import { CaptionTile } from './caption-tile';
import { CardGrid } from './card-grid';
import { MoreButton } from './more-button';

const DRAWING_SIZE = 56;
const CELL_WIDTH = 72;

/** A glyph's look-alikes, each with the strokes marked that set it apart. */
export function LookAlikeCard({ links: { glyph, script, catalogue, lookAlikes } }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  const learnedIds = useLearnedIds();
  if (!lookAlikes.length) return null;

  function tile({ entry, otherStrokes, otherPart }: LookAlike) {
    const [reading = ''] = entry.readings;
    const caption = (otherPart && partCaption(catalogue, otherPart)) || firstMeaning(entry.meaning);
    return (
      <CaptionTile
        label={joined(', ', entry.glyph, markedPinyin(reading), caption)}
        caption={caption}
        learned={learnedIds.has(entry.id)}
        onPress={() => openCharacter(entry.glyph)}
      >
        <GlyphDrawing glyph={entry.glyph} colors={colorStrokes(otherStrokes, 'danger')} size={DRAWING_SIZE} />
        <PinyinText pinyin={reading} size={textSize.caption} numberOfLines={1} />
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
      <CardGrid items={lookAlikes} renderItem={tile} cellWidth={CELL_WIDTH} />
    </RaisedCard>
  );
}
