import { SPARE_VOICE, type VoiceStyle } from '@mandarin/content/speech';
import { updateProfile } from '@/study/actions';
import { chooseExtraVoice, type ExtraVoice } from './extra-voice';

export async function chooseVoice(voice: VoiceStyle | ExtraVoice): Promise<void> {
  if (voice === 'device' || voice === SPARE_VOICE) return chooseExtraVoice(voice);
  await updateProfile({ audioStyle: voice });
  await chooseExtraVoice(null);
}
