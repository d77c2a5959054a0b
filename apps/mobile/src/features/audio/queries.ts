import type { ContentPack } from '@mandarin/content/pack';
import {
  bundledStyle,
  loadVoice,
  planSpeech,
  VOICE_STYLES,
  voicePart,
  type SpeechPlan,
  type SpeechToken,
  type Voice,
  type VoiceStyle,
} from '@mandarin/content/speech';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLocks } from '@/features/billing/use-locks';
import { usePresentParts } from '@/features/downloads/use-parts';
import { useProfile } from '@/features/study/queries';
import { contentQuery, useContentPack } from '@/hooks/use-content';

interface Styles {
  /** The learner's choice, unless it is locked or not in this content pack. */
  chosen?: VoiceStyle;
  /** The bundled style stands in until the chosen one is downloaded. */
  speaking?: VoiceStyle;
}

export function useVoiceStyles(): Styles {
  const { audioStyle } = useProfile();
  const { isLocked } = useLocks();
  const pack = useContentPack();
  const present = usePresentParts();
  const bundled = bundledStyle(pack.manifest);
  const isOpen = pack.has(voicePart(audioStyle)) && !isLocked({ voice: audioStyle });
  const chosen = VOICE_STYLES.find((style) => isOpen && style === audioStyle) ?? bundled;
  return { chosen, speaking: chosen && present.has(voicePart(chosen)) ? chosen : bundled };
}

export const voiceQuery = (pack: ContentPack, style: VoiceStyle | undefined) =>
  contentQuery(pack, ['voice', style], async () => (style ? loadVoice(pack, style) : null));

/** Undefined while it loads, and null when there is no bank or it is damaged. */
export function useVoice(): Voice | null | undefined {
  const { speaking } = useVoiceStyles();
  const query = useQuery(voiceQuery(useContentPack(), speaking));
  return query.isError ? null : query.data;
}

/** Undefined while the voice loads, and null when the text can't be voiced. */
export function useSpeechPlan(tokens: readonly SpeechToken[]): SpeechPlan | null | undefined {
  const voice = useVoice();
  return useMemo(() => voice && planSpeech(tokens, voice), [tokens, voice]);
}
