import type { Entry } from '@mandarin/content/dictionary';
import { charactersOf, meaningKey } from '@mandarin/content/passages';
import { toneless } from '@mandarin/content/pinyin';
import { hanGlyphs, type Token } from '@mandarin/content/text';
import { groupBy, memoized } from '../collections';
import { isSingleGlyph } from '../lexicon/draft';
import { isFragment, isMarginal, isSurname } from '../lexicon/senses';
import { shortMeaning } from '../lexicon/short-meaning';
import { numberMeaning } from './number-meaning';

/** About two lines of a popover. */
const LONGEST_MEANING = 64;

/** Remarks for a dictionary's user. Those that quote Chinese do so in one script only. */
const ASIDE = /\s*\(bound form\)|\s*\((?:[^()]|\([^()]*\))*?(?:\p{Script=Han}|\bpr\. )(?:[^()]|\([^()]*\))*\)/gu;
const SPECIALIST = /Kangxi radical|\((?:math\.|chemistry|physics|loanword|computing|honorific)\)/;
const quotesChinese = (sense: string) => hanGlyphs(sense).length > 0;

/** As many of the everyday senses as fit. */
function meaningOf({ senses }: Entry): string {
  const [first, ...others] = senses.map((sense) => sense.replace(ASIDE, '').trim());
  if (!first || first.length > 2 * LONGEST_MEANING || quotesChinese(first)) return shortMeaning(senses);
  const shown = [first];
  for (const sense of others) {
    if (isSurname(sense) || isFragment(sense) || isMarginal(sense)) break;
    if (!sense || SPECIALIST.test(sense) || quotesChinese(sense)) continue;
    if ([...shown, sense].join('; ').length > LONGEST_MEANING) break;
    shown.push(sense);
  }
  return shown.join('; ');
}

/**
 * Makes a function that gives the meanings of some tokens' words and characters, sorted by `meaningKey`. Those that
 * are `written` for an entry take the place of its senses.
 */
export function createGlossary(
  entries: readonly Entry[],
  written: ReadonlyMap<Entry, string>,
): (tokens: readonly Token[]) => [string, string][] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const singles = entries.filter(isSingleGlyph);
  const byGlyph = {
    traditional: groupBy(singles, (entry) => entry.traditional),
    simplified: groupBy(singles, (entry) => entry.simplified),
  };

  function characterEntry({ simplified, traditional, pinyin }: ReturnType<typeof charactersOf>[number]) {
    const own = byGlyph.traditional.get(traditional) ?? byGlyph.simplified.get(simplified) ?? [];
    const syllable = pinyin ?? '';
    return (
      own.find((entry) => entry.pinyin === syllable) ??
      own.find((entry) => entry.pinyin.toLowerCase() === syllable) ??
      // A character keeps its meaning where it loses its tone: 友 in 朋友.
      own.find((entry) => toneless(entry.pinyin) === toneless(syllable)) ??
      own.at(0)
    );
  }

  const meaningOfEntry = memoized((entry: Entry | undefined) =>
    entry ? (written.get(entry) ?? meaningOf(entry)) : null,
  );

  return (tokens) => {
    const found = new Map<string, string | null>();
    for (const token of tokens) {
      if (!token.pinyin || found.has(meaningKey(token))) continue;
      for (const character of charactersOf(token))
        found.set(meaningKey(character), meaningOfEntry(characterEntry(character)));
      if (found.has(meaningKey(token))) continue;
      found.set(
        meaningKey(token),
        token.entryId ? meaningOfEntry(byId.get(token.entryId)) : numberMeaning(token.simplified),
      );
    }
    return [...found]
      .flatMap(([key, meaning]): [string, string][] => (meaning ? [[key, meaning]] : []))
      .sort(([a], [b]) => (a < b ? -1 : 1));
  };
}
