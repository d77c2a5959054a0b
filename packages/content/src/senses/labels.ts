import { mapAsides } from './phrases';

/** Why a sense is not shown by default. Those that a learner can best do with come first. */
export const SENSE_LABELS = ['literary', 'slang', 'dialect', 'dated', 'rare', 'fragment', 'surname', 'vulgar'] as const;
export type SenseLabel = (typeof SENSE_LABELS)[number];

export interface LabelledSense {
  /** Without the note that the label stands for. */
  text: string;
  /** Null for an everyday sense. */
  label: SenseLabel | null;
}

/** The notes of CC-CEDICT and Wiktionary, the gravest first. */
const NOTES: readonly (readonly [SenseLabel, RegExp])[] = [
  ['vulgar', /^(?:\w+ )?(?:vulgar|offensive|obscene|taboo|slur|expletive|swear word|curse)(?: \w+)?$/i],
  ['rare', /^(?:\w+ )?(?:rare|uncommon)$/],
  ['dated', /^(?:now |largely )?(?:old|archaic|arch\.|obsolete|dated|ancient|old usage|old term|archaic meaning)$/i],
  ['dialect', /^(?:[\w-]+ )?(?:dialect(?:al)?|topolect|Cantonese|Shanghainese|Hokkien)$/i],
  ['slang', /^(?:[\w-]+ )?slang$/i],
  ['literary', /^(?:literary|classical)(?: Chinese)?$/i],
];
const SURNAME = /^(?:\([^)]*\) )?(?:a |two-character |Japanese )?surname\b(?! and|;|$)|^a surname$/i;
const FRAGMENT = /^(?:\([^)]*\) )?used in /;
const OBSCENE =
  /\b(?:\w*fuck\w*|(?:bull)?shit(?:ty)?|cunt|pussy(?! ?(?:cat|willow))|dickhead|boob(?:ie)?s|tits|goddamn\w*|damn(?:ed)?|asshole|bitch|slut|whore|wank\w*|jerk off|blow ?job|piss(?:ed)?)\b/i;
const SEXUAL =
  /\b(?:penis|vagina|vulva|genital\w*|testicles?|semen|condom|prostitut\w+|brothel|porn\w*|lewd|lecherous|lustful|erotic\w*|masturbat\w+|orgasm|ejaculat\w+|rape|fornicat\w+|copulat\w+|(?:have|having|oral|anal) sex|sexual(?:ly)?|make love)\b|\((?:derog\.|derogatory|pejorative)\)/i;
/** What a sense says of the character or its sound, and not of what the word means. */
const LORE = /Kangxi radical|radical in Chinese characters|^ancient Chinese compass point|^opposite: /;
const ONLY_A_READING = /^\(?(?:also|Taiwan|colloquial|old) pr\. /;

const notesIn = (aside: string) => aside.split(/,\s*| or | and /);
const labelOfNote = (note: string) => NOTES.find(([, pattern]) => pattern.test(note))?.[0];

export const isSurname = (sense: string): boolean => SURNAME.test(sense);
export const isFragment = (sense: string): boolean => FRAGMENT.test(sense);

/** Whether a sense is no thing to put before a learner who didn't ask for it, in however neutral words. */
export const isIndelicate = (sense: string): boolean => OBSCENE.test(sense) || SEXUAL.test(sense);

/** A sense under the label that its own words give it. */
export function labelled(sense: string): LabelledSense {
  const noted = new Set<SenseLabel | undefined>();
  const text = mapAsides(sense, (aside) => {
    const notes = notesIn(aside);
    const others = notes.filter((note) => !labelOfNote(note));
    if (others.length === notes.length) return aside;
    for (const note of notes) noted.add(labelOfNote(note));
    return others.join(', ');
  });
  if (OBSCENE.test(sense)) noted.add('vulgar');
  if (/^Internet slang\b/.test(sense)) noted.add('slang');
  const label = NOTES.find(([known]) => noted.has(known))?.[0];
  return {
    text: text || sense,
    label: label ?? (isSurname(sense) ? 'surname' : isFragment(sense) ? 'fragment' : null),
  };
}

/** Every sense of an entry, in its order, each with the reason why it isn't shown by default. */
export function labelledSenses(senses: readonly string[]): LabelledSense[] {
  // 阴茎 means what it means, but the second sense of 黄色 is not what a learner has met.
  const isItsSubject = senses.length > 0 && isIndelicate(senses[0]);
  return senses.map(labelled).map(({ text, label }, at) => {
    if (SEXUAL.test(text) && (label ? label === 'slang' : !isItsSubject))
      return { text, label: label ? 'vulgar' : 'slang' };
    return { text, label: label ?? ((at > 0 && LORE.test(text)) || ONLY_A_READING.test(text) ? 'rare' : null) };
  });
}
