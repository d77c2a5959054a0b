import { memo, startTransition, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { clamp } from '@/common/clamp';
import { relief, space, themedStyles } from '@/theme';
import { useHandwriting } from '../use-handwriting';
import { CandidateGrid } from './candidate-grid';
import { InkSurface } from './ink-surface';

const PAPER_HEIGHT = { least: 160, most: 272, shareOfWindow: 0.31 };
const CANDIDATE_ROW_HEIGHT = 56;
/** In a lower window a second row of candidates would leave no room for results. */
const TWO_ROWS_FROM_HEIGHT = 680;
const PAD_MAX_WIDTH = 420;

interface HandwritingPadProps {
  /** Gets the best guess whenever it changes, and null when the pad is blank. */
  onPreview: (glyph: string | null) => void;
  onChoose: (glyph: string) => void;
  /** Deletes the last character of the text. Left out when there is none. */
  onDelete?: () => void;
}

/** Takes the keyboard's place: candidates above, the paper and its buttons below. */
export const HandwritingPad = memo(function HandwritingPad({ onPreview, onChoose, onDelete }: HandwritingPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drawing, candidates, failed, retry, addStroke, undo, clear } = useHandwriting();
  const { least, most, shareOfWindow } = PAPER_HEIGHT;
  const windowHeight = useWindowDimensions().height;
  const height = clamp(windowHeight * shareOfWindow, least, most);
  const rows = windowHeight >= TWO_ROWS_FROM_HEIGHT ? 2 : 1;
  const isBlank = drawing.length === 0;

  const best = candidates.at(0)?.glyph ?? null;
  // What the preview sets off must not hold up the candidates or the next stroke.
  useEffect(() => startTransition(() => onPreview(best)), [best, onPreview]);
  const choose = useCallback(
    (glyph: string) => {
      clear();
      onChoose(glyph);
    },
    [clear, onChoose],
  );

  return (
    <View style={styles.dock}>
      <View style={styles.pad}>
        {candidates.length > 0 ? (
          <CandidateGrid candidates={candidates} rows={rows} onChoose={choose} />
        ) : (
          <View style={[styles.message, { minHeight: rows * CANDIDATE_ROW_HEIGHT }]}>
            <AppText
              variant="small"
              color={failed ? 'danger' : 'softText'}
              role={failed ? 'alert' : undefined}
              centered
            >
              {t(failed ? 'handwriting.failed' : 'handwriting.hint')}
            </AppText>
            {failed && <RaisedButton kind="plain" label={t('common.retry')} onPress={retry} />}
          </View>
        )}
        <View style={[styles.desk, { minHeight: height }]}>
          <InkSurface drawing={drawing} onStroke={addStroke} />
          <View style={styles.buttons}>
            <RaisedButton kind="plain" label={t('handwriting.undo')} disabled={isBlank} onPress={undo} />
            <RaisedButton kind="plain" label={t('handwriting.clear')} disabled={isBlank} onPress={clear} />
            <RaisedButton
              kind="plain"
              iconOnly
              icon="backspace-outline"
              label={t('handwriting.deleteLast')}
              disabled={isBlank && !onDelete}
              // What is on the pad is the last character that the field shows.
              onPress={isBlank ? onDelete : clear}
              style={styles.last}
            />
          </View>
        </View>
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  // It reaches over the screen's margins and the gap above, so that results scroll right up to its edge.
  dock: {
    marginTop: -space.md,
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: relief.border,
    borderTopColor: palette.border,
  },
  pad: { width: '100%', maxWidth: PAD_MAX_WIDTH, alignSelf: 'center', gap: space.sm },
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  desk: { flexDirection: 'row', gap: space.sm },
  buttons: { gap: space.sm },
  last: { marginTop: 'auto' },
}));
