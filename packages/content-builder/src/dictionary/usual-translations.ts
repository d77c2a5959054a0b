import { join } from 'node:path';
import { packRanks, type Entry, type WordLists } from '@mandarin/content/dictionary';
import { englishPhrase, readingKey } from '@mandarin/content/search';
import { uniqueBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';
import type { EnglishData } from './english-data';
import { termWords } from './glosses';
import { ranksByKey } from './spelling-index';

export const TRANSLATIONS_FILE = join(WRITTEN_FOLDER, 'translations.txt');
export const PHRASEBOOK_FILE = join(WRITTEN_FOLDER, 'phrasebook.txt');

/** A word, and its reading where the commonest is not meant: 长zhang3. */
const WORD = /^(\P{Ll}+)(.*)$/u;

/** Reads the lists in which a line is some English terms, a bar, and Chinese words. */
export function readUsualTranslations(ranked: readonly Entry[], { usSpellings }: EnglishData) {
  const lines = (file: string) =>
    readLines(file).flatMap((line, index) => {
      if (line.startsWith('#')) return [];
      const [english, chinese] = line.split(' | ');
      if (!chinese) throw new CorpusError(file, index + 1, 'expected English, a bar and Chinese');
      const words = chinese.split(' ').map((word) => WORD.exec(word)?.slice(1) ?? [word, '']);
      return { file, number: index + 1, english: english.split(', '), words };
    });
  const keyOf = (text: string) => termWords(text, usSpellings).join(' ');
  // "a little" is not "little".
  const termOf = (text: string) => [englishPhrase(text).marker ?? [], keyOf(text)].flat().join(' ');
  const [translations, phrasebook] = [TRANSLATIONS_FILE, PHRASEBOOK_FILE].map(lines);

  const named = new Set([...translations, ...phrasebook].flatMap(({ words }) => words.map(([spelling]) => spelling)));
  const bySpelling = ranksByKey(ranked, ({ simplified }) => (named.has(simplified) ? [simplified] : []));
  const hasWiktionary = ranked.some(({ source }) => source === 'wiktionary');
  const ranksOf = ({ file, number, words }: (typeof translations)[number]) =>
    words.flatMap(([spelling, pinyin]) => {
      const isMeant = (rank: number) => !pinyin || ranked[rank - 1].pinyin.replaceAll(' ', '') === pinyin;
      const rank = bySpelling.get(spelling)?.find(isMeant);
      // A pack may be built without Wiktionary, and then lacks a few of the translations. A phrase must be whole.
      if (rank || (!hasWiktionary && file === TRANSLATIONS_FILE)) return rank ?? [];
      throw new CorpusError(file, number, `${spelling}${pinyin} is no entry of the dictionary`);
    });

  const usual = new Map(
    translations.flatMap((line) => {
      const ranks = ranksOf(line);
      return ranks.length > 0 ? line.english.map((text) => [termOf(text), ranks] as const) : [];
    }),
  );
  const sentences = phrasebook.map((line) => ({ english: line.english, ranks: ranksOf(line) }));
  const lettersOf = (ranks: readonly number[]) =>
    readingKey(ranks.map((rank) => ranked[rank - 1].pinyin).join(' ')).letters;
  const phrases: Pick<WordLists, 'phrasesByEnglish' | 'phrasesByPinyin'> = {
    phrasesByEnglish: sentences.flatMap(({ english, ranks }) =>
      english.map((text): [string, string] => [keyOf(text), packRanks(ranks)]),
    ),
    // 他的 and 她的 have the same letters.
    phrasesByPinyin: uniqueBy(sentences, ({ ranks }) => lettersOf(ranks)).map(({ ranks }) => [
      lettersOf(ranks),
      packRanks(ranks),
    ]),
  };
  return { usual, phrases };
}
