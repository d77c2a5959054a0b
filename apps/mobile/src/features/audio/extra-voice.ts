import { SPARE_VOICE } from '@mandarin/content/speech';
import type { Region } from '@mandarin/content/text';
import { useQuery, type QueryObserverOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as z from 'zod/mini';
import { useRegion } from '@/hooks/use-region';
import { findDeviceVoice, type DeviceVoice } from '@/lib/audio/device-voice';
import { queryClient } from '@/common/query-client';
import { deviceValue } from '@/lib/storage/device-value';
import { useRareQuery } from '@/hooks/use-rare-query';

/* The free voices beside the four styles. Which of them exist depends on the device, so the choice is never synced. */

const extraSchema = z.nullable(z.literal(['device', SPARE_VOICE]));

export type ExtraVoice = NonNullable<z.infer<typeof extraSchema>>;

const stored = deviceValue('extra-voice', extraSchema, null);
const choiceQuery = { queryKey: ['extra-voice'], queryFn: () => stored.read() };

/** Null while the Profile's style applies, and undefined until that is known. */
export function useExtraVoice(): ExtraVoice | null | undefined {
  const { data, isError } = useQuery(choiceQuery);
  return isError ? null : data;
}

export async function chooseExtraVoice(voice: ExtraVoice | null): Promise<void> {
  await stored.write(voice);
  queryClient.setQueryData(choiceQuery.queryKey, voice);
}

const deviceVoiceQuery = (region: Region): QueryObserverOptions<DeviceVoice | null> => ({
  queryKey: ['device-voice', region],
  queryFn: () => findDeviceVoice(region),
  // The learner may install a voice, and a slow engine may answer the next time.
  staleTime: ({ state }) => (state.data ? Infinity : 0),
});

/** Undefined while it is looked for. Asking starts a phone's speech engine, so that waits until it is wanted. */
export function useDeviceVoice(isWanted: boolean): DeviceVoice | null | undefined {
  const region = useRegion();
  return useRareQuery(useMemo(() => (isWanted ? deviceVoiceQuery(region) : null), [isWanted, region]))?.data;
}
