import type { CharacterLinks, LinkedGlyph } from '@mandarin/content/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HskBadge } from '@/components/badge';
import { PinyinText } from '@/components/pinyin-text';
import { NotFound } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { SaveAsPackButton } from '@/features/packs/components/save-as-pack-button';
import { GlyphDrawing } from '@/features/strokes/components/glyph-drawing';
import { useLearnedIds } from '@/features/study/queries';
import { raised, space, textSize, usePalette } from '@/theme';
import { openCharacter } from '../navigation';
import { colorStrokes } from '../stroke-colors';
import { CaptionTile } from './caption-tile';
import { CardGrid } from './card-grid';
import { PartGlyph } from './part-glyph';

const LARGEST_DRAWING = 200;
/** Of the window's width. Two drawings, their cards and the margins fill it. */
const DRAWING_SHARE = 0.34;
const MOST_READINGS = 2;

function Side({ entry, marked }: { entry: LinkedGlyph; marked: readonly number[] }) {
  const { t } = useTranslation();
  const size = Math.min(LARGEST_DRAWING, Math.floor(useWindowDimensions().width * DRAWING_SHARE));
  return (
    <RaisedCard onPress={() => openCharacter(entry.glyph)} style={styles.side}>
      <GlyphDrawing glyph={entry.glyph} colors={colorStrokes(marked, 'danger')} size={size} label={entry.glyph} />
      <AppText variant="badge" color={marked.length ? 'danger' : 'softText'} centered>
        {t('links.confuse.marked', { count: marked.length })}
      </AppText>
      <View style={styles.readings}>
        {entry.readings.slice(0, MOST_READINGS).map((reading) => (
          <PinyinText key={reading} pinyin={reading} size={textSize.heading} />
        ))}
      </View>
      <AppText centered style={styles.meaning}>
        {entry.meaning}
      </AppText>
      {entry.level !== null && <HskBadge level={entry.level} />}
    </RaisedCard>
  );
}

/** A glyph beside one of its look-alikes, with the strokes marked that tell them apart. */
export function Comparison({ links: { glyph, entry, lookAlikes } }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const learnedIds = useLearnedIds();
  const [chosenGlyph, setChosenGlyph] = useState<string>();
  if (!entry || !lookAlikes.length) return <NotFound message={t('links.confuse.notFound')} />;
  const chosen = lookAlikes.find((lookAlike) => lookAlike.entry.glyph === chosenGlyph) ?? lookAlikes[0];
  const others = lookAlikes.map((lookAlike) => lookAlike.entry);
  const tile = (other: LinkedGlyph) => (
    <CaptionTile
      role="radio"
      aria-checked={other === chosen.entry}
      label={other.glyph}
      learned={learnedIds.has(other.id)}
      onPress={() => setChosenGlyph(other.glyph)}
      style={other === chosen.entry && raised(palette.dangerTint, palette.danger, palette.danger)}
    >
      <PartGlyph entry={other} size={space.page - space.sm} />
      <PinyinText pinyin={other.readings[0] ?? ''} size={textSize.caption} numberOfLines={1} />
    </CaptionTile>
  );
  return (
    <>
      <View style={styles.pair}>
        <Side entry={entry} marked={chosen.ownStrokes} />
        <Side entry={chosen.entry} marked={chosen.otherStrokes} />
      </View>
      {others.length > 1 && (
        <RaisedCard title={t('links.confuse.compareWith', { glyph })}>
          <View role="radiogroup" aria-label={t('links.confuse.compareWith', { glyph })} style={styles.choices}>
            <CardGrid items={others} renderItem={tile} cellWidth={space.page + space.xxl} />
          </View>
        </RaisedCard>
      )}
      <SaveAsPackButton
        name={t('links.confuse.pack', { glyph })}
        glyphs={[glyph, ...others.map((other) => other.glyph)]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, alignItems: 'center', gap: space.xs },
  readings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
  meaning: { flexGrow: 1, alignSelf: 'stretch' },
  choices: { gap: space.sm },
});
