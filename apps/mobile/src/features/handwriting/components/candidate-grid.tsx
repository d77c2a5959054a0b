import { CANDIDATE_COUNT } from '@mandarin/content/handwriting';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GlyphTile } from '@/components/glyph-tile';
import { layout, raisedTint, space, themedStyles } from '@/theme';
import type { GlyphCandidate } from '../queries';

const COLUMNS = CANDIDATE_COUNT / 2;

interface CandidateGridProps {
  candidates: readonly GlyphCandidate[];
  rows: 1 | 2;
  onChoose: (glyph: string) => void;
}

/** Two rows, or one that scrolls. The first candidate is tinted, since it is the one that the field previews. */
export function CandidateGrid({ candidates, rows, onChoose }: CandidateGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tiles = candidates.map(({ glyph, pinyin }, rank) => (
    <GlyphTile
      key={rank}
      glyph={glyph}
      pinyin={pinyin}
      onPress={onChoose}
      style={rank === 0 ? styles.best : styles.tile}
    />
  ));
  return (
    <View role="group" aria-label={t('handwriting.candidates')} style={styles.grid}>
      {rows === 1 ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
          {tiles}
        </ScrollView>
      ) : (
        [0, COLUMNS].map((first) => (
          <View key={first} style={styles.row}>
            {tiles.slice(first, first + COLUMNS)}
          </View>
        ))
      )}
    </View>
  );
}

const TILE = { flex: 1, minWidth: layout.touchTarget + space.xs, minHeight: layout.touchTarget, paddingVertical: 0 };

const useStyles = themedStyles((palette) => ({
  grid: { gap: space.xs },
  row: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
  tile: TILE,
  best: { ...TILE, ...raisedTint(palette) },
}));
