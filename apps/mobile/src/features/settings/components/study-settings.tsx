import { parseDailyGoal } from '@mandarin/study/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RaisedCard } from '@/components/raised-card';
import { useProfile } from '@/study/queries';
import { space } from '@/theme';
import { useProfileEdit } from '../use-profile-edit';
import { DailyGoalField } from './daily-goal-field';
import { NotationChoice } from './notation-choice';
import { RegionChoice } from './region-choice';
import { ScriptChoice } from './script-choice';
import { StartLevelChoice } from './start-level-choice';

export function StudySettings() {
  const { t } = useTranslation();
  const profile = useProfile();
  const edit = useProfileEdit();
  return (
    <RaisedCard title={t('settings.study')} style={styles.card}>
      <ScriptChoice chosen={profile.script} onChoose={(script) => edit({ script })} />
      <NotationChoice chosen={profile.notation} onChoose={(notation) => edit({ notation })} />
      <RegionChoice script={profile.script} chosen={profile.region} onChoose={(region) => edit({ region })} />
      <StartLevelChoice chosen={profile.startLevel} onChoose={(startLevel) => edit({ startLevel })} />
      <GoalSetting goal={profile.dailyGoal} onChange={(dailyGoal) => edit({ dailyGoal })} />
    </RaisedCard>
  );
}

/** Saves each valid number as it is typed, since an iPhone's number pad has no key to submit with. */
function GoalSetting({ goal, onChange }: { goal: number; onChange: (goal: number) => void }) {
  const [draft, setDraft] = useState<{ typed: string; goalBefore: number } | null>(null);
  const [isRefused, setIsRefused] = useState(false);

  function type(typed: string) {
    const goalBefore = draft?.goalBefore ?? goal;
    setDraft({ typed, goalBefore });
    const parsed = parseDailyGoal(typed);
    // One digit may be on its way to a valid number.
    setIsRefused(parsed === null && typed.length > 1);
    // 250 passes through 25, which must not stay as the goal.
    onChange(parsed ?? goalBefore);
  }

  function finish() {
    if (draft && parseDailyGoal(draft.typed) === null) setIsRefused(true);
    else setDraft(null);
  }

  return (
    <DailyGoalField
      value={draft?.typed ?? String(goal)}
      refused={isRefused}
      onChangeText={type}
      onSubmitEditing={finish}
      onBlur={finish}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
