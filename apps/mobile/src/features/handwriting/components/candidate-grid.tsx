import { CANDIDATE_COUNT } from '@mandarin/content/handwriting';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlyphTile } from '@/components/glyph-tile';
import { layout, raisedTint, space, themedStyles } from '@/theme';
import type { Candidate } from '../queries';

const COLUMNS = CANDIDATE_COUNT / 2;

interface CandidateGridProps {
  candidates: readonly Candidate[];
  onChoose: (glyph: string) => void;
}

/** Two rows of candidates. The first is tinted, since it is the one that the field previews. */
export function CandidateGrid({ candidates, onChoose }: CandidateGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('handwriting.candidates')} style={styles.grid}>
      {[0, COLUMNS].map((first) => (
        <View key={first} style={styles.row}>
          {candidates.slice(first, first + COLUMNS).map(({ glyph, pinyin }, column) => (
            <GlyphTile
              key={column}
              glyph={glyph}
              pinyin={pinyin}
              onPress={onChoose}
              style={first + column === 0 ? styles.best : styles.tile}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const TILE = { flex: 1, minWidth: layout.touchTarget, minHeight: layout.touchTarget, paddingVertical: 0 };

const useStyles = themedStyles((palette) => ({
  grid: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  tile: TILE,
  best: { ...TILE, ...raisedTint(palette) },
}));
