import { notesOn } from '@mandarin/content/notes';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';

export function useNotes(subject: string) {
  const script = useScript();
  return useContentQuery(['notes', subject, script], (pack) => notesOn(pack, subject, script));
}
