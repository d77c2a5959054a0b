import { inScript, lookUpGlyph, lookUpGlyphs, type GlyphInfo } from '../characters';
import { entriesSpelled, entryId, type Entry } from '../dictionary';
import type { ContentPack } from '../pack';
import { characterEntry, type Reading } from '../senses';
import { cleanProse, hanGlyphs, inRunningForms, inStandardForms, isHan, type Script } from '../text';

/*
 * A subject's id is the same in both scripts. That of a character in its everyday form and reading is its simplified
 * glyph. Any other is shaped like an entry's id, with the pinyin of a single character in lower case.
 */

const isSameForm = (a: string, b: string) => inRunningForms(a) === inRunningForms(b);

/** The subject of a character in one form and reading, given what is known of its simplified glyph. */
function characterSubject(
  { simplified, traditional, pinyin }: Reading & { pinyin: string },
  everyday: GlyphInfo | null | undefined,
): string {
  const syllable = pinyin.toLowerCase();
  const isEveryday =
    everyday?.id === simplified &&
    everyday.readings[0].pinyin === syllable &&
    isSameForm(everyday.traditional, traditional);
  return isEveryday ? simplified : entryId({ simplified, traditional: inStandardForms(traditional), pinyin: syllable });
}

/** The subject of a dictionary entry, given what is known of the glyphs that are entries. */
export const entrySubject = (entry: Entry, glyphs: ReadonlyMap<string, GlyphInfo>): string =>
  isHan(entry.simplified) ? characterSubject(entry, glyphs.get(entry.simplified)) : entry.id;

/** The dictionary's entry for a character, word or token. Running text may write it 舞台 where the entry has 舞臺. */
export async function entryOf(pack: ContentPack, word: Reading): Promise<Entry | undefined> {
  const entries = (await entriesSpelled(pack, word.simplified)).filter((entry) => entry.simplified === word.simplified);
  if (isHan(word.simplified)) return characterEntry(word, entries);
  const sameForm = entries.filter(({ traditional }) => isSameForm(traditional, word.traditional));
  const { pinyin } = word;
  return (
    sameForm.find((entry) => entry.id === entryId({ ...word, pinyin: pinyin ?? '' })) ??
    sameForm.find((entry) => !pinyin || entry.pinyin === pinyin)
  );
}

/** The subject that saving an entry, a token, a phrase, or a character as it is read in a word would add. */
export async function subjectOfWord(pack: ContentPack, word: Reading): Promise<string> {
  const entry = await entryOf(pack, word);
  if (!isHan(word.simplified)) return entry?.id ?? entryId({ ...word, pinyin: word.pinyin ?? '' });
  return entry ? characterSubject(entry, await lookUpGlyph(pack, word.simplified)) : word.simplified;
}

/** The subjects of some glyphs as `script` shows them, without repeats: in Traditional 後 is 后, and 后 an empress. */
export async function subjectsOfGlyphs(
  pack: ContentPack,
  glyphs: readonly string[],
  script: Script,
): Promise<string[]> {
  const han = hanGlyphs(cleanProse(glyphs.join('')));
  const shown = new Map([...(await lookUpGlyphs(pack, han))].map(([glyph, info]) => [glyph, inScript(info, script)]));
  const everyday = await lookUpGlyphs(
    pack,
    [...shown.values()].map(({ id }) => id),
  );
  const subjectOf = (glyph: string) => {
    const info = shown.get(glyph);
    if (!info) return glyph;
    const isAlsoTraditional = script === 'traditional' && info.inTraditional !== null;
    const traditional = isAlsoTraditional ? glyph : info.traditional;
    return characterSubject(
      { simplified: info.id, traditional, pinyin: info.readings[0].pinyin },
      everyday.get(info.id),
    );
  };
  return [...new Set(han.map(subjectOf))];
}
