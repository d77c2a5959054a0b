import { characterLinks, linkCatalogue } from '@mandarin/content/links';
import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { Script } from '@mandarin/content/text';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';

export const useLinkCatalogue = () => useContentQuery(['link-catalogue'], linkCatalogue);

/** The learner's script, unless the route names another: the family of 請 is traditional for everyone. */
export function useListScript(): Script {
  const { script } = useLocalSearchParams<{ script?: string }>();
  const chosen = useScript();
  return script === 'simplified' || script === 'traditional' ? script : chosen;
}

/** While one glyph's links load, those of the glyph before it stay. */
export function useCharacterLinks(glyph: string) {
  const script = useListScript();
  return useContentQuery(['links', glyph, script], (pack) => characterLinks(pack, glyph, script), {
    placeholderData: keepPreviousData,
  });
}
