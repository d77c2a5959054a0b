import { charactersOf, entriesSpelled, entryById, referredEntries, wordsWith } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { search, type GroupLengths } from '@mandarin/content/search';
import { keepPreviousData } from '@tanstack/react-query';
import { useContentQuery } from '@/hooks/use-content';
import type { WordDetails } from './types';

/** Long enough to serve a backspace, and short enough that the answers to every keystroke don't pile up. */
const RESULTS_KEPT_MS = 30_000;

/** Each text has its own key, so a slow answer can't replace a newer one. The last answer shows meanwhile. */
export const useSearchResults = (text: string, lengths: GroupLengths) =>
  useContentQuery(['search', text, lengths], async (pack) => ({ text, ...(await search(pack, text, lengths)) }), {
    placeholderData: keepPreviousData,
    gcTime: RESULTS_KEPT_MS,
  });

async function readWordDetails(pack: ContentPack, id: string): Promise<WordDetails | null> {
  const entry = await entryById(pack, id);
  if (!entry) return null;
  const [spelledAlike, characters, measureWords, variantOf, seeAlso] = await Promise.all([
    entriesSpelled(pack, entry.simplified),
    ...[charactersOf(entry), entry.measureWords, entry.variantOf, entry.seeAlso].map((references) =>
      referredEntries(pack, references),
    ),
  ]);
  const otherReadings = spelledAlike.filter((other) => other.id !== id && other.pinyin !== entry.pinyin);
  return { entry, characters, related: { measureWords, otherReadings, variantOf, seeAlso } };
}

export const useWordDetails = (id: string) => useContentQuery(['word', id], (pack) => readWordDetails(pack, id));

export const useWordsWith = (text: string, limit: number) =>
  useContentQuery(['words-with', text, limit], (pack) => wordsWith(pack, text, limit), {
    placeholderData: keepPreviousData,
  });
