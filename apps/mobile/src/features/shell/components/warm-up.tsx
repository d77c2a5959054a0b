import { DICTIONARY_PART, openDictionary } from '@mandarin/content/dictionary';
import { linkCatalogue } from '@mandarin/content/links';
import type { ContentPack } from '@mandarin/content/pack';
import { CATALOGUE_PART, type Tier } from '@mandarin/content/passages';
import type { RecordedVoice } from '@mandarin/content/speech';
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useRecordedVoices, voiceQuery } from '@/features/audio';
import { passageListQuery, useStartingTier } from '@/features/reading';
import { useContentPack } from '@/hooks/use-content';
import { preloadPart } from '@/lib/content/open-content';
import { queryClient } from '@/common/query-client';

/** Leaves a frame or two between steps, for a screen that has just got its data to be drawn. */
const PAUSE_MS = 30;
/** A learner who has just typed or tapped is about to do so again. */
const LULL_MS = 500;

/** Small parts come first, since a step that has begun holds up whatever the learner asks for next. */
const stepsFor = (pack: ContentPack, tier: Tier, voice: RecordedVoice | undefined) => [
  () => preloadPart(CATALOGUE_PART, () => queryClient.prefetchQuery(passageListQuery(pack, tier, null))),
  () => preloadPart('glyphs', pack.database),
  () => queryClient.prefetchQuery(voiceQuery(pack, voice)),
  () => preloadPart('links', () => linkCatalogue(pack)),
  () => preloadPart('strokes', pack.database),
  () => preloadPart(DICTIONARY_PART, () => openDictionary(pack)),
  // A module runs when one of its exports is first read, and these three take longest.
  () => Path,
  () => useSharedValue,
  () => Gesture,
];

/** Opens what the main screens need ahead of the first tap, a step at a time and only while the learner is idle. */
export function WarmUp() {
  const pack = useContentPack();
  const tier = useStartingTier();
  const { speaking } = useRecordedVoices();
  const [steps] = useState(() => stepsFor(pack, tier, speaking));

  useEffect(() => {
    const left = [...steps];
    let askedAt = -Infinity;
    const stopWatching = queryClient.getQueryCache().subscribe(({ query }) => {
      // Until the first step, it is the launch that asks.
      if (left.length < steps.length && query.state.fetchStatus === 'fetching' && query.isActive())
        askedAt = performance.now();
    });
    let timer = setTimeout(advance, PAUSE_MS);
    async function advance() {
      if (queryClient.isFetching() === 0 && performance.now() - askedAt > LULL_MS) await left.shift()?.();
      if (left.length > 0) timer = setTimeout(advance, PAUSE_MS);
    }
    return () => {
      left.length = 0;
      stopWatching();
      clearTimeout(timer);
    };
  }, [steps]);
  return null;
}
