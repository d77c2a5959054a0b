import { readableOwnText } from '@mandarin/content/own-texts';
import { useQuery } from '@tanstack/react-query';
import { readBookmark } from '@/features/reading';
import { useContentPack } from '@/hooks/use-content';
import { shelf } from './shelf';

export const OWN_TEXTS_KEY = ['own-texts'];

export const useOwnTexts = () => useQuery({ queryKey: OWN_TEXTS_KEY, queryFn: () => shelf.list() });

/** A text with the learner's place in it. It is read anew each time that it is opened. */
export function useOwnText(id: string) {
  const pack = useContentPack();
  return useQuery({
    queryKey: ['own-text', id],
    gcTime: 0,
    async queryFn() {
      const [kept, { section }] = await Promise.all([shelf.read(id), readBookmark(id)]);
      return kept && { text: readableOwnText(pack, kept), tier: kept.tier, place: section };
    },
  });
}
