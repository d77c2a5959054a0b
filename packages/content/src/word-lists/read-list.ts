import { decodeText } from '../decoding';
import { openDictionary, type Dictionary } from '../dictionary';
import type { ContentPack } from '../pack';
import { ankiRows, type WithDatabase } from './anki-package';
import { tableRows } from './columns';
import { checkSize, WordListError } from './limits';
import { matchRows } from './match-rows';
import { pacing, type Pace } from './pace';
import { plecoRows } from './pleco-xml';
import { textRows } from './text-list';
import type { ListRow, WordList } from './types';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const OPENING_LENGTH = 10_000;
/** A list with fewer undecodable characters than this is read, and only their rows are left out. */
const MOST_GARBLED_SHARE = 0.01;

export interface ListFile {
  bytes: number;
  data(): Promise<Uint8Array>;
}

export interface ReadOptions {
  withDatabase: WithDatabase;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

function rowsOfText(dictionary: Dictionary, text: string, pace: Pace): Promise<ListRow[]> {
  const opening = text.slice(0, OPENING_LENGTH).trimStart();
  const garbled = opening.split('\ufffd').length - 1;
  if (opening.includes('\0') || garbled > MOST_GARBLED_SHARE * opening.length)
    throw new WordListError('notUnicodeText');
  if (/^[[\s]*\{\s*"/.test(opening)) throw new WordListError('json');
  if (opening.startsWith('<') && opening.includes('<plecoflash')) return plecoRows(text, pace);
  if (opening.startsWith('<?xml')) throw new WordListError('xmlNotFromPleco');
  return textRows(dictionary, text, pace);
}

async function rowsOfFile(dictionary: Dictionary, file: ListFile, withDatabase: WithDatabase, pace: Pace) {
  checkSize(file.bytes);
  const bytes = await file.data();
  const isZip = ZIP_SIGNATURE.every((byte, at) => bytes[at] === byte);
  return isZip
    ? tableRows(dictionary, await ankiRows(bytes, withDatabase, pace), [], pace)
    : rowsOfText(dictionary, decodeText(bytes), pace);
}

/** Reads pasted text, or a file in any format that docs/word-lists.md lists. Rejects with `WordListError` if it is refused. */
export async function readWordList(
  pack: ContentPack,
  source: string | ListFile,
  { withDatabase, onProgress }: ReadOptions,
): Promise<WordList> {
  const dictionary = await openDictionary(pack);
  const pace = pacing(onProgress);
  const rows = await (typeof source === 'string'
    ? rowsOfText(dictionary, source, pace)
    : rowsOfFile(dictionary, source, withDatabase, pace));
  const list = await matchRows(dictionary, rows, pace);
  if (list.words.length === 0 && list.unread.every(({ reason }) => reason === 'noChinese')) {
    throw new WordListError('noChinese');
  }
  return list;
}
