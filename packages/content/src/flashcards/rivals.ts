import { taughtCharacters } from '../characters';
import { oncePerPack, type ContentPack } from '../pack';
import { glossesOf } from './senses';

/** The ids of the taught characters under each numbered reading and each gloss. */
const charactersByClue = oncePerPack(async (pack) => {
  const byClue = new Map<string, string[]>();
  for (const { id, pinyin, meaning } of await taughtCharacters(pack)) {
    for (const clue of [pinyin, ...glossesOf(meaning)]) byClue.set(clue, [...(byClue.get(clue) ?? []), id]);
  }
  return byClue;
});

/** The other taught characters that any of these readings or glosses would fit. */
export async function rivalsOf(pack: ContentPack, characterId: string, clues: readonly string[]): Promise<string[]> {
  const byClue = await charactersByClue(pack);
  return [...new Set(clues.flatMap((clue) => byClue.get(clue) ?? []))].filter((id) => id !== characterId);
}
