import type { Notation, Region, Script } from '@mandarin/content/text';
import { parseDailyGoal } from '@mandarin/study/profile';
import { DAILY_GOAL } from '@mandarin/study/records';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { ReturningLearnerRow } from '@/features/account';
import {
  DailyGoalField,
  ImportRow,
  NotationChoice,
  RegionChoice,
  ScriptChoice,
  StartLevelChoice,
} from '@/features/settings';
import { createProfile } from '@/study/actions';
import { deviceZone } from '@/lib/device-zone';
import { space } from '@/theme';

export function Onboarding() {
  const { t } = useTranslation();
  const [script, setScript] = useState<Script>('simplified');
  const [notation, setNotation] = useState<Notation>('pinyin');
  const [region, setRegion] = useState<Region>('mainland');
  const [startLevel, setStartLevel] = useState(1);
  const [typedGoal, setTypedGoal] = useState(String(DAILY_GOAL.initial));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saving = useMutation({ mutationFn: createProfile });
  const dailyGoal = parseDailyGoal(typedGoal);
  const isTraditional = script === 'traditional';

  function start() {
    setWasSubmitted(true);
    // A choice that is no longer on the screen doesn't count.
    const offered = isTraditional ? { notation, region } : {};
    if (dailyGoal !== null) saving.mutate({ script, ...offered, startLevel, dailyGoal, timezone: deviceZone() });
  }

  const footer = (
    <>
      {saving.isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      <RaisedButton label={t('onboarding.start')} busy={saving.isPending} onPress={start} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.form}>
        <View style={styles.welcome}>
          <AppText variant="display" role="heading" aria-level={1}>
            {t('onboarding.title')}
          </AppText>
          <AppText color="softText">{t('onboarding.lead')}</AppText>
        </View>
        <ScriptChoice chosen={script} onChoose={setScript} />
        {isTraditional && (
          <>
            <NotationChoice chosen={notation} onChoose={setNotation} />
            <RegionChoice script={script} chosen={region} onChoose={setRegion} />
          </>
        )}
        <StartLevelChoice chosen={startLevel} onChoose={setStartLevel} />
        <DailyGoalField
          value={typedGoal}
          refused={wasSubmitted && dailyGoal === null}
          onChangeText={setTypedGoal}
          onSubmitEditing={start}
        />
        <RaisedCard>
          <ReturningLearnerRow />
          <ImportRow title={t('onboarding.restore')} detail={t('onboarding.restoreDetail')} />
        </RaisedCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingTop: space.section, gap: space.xl },
  welcome: { gap: space.xs },
});
