import type { Entry, WordReference } from '@mandarin/content/dictionary';
import { markedPinyin } from '@mandarin/content/pinyin';

const HAN = String.raw`\p{Script=Han}`;
// A headword may hold letters, digits and Chinese punctuation: 卡拉OK, 鷸蚌相爭，漁翁得利.
const HEADWORD = String.raw`[^\s\[\]|()/;:,"“”+]+`;
const PINYIN = String.raw`\[([^\]]*)\]`;
const REFERENCE = new RegExp(
  String.raw`(${HEADWORD})\|(${HEADWORD})(?: ?${PINYIN})?|(${HEADWORD})${PINYIN}|(${HAN}+)`,
  'gu',
);
const ONE_WORD = String.raw`(?:${HEADWORD}\|${HEADWORD}(?:\[[^\]]*\])?|${HEADWORD}\[[^\]]*\]|${HAN}+)`;
const WORDS = String.raw`${ONE_WORD}(?:(?:, ?| or | and )${ONE_WORD})*`;
const pointer = (lead: string) => new RegExp(String.raw`^(\([^)]*\) )?(?:${lead}) (${WORDS})(?:[,;:] (.+))?$`, 'u');

const VARIANT = pointer(String.raw`(?:[\w-]+ ){0,2}variant of|erhua form of`);
const SEE = pointer('see|see also|same as|also written|also called|cf\\.?');
const NAMES_A_WORD = /^(?:\([^)]*\) )?used in |\babbr\. (?:for|of|to) /;
const MEASURE_WORDS = /\s*\(CL: ?([^)]*)\)|^CL: ?(.*)$/g;
const OTHER_READING = /^\(?(Taiwan|also|colloquial|coll\.) pr\. ((?:\[[^\]]*\](?:,? or |, )?)+)\)?$/;

/** CC-CEDICT writes ü as u:, in places with spaces around the colon, and sometimes runs syllables together. */
export const normalPinyin = (pinyin: string): string =>
  pinyin
    .replace(/u(?: : |:)/g, 'ü')
    .replace(/U(?: : |:)/g, 'Ü')
    .replace(/([a-zü][1-5])-?(?=[a-zü])/gi, '$1 ')
    .trim();

function toReference([, traditional, simplified, pinyin, word, wordPinyin, bare]: readonly string[]): WordReference {
  const reading = pinyin ?? wordPinyin;
  return {
    simplified: simplified ?? word ?? bare,
    traditional: traditional ?? word ?? bare,
    pinyin: reading ? normalPinyin(reading) : null,
  };
}

const referencesIn = (text: string) => [...text.matchAll(REFERENCE)].map(toReference);

/** A sense as a reader should see it: "abbr. for 環保|环保[huan2 bao3]" becomes "abbr. for 环保 (huánbǎo)". */
function plainSense(sense: string): string {
  if (!/[[|]/.test(sense)) return sense;
  return sense
    .replace(REFERENCE, (...match: string[]) => {
      const { simplified, pinyin } = toReference(match);
      return pinyin ? `${simplified} (${markedPinyin(pinyin)})` : simplified;
    })
    .replace(/\[([^\]]*)\]/g, (_, pinyin: string) => markedPinyin(normalPinyin(pinyin)));
}

/**
 * Moves the markup of CC-CEDICT's senses into the entry's fields, and adds what is left to its senses. Returns the
 * senses that only point elsewhere, as plain text, for an entry that turns out to have nothing else to say.
 */
export function addSenses(entry: Entry, senses: readonly string[]): string[] {
  const pointers: string[] = [];
  for (const marked of senses) {
    const sense = marked.replace(MEASURE_WORDS, (_, inBrackets?: string, alone?: string) => {
      entry.measureWords.push(...referencesIn(inBrackets ?? alone ?? ''));
      return '';
    });
    if (!sense) continue;

    const otherReading = OTHER_READING.exec(sense);
    if (otherReading) {
      const readings = [...otherReading[2].matchAll(/\[([^\]]*)\]/g)].map(([, pinyin]) => normalPinyin(pinyin));
      if (otherReading[1] === 'Taiwan') entry.taiwanPinyin ??= readings.shift() ?? null;
      entry.otherPinyin.push(...readings);
      continue;
    }

    const variant = VARIANT.exec(sense);
    const link = variant ?? SEE.exec(sense);
    if (link) {
      const [, label = '', words, gloss] = link;
      (variant ? entry.variantOf : entry.seeAlso).push(...referencesIn(words));
      if (gloss) entry.senses.push(plainSense(label + gloss));
      else pointers.push(plainSense(sense));
      continue;
    }

    if (NAMES_A_WORD.test(sense)) entry.seeAlso.push(...referencesIn(sense).filter(({ pinyin }) => pinyin));
    entry.senses.push(plainSense(sense));
  }
  return pointers;
}
