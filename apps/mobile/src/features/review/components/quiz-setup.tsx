import { MODES } from '@mandarin/study/records';
import { dueCards, EVERYTHING_DUE, newCards, queueFor, type Quiz, type StudyDay } from '@mandarin/study/review';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { QueryView } from '@/components/query-view';
import { RadioRow } from '@/components/radio-row';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { useNotationName } from '@/hooks/use-notation';
import { space } from '@/theme';
import { useStudyDay } from '../queries';
import { quizAddress } from '../quiz-address';
import { QuizPackChoice } from './quiz-pack-choice';

const LIMITS = [10, 20, 50, 100, null];

/** `packId` is the pack that is chosen at first. */
export function QuizSetup({ packId }: { packId: string | null }) {
  const { t } = useTranslation();
  const [quiz, setQuiz] = useState<Quiz>({ mode: 'recognise', packId, limit: 20 });
  const query = useStudyDay();
  // Each choice is counted from the few cards that are due, not from all that are scheduled.
  const day = useMemo(
    () => query.data && { ...query.data, scheduled: dueCards(query.data, EVERYTHING_DUE) },
    [query.data],
  );
  const count = day ? queueFor(day, quiz).length : 0;
  const footer = day && (
    <>
      {day.newAllowance === 0 && count === 0 && (
        <AppText variant="small" color="softText" centered>
          {t('review.setup.goalMet')}
        </AppText>
      )}
      <RaisedButton
        label={t('review.setup.start', { count })}
        disabled={count === 0}
        onPress={() => router.replace(quizAddress(quiz))}
      />
    </>
  );
  return (
    <Screen bar={<TitleBar title={t('review.setup.title')} />} footer={footer}>
      <QueryView query={{ ...query, data: day }}>
        {(due) => <QuizChoices day={due} quiz={quiz} onChange={setQuiz} />}
      </QueryView>
    </Screen>
  );
}

function QuizChoices({ day, quiz, onChange }: { day: StudyDay; quiz: Quiz; onChange: (quiz: Quiz) => void }) {
  const { t } = useTranslation();
  const notationName = useNotationName();
  const holdings = (choice: Quiz) => (
    <AppText variant="small" color="softText">
      {t('review.setup.holds', { due: dueCards(day, choice).length, fresh: newCards(day, choice).length })}
    </AppText>
  );
  return (
    <>
      <QuizPackChoice
        chosen={quiz.packId}
        onChoose={(packId) => onChange({ ...quiz, packId })}
        holdings={(packId) => holdings({ ...quiz, packId })}
      />
      <RaisedCard title={t('review.setup.mode')}>
        <View role="radiogroup" aria-label={t('review.setup.mode')} style={styles.modes}>
          {[...MODES, 'all' as const].map((mode) => (
            <RadioRow
              key={mode}
              title={t(`review.mode.${mode}.name`, notationName)}
              detail={t(`review.mode.${mode}.task`, notationName)}
              trailing={holdings({ ...quiz, mode })}
              isChosen={mode === quiz.mode}
              onPress={() => onChange({ ...quiz, mode })}
            />
          ))}
        </View>
      </RaisedCard>
      <RaisedCard title={t('review.setup.limit')}>
        <ChoicePills
          label={t('review.setup.limit')}
          choices={LIMITS.map((value) => ({ value, label: value ? String(value) : t('review.setup.noLimit') }))}
          chosen={quiz.limit}
          onChoose={(limit) => onChange({ ...quiz, limit })}
        />
      </RaisedCard>
    </>
  );
}

const styles = StyleSheet.create({ modes: { gap: space.sm } });
