import { LEVELS } from '@mandarin/study/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ChoicePills, type Choice } from '@/components/choice-pills';
import { useLocks } from '@/features/billing/use-locks';
import { space } from '@/theme';

interface StartLevelChoiceProps {
  chosen: number;
  onChoose: (level: number) => void;
}

/** A locked level can be chosen: it takes effect when the learner subscribes. */
export function StartLevelChoice({ chosen, onChoose }: StartLevelChoiceProps) {
  const { t } = useTranslation();
  const { isLocked, openLevels } = useLocks();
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
          ? t('settings.startLevel.locked', { level: chosen, open: Math.max(...openLevels) })
          : t('settings.startLevel.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
