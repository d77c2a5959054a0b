import {
  gradedWords,
  tierOf,
  type StoredPassage,
  type TranslatedSentence,
  type HskWordList,
} from '@mandarin/content/passages';
import { hanGlyphs, type Script, type Spelling, type Token } from '@mandarin/content/text';
import { textOf, type PassageDraft } from '../passages/draft';
import type { MarkedToken } from '../passages/marks';

/** Enough to fill a card's line on a phone. */
const OPENING_LENGTH = 24;
const QUOTES: Record<Script, string> = { simplified: '“”‘’', traditional: '「」『』' };
const ANY_QUOTE = new RegExp(`[${QUOTES.simplified}${QUOTES.traditional}]`, 'g');

function withQuotesOf(script: Script, text: string): string {
  const others = QUOTES[script === 'simplified' ? 'traditional' : 'simplified'];
  return text.replace(ANY_QUOTE, (mark) => QUOTES[script][others.indexOf(mark)] ?? mark);
}

/** Each script has its own quotation marks. */
const quoted = (token: MarkedToken): MarkedToken => ({
  ...token,
  simplified: withQuotesOf('simplified', token.simplified),
  traditional: withQuotesOf('traditional', token.traditional),
});

function spellingOf(tokens: readonly Token[], length?: number): Spelling {
  const spelled = (script: Script) => [...tokens.map((token) => token[script]).join('')].slice(0, length).join('');
  return { simplified: spelled('simplified'), traditional: spelled('traditional') };
}

export function annotateDraft(
  draft: PassageDraft,
  annotate: (text: string) => MarkedToken[],
  list: HskWordList,
): StoredPassage {
  const { title, sentences, ...facts } = draft;
  // Text without a translation is annotated whole, since its script is surer from more of it.
  const runs = sentences.every(({ english }) => english) ? sentences : [{ chinese: textOf(draft), english: null }];
  const tokens: MarkedToken[] = [];
  const translations: TranslatedSentence[] = [];
  for (const { chinese, english } of runs) {
    const start = tokens.length;
    tokens.push(...annotate(chinese).map(quoted));
    if (english) translations.push({ start, end: tokens.length, english });
  }
  const titleTokens = annotate(title).map(quoted);
  return {
    ...facts,
    tier: draft.tier ?? tierOf(gradedWords(tokens, titleTokens, list)),
    title: spellingOf(titleTokens),
    opening: spellingOf(tokens, OPENING_LENGTH),
    characterCount: hanGlyphs(textOf(draft)).length,
    titleTokens,
    tokens,
    translations,
    fixedMeanings: [...titleTokens, ...tokens].flatMap(({ meaning }, at) => (meaning ? [[at, meaning]] : [])),
  };
}
