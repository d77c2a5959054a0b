import type { Grade } from '@mandarin/study/records';
import type { RunningReview } from '@mandarin/study/review';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './grade-buttons';
import { SettlingView } from './settling-view';

interface SessionFooterProps {
  session: RunningReview;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

export function SessionFooter({ session: { queue, answers, step }, onReveal, onGrade }: SessionFooterProps) {
  const { t } = useTranslation();
  if (step.name === 'failed') {
    return (
      <>
        <ErrorText>{t('review.answerNotSaved')}</ErrorText>
        <RaisedButton label={t('common.retry')} onPress={() => onGrade(step.grade)} />
      </>
    );
  }
  const isAsking = step.name === 'asking' || step.name === 'undoing';
  return (
    <SettlingView key={isAsking ? 'question' : 'answer'}>
      <AppText variant="caption" color="softText" centered>
        {t(isAsking ? 'review.hint.asking' : 'review.hint.revealed')}
      </AppText>
      {isAsking ? (
        <RaisedButton label={t('review.showAnswer')} onPress={onReveal} style={styles.reveal} />
      ) : (
        <GradeButtons stage={queue[answers.length].stage} onGrade={onGrade} />
      )}
    </SettlingView>
  );
}

const styles = StyleSheet.create({ reveal: { minHeight: GRADE_BUTTON_HEIGHT } });
