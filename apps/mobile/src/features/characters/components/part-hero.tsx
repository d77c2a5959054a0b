import type { LinkedGlyph } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { PartGlyph } from '@/features/links';
import { GRID_SIDE, StrokeOrder, StrokeOrderFrame } from '@/features/strokes';
import { textSize } from '@/theme';
import type { StrokeLook } from './character-hero';

/** The top of Character Detail for a shape that is only met inside characters. */
export function PartHero({ entry, ...look }: StrokeLook & { entry: LinkedGlyph }) {
  const { t } = useTranslation();
  const facts = (
    <>
      {entry.readings.length > 0 && <PinyinText pinyin={entry.readings[0]} of={entry.glyph} size={textSize.title} />}
      {entry.meaning !== '' && (
        <AppText variant="strong">
          <Meaning text={entry.meaning} />
        </AppText>
      )}
      <AppText variant="small" color="softText">
        {t('characters.onlyAPart')}
      </AppText>
    </>
  );
  return (
    <RaisedCard>
      {entry.excerpt ? (
        <StrokeOrderFrame label={t('characters.partOf', { glyph: entry.excerpt.glyph })} beside={facts} controls={null}>
          <PartGlyph entry={entry} size={GRID_SIDE} />
        </StrokeOrderFrame>
      ) : (
        <StrokeOrder glyph={entry.glyph} {...look}>
          {facts}
        </StrokeOrder>
      )}
    </RaisedCard>
  );
}
