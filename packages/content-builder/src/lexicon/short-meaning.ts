import { isFragment, phrasesOf, rarity, stemsOf } from './senses';

const MOST_PHRASES = 3;
/** In letters: what fits under a tile, and what a lone phrase may run to. */
const USUAL_LENGTH = 30;
const LONGEST_PHRASE = 48;

/** Its brackets are no aside: "cyanogen (CN)2". */
const FORMULA = /\s\S*\([A-Z]\w*\)\d\w*/g;
const NO_MEANING = /^(?:Kangxi radical|abbr\.$|used$|bound form$)/;

const withoutChinese = (phrase: string) =>
  phrase
    .replace(/(?:,? (?:as in|in|e\.g\.|of|for|with))?\s*\p{Script=Han}+(?: \([^)]*\))?/gu, '')
    .replace(/^[\s,]+|[\s,]+$/g, '');

function shortened(phrase: string): string {
  if (phrase.length <= LONGEST_PHRASE) return phrase;
  const [clause] = phrase.split(/[,:] /);
  return clause.length <= LONGEST_PHRASE ? clause : `${clause.slice(0, clause.lastIndexOf(' ', LONGEST_PHRASE))}…`;
}

function shortPhrases(sense: string): string[] {
  const quoted = isFragment(sense) && /“(.+?)”/.exec(sense);
  if (quoted) return [shortened(`part of “${withoutChinese(quoted[1])}”`)];
  if (isFragment(sense)) return ['only in longer words'];
  const phrases = phrasesOf(sense.replace(FORMULA, ''));
  // Some senses are nothing but a description: "(completed action marker)".
  return (phrases.length > 0 ? phrases : [sense.replace(/^\((.*)\)$/, '$1')])
    .map((phrase) => shortened(withoutChinese(phrase)))
    .filter((phrase) => /[a-z]/i.test(phrase) && !NO_MEANING.test(phrase));
}

/**
 * A few words from a list of senses, for a tile or a card, without Chinese that would give a quiz's answer away.
 * Given another dictionary's definition, it keeps to what the two agree on, so 猫 is a cat and not also a modem.
 */
export function shortMeaning(senses: readonly string[], secondOpinion = ''): string {
  const leading = senses.filter((sense) => rarity(sense) === rarity(senses[0])).map(shortPhrases);
  const confirmed = new Set(stemsOf(secondOpinion));
  const isConfirmed = (phrase: string) =>
    stemsOf(phrase).length > 0 && stemsOf(phrase).every((stem) => confirmed.has(stem));
  const agreed = leading.flat().filter(isConfirmed);
  const [first = senses[0], ...others] = new Set(agreed.length > 0 ? agreed : leading.slice(0, 2).flat());
  const chosen = [first];
  for (const phrase of others) {
    if (chosen.length === MOST_PHRASES || [...chosen, phrase].join('; ').length > USUAL_LENGTH) break;
    chosen.push(phrase);
  }
  return chosen.join('; ');
}
