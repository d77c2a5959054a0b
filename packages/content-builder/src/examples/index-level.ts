import type { GlyphInfo } from '@mandarin/content/characters';
import { parseEntryId, type Entry } from '@mandarin/content/dictionary';
import { storedForm, type ListedSentence, type Sentence } from '@mandarin/content/sentences';
import { inStandardForms, type Spelling, type Token } from '@mandarin/content/text';
import { glyphUses, isSingleGlyph } from '../entries/draft';
import { ownReading } from '../lexicon/glyph-readings';
import type { WeighedSentence } from './collect';
import { doubtCost, hostCost, inVariedOrder, sentenceCost, type ExampleCandidate } from './usefulness';

const LAST_ORDER = 255;

type UsageKey = [word: string, form: string, pinyin: string];

interface IndexedLevel {
  /** By rank. */
  sentences: Sentence[];
  usages: { key: UsageKey; places: ListedSentence[] }[];
}

/** A character or word that a token shows: its sentences so far, and what it costs to meet it in that token. */
interface Subject {
  list: ExampleCandidate[];
  extra: number;
}

const keyOf = ({ simplified, traditional }: Spelling, pinyin: string) =>
  [simplified, storedForm(simplified, inStandardForms(traditional)), pinyin.toLowerCase()].join('|');

/** Ranks the sentences of one level, and lists for each character and word those that use it, the best first. */
export function indexLevel(
  sentences: readonly WeighedSentence[],
  entries: ReadonlyMap<string, Entry>,
  glyphs: ReadonlyMap<string, GlyphInfo>,
): IndexedLevel {
  function subjectsOf(token: Token): [key: string, cost: number][] {
    if (!token.pinyin) return [];
    const cost = hostCost(token, entries);
    const characters = glyphUses({ ...token, pinyin: token.pinyin });
    const word = token.entryId ? parseEntryId(token.entryId) : null;
    const subjects = characters.map((use): [string, number] => [keyOf(use, ownReading(use, glyphs)), cost]);
    return word && !isSingleGlyph(word) ? [...subjects, [keyOf(word, word.pinyin), 0]] : subjects;
  }

  // A level's words are few beside their uses.
  const lists = new Map<string, ExampleCandidate[]>();
  const knownWords = new Map<string, { token: Token; subjects: Subject[] }[]>();
  function knownSubjectsOf(token: Token): Subject[] {
    const word = token.entryId ?? token.simplified;
    const variants = knownWords.get(word) ?? [];
    const known = variants.find(
      ({ token: { traditional, pinyin } }) => traditional === token.traditional && pinyin === token.pinyin,
    );
    if (known) return known.subjects;
    const subjects = subjectsOf(token).map(([key, extra]) => {
      const list = lists.get(key) ?? [];
      lists.set(key, list);
      return { list, extra };
    });
    knownWords.set(word, [...variants, { token, subjects }]);
    return subjects;
  }

  const ranked = sentences
    .map((sentence) => ({ sentence, cost: sentenceCost(sentence, entries) }))
    .sort((a, b) => a.cost - b.cost);
  ranked.forEach(({ sentence: { tokens, sureness, translation }, cost }, rank) => {
    tokens.forEach((token, at) => {
      const setting = (tokens[at - 1]?.simplified ?? '') + token.simplified;
      const doubt = doubtCost(sureness[at]);
      for (const { list, extra } of knownSubjectsOf(token)) {
        if (list.at(-1)?.rank !== rank)
          list.push({ rank, cost: cost + extra + doubt, setting, host: token.simplified, translation });
      }
    });
  });

  const usages = [...lists].map(([joined, candidates]) => {
    const [word, form, pinyin] = joined.split('|');
    const places = inVariedOrder(candidates).map(({ rank, cost }) => ({
      rank,
      order: Math.min(LAST_ORDER, Math.round(2 * cost)),
    }));
    return { key: [word, form, pinyin] satisfies UsageKey, places };
  });
  return { sentences: ranked.map(({ sentence }) => sentence), usages };
}
