import { GRADES, type Grade } from '@mandarin/study/records';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/app-text';
import { lightTap } from '@/lib/haptics';
import { corner, relief, space, usePalette } from '@/theme';
import { GRADE_LOOKS, gradeOfSwipe, gradeToward, SWIPE_DISTANCE } from '../grades';

export const LEAVING_MS = 240;
const DEGREES_PER_PIXEL = 1 / 24;
/** How far a card follows the finger before its answer is shown. */
const RESISTED_SHARE = 0.2;
const SNAP_BACK = { duration: 320, dampingRatio: 0.75 };

interface SwipeCardProps {
  /** Until then a drag only reveals. */
  revealed: boolean;
  /** Sends the card off the screen; going back to null brings it home. */
  leavesAs: Grade | null;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
  children: ReactNode;
}

/** Follows the finger, names the grade that it is heading for, and gives that grade when it is let go. */
export function SwipeCard({ revealed, leavesAs, onReveal, onGrade, children }: SwipeCardProps) {
  const { width, height } = useWindowDimensions();
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    const way = leavesAs && GRADE_LOOKS[leavesAs];
    const leave = (distance: number) => withTiming(distance, { duration: LEAVING_MS });
    x.set(way ? leave(way.x * width * 1.2) : withSpring(0, SNAP_BACK));
    y.set(way ? leave(way.y * height) : withSpring(0, SNAP_BACK));
  }, [leavesAs, width, height, x, y]);

  const pan = useMemo(() => {
    return Gesture.Pan()
      .withTestId('card-swipe')
      .enabled(leavesAs === null)
      .onUpdate(({ translationX, translationY }) => {
        x.set(translationX * (revealed ? 1 : RESISTED_SHARE));
        y.set(translationY * (revealed && translationY < 0 ? 1 : RESISTED_SHARE));
      })
      .onEnd(({ translationX, translationY, velocityX, velocityY }, wasReleased) => {
        // Even a graded card heads home until `leavesAs` sends it off, so a failed save can't strand it.
        x.set(withSpring(0, SNAP_BACK));
        y.set(withSpring(0, SNAP_BACK));
        if (!wasReleased) return;
        if (!revealed) return scheduleOnRN(onReveal);
        const grade = gradeOfSwipe(translationX, translationY, velocityX, velocityY);
        if (!grade) return;
        scheduleOnRN(lightTap);
        scheduleOnRN(onGrade, grade);
      });
  }, [leavesAs, revealed, onGrade, onReveal, x, y]);

  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { rotate: `${x.get() * DEGREES_PER_PIXEL}deg` }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="none">
      <Animated.View testID={leavesAs ? undefined : 'review-card'} style={[styles.card, following]}>
        {children}
        {revealed && GRADES.map((grade) => <GradeStamp key={grade} grade={grade} x={x} y={y} />)}
      </Animated.View>
    </GestureDetector>
  );
}

/** Each stamp sits at the edge that stays on the screen longest. */
const STAMP_PLACES = StyleSheet.create({
  again: { alignItems: 'flex-end' },
  good: { alignItems: 'flex-start' },
  easy: { alignItems: 'center', justifyContent: 'flex-end' },
});

function GradeStamp({ grade, x, y }: { grade: Grade; x: SharedValue<number>; y: SharedValue<number> }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { accent } = GRADE_LOOKS[grade];
  const fading = useAnimatedStyle(() => {
    const distance = Math.max(Math.abs(x.get()), -y.get());
    return { opacity: gradeToward(x.get(), y.get()) === grade ? Math.min(1, distance / SWIPE_DISTANCE) ** 2 : 0 };
  });
  return (
    <Animated.View
      aria-hidden
      testID={`${grade}-stamp`}
      style={[styles.outline, STAMP_PLACES[grade], { borderColor: palette[accent] }, fading]}
    >
      <View style={[styles.stamp, { backgroundColor: palette[accent] }]}>
        <AppText variant="title" color="onPrimary">
          {t(`review.grade.${grade}`)}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  outline: {
    ...StyleSheet.absoluteFillObject,
    padding: space.lg,
    borderWidth: relief.edge,
    borderRadius: corner.sheet,
    pointerEvents: 'none',
  },
  stamp: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: corner.button },
});
