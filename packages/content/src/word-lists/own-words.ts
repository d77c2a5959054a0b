import { entryId, readText } from '../dictionary';
import type { ContentPack } from '../pack';
import type { ListWord } from './types';

/** What the learner's records hold, in code points. */
const LONGEST_ID = 400;
const LONGEST_MEANING = 500;

export interface Unknown {
  /** As the row writes it, in one script or both. */
  forms: readonly string[];
  readings: readonly string[];
  meaning: string;
}

export type Identified = Pick<ListWord, 'subjectId' | 'simplified' | 'traditional' | 'pinyin' | 'meaning' | 'isOwn'>;

/** Both spellings and the pinyin of each text, read in one pass. */
async function readEach(pack: ContentPack, texts: readonly string[]) {
  const tokens = texts.length > 0 ? await readText(pack, texts.join('\n')) : [];
  const lines = (field: 'simplified' | 'traditional') =>
    tokens
      .map((token) => token[field])
      .join('')
      .split('\n');
  const [simplified, traditional] = [lines('simplified'), lines('traditional')];
  const pinyin = tokens
    .map((token) => token.pinyin ?? token.simplified.replace(/[^\n]/g, ''))
    .join(' ')
    .split('\n');
  return texts.map((_, line) => ({
    simplified: simplified[line],
    traditional: traditional[line],
    pinyin: pinyin[line].replace(/ +/g, ' ').trim(),
  }));
}

/** Words and phrases that the dictionary lacks. The annotator supplies the script and the pinyin that a row leaves out. */
export async function ownWords(pack: ContentPack, unknowns: readonly Unknown[]): Promise<Identified[]> {
  const read = await readEach(
    pack,
    unknowns.map(({ forms }) => forms[0]),
  );
  return unknowns.map(({ forms, readings, meaning }, index) => {
    const { simplified } = read[index];
    const traditional = forms.find((form) => form !== simplified) ?? read[index].traditional;
    const pinyin = readings.find((reading) => /[1-4]/.test(reading)) ?? read[index].pinyin;
    const fullId = entryId({ simplified, traditional, pinyin });
    return {
      subjectId: fullId.length > LONGEST_ID ? entryId({ simplified, traditional, pinyin: '' }) : fullId,
      simplified,
      traditional,
      pinyin: pinyin.length > LONGEST_ID ? null : pinyin || null,
      meaning: [...meaning].slice(0, LONGEST_MEANING).join('') || null,
      isOwn: true,
    };
  });
}
