import { entriesKeyedAs, ranksContaining, readWithEntries, spellingKey, type Dictionary } from '../dictionary';
import { withMeanings } from '../senses';
import { hanGlyphs, type Token } from '../text';
import { foundHits, type Found, type Hit } from './found';
import { LONGEST_WORD } from './query';

const AS_WRITTEN = new Map<string, string>();

/** The entries that are written just so, or failing that in a mix of the scripts. */
export async function ranksSpelled(dictionary: Dictionary, text: string): Promise<number[]> {
  const written = spellingKey(text, AS_WRITTEN);
  const keyed = await entriesKeyedAs(dictionary, [written]);
  // A few entries, such as %, are nothing but a sign, and every sign has the same empty key.
  if (!written) return keyed.filter(({ entry }) => entry.simplified === text).map(({ rank }) => rank);
  const literal = keyed.filter(({ entry }) =>
    [entry.simplified, entry.traditional].some((spelling) => spellingKey(spelling, AS_WRITTEN) === written),
  );
  return (literal.length ? literal : keyed).map(({ rank }) => rank);
}

/** The word itself, then the words that contain it. */
export async function byCharacters(dictionary: Dictionary, text: string, limit: number): Promise<Found> {
  const written = spellingKey(text, AS_WRITTEN);
  if ([...written].length > LONGEST_WORD) return { kind: 'characters', ranks: [], exactCount: 0 };
  const [exact, containing] = await Promise.all([
    ranksSpelled(dictionary, written),
    ranksContaining(dictionary, written, limit),
  ]);
  return { kind: 'characters', ranks: [...exact, ...containing], exactCount: exact.length };
}

/** The words of a sentence in their order, each with the reading and the meaning that it has there. */
export async function bySentence(dictionary: Dictionary, text: string, noWord?: RegExp): Promise<Found> {
  const { tokens, weighed } = await readWithEntries(dictionary, text);
  const rankById = new Map(weighed.map(({ rank, entry }) => [entry.id, rank]));
  const rankOf = ({ entryId, simplified }: Token) =>
    noWord?.test(simplified) ? undefined : rankById.get(entryId ?? '');
  // A name or a long number has no entry, so its characters stand for it.
  const looseGlyphs = tokens.flatMap((token) => (rankOf(token) ? [] : hanGlyphs(token.simplified)));
  const [glossed, characters] = await Promise.all([
    withMeanings(dictionary.pack, tokens),
    looseGlyphs.length ? entriesKeyedAs(dictionary, looseGlyphs) : [],
  ]);
  const rankOfGlyph = (glyph: string, syllable: string | undefined) => {
    const spelled = characters.filter(({ entry }) => entry.simplified === glyph);
    return (spelled.find(({ entry }) => entry.pinyin === syllable) ?? spelled.at(0))?.rank ?? [];
  };
  const hits = glossed.flatMap((token): Hit[] => {
    const rank = rankOf(token);
    if (rank) return [{ type: 'rank', rank, meaning: token.meaning ?? undefined }];
    const syllables = token.pinyin?.toLowerCase().split(' ');
    return hanGlyphs(token.simplified)
      .flatMap((glyph, at) => rankOfGlyph(glyph, syllables?.[at]))
      .map((one) => ({ type: 'rank', rank: one }));
  });
  return foundHits('sentence', hits);
}

/** Digits that are said one by one make no word: the 三八 of a phone number is not Women's Day. */
const DIGITS = /^[零幺一二三四五六七八九点]{2,}$/;

/** The word that a text with a spelled number is, or else each word that it is said with. */
export async function bySpelledNumber(dictionary: Dictionary, text: string, limit: number): Promise<Found> {
  const words = await byCharacters(dictionary, text, limit);
  return words.exactCount > 0 ? words : bySentence(dictionary, text, DIGITS);
}
