// A page lists only what is written with its own glyph, and nothing of a sibling form's.
import type { GlyphInfo } from '../characters';
import { entriesSpelled, parseEntryId, type Entry } from '../dictionary';
import type { ContentPack } from '../pack';
import type { ExampleSubject } from '../sentences';
import type { Script } from '../text';
import type { Character } from './leading-reading';

/** The learner's script, unless only the other has the glyph in its leading reading: 头发 would not show 髮. */
export function scriptOfWords({ glyph, readings }: GlyphInfo, chosen: Script): Script {
  const spelling = parseEntryId(readings[0].entryIds[0]);
  const other = chosen === 'simplified' ? 'traditional' : 'simplified';
  return spelling?.[chosen] !== glyph && spelling?.[other] === glyph ? other : chosen;
}

/** What finds a glyph's examples: 麵 has none with the 面 of 面前. */
export const exampleSubject = ({ glyph, id }: GlyphInfo, script: Script): ExampleSubject =>
  script === 'simplified' ? { simplified: glyph } : { simplified: id, traditional: glyph };

/** The glyph as a word of its own: the traditional 后 hòu is not 後. */
export const ownWord = async (
  pack: ContentPack,
  glyph: string,
  script: Script,
  reading: string,
): Promise<Entry | undefined> =>
  (await entriesSpelled(pack, glyph)).find((entry) => entry.pinyin === reading && entry[script] === glyph);

/** Notes tell of a character's usual form, which 麵 and the traditional 后 are not. */
export const hasNotes = ({ info, subject, level }: Character): boolean => level !== null && subject === info?.id;
