import { voicePart, type VoiceStyle } from '@mandarin/content/speech';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { LockBadge } from '@/features/billing/components/lock-badge';
import { useLocks } from '@/features/billing/use-locks';
import { useContentPack } from '@/hooks/use-content';

interface VoiceOptionProps {
  style: VoiceStyle;
  isChosen: boolean;
  onChoose: () => void;
  onLocked: () => void;
}

export function VoiceOption({ style, isChosen, onChoose, onLocked }: VoiceOptionProps) {
  const { t } = useTranslation();
  const isInPack = useContentPack().has(voicePart(style));
  const isLocked = useLocks().isLocked({ voice: style }) && isInPack;
  return (
    <LinkRow
      role="radio"
      aria-checked={isChosen}
      disabled={!isInPack}
      leading={
        <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color={isChosen ? 'primary' : 'softText'} />
      }
      title={t(`audio.voices.style${style}.speaker`)}
      detail={isInPack ? t(`audio.voices.style${style}.about`) : t('audio.notInPack')}
      trailing={isLocked && <LockBadge />}
      onPress={isLocked ? onLocked : onChoose}
    />
  );
}
