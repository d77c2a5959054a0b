import { currentLevel, dueCards, EVERYTHING_DUE, firstLevel, newCards, nextDueAt } from '@mandarin/study/review';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { describeDueTime, type Today } from '@/features/review';
import { useProfile, useToday } from '@/study/queries';
import { routes } from '@/common/routes';
import { corner, space, usePalette } from '@/theme';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** What is due and what is new, with the button that reviews all of it. */
export function DueBanner({ day }: { day: Today }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { timezone } = useProfile();
  const today = useToday();
  const dueCount = dueCards(day, EVERYTHING_DUE).length;
  const nextAt = nextDueAt(day.scheduled, day.now);
  const { course, cutOff } = day;
  const count = newCards(day, EVERYTHING_DUE).length;
  const leftOver = dueCount + count === 0 && cutOff ? cutOff.queue.length - cutOff.answers.length : 0;
  const lines = [
    leftOver > 0 && t('home.leftOver', { count: leftOver }),
    dueCount === 0 && nextAt !== null && t('home.nextDue', { when: describeDueTime(t, nextAt, today, timezone) }),
    count > 0 && t(dueCount > 0 ? 'home.andNew' : 'home.newCards', { count }),
    count > 0 && day.scheduled.length === 0 && t('home.invitation'),
    firstLevel(course) < course.startLevel &&
      t('settings.startLevel.locked', { level: course.startLevel, open: firstLevel(course) }),
  ].filter((line) => line !== false);

  return (
    <LinearGradient colors={[palette.bannerStart, palette.bannerEnd]} {...DIAGONAL} style={styles.banner}>
      <View>
        <AppText variant="smallStrong" color="onBanner">
          {t('common.level', { level: currentLevel(day.cards, course) })}
        </AppText>
        <AppText variant="display" color="onBanner" role="heading" aria-level={2}>
          {dueCount > 0 ? t('home.due', { count: dueCount }) : t('home.caughtUp')}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} color="onBanner">
            {line}
          </AppText>
        ))}
      </View>
      {dueCount + count + leftOver > 0 ? (
        <RaisedButton
          kind="plain"
          label={t(leftOver > 0 ? 'home.finishReview' : 'home.review')}
          onPress={() => router.push(routes.reviewSession())}
        />
      ) : (
        <RaisedButton kind="plain" label={t('home.readInstead')} onPress={() => router.navigate(routes.read)} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ banner: { gap: space.md, padding: space.xl, borderRadius: corner.card } });
