import { unpackTokens } from '../annotate';
import { entriesById, type Entry } from '../dictionary';
import { inBothScripts } from '../notes';
import type { ContentPack } from '../pack';
import { textOf, type Phrase } from '../phrases';
import { markedPinyin } from '../pinyin';
import type { LocalReading } from '../regional';
import type { Token } from '../text';
import { counterpartsOf, type CounterpartEntries } from './counterparts';
import { USAGE_PART, type ContrastRecord, type PackedPhrase, type UsageRecord } from './schema';
import { spokenTones } from './spoken-tones';

export interface MeasureWord {
  entry: Entry;
  /** One of the thing, counted with it: 一只狗. */
  counted: Token[];
}

export interface NearSynonym {
  entry: Entry;
  /** What sets it apart, in both scripts as a note is. */
  use: string;
  example: Phrase;
}

export interface WordUsage {
  /** Other words can come between its halves: 见个面. */
  isSeparable: boolean;
  measureWords: MeasureWord[];
  collocations: Phrase[];
  opposites: Entry[];
  counterparts: CounterpartEntries[];
  /** Each set has the word itself too. */
  contrasts: NearSynonym[][];
}

const ONE: Token = { simplified: '一', traditional: '一', pinyin: 'yi1', entryId: '一|一|yi1' };

export const tokenOf = ({ simplified, traditional, pinyin, id }: Entry): Token => ({
  simplified,
  traditional,
  pinyin,
  entryId: id,
});

/** The counted thing as a note, with the changed tone of 一 as textbooks print it: "一只狗 yì zhī gǒu". */
export function countedNote(measure: MeasureWord, localReading: LocalReading = (_, pinyin) => pinyin): string {
  const counted = measure.counted.map((token) => ({
    ...token,
    pinyin: localReading(token.simplified, token.pinyin ?? ''),
  }));
  const text = inBothScripts({ simplified: textOf(counted), traditional: textOf(counted, 'traditional') });
  const pinyin = [spokenTones(counted)[0], ...counted.slice(1).map((token) => token.pinyin)];
  return [text, ...pinyin.map(markedPinyin)].join(' ');
}

const unpackPhrase = ([tokens, english]: PackedPhrase): Phrase => ({ tokens: unpackTokens(tokens), english });

export async function usageOf(pack: ContentPack, word: Entry): Promise<WordUsage> {
  const database = await pack.database(USAGE_PART);
  const [row] = await database.all<{ json: string } | undefined>('SELECT json FROM usage WHERE entry = ?', [word.id]);
  const record: UsageRecord = JSON.parse(row?.json ?? '{}');
  const { measureWords = [], collocations = [], opposites = [], contrasts = [] } = record;
  const setRows = await database.all<{ json: string }>(
    'SELECT contrast.json FROM json_each(?) AS wanted CROSS JOIN contrast ON contrast.id = wanted.value',
    [JSON.stringify(contrasts)],
  );
  const sets = setRows.map(({ json }): ContrastRecord => JSON.parse(json));
  const entries = await entriesById(pack, [...measureWords, ...opposites, ...sets.flat().map(([id]) => id)]);
  const entriesOf = (ids: readonly string[]) => ids.flatMap((id) => entries.get(id) ?? []);
  return {
    isSeparable: record.isSeparable ?? false,
    measureWords: entriesOf(measureWords).map((entry) => ({ entry, counted: [ONE, tokenOf(entry), tokenOf(word)] })),
    collocations: collocations.map(unpackPhrase),
    opposites: entriesOf(opposites),
    counterparts: await counterpartsOf(pack, word),
    contrasts: sets.map((set) =>
      set.flatMap(([id, use, example]) =>
        entriesOf([id]).map((entry) => ({ entry, use, example: unpackPhrase(example) })),
      ),
    ),
  };
}
