import { taughtCharacters } from '../characters';
import { parseEntryId } from '../dictionary';
import { oncePerPack, type ContentPack } from '../pack';
import { withoutBrackets } from '../senses';
import type { Script, Spelling } from '../text';
import { levelMeanings, levelWords } from './level-words';

/** Something that the levels teach, and so an answer that a learner may think of. */
export interface Rival extends Spelling {
  /** In lower case. */
  pinyin: string;
  meaning: string;
}

/** By how many characters they have, since a prompt tells that. */
const taughtByLength = oncePerPack(async (pack) => {
  const [characters, words, meanings] = await Promise.all([
    taughtCharacters(pack),
    levelWords(pack),
    levelMeanings(pack),
  ]);
  const byLength: Rival[][] = [[], [...characters]];
  words.forEach(({ id }, at) => {
    const word = parseEntryId(id);
    if (word)
      (byLength[[...word.simplified].length] ??= []).push({
        ...word,
        pinyin: word.pinyin.toLowerCase(),
        meaning: meanings[at],
      });
  });
  return byLength;
});

/** The other taught characters or words that are as long as this one. */
export async function peersOf(pack: ContentPack, answer: Spelling, script: Script): Promise<Rival[]> {
  const peers = (await taughtByLength(pack)).at([...answer.simplified].length) ?? [];
  return peers.filter((peer) => peer[script] !== answer[script]);
}

/** The glosses of a meaning without their notes, so that "to see (someone)" and "see" compare equal. */
export const glossesOf = (meaning: string): string[] =>
  withoutBrackets(meaning)
    .split(/[;,]/)
    .map((gloss) => gloss.trim().replace(/^to /, ''))
    .filter(Boolean);

/** Those that a meaning would also bring to mind, the likest first: one that has its first gloss, or most of them. */
export function meaningRivals(peers: readonly Rival[], meaning: string): Rival[] {
  const glosses = glossesOf(meaning);
  return peers
    .filter((peer) => peer.meaning === meaning || glosses.some((gloss) => peer.meaning.includes(gloss)))
    .map((peer) => {
      const own = glossesOf(peer.meaning);
      const shared = glosses.filter((gloss) => own.includes(gloss));
      const share = peer.meaning === meaning ? 2 : shared.length / glosses.length;
      return { peer, likeness: share + (own.includes(glosses[0]) ? 0.5 : 0) };
    })
    .filter(({ likeness }) => likeness > 0.5)
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ peer }) => peer);
}
