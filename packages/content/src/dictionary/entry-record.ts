import type { Region } from '../text';
import { entryId, type Counterpart, type Entry, type RegionalUse, type WordReference } from './entry';

/** A row of the entry table, in column order. */
export interface EntryRecord {
  rank: number;
  simplified: string;
  /** Null where it is the simplified spelling. */
  traditional: string | null;
  pinyin: string;
  senses: string;
  level: number | null;
  frequency: number;
  source: number;
  classes: string;
  /** The fields that most entries lack, a line each. */
  extras: string;
}

const SOURCES: readonly Entry['source'][] = ['cedict', 'wiktionary', 'unihan'];
const LINE = '\n';
const ITEM = '\t';
const FIELD = '|';
const PIECE = '\x1f';
const REGIONS: readonly Region[] = ['mainland', 'taiwan'];

const packReference = ({ simplified, traditional, pinyin }: WordReference) =>
  [simplified, traditional === simplified ? '' : traditional, pinyin].join(FIELD);

function unpackReference(packed: string): WordReference {
  const [simplified, traditional, pinyin] = packed.split(FIELD);
  return { simplified, traditional: traditional || simplified, pinyin: pinyin || null };
}

const split = (text: string | undefined, separator: string) => (text ? text.split(separator) : []);

const packRegionalUse = ({ side, meanings, counterparts }: RegionalUse) => [
  side && REGIONS.indexOf(side),
  meanings && [meanings.mainland, meanings.taiwan].join(PIECE),
  ...counterparts.map(({ region, sense, words }) =>
    [REGIONS.indexOf(region), sense, ...words.map(packReference)].join(PIECE),
  ),
];

function unpackCounterpart(packed: string): Counterpart {
  const [region, sense, ...words] = packed.split(PIECE);
  return { region: REGIONS[Number(region)], sense, words: words.map(unpackReference) };
}

function unpackRegionalUse(packed: string): RegionalUse {
  const [side, meanings, ...counterparts] = packed.split(ITEM);
  const [mainland, taiwan] = split(meanings, PIECE);
  return {
    side: side ? REGIONS[Number(side)] : null,
    counterparts: counterparts.map(unpackCounterpart),
    meanings: meanings ? { mainland, taiwan } : null,
  };
}

export function toEntryRecord(entry: Entry, rank: number): EntryRecord {
  const references = [entry.measureWords, entry.variantOf, entry.seeAlso].map((words) => words.map(packReference));
  const regional = entry.regional ? packRegionalUse(entry.regional) : [];
  const extras = [...references, [entry.taiwanPinyin], entry.otherPinyin, [entry.characterLevel], regional];
  return {
    rank,
    simplified: entry.simplified,
    traditional: entry.traditional === entry.simplified ? null : entry.traditional,
    pinyin: entry.pinyin,
    senses: entry.senses.join(LINE),
    level: entry.hskLevel,
    frequency: Math.round(entry.frequency),
    source: SOURCES.indexOf(entry.source),
    classes: entry.wordClasses,
    extras: extras
      .map((items) => items.join(ITEM))
      .join(LINE)
      .trimEnd(),
  };
}

export function fromEntryRecord(record: EntryRecord): Entry {
  const { simplified, pinyin } = record;
  const traditional = record.traditional ?? simplified;
  const [measureWords, variantOf, seeAlso, taiwanPinyin, otherPinyin, characterLevel, regional] = split(
    record.extras,
    LINE,
  );
  return {
    id: entryId({ simplified, traditional, pinyin }),
    simplified,
    traditional,
    pinyin,
    senses: split(record.senses, LINE),
    measureWords: split(measureWords, ITEM).map(unpackReference),
    variantOf: split(variantOf, ITEM).map(unpackReference),
    seeAlso: split(seeAlso, ITEM).map(unpackReference),
    taiwanPinyin: taiwanPinyin || null,
    otherPinyin: split(otherPinyin, ITEM),
    hskLevel: record.level,
    characterLevel: characterLevel ? Number(characterLevel) : undefined,
    regional: regional ? unpackRegionalUse(regional) : undefined,
    frequency: record.frequency,
    wordClasses: record.classes,
    source: SOURCES[record.source],
  };
}
