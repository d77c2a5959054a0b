import { spellingKey, type Dictionary } from '../dictionary';
import { oncePerPack } from '../pack';
import { fromPatternRecord, PHRASES_PART, type PatternRecord } from '../phrases';
import { hanGlyphs } from '../text';
import { foundHits, type Found } from './found';

const MOST_PATTERNS = 6;

/** Each way to read a structure's characters: "连 O 也/都 V" is 连也 or 连都, and "太 A (了)" is 太 or 太了. */
function skeletonsOf(structure: string): string[] {
  const slots = structure.match(/\([^)]*\)|\p{Script=Han}+(?:\/\p{Script=Han}+)*/gu) ?? [];
  return slots.reduce(
    (starts, slot) => {
      const choices = [
        ...slot.split('/').map((choice) => hanGlyphs(choice).join('')),
        ...(slot[0] === '(' ? [''] : []),
      ];
      return [...new Set(starts.flatMap((start) => choices.map((choice) => start + choice)))];
    },
    [''],
  );
}

const allPatterns = oncePerPack(async (pack) => {
  const records = await (await pack.database(PHRASES_PART)).all<PatternRecord>('SELECT * FROM pattern');
  return records.map((record) => ({
    record,
    skeletons: skeletonsOf(record.simplified),
    wordings: record.wordings.split('\n'),
  }));
});

const foundPatterns = (patterns: readonly { record: PatternRecord }[]): Found =>
  foundHits(
    'grammar',
    patterns.slice(0, MOST_PATTERNS).map(({ record }) => ({ type: 'pattern', pattern: fromPatternRecord(record) })),
  );

/** The patterns whose words are just these, and then, for words typed with gaps, those that have them in this order. */
export async function patternsWith({ pack, simplifiedGlyphs }: Dictionary, words: readonly string[]): Promise<Found> {
  const keys = words.map((word) => spellingKey(word, simplifiedGlyphs));
  const [whole, inOrder] = [keys.join(''), new RegExp(keys.join('.*'))];
  const patterns = await allPatterns(pack);
  const same = patterns.filter(({ skeletons }) => skeletons.includes(whole));
  const longer = patterns.filter(
    (one) => !same.includes(one) && keys.length > 1 && one.skeletons.some((text) => inOrder.test(text)),
  );
  return { ...foundPatterns([...same, ...longer]), exactCount: same.length };
}

/** The patterns that mean what some English does: "as soon as" is 一…就…. */
export async function patternsMeaning({ pack }: Dictionary, asked: readonly string[]): Promise<Found> {
  const wording = asked.join(' ');
  return foundPatterns((await allPatterns(pack)).filter(({ wordings }) => wording && wordings.includes(wording)));
}
