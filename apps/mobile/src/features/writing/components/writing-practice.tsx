import type { PenLine } from '@mandarin/content/handwriting';
import { mainReading, type LinkedGlyph } from '@mandarin/content/links';
import type { StandardStrokes } from '@mandarin/content/strokes';
import { newAttempt, ROUNDS, withHint, withStroke, type Attempt, type Round } from '@mandarin/content/writing';
import type { TFunction } from 'i18next';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { ProgressTrack } from '@/components/progress-track';
import { RaisedButton } from '@/components/raised-button';
import { clamp } from '@/common/clamp';
import { goBack } from '@/common/routes';
import { StandardName } from '@/features/strokes';
import { relief, space, textSize } from '@/theme';
import { PracticePaper } from './practice-paper';

const PAPER_SIDE = { least: 200, most: 420, shareOfHeight: 0.44 };

function feedbackOn(t: TFunction, { round, written, verdict, helped, isHinted }: Attempt, total: number) {
  if (written.length === total) {
    const text = helped.length ? t('writing.helped', { count: helped.length, total }) : t(`writing.flawless.${round}`);
    return { text, color: 'primary' } as const;
  }
  const hint = isHinted ? ` ${t('writing.followHint')}` : '';
  if (verdict && verdict !== 'right') return { text: t(`writing.miss.${verdict}`) + hint, color: 'danger' } as const;
  const position = t('strokes.position', { shown: written.length + 1, total });
  return {
    text: written.length || isHinted ? `${position}.${hint}` : t(`writing.start.${round}`),
    color: 'text',
  } as const;
}

interface WritingPracticeProps {
  drawing: StandardStrokes;
  entry: LinkedGlyph | null;
}

/** Traces a glyph, then writes it from memory. */
export function WritingPractice({ drawing, entry }: WritingPracticeProps) {
  const { strokes } = drawing;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [attempt, setAttempt] = useState(() => newAttempt('trace'));
  const start = (round: Round) => setAttempt(newAttempt(round));
  const takeStroke = useCallback(
    (line: PenLine) =>
      setAttempt((before) =>
        withStroke(
          before,
          strokes.map(({ median }) => median),
          line,
        ),
      ),
    [strokes],
  );
  const { round, written } = attempt;
  const isDone = written.length === strokes.length;
  const { text, color } = feedbackOn(t, attempt, strokes.length);
  const room = Math.min(width - 2 * (space.lg + relief.border), height * PAPER_SIDE.shareOfHeight);
  return (
    <>
      <ChoicePills
        fills
        label={t('writing.round')}
        choices={ROUNDS.map((value) => ({ value, label: t(`writing.rounds.${value}`) }))}
        chosen={round}
        onChoose={start}
      />
      {entry && (
        <AppText variant="strong" centered>
          <PinyinText pinyin={mainReading(entry)} of={entry.glyph} size={textSize.heading} />{' '}
          <Meaning text={entry.meaning} />
        </AppText>
      )}
      <PracticePaper
        side={Math.floor(clamp(room, PAPER_SIDE.least, PAPER_SIDE.most))}
        strokes={strokes}
        attempt={attempt}
        onStroke={takeStroke}
      />
      <ProgressTrack label={t('writing.progress')} done={written.length} total={strokes.length} />
      <AppText variant="strong" color={color} centered aria-live="polite" style={styles.feedback}>
        {text}
      </AppText>
      <View style={styles.buttons}>
        <RaisedButton kind="plain" label={t('writing.again')} onPress={() => start(round)} style={styles.button} />
        {isDone ? (
          <RaisedButton
            label={t(round === 'trace' ? 'writing.rounds.memory' : 'writing.done')}
            onPress={round === 'trace' ? () => start('memory') : goBack}
            style={styles.button}
          />
        ) : (
          <RaisedButton
            kind="plain"
            label={t('writing.hint')}
            onPress={() => setAttempt(withHint)}
            style={styles.button}
          />
        )}
      </View>
      <StandardName drawing={drawing} centered />
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the buttons stay put.
  feedback: { minHeight: space.page },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
