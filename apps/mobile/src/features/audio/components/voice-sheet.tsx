import { VOICE_STYLES, voicePart, type VoiceStyle } from '@mandarin/content/speech';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { DownloadGate } from '@/features/downloads/components/download-gate';
import { updateProfile } from '@/features/study/actions';
import { routes } from '@/lib/routes';
import { space } from '@/theme';
import { useVoice, useVoiceStyles } from '../queries';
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
  const { chosen } = useVoiceStyles();
  const choosing = useMutation({ mutationFn: (audioStyle: VoiceStyle) => updateProfile({ audioStyle }) });
  const openPaywall = () => {
    onClose();
    router.push(routes.paywall);
  };
  return (
    <Sheet title={t('audio.style')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('audio.style')} style={styles.options}>
        {VOICE_STYLES.map((style) => (
          <VoiceOption
            key={style}
            style={style}
            isChosen={style === chosen}
            onChoose={() => choosing.mutate(style)}
            onLocked={openPaywall}
          />
        ))}
      </View>
      {choosing.isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      <AppText variant="small" color="softText">
        {t('audio.assembled')}
      </AppText>
      {chosen && (
        <DownloadGate inCard parts={[voicePart(chosen)]} what={t(`audio.voices.style${chosen}.speaker`)}>
          <SampleAndLicence key={chosen} />
        </DownloadGate>
      )}
    </Sheet>
  );
}

function SampleAndLicence() {
  const { t } = useTranslation();
  const voice = useVoice();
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
