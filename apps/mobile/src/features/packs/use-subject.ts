import { describeSubject } from '@mandarin/content/flashcards';
import { isHan } from '@mandarin/content/text';
import { isEverydayCharacter } from '@mandarin/study/records';
import type { Href } from 'expo-router';
import { useSnapshot } from '@/study/store';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { routes } from '@/common/routes';

/** How a subject is written, read and meant, and where it is explained. Until that has loaded it has only its spelling. */
export function useSubject(subjectId: string) {
  const script = useScript();
  const own = useSnapshot(({ ownEntries }) => ownEntries.get(subjectId));
  const { data } = useContentQuery(['subject', subjectId, script], (pack) => describeSubject(pack, subjectId, script));
  const [simplified, traditional = simplified] = subjectId.split('|');
  const text = data?.text ?? { simplified, traditional }[script];
  const pinyin = own?.pinyin ?? data?.pinyin ?? null;
  /** The traditional form that tells 麵 from 面, which Simplified writes alike. */
  const form = isHan(simplified) && !isEverydayCharacter(subjectId) ? traditional : text;
  const meaning = own?.meaning ?? data?.meaning ?? null;
  const phrasePage = own?.meaning ? routes.phrase(simplified, own.meaning) : null;
  const wordPage = data?.entryId ? routes.word(data.entryId) : phrasePage;
  const page: Href | null = isHan(simplified) ? routes.character(form, data?.pinyin ?? undefined) : wordPage;
  return { simplified, text, form, pinyin, words: data?.words ?? [], meaning, page };
}
