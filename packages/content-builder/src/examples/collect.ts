import type { Annotation } from '@mandarin/content/annotate';
import type { GlyphInfo } from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import type { Sentence, SentenceOrigin } from '@mandarin/content/sentences';
import { hanGlyphs, isHan, type Token } from '@mandarin/content/text';
import { addTo } from '../collections';
import { isUnsuitable } from '../text/unsuitable';
import type { Pairs } from '../sentences/pairs-step';
import type { SentencePair } from '../sentences/readers';
import { withWordSetApart } from './set-apart';
import { faultOf, splitParagraph, tidyChinese, tidyEnglish, withoutLoneQuotes } from '../sentences/tidy';

export const HARDEST_LEVEL = 9;

const simplifiedText = (tokens: readonly Token[]) => tokens.map((token) => token.simplified).join('');

/** Uses per billion words. */
const EVERYDAY_FREQUENCY = 15_000;
const LEAST_EVERYDAY_SHARE = 0.8;

interface Sources extends Pick<Pairs, 'tatoeba'> {
  pairs: readonly (SentencePair & { corpus: SentenceOrigin })[];
}

export type WeighedSentence = Sentence & Annotation;

interface Collection {
  sentences: WeighedSentence[];
  /** How many rows were left out, by reason. */
  dropped: Map<string, number>;
}

/** The distinct, clean and suitable sentences, annotated and graded. */
export function collectSentences(
  { pairs, tatoeba }: Sources,
  annotate: (text: string) => Annotation,
  glyphs: ReadonlyMap<string, GlyphInfo>,
  entries: ReadonlyMap<string, Entry>,
): Collection {
  /** The same for a sentence in either script and with any punctuation. Converters disagree on 著 and 着. */
  const keyOf = (text: string) =>
    (text.replaceAll('著', '着').match(/[\p{L}\p{N}]/gu) ?? []).map((glyph) => glyphs.get(glyph)?.id ?? glyph).join('');
  const levelOf = (text: string) =>
    Math.max(...hanGlyphs(text).map((glyph) => glyphs.get(glyph)?.level ?? HARDEST_LEVEL));
  /** Wiktionary also quotes the classics and other Chinese languages, which fall apart into rare single characters. */
  function readsAsMandarin(tokens: readonly Token[], translation: string): boolean {
    const words = tokens.filter((token) => token.pinyin);
    const isEveryday = ({ simplified, entryId }: Token) => {
      const entry = entries.get(entryId ?? '');
      return simplified.length > 1 || (entry && entry.hskLevel !== null && entry.frequency >= EVERYDAY_FREQUENCY);
    };
    const isWhole = /[.!?…"”’)\]]$/.test(translation);
    const hasTellTale = words.some(({ simplified }) => /^[伊汝吾阮咧袂遐毋佗勒系曰甲]$/.test(simplified));
    return isWhole && !hasTellTale && words.filter(isEveryday).length >= LEAST_EVERYDAY_SHARE * words.length;
  }
  const originals = new Map(tatoeba.map((original) => [keyOf(tidyChinese(original.text)), original]));
  const listedWords = new Map(
    [...entries.values()].flatMap((entry) =>
      entry.hskLevel && entry.simplified.length > 1 ? [[entry.simplified, entry]] : [],
    ),
  );

  const sentences = new Map<string, WeighedSentence>();
  const dropped = new Map<string, number>();
  const tidied = pairs.map((pair) => ({
    ...pair,
    chinese: tidyChinese(pair.chinese),
    english: tidyEnglish(pair.english),
  }));
  for (const pair of tidied.flatMap(splitParagraph)) {
    const key = keyOf(pair.chinese);
    if (sentences.has(key)) continue;
    // One of the Tatoeba collections was converted to simplified glyph by glyph, so its author's text is better.
    const original = pair.corpus.startsWith('tatoeba') ? originals.get(key) : undefined;
    const chinese = original && pair.corpus === 'tatoeba-2025' ? tidyChinese(original.text) : pair.chinese;
    const { tokens: cut, sureness } = annotate(withoutLoneQuotes(chinese, /["“”]/g));
    const tokens = withWordSetApart(cut, listedWords.get(pair.word ?? ''), (text) => annotate(text).tokens);
    const [id, translation] = [simplifiedText(tokens), withoutLoneQuotes(pair.english, /["“”]/g)];

    const fault =
      faultOf({ chinese: id, english: translation }) ??
      (tokens.some((token) => !token.pinyin && isHan(token.simplified)) ? 'unknown character' : null) ??
      (pair.corpus === 'wiktionary-examples' && !readsAsMandarin(tokens, translation) ? 'not Mandarin' : null) ??
      (isUnsuitable(id, translation) ? 'unsuitable' : null);
    if (fault) {
      addTo(dropped, fault);
      continue;
    }
    sentences.set(key, {
      id,
      tokens,
      sureness,
      translation,
      level: levelOf(id),
      source: pair.isNews ? 'news' : 'community',
      corpus: pair.corpus,
      tatoeba: pair.tatoeba ?? (original ? { id: original.id, author: null } : null),
    });
  }
  return {
    sentences: [...new Map([...sentences.values()].map((sentence) => [sentence.id, sentence])).values()],
    dropped,
  };
}
