import { join } from 'node:path';
import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';

/** One sense of an English word or phrase, from Wiktionary's translation tables. */
export interface TranslatedSense {
  english: string;
  wordClass: string;
  /** Simplified, in Wiktionary's order. */
  translations: string[];
}

const LINE = /^(.+?) (?:\{([^}]*)\}|(?=\([^{]*$))(.*?) ::(.*)$/;
/** Of a sense or of one translation. */
const NOT_EVERYDAY =
  /\[[^\]]*(?:vulgar|offensive|derogatory|slang|archaic|obsolete|dated|dialect|Cantonese|literary|rare)/i;
const CHINESE = /^[\p{Script=Han}，。？！、]+$/u;

/** Reads `銀行, 银行 /yínháng/, [goods] 交貨, 交货 /jiāohuò/`, where the simplified form comes last before its pinyin. */
export function parseTranslations(list: string): string[] {
  const withoutExplanations = list.replace(/\[[^\]]*\]/g, (aside) => (NOT_EVERYDAY.test(aside) ? '[rare]' : ''));
  return withoutExplanations.split(/(?<=\/(?: \[rare\])?) *, /).flatMap((item) => {
    const simplified = item.replace(/\/.*/, '').split(', ').at(-1)?.trim() ?? '';
    return CHINESE.test(simplified) && !NOT_EVERYDAY.test(item) ? [simplified] : [];
  });
}

export function readTranslatedSenses(folder: string | null): TranslatedSense[] {
  if (!folder) return [];
  const file = join(folder, 'src', 'en-cmn-enwiktionary.txt');
  return readLines(file).flatMap((line, index) => {
    if (line.startsWith('#')) return [];
    const [, english, wordClass = '', sense, list] = LINE.exec(line) ?? [];
    if (!english) throw new CorpusError(file, index + 1, 'expected "word {class} (sense) :: translations"');
    const translations = NOT_EVERYDAY.test(sense) ? [] : parseTranslations(list);
    return translations.length ? { english, wordClass, translations } : [];
  });
}
