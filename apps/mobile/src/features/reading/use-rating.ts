import type { Gloss } from '@mandarin/content/passages';
import { READING_PACK_ID } from '@mandarin/study/records';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { savedCharactersOf } from '@/features/packs/saved-characters';
import { logReading } from '@/features/study/actions';
import { useContentPack } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { routes } from '@/lib/routes';

/** The choices on Passage Rating, and saving them in one write. Every tapped character starts ticked. */
export function useRating(passageId: string, tapped: readonly Gloss[]) {
  const content = useContentPack();
  const script = useScript();
  const [score, setScore] = useState<number | null>(null);
  const [packId, setPackId] = useState(READING_PACK_ID);
  const [unticked, setUnticked] = useState<readonly string[]>([]);
  const ticked = tapped.filter(({ simplified }) => !unticked.includes(simplified));
  const toggle = ({ simplified }: Gloss) =>
    setUnticked((ids) => (ids.includes(simplified) ? ids.filter((id) => id !== simplified) : [...ids, simplified]));

  // The button is disabled only a moment after a tap, which a double tap beats.
  const isSubmitted = useRef(false);
  const saving = useMutation({
    async mutationFn(comprehension: number) {
      const glyphs = ticked.map((character) => character[script]);
      const characters = await savedCharactersOf(content, glyphs, script);
      const tappedCharacterIds = tapped.map(({ simplified }) => simplified);
      await logReading({ passageId, comprehension, tappedCharacterIds }, { packId, characters });
    },
    onError: () => (isSubmitted.current = false),
    onSuccess() {
      // Back from the stats leads to the library, not to a rating that could be saved twice.
      router.dismissTo(routes.read);
      router.push(routes.readingStats);
    },
  });
  function save() {
    if (score === null || isSubmitted.current) return;
    isSubmitted.current = true;
    saving.mutate(score);
  }
  return { score, setScore, packId, setPackId, ticked, toggle, save, status: saving.status };
}
