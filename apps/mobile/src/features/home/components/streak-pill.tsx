import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { useReadingStreak } from '@/study/queries';
import { routes } from '@/common/routes';
import { corner, layout, space, themedStyles } from '@/theme';

/** The reading streak. It leads to Reading Stats. */
export function StreakPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = useReadingStreak();
  return (
    <Tappable
      accessibilityHint={t('home.streakHint')}
      onPress={() => router.push(routes.readingStats)}
      style={styles.target}
    >
      <View style={styles.pill}>
        <AppText variant="smallStrong" color="sound" centered>
          {t('home.streak', { days })}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { flexShrink: 1, minHeight: layout.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: palette.sound,
    borderRadius: corner.card,
    backgroundColor: palette.soundTint,
  },
}));
