import { DICTIONARY_PART } from '@mandarin/content/dictionary';
import { PHRASES_PART } from '@mandarin/content/phrases';
import { sentenceLevelsWhere } from '@mandarin/content/search';
import { sentencesPart } from '@mandarin/content/sentences';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useContentPack } from '@/hooks/use-content';
import { preloadPart } from '@/lib/content/open-content';

/** A part that was read ahead is let go unless it is asked for again within a minute. */
const RENEW_MS = 20_000;

/** The search for a slip looks all over the dictionary, so what Search reads is held in memory while it is in view. */
export function useReadAhead(): void {
  const pack = useContentPack();
  useFocusEffect(
    useCallback(() => {
      const bundledLevels = sentenceLevelsWhere((part) => pack.manifest.parts[part]?.bundled);
      const parts = [DICTIONARY_PART, PHRASES_PART, ...bundledLevels.map(sentencesPart)];
      const hold = () =>
        parts.forEach((part) => void preloadPart(part, async () => (await pack.database(part)).readAhead?.()));
      hold();
      const timer = setInterval(hold, RENEW_MS);
      return () => clearInterval(timer);
    }, [pack]),
  );
}
