import { notesOn } from '@mandarin/content/notes';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';

export function useNotes(characterId: string) {
  const script = useScript();
  return useContentQuery(['notes', characterId, script], (pack) => notesOn(pack, characterId, script));
}
