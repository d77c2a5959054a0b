// What a machine can tell of whether an explanation agrees with its page.
import { closeness, isInSystemFonts, nearestReading, type Origin } from '@mandarin/content/links';
import { markedPinyin } from '@mandarin/content/pinyin';
import { isInBothScripts } from '../origins/derive';
import { soundsOf } from '../structure/split';
import { readingsOfPart, type Pages } from './pages';

const LONGEST_TEXT = 280;
const HAN = /[\p{Script=Han}\u31c0-\u31ef]/gu;
const GLYPH_AND_PINYIN = /(?<!\p{Script=Han})(\p{Script=Han}) \(?([a-zü]*[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ][a-z]*)/gu;
const TELLS_OF_SOUND = /\b(sound|read|rhym|pronunc)/i;
const CREDITS_SOUND = /\b(gives?|lends?|hints? at) (the|its) sound/i;
const TELLS_OF_OTHER_FORM = /simplif|traditional|\bold|\bonce\b|original|earl(y|ier)|ancient|full form/i;

/** What an explanation may say of its sound part, and how near the page then has to find it. */
const SOUND_CLAIMS: readonly [claim: RegExp, grades: string[]][] = [
  [/tone and all/, ['exact']],
  [/another tone/, ['same']],
  [/drifted/, ['shift', 'rhyme', 'drifted']],
  [/\bshifted to [a-z]{1,2}\b/, ['shift', 'rhyme']],
];

/** The claims that the sound family's card would contradict. */
function soundFaults(pages: Pages, glyph: string, text: string): string[] {
  const heads = soundsOf(pages.divisionOf(glyph).parts);
  const [reading] = readingsOfPart(pages, glyph);
  const nearest = heads.length === 1 && reading && nearestReading(reading, readingsOfPart(pages, heads[0]));
  if (!nearest) return [];
  const grade = nearest === reading ? 'exact' : closeness(reading, nearest);
  return SOUND_CLAIMS.filter(([claim, grades]) => claim.test(text) && !grades.includes(grade)).map(
    ([claim]) =>
      `says "${claim.exec(text)?.[0]}" where ${heads[0]} ${markedPinyin(nearest)} is ${grade} to ${markedPinyin(reading)}`,
  );
}

export function originFaults(pages: Pages, glyph: string, { text }: Origin): string[] {
  const { parts } = pages.divisionOf(glyph);
  const named = [...new Set(text.match(HAN))];
  const namesOf = (part: (typeof parts)[number]) =>
    [part.glyph, part.standsFor].flatMap((name) => (name && isInSystemFonts(name) ? name : []));
  const unmentioned = parts
    .filter(({ role }) => role === 'meaning' || role === 'sound')
    .map(namesOf)
    .filter((names) => names.length > 0 && !names.some((name) => named.includes(name)));
  const misread = [...text.matchAll(GLYPH_AND_PINYIN)].filter(([, name, pinyin]) => {
    const listed = pages.glyphs.get(name)?.readings.map((reading) => reading.pinyin) ?? [];
    const readings = [...listed, ...readingsOfPart(pages, name)].map(markedPinyin);
    return readings.length > 0 && !readings.includes(pinyin);
  });
  const hasSound = parts.some(({ role }) => role === 'sound');
  const scriptsOf = (name: string) => pages.catalogue.byGlyph.get(name)?.scripts ?? [];
  const isForeign = (name: string) =>
    !isInBothScripts(pages.glyphs, name) &&
    scriptsOf(name).length > 0 &&
    scriptsOf(glyph).some((script) => !scriptsOf(name).includes(script)) &&
    !parts.some((part) => namesOf(part).includes(name));
  const foreign = TELLS_OF_OTHER_FORM.test(text) ? [] : named.filter((name) => name !== glyph && isForeign(name));

  return [
    text.length > LONGEST_TEXT && `is longer than ${LONGEST_TEXT} letters`,
    !/[.!?]["”)]?$/.test(text) && 'does not end a sentence',
    ...named.filter((name) => !isInSystemFonts(name)).map((name) => `has ${name}, which fonts may lack`),
    ...unmentioned.map((names) => `does not mention its part ${names.join(' or ')}`),
    ...misread.map(([, name, pinyin]) => `reads ${name} as ${pinyin}`),
    hasSound && !TELLS_OF_SOUND.test(text) && 'says nothing of its sound part',
    !hasSound &&
      CREDITS_SOUND.test(text) &&
      !TELLS_OF_OTHER_FORM.test(text) &&
      'tells of a sound part that the page lacks',
    ...soundFaults(pages, glyph, text),
    ...foreign.map((name) => `has ${name}, of the other script, without saying so`),
  ].flatMap((fault) => fault || []);
}
