import { asClock } from '@mandarin/content/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { IconAction } from '@/components/icon-action';
import { ProgressTrack } from '@/components/progress-track';
import { RaisedButton } from '@/components/raised-button';
import { layout, space } from '@/theme';
import type { PassageAudio } from '../use-passage-audio';

const RATES = [0.75, 1, 1.25];

/** The Reader's bar: play or pause, the time that is left, and the speed. */
export function PassagePlayer({ audio }: { audio: PassageAudio }) {
  const { t } = useTranslation();
  const { isUnavailable, isPlaying, positionMs, durationMs, rate } = audio;
  const button = (
    <RaisedButton
      iconOnly
      kind="plain"
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'audio.pause' : 'audio.play')}
      disabled={isUnavailable}
      onPress={audio.toggle}
    />
  );
  if (isUnavailable) {
    return (
      <View style={styles.transport}>
        {button}
        <AppText color="softText">{t('audio.unavailable')}</AppText>
      </View>
    );
  }

  const rates = RATES.map((value) => ({ value, label: t('audio.rate', { rate: value }) }));
  return (
    <View style={styles.bar}>
      <View style={[styles.transport, styles.widens]}>
        {button}
        <View style={styles.progress}>
          <ProgressTrack label={t('audio.progress')} done={positionMs} total={durationMs} style={styles.track} />
          <AppText variant="caption" color="softText">
            {asClock((durationMs - positionMs) / rate)}
          </AppText>
        </View>
        {audio.spokenToken !== null && !isPlaying && (
          <IconAction icon="restart" color="softText" label={t('audio.rewind')} onPress={audio.rewind} />
        )}
      </View>
      <ChoicePills label={t('audio.speed')} choices={rates} chosen={rate} onChoose={audio.setRate} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  transport: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  widens: { flexGrow: 1, flexBasis: 3 * layout.touchTarget },
  progress: { flex: 1, gap: space.xs / 2 },
  track: { height: space.sm, marginTop: space.sm },
});
