import { isHan, type Token } from '../text';
import { choose } from './choose';
import type { AnnotatorModel } from './model';
import { cutText, piecesOf, spellingsIn, type CutText } from './pieces';
import { tokensOf, withErhua } from './tokens';
import { lookupOver, type Word, type WordLookup } from './word';

export interface Annotation {
  tokens: Token[];
  /** For each token, the model's probability that its cut, reading and form are right. */
  sureness: number[];
}

/** Gives each word of a cut text its reading in that place, both its spellings and its dictionary entry. */
export function annotateCut(model: AnnotatorModel, text: CutText, lookUp: WordLookup): Annotation {
  const tokens: Token[] = [];
  const sureness: number[] = [];
  for (let at = 1; at < text.cuts.length - 1; at++) {
    const cut = text.cuts[at];
    const choices = piecesOf(text, at, lookUp).map((piece) => choose(model, text, piece));
    const probability = choices.reduce((product, choice) => product * choice.sureness, cut.sureness);
    for (const token of tokensOf(choices, cut.span.shape?.kind)) {
      const suffixed = withErhua(tokens[tokens.length - 1], token);
      if (suffixed) {
        tokens[tokens.length - 1] = suffixed;
      } else {
        tokens.push(token);
        sureness.push(probability);
      }
    }
  }
  return { tokens, sureness };
}

/** The entries whose simplified or traditional spelling is among these. More do no harm. */
type FetchWords = (spellings: string[]) => Promise<readonly Word[]>;

/**
 * Annotates text in either or mixed script. The model cuts it without the dictionary, so one batch of look-ups does.
 * A second is needed only for a word that is misspelled with a glyph of the other script (干隆).
 */
export async function annotateWith(model: AnnotatorModel, text: string, fetchWords: FetchWords): Promise<Token[]> {
  const cut = cutText(model, text);
  const spellings = spellingsIn(cut);
  const words = spellings.length > 0 ? await fetchWords(spellings) : [];
  const { tokens } = annotateCut(model, cut, lookupOver(words));
  const asked = new Set(spellings);
  const unread = tokens.filter(({ pinyin, simplified }) => !pinyin && !asked.has(simplified) && isHan(simplified));
  if (unread.length === 0) return tokens;
  const more = await fetchWords(unread.map((token) => token.simplified));
  const byId = new Map([...words, ...more].map((word) => [word.id, word]));
  return annotateCut(model, cut, lookupOver(byId.values())).tokens;
}
