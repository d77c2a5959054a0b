import { join } from 'node:path';
import type { Phrase } from '@mandarin/content/phrases';
import { convertProse } from '../notes/markdown';
import { WRITTEN_FOLDER } from '../paths';
import { expectFields, readWritten, type Report } from '../written/lines';
import type { WordReader } from '../written/words';

export const PHRASEBOOK_FOLDER = join(WRITTEN_FOLDER, 'phrasebook');

export interface WordedPhrase extends Phrase {
  /** Every way to say it in English. */
  wordings: string[];
}

/** Reads `I can't afford it; it's more than I can pay | 我 买不起 | when it is used`. */
export function readPhrasebook(reader: WordReader, report: Report): WordedPhrase[] {
  function parse(fields: string[]): WordedPhrase {
    expectFields(fields, ['English; other wordings', 'Chinese', 'when it is used'], 1);
    const [english, chinese, note] = fields;
    const wordings = english.split(/;\s*/).filter(Boolean);
    return {
      // Like a headword, a phrase has no closing mark but that of a question.
      tokens: reader.tokensOf(chinese.replace(/[。！]$/, '')),
      english: wordings[0],
      note: note && convertProse(note, reader.annotate),
      origin: 'written',
      wordings,
    };
  }
  return readWritten(PHRASEBOOK_FOLDER, parse, report);
}
