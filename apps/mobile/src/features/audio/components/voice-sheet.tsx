import { RECORDED_VOICES, voicePart } from '@mandarin/content/speech';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { DownloadGate } from '@/features/downloads';
import { routes } from '@/common/routes';
import { space } from '@/theme';
import { chooseVoice } from '../actions';
import { useRecordedVoices, useVoices } from '../queries';
import { DeviceVoiceOption } from './device-voice-option';
import { PlayButton } from './play-button';
import { VoiceOption } from './voice-option';

/** "Hello, welcome to learning Chinese." */
const SAMPLE = [
  { simplified: '你好', pinyin: 'ni3 hao3' },
  { simplified: '，', pinyin: null },
  { simplified: '欢迎', pinyin: 'huan1 ying2' },
  { simplified: '学习', pinyin: 'xue2 xi2' },
  { simplified: '中文', pinyin: 'Zhong1 wen2' },
];

export function VoiceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { chosen } = useRecordedVoices();
  const isSynthetic = Boolean(useVoices().synthetic);
  const choosing = useMutation({ mutationFn: chooseVoice });
  const openPaywall = () => {
    onClose();
    router.push(routes.paywall);
  };
  return (
    <Sheet title={t('audio.style')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('audio.style')} style={styles.options}>
        {RECORDED_VOICES.map((style) => (
          <VoiceOption
            key={style}
            style={style}
            isChosen={!isSynthetic && style === chosen}
            onChoose={() => choosing.mutate(style)}
            onLocked={openPaywall}
          />
        ))}
        <DeviceVoiceOption isChosen={isSynthetic} onChoose={() => choosing.mutate('device')} />
      </View>
      {choosing.isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      {(isSynthetic || chosen) && (
        <AppText variant="small" color="softText">
          {t(isSynthetic ? 'audio.device.caution' : 'audio.assembled')}
        </AppText>
      )}
      {isSynthetic && <PlayButton speech={SAMPLE} label={t('audio.sample')} />}
      {!isSynthetic && chosen && (
        <DownloadGate inCard parts={[voicePart(chosen)]} what={t(`audio.voices.style${chosen}.speaker`)}>
          <SampleAndLicence key={chosen} />
        </DownloadGate>
      )}
    </Sheet>
  );
}

function SampleAndLicence() {
  const { t } = useTranslation();
  const voice = useVoices().recorded;
  const [showsLicence, setShowsLicence] = useState(false);
  return (
    <>
      <View style={styles.actions}>
        <PlayButton speech={SAMPLE} label={t('audio.sample')} />
        <RaisedButton
          kind="plain"
          label={t('audio.licence')}
          aria-expanded={showsLicence}
          disabled={voice === null}
          onPress={() => setShowsLicence(!showsLicence)}
          style={styles.wide}
        />
      </View>
      {showsLicence && <AppText variant="caption">{voice?.notice}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.md },
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  wide: { flex: 1 },
});
