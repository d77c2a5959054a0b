import { ownWord } from '@mandarin/content/character-page';
import { entriesById } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { readPhrase } from '@mandarin/content/phrases';
import { withMeanings } from '@mandarin/content/senses';
import { usageOf, wordDetails } from '@mandarin/content/usage';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';

export const useWordDetails = (id: string) => useContentQuery(['word', id], (pack) => wordDetails(pack, id));

/** How a character is used as a word of its own, in one reading. */
export function useCharacterUsage(glyph: string, reading: string) {
  const script = useScript();
  return useContentQuery(['character-usage', glyph, script, reading], async (pack) => {
    const entry = await ownWord(pack, glyph, script, reading);
    return entry ? { entry, usage: await usageOf(pack, entry) } : null;
  });
}

async function readPhraseDetails(pack: ContentPack, text: string, english: string) {
  const phrase = await readPhrase(pack, text, english);
  const tokens = await withMeanings(pack, phrase.tokens, english);
  const entries = await entriesById(
    pack,
    tokens.flatMap(({ entryId }) => entryId ?? []),
  );
  const words = tokens.flatMap(({ entryId, meaning }) => {
    const entry = entries.get(entryId ?? '');
    return entry ? { entry, meaning: meaning ?? undefined } : [];
  });
  return words.length ? { phrase, words } : null;
}

/** A phrase with its words, each in the sense that it has there. */
export const usePhraseDetails = (text: string, english: string) =>
  useContentQuery(['phrase', text, english], (pack) => readPhraseDetails(pack, text, english));
