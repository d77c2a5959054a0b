import type { ContentPack } from '@mandarin/content/pack';
import {
  bundledStyle,
  loadVoice,
  SPARE_VOICE,
  VOICE_STYLES,
  voicePart,
  type RecordedVoice,
  type Voice,
} from '@mandarin/content/speech';
import { useQuery } from '@tanstack/react-query';
import { useLocks } from '@/features/billing';
import { usePresentParts } from '@/features/downloads';
import { useProfile } from '@/study/queries';
import { contentQuery, useContentPack } from '@/hooks/use-content';
import type { DeviceVoice } from '@/lib/audio/device-voice';
import { useDeviceVoice, useExtraVoice } from './extra-voice';

interface RecordedVoices {
  /** The learner's choice, unless it is locked or not in this content pack. */
  chosen?: RecordedVoice;
  /** The bundled style stands in until the chosen one is downloaded. */
  speaking?: RecordedVoice;
}

export function useRecordedVoices(): RecordedVoices {
  const { audioStyle } = useProfile();
  const { isLocked } = useLocks();
  const pack = useContentPack();
  const present = usePresentParts();
  const isSpareChosen = useExtraVoice() === SPARE_VOICE && pack.has(voicePart(SPARE_VOICE));
  const bundled = bundledStyle(pack.manifest);
  const isOpen = pack.has(voicePart(audioStyle)) && !isLocked({ voice: audioStyle });
  const chosen = isSpareChosen
    ? SPARE_VOICE
    : (VOICE_STYLES.find((style) => isOpen && style === audioStyle) ?? bundled);
  return { chosen, speaking: chosen && present.has(voicePart(chosen)) ? chosen : bundled };
}

export const voiceQuery = (pack: ContentPack, voice: RecordedVoice | undefined) =>
  contentQuery(pack, ['voice', voice], async () => (voice ? loadVoice(pack, voice) : null));

/** Each is undefined while it loads. */
interface Voices {
  /** Null when there is no bank or it is damaged. */
  recorded: Voice | null | undefined;
  /** Null unless the device has a voice, and it was chosen or there is no recorded one. */
  synthetic: DeviceVoice | null | undefined;
}

export function useVoices(): Voices {
  const extra = useExtraVoice();
  const bank = useQuery(voiceQuery(useContentPack(), useRecordedVoices().speaking));
  const recorded = bank.isError ? null : bank.data;
  const isDeviceWanted = extra === 'device' || recorded === null;
  const device = useDeviceVoice(isDeviceWanted);
  if (extra === undefined) return { recorded: undefined, synthetic: undefined };
  return { recorded, synthetic: isDeviceWanted ? device : null };
}
