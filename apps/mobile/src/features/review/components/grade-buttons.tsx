import { GRADES, type Grade } from '@mandarin/study/records';
import { intervalAfter } from '@mandarin/study/review';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { corner, raised, space, usePalette } from '@/theme';
import { describeInterval } from '../describe-time';
import { GRADE_LOOKS } from '../grades';

export const GRADE_BUTTON_HEIGHT = 64;

export function GradeButtons({ stage, onGrade }: { stage: number; onGrade: (grade: Grade) => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {GRADES.map((grade) => {
        const { accent, icon } = GRADE_LOOKS[grade];
        const ink = accent === 'primary' ? 'primaryInk' : accent;
        const [name, interval] = [t(`review.grade.${grade}`), describeInterval(t, intervalAfter(stage, grade))];
        return (
          <Tappable
            key={grade}
            aria-label={t('review.gradeWithInterval', { name, interval })}
            onPress={() => onGrade(grade)}
            style={[styles.button, raised(palette[`${accent}Tint`], palette[accent], palette[accent])]}
            sinks
          >
            <View style={styles.name}>
              <Icon name={icon} color={ink} size={space.lg} />
              <AppText variant="button" color={ink}>
                {name}
              </AppText>
            </View>
            <AppText variant="caption" color={ink}>
              {interval}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: GRADE_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.button,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
