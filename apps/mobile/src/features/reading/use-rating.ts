import { READING_PACK_ID } from '@mandarin/study/records';
import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { subjectsOf } from '@/features/packs';
import { logReading } from '@/study/actions';
import { useContentPack } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { routes } from '@/common/routes';
import { moveBookmark } from './bookmark';
import type { TappedItem } from './tapped';

/** The choices on Passage Rating, and saving them in one write. The characters start ticked, and their words don't. */
export function useRating(passageId: string, tapped: readonly TappedItem[]) {
  const content = useContentPack();
  const script = useScript();
  const navigation = useNavigation();
  const [score, setScore] = useState<number | null>(null);
  const [packId, setPackId] = useState(READING_PACK_ID);
  const [ticks, setTicks] = useState(() => tapped.map(({ isWord }) => !isWord));
  const ticked = tapped.filter((_, index) => ticks[index]);
  const toggle = (index: number) => setTicks((rows) => rows.map((isTicked, row) => isTicked !== (row === index)));
  const toggleAll = () => setTicks(tapped.map(() => ticked.length === 0));

  // The button is disabled only a moment after a tap, which a double tap beats.
  const isSubmitted = useRef(false);
  const saving = useMutation({
    async mutationFn(comprehension: number) {
      const found = ticked.map(({ gloss, sentence }) => subjectsOf(content, { word: gloss, sentence }, script));
      const subjects = (await Promise.all(found)).flat();
      const tappedCharacterIds = tapped.filter(({ isWord }) => !isWord).map(({ gloss }) => gloss.simplified);
      await logReading({ passageId, comprehension, tappedCharacterIds }, { packId, subjects });
      void moveBookmark(passageId, () => ({ tapped: [] }));
    },
    onError: () => (isSubmitted.current = false),
    onSuccess() {
      // Back from the stats leads to the library, not to a rating that could be saved twice.
      const tabs = navigation.getState()?.routes[0];
      // Naming the library draws every tab again, which is needless when it is the open one.
      if (tabs && getFocusedRouteNameFromRoute(tabs) === 'read') router.dismissAll();
      else router.dismissTo(routes.read);
      router.push(routes.readingStats);
    },
  });
  function save() {
    if (score === null || isSubmitted.current) return;
    isSubmitted.current = true;
    saving.mutate(score);
  }
  return { score, setScore, packId, setPackId, ticked, toggle, toggleAll, save, status: saving.status };
}
