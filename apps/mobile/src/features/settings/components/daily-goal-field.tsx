import { DAILY_GOAL } from '@mandarin/study/records';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '@/components/text-field';

interface DailyGoalFieldProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing' | 'onBlur'> {
  refused: boolean;
}

export function DailyGoalField({ refused, ...rest }: DailyGoalFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...rest}
      label={t('settings.dailyGoal.label')}
      hint={t('settings.dailyGoal.hint', DAILY_GOAL)}
      error={refused ? t('settings.dailyGoal.refused', DAILY_GOAL) : null}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
