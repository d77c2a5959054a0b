import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { useRecordedVoices, useVoices } from '../queries';
import { VoiceSheet } from './voice-sheet';

/** Names the speaker who is heard, and opens the choice of voices. */
export function VoiceRow() {
  const { t } = useTranslation();
  const { speaking } = useRecordedVoices();
  const { recorded, synthetic } = useVoices();
  const speaker = speaking && recorded !== null ? t(`audio.voices.style${speaking}.speaker`) : t('audio.unavailable');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        leading={<Icon name="account-voice" color="softText" />}
        title={t('audio.style')}
        detail={synthetic ? t('audio.device.name') : speaker}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <VoiceSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
