import { useTranslation } from 'react-i18next';
import { RadioRow } from '@/components/radio-row';
import { useDeviceVoice } from '../extra-voice';

export function DeviceVoiceOption({ isChosen, onChoose }: { isChosen: boolean; onChoose: () => void }) {
  const { t } = useTranslation();
  const voice = useDeviceVoice(true);
  return (
    <RadioRow
      isChosen={isChosen}
      disabled={!voice}
      title={t('audio.device.name')}
      detail={t(voice === null ? 'audio.device.absent' : 'audio.device.about')}
      onPress={onChoose}
    />
  );
}
