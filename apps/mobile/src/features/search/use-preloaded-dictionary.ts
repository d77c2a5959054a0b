import { DICTIONARY_PART } from '@mandarin/content/dictionary';
import { useEffect } from 'react';
import { useContentPack } from '@/hooks/use-content';
import { preloadDatabase } from '@/lib/content/open-content';

/** Long enough for the first screen to have loaded what it needs. */
const DELAY_MS = 2000;

/** Opens the dictionary in the background, so that the first keystroke doesn't wait for it. */
export function usePreloadedDictionary(): void {
  const pack = useContentPack();
  useEffect(() => {
    const timer = setTimeout(() => void preloadDatabase(pack, DICTIONARY_PART), DELAY_MS);
    return () => clearTimeout(timer);
  }, [pack]);
}
