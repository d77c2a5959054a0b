import { lookUpGlyph, type GlyphInfo } from '../characters';
import { readText } from '../dictionary';
import type { ContentPack } from '../pack';
import { A_NAME, entryMeanings, isName, withMeanings, wordingsOf, type Reading } from '../senses';
import { isHan, type Script, type Token } from '../text';
import { entryOf } from './subject-id';

/** What a card teaches. A content pack that lacks it knows only its spelling. */
export interface Subject extends Reading {
  meaning: string | null;
  entryId: string | null;
  /** What is known of its simplified glyph, if it is a character. */
  character: GlyphInfo | null;
  /** Those of a phrase or a name that is no entry. */
  words?: Token[];
}

/** A longer text with a capital is a phrase that begins with a name. */
const LONGEST_NAME = 4;

/** A phrase or a name that is no entry, word by word. */
async function fromItsWords(pack: ContentPack, word: Reading): Promise<Pick<Subject, 'pinyin' | 'meaning' | 'words'>> {
  const words = (await withMeanings(pack, await readText(pack, word.simplified))).filter(({ pinyin }) => pinyin);
  const literally = words.flatMap(({ meaning }) => wordingsOf(meaning ?? '').slice(0, 1)).join(' + ');
  return {
    pinyin: word.pinyin ?? (words.map(({ pinyin }) => pinyin).join(' ') || null),
    meaning: isName(word) && [...word.simplified].length <= LONGEST_NAME ? A_NAME : literally || null,
    words,
  };
}

export async function readSubject(pack: ContentPack, subjectId: string): Promise<Subject> {
  const [simplified, traditional = simplified, pinyin] = subjectId.split('|');
  const character = isHan(simplified) ? await lookUpGlyph(pack, simplified) : null;
  if (character && simplified === subjectId) {
    const [{ pinyin, entryIds }] = character.readings;
    return {
      simplified,
      traditional: character.traditional,
      pinyin,
      meaning: character.meaning,
      entryId: entryIds[0],
      character,
    };
  }
  const word = { simplified, traditional, pinyin: pinyin || null };
  const entry = await entryOf(pack, word);
  if (!entry) return { ...word, ...(await fromItsWords(pack, word)), entryId: null, character };
  const meaningOf = await entryMeanings(pack);
  return { ...word, pinyin: word.pinyin ?? entry.pinyin, meaning: meaningOf(entry), entryId: entry.id, character };
}

export interface SubjectRow extends Pick<Subject, 'pinyin' | 'meaning' | 'entryId' | 'words'> {
  text: string;
}

/** A subject as a pack's row shows it. */
export async function describeSubject(pack: ContentPack, subjectId: string, script: Script): Promise<SubjectRow> {
  const { pinyin, meaning, entryId, words, [script]: text } = await readSubject(pack, subjectId);
  return { text, pinyin, meaning, entryId, words };
}
