/** Phrases of the dictionary that tell a learner nothing, and what can truly be said in their place. */
const JUNK: readonly (readonly [RegExp, string])[] = [
  [/phonetic|transliterat|transcription|^used for the sound/, 'used for its sound'],
  // A Latin name, but not "China fir".
  [
    /^(?!China|India)[A-Z][a-z]+(?:us|a|um|[aeiy]s|on|x) [a-z]+(?:[aeio]|[aeiu]s|um|ns|ix)(?: [a-z]+)?$/,
    'a plant or animal',
  ],
  [/^dialectal .*equivalent$/, 'a dialect word'],
  [/particle equivalent$/, 'a particle'],
  [/^part of “(?:.*…|.*\d)/, 'only in longer words'],
  [/Kangxi radical|in Chinese(?: characters|…)$/, 'a part of other characters'],
  // What is left of a sense that quoted some Chinese.
  [/^(?:used|in)$|equivalent:?$|simplified character$/, ''],
];

const junkIn = (phrase: string) => JUNK.find(([pattern]) => pattern.test(phrase));

/** No one has written or read the headline of a glyph that isn't taught, so it keeps only the phrases that say something. */
export function untaughtHeadline(meaning: string): string {
  const phrases = meaning.split('; ');
  return phrases.filter((phrase) => !junkIn(phrase)).join('; ') || (junkIn(phrases[0])?.[1] ?? '');
}
