import type { Card, ReviewLog } from '@mandarin/study/records';
import { dueCards, EVERYTHING_DUE, nextDueAt, summarise, type RunningReview } from '@mandarin/study/review';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { FactRow } from '@/components/fact-row';
import { HanText } from '@/components/han-text';
import { LinkRow } from '@/components/link-row';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { useSubject } from '@/features/packs';
import { useSensesInScript } from '@/hooks/use-senses-in-script';
import { useDayStreak, useProfile, useToday } from '@/study/queries';
import { routes } from '@/common/routes';
import { space, textSize, type Accent } from '@/theme';
import { LongList } from '@/components/long-list';
import { describeDueTime } from '../describe-time';
import { GRADE_LOOKS } from '../grades';
import { useStudyDay } from '../queries';
import { SettlingView } from './settling-view';
import { UndoButton } from './undo-button';

const ROW_HEIGHT = 56;

export function SessionSummary({
  session: { queue, answers, undoable },
  onUndo,
}: {
  session: RunningReview;
  onUndo: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Screen
      scrolls={false}
      bar={
        <TitleBar topLevel title={t('review.summary.title')}>
          {undoable && <UndoButton onUndo={onUndo} />}
        </TitleBar>
      }
      footer={
        <SettlingView>
          <RaisedButton label={t('review.summary.done')} onPress={() => router.dismissTo(routes.home)} />
        </SettlingView>
      }
    >
      <LongList
        data={answers}
        ListHeaderComponent={<Figures answers={answers} />}
        rowHeight={ROW_HEIGHT}
        renderRow={(item, index) => <AnswerRow card={queue[index]} answer={item} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function Figures({ answers }: { answers: readonly ReviewLog[] }) {
  const { t } = useTranslation();
  const { timezone } = useProfile();
  const today = useToday();
  const streak = useDayStreak();
  const { data: day } = useStudyDay();
  const dueCount = day ? dueCards(day, EVERYTHING_DUE).length : 0;
  const nextAt = day ? nextDueAt(day.scheduled, day.now) : null;
  const { cardsReviewed, accuracy, ...changes } = summarise(answers);
  const nextDue =
    dueCount > 0 || nextAt === null
      ? t('review.summary.dueNow', { count: dueCount })
      : describeDueTime(t, nextAt, today, timezone);
  return (
    <View style={styles.figures}>
      <View style={styles.row}>
        <Figure
          accent="meaning"
          value={String(cardsReviewed)}
          name={t('review.summary.reviewed', { count: cardsReviewed })}
        />
        <Figure
          accent="primary"
          value={t('review.summary.percent', { accuracy })}
          name={t('review.summary.accuracy')}
        />
        <Figure accent="sound" value={String(streak)} name={t('review.summary.streak')} />
      </View>
      <RaisedCard>
        <FactRow name={t('review.summary.nextDue')} value={day ? nextDue : ''} />
      </RaisedCard>
      <View>
        <AppText variant="heading" role="heading" aria-level={2}>
          {t('review.summary.stageChanges')}
        </AppText>
        <AppText variant="small" color="softText">
          {t('review.summary.changes', changes)}
        </AppText>
      </View>
    </View>
  );
}

function Figure({ value, name, accent }: { value: string; name: string; accent: Accent }) {
  return (
    <RaisedCard accessible style={styles.figure}>
      <AppText variant="title" color={accent}>
        {value}
      </AppText>
      <AppText variant="caption" color="softText" centered>
        {name}
      </AppText>
    </RaisedCard>
  );
}

function AnswerRow({ card, answer: { grade, stageBefore, stageAfter } }: { card: Card; answer: ReviewLog }) {
  const { t } = useTranslation();
  const { text, meaning, page } = useSubject(card.subjectId);
  const [title] = useSensesInScript([meaning ?? '']);
  return (
    <LinkRow
      leading={
        <HanText size={[...text].length > 2 ? textSize.heading : textSize.display} style={styles.subject}>
          {text}
        </HanText>
      }
      title={title}
      detail={t(stageBefore === 0 ? 'review.summary.fromNew' : 'review.summary.fromStage', { stageBefore, stageAfter })}
      trailing={<Badge accent={GRADE_LOOKS[grade].accent} label={t(`review.grade.${grade}`)} />}
      disabled={!page}
      onPress={() => page && router.push(page)}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
  subject: { maxWidth: '35%' },
  figures: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 0, paddingHorizontal: space.xs },
});
