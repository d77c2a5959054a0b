import { LEVELS } from '@mandarin/study/records';
import { firstLevel } from '@mandarin/study/review';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ChoicePills, type Choice } from '@/components/choice-pills';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { Paywall, useLocks } from '@/features/billing';
import { space } from '@/theme';

interface StartLevelChoiceProps {
  chosen: number;
  onChoose: (level: number) => void;
}

/** A locked level can be chosen: it takes effect when the learner subscribes. */
export function StartLevelChoice({ chosen, onChoose }: StartLevelChoiceProps) {
  const { t } = useTranslation();
  const { isLocked, openLevels } = useLocks();
  const [showsPlans, setShowsPlans] = useState(false);
  const choices = LEVELS.map((level): Choice<number> => {
    const locked = isLocked({ level });
    return {
      value: level,
      label: String(level),
      icon: locked ? 'lock' : undefined,
      spokenLabel: t(locked ? 'settings.startLevel.paid' : 'common.level', { level }),
    };
  });
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{t('settings.startLevel.label')}</AppText>
      <ChoicePills label={t('settings.startLevel.label')} choices={choices} chosen={chosen} onChoose={onChoose} />
      <AppText variant="small" color="softText" aria-live="polite">
        {isLocked({ level: chosen })
          ? t('settings.startLevel.locked', { level: chosen, open: firstLevel({ startLevel: chosen, openLevels }) })
          : t('settings.startLevel.hint')}
      </AppText>
      {isLocked({ level: chosen }) && (
        <RaisedButton kind="plain" label={t('billing.seePlans')} onPress={() => setShowsPlans(true)} />
      )}
      {/* A sheet and not the Paywall's screen, since Onboarding comes before the app has any screens. */}
      {showsPlans && (
        <Sheet title={t('billing.title')} onClose={() => setShowsPlans(false)}>
          <Paywall onUnlocked={() => setShowsPlans(false)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
