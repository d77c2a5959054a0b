import { SPARE_VOICE, voicePart, type RecordedVoice } from '@mandarin/content/speech';
import { useTranslation } from 'react-i18next';
import { RadioRow } from '@/components/radio-row';
import { LockBadge, useLocks } from '@/features/billing';
import { useContentPack } from '@/hooks/use-content';

interface VoiceOptionProps {
  style: RecordedVoice;
  isChosen: boolean;
  onChoose: () => void;
  onLocked: () => void;
}

export function VoiceOption({ style, isChosen, onChoose, onLocked }: VoiceOptionProps) {
  const { t } = useTranslation();
  const isInPack = useContentPack().has(voicePart(style));
  const isLocked = useLocks().isLocked({ voice: style }) && isInPack && style !== SPARE_VOICE;
  if (!isInPack && style === SPARE_VOICE) return null;
  return (
    <RadioRow
      isChosen={isChosen}
      disabled={!isInPack}
      title={t(`audio.voices.style${style}.speaker`)}
      detail={isInPack ? t(`audio.voices.style${style}.about`) : t('audio.notInPack')}
      trailing={isLocked && <LockBadge />}
      onPress={isLocked ? onLocked : onChoose}
    />
  );
}
