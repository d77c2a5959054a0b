import { taughtCharacters } from '../characters';
import { EVERYDAY_RANK, fromEntryRecord, openDictionary, parseEntryId, type EntryRecord } from '../dictionary';
import { oncePerPack, type ContentPack } from '../pack';
import { localReadingIn, type LocalReading } from '../regional';
import { readingKey } from '../search/reading-key';
import { entryMeanings, withoutBrackets } from '../senses';
import type { Region, Script, Spelling } from '../text';
import { levelMeanings, levelWords } from './level-words';

/** An answer that a learner may think of. */
export interface Rival extends Spelling {
  /** In lower case. */
  pinyin: string;
  meaning: string;
}

/** The glosses of a meaning without their notes, so that "to see (someone)" and "to see" compare equal. */
export const glossesOf = (meaning: string): string[] =>
  withoutBrackets(meaning)
    .split(/[;,]/)
    .map((gloss) => gloss.trim())
    .filter(Boolean);

const cluesOf = ({ simplified, pinyin, meaning }: Rival, localReading: LocalReading) => [
  localReading(simplified, pinyin),
  meaning,
  ...glossesOf(meaning),
];

/** Gives those of some length by each of their readings and glosses. A length is indexed when it is first asked for. */
const taughtOfLength = oncePerPack(async (pack) => {
  const [characters, words, meanings] = await Promise.all([
    taughtCharacters(pack),
    levelWords(pack),
    levelMeanings(pack),
  ]);
  const listed = words.flatMap(({ id }, at) => {
    const word = parseEntryId(id);
    return word ? { ...word, pinyin: word.pinyin.toLowerCase(), meaning: meanings[at] } : [];
  });
  const indexes = new Map<string, Map<string, Rival[]>>();
  function indexOf(length: number, region: Region, localReading: LocalReading) {
    const byClue = new Map<string, Rival[]>();
    for (const rival of [...characters, ...listed].filter(({ simplified }) => simplified.length === length)) {
      for (const clue of cluesOf(rival, localReading)) byClue.set(clue, [...(byClue.get(clue) ?? []), rival]);
    }
    indexes.set(region + length, byClue);
    return byClue;
  }
  return (length: number, region: Region, localReading: LocalReading) =>
    indexes.get(region + length) ?? indexOf(length, region, localReading);
});

async function everydayHomophones(pack: ContentPack, pinyin: string, localReading: LocalReading): Promise<Rival[]> {
  const [{ database }, meaningOf] = await Promise.all([openDictionary(pack), entryMeanings(pack)]);
  const { letters, shape } = readingKey(pinyin);
  const records = await database.all<EntryRecord>(
    `SELECT * FROM entry
     WHERE rank IN (SELECT rank FROM reading WHERE letters = ? AND shape = ? AND rank <= ${EVERYDAY_RANK})`,
    [letters, shape],
  );
  return records
    .map(fromEntryRecord)
    .filter((entry) => localReading(entry.simplified, entry.pinyin.toLowerCase()) === pinyin)
    .map((entry) => ({ ...entry, pinyin: entry.pinyin.toLowerCase(), meaning: meaningOf(entry) }));
}

/**
 * The other taught characters or words that are as long as this one, and share its sound or one of its glosses. Whoever
 * saved a word from outside the levels has met others, so it also has the everyday words of its sound.
 */
export async function peersOf(pack: ContentPack, answer: Rival, script: Script, region: Region): Promise<Rival[]> {
  const localReading = await localReadingIn(pack, region);
  const { length } = [...answer.simplified];
  const byClue = (await taughtOfLength(pack))(length, region, localReading);
  const taught = [...new Set(cluesOf(answer, localReading).flatMap((clue) => byClue.get(clue) ?? []))];
  const isOtherWord = length > 1 && !taught.some(({ simplified }) => simplified === answer.simplified);
  const heard = localReading(answer.simplified, answer.pinyin);
  const peers = isOtherWord ? [...taught, ...(await everydayHomophones(pack, heard, localReading))] : taught;
  return peers.filter((peer) => peer[script] !== answer[script]);
}

/** Those that a meaning would also bring to mind, the likest first: one that leads with its first gloss, or has most. */
export function meaningRivals(peers: readonly Rival[], meaning: string): Rival[] {
  const glosses = glossesOf(meaning);
  return peers
    .map((peer) => {
      const own = glossesOf(peer.meaning);
      const shared = glosses.filter((gloss) => own.includes(gloss));
      const share = peer.meaning === meaning ? 2 : shared.length / glosses.length;
      return { peer, likeness: share + (own.slice(0, 2).includes(glosses[0]) ? 0.5 : 0) };
    })
    .filter(({ likeness }) => likeness > 0.5)
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ peer }) => peer);
}
