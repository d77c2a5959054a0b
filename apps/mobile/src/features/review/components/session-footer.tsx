import type { Grade } from '@mandarin/study/records';
import type { Session } from '@mandarin/study/review';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { space } from '@/theme';
import { useLagging } from '../use-lagging';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './grade-buttons';

const DOUBLE_TAP_MS = 250;

interface SessionFooterProps {
  session: Session;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

export function SessionFooter({ session: { queue, answers, step }, onReveal, onGrade }: SessionFooterProps) {
  const { t } = useTranslation();
  const isAsking = step.name === 'asking';
  // The buttons take each other's place, so the second tap of a double tap must not land on the new one.
  const showing = `${answers.length}/${isAsking}`;
  const isSettled = useLagging(showing, DOUBLE_TAP_MS) === showing;
  return (
    <View style={[styles.footer, !isSettled && styles.untouchable]}>
      {step.name === 'failed' ? (
        <>
          <ErrorText>{t('review.answerNotSaved')}</ErrorText>
          <RaisedButton label={t('common.retry')} onPress={() => onGrade(step.grade)} />
        </>
      ) : isAsking ? (
        <RaisedButton label={t('review.showAnswer')} onPress={onReveal} style={styles.reveal} />
      ) : (
        <GradeButtons stage={queue[answers.length].stage} onGrade={onGrade} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  untouchable: { pointerEvents: 'none' },
  reveal: { minHeight: GRADE_BUTTON_HEIGHT },
});
