import { nearestToLearner, type CharacterLinks, type LinkedGlyph, type Side } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HskBadge } from '@/components/badge';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { NotFound } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { MainlandNote } from '@/features/strokes';
import { useLearnedIds } from '@/study/queries';
import { useKeptState } from '@/hooks/use-kept-state';
import { raised, space, textSize, usePalette } from '@/theme';
import { openCharacter } from '../navigation';
import { useStanding } from '../queries';
import { CaptionTile } from './caption-tile';
import { TileRows } from './tile-rows';
import { DifferenceText } from './difference-text';
import { MarkedGlyph } from './marked-glyph';
import { PartGlyph } from './part-glyph';
import { SaveLookAlikes } from './save-look-alikes';

const LARGEST_DRAWING = 200;
/** Of the window's width. Two drawings, their cards and the margins fill it. */
const DRAWING_SHARE = 0.34;
const MOST_READINGS = 2;

function SideCard({ entry, side }: { entry: LinkedGlyph; side: Side }) {
  const size = Math.min(LARGEST_DRAWING, Math.floor(useWindowDimensions().width * DRAWING_SHARE));
  return (
    <RaisedCard onPress={() => openCharacter(entry.glyph)} style={styles.side}>
      <MarkedGlyph glyph={entry.glyph} side={side} size={size} label={entry.glyph} />
      <View style={styles.readings}>
        {entry.readings.slice(0, MOST_READINGS).map((reading) => (
          <PinyinText key={reading} pinyin={reading} of={entry.glyph} size={textSize.heading} />
        ))}
      </View>
      <AppText centered style={styles.meaning}>
        <Meaning text={entry.meaning} />
      </AppText>
      {entry.level !== null && <HskBadge level={entry.level} />}
    </RaisedCard>
  );
}

/** A glyph beside one of its look-alikes, with the strokes marked that tell them apart. */
export function Comparison({ links }: { links: CharacterLinks }) {
  const { glyph, entry } = links;
  const { t } = useTranslation();
  const palette = usePalette();
  const learnedIds = useLearnedIds();
  const standing = useStanding(links);
  // Fixed at first, or saving one would reorder them under the learner's finger.
  const [lookAlikes] = useKeptState('look-alikes', () => nearestToLearner(links.lookAlikes, standing));
  /** In the order of choosing, with repeats. */
  const [viewed, setViewed] = useKeptState('viewed-look-alikes', () =>
    lookAlikes.slice(0, 1).map((lookAlike) => lookAlike.entry),
  );
  if (!entry || !lookAlikes.length) return <NotFound message={t('links.confuse.notFound')} />;
  const chosen = lookAlikes.find((lookAlike) => lookAlike.entry === viewed.at(-1)) ?? lookAlikes[0];
  const others = lookAlikes.map((lookAlike) => lookAlike.entry);
  const tile = (other: LinkedGlyph) => (
    <CaptionTile
      role="radio"
      aria-checked={other === chosen.entry}
      label={other.glyph}
      learned={learnedIds.has(other.subject)}
      onPress={() => setViewed([...viewed, other])}
      style={other === chosen.entry && raised(palette.dangerTint, palette.danger, palette.danger)}
    >
      <PartGlyph entry={other} size={space.page - space.sm} />
      <PinyinText pinyin={other.readings[0] ?? ''} of={other.glyph} size={textSize.caption} numberOfLines={1} />
    </CaptionTile>
  );
  return (
    <>
      <View style={styles.pair}>
        <SideCard entry={entry} side={chosen.contrast.sides[0]} />
        <SideCard entry={chosen.entry} side={chosen.contrast.sides[1]} />
      </View>
      <MainlandNote about="drawings" centered />
      <DifferenceText
        links={links}
        lookAlike={chosen}
        variant="strong"
        centered
        aria-live="polite"
        style={styles.contrast}
      />
      {others.length > 1 && (
        <RaisedCard title={t('links.confuse.compareWith', { glyph })}>
          <View role="radiogroup" aria-label={t('links.confuse.compareWith', { glyph })} style={styles.choices}>
            <TileRows items={others} renderItem={tile} cellWidth={space.page + space.xxl} />
          </View>
        </RaisedCard>
      )}
      <SaveLookAlikes name={t('links.confuse.pack', { glyph })} seen={[entry, ...new Set(viewed)]} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, alignItems: 'center', gap: space.xs },
  readings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
  meaning: { flexGrow: 1, alignSelf: 'stretch' },
  // Two lines, so that the choices below stay put.
  contrast: { minHeight: space.page },
  choices: { gap: space.sm },
});
