import { join } from 'node:path';
import { packTokens } from '@mandarin/content/annotate';
import type { Entry } from '@mandarin/content/dictionary';
import { textOf, type Phrase } from '@mandarin/content/phrases';
import {
  USAGE_PART,
  USAGE_SCHEMA,
  type ContrastRecord,
  type PackedPhrase,
  type UsageRecord,
} from '@mandarin/content/usage';
import { annotatorStep } from '../annotate/annotator-step';
import { groupBy, uniqueBy } from '../collections';
import { readTable } from '../corpora/files';
import { lexiconStep } from '../lexicon/lexicon-step';
import { PHRASEBOOK_FOLDER, readPhrasebook } from '../phrases/phrasebook';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { createWordReader, type WordReader } from '../written/words';
import {
  COLLOCATIONS_FILE,
  CONTRASTS_FOLDER,
  MEASURE_WORDS_FILE,
  OPPOSITES_FILE,
  readCollocations,
  readContrasts,
  readMeasureWords,
  readOpposites,
} from '../phrases/written-usage';

const MOST_COLLOCATIONS = 6;
const LONGEST_COLLOCATION = 3;

const packPhrase = ({ tokens, english }: Phrase): PackedPhrase => [packTokens(tokens), english];
const isVerb = ({ wordClasses }: Entry) => wordClasses.includes('v');

/** Only 得 or 不 can come before these (看不见), so their verbs are not what a learner knows as separable. */
const COMPLEMENT = /[来去见到开住成破上回倒通准掉高动过]$/;

/** The 2021 standard prints ∥ in the reading of a separable verb, and of a verb with its complement. */
function separableVerbs(folder: string | null, reader: WordReader): Entry[] {
  const rows = folder ? readTable(join(folder, 'hsk30-expanded.csv'), ['Simplified', 'WebPinyin']) : [];
  return rows
    .filter((row) => row.WebPinyin.includes('∥') && !COMPLEMENT.test(row.Simplified))
    .flatMap((row) => reader.entryOf(row.Simplified, isVerb) ?? []);
}

/** The phrasebook's sentences start with a capital, and its collocations don't. */
const isCollocation = ({ tokens, english }: Phrase) =>
  /^[a-z]/.test(english) &&
  tokens.length > 1 &&
  tokens.length <= LONGEST_COLLOCATION &&
  tokens.every(({ entryId }) => entryId);

export const usageStep: Step<null> = {
  name: 'usage',
  module: import.meta.url,
  needs: [lexiconStep, annotatorStep],
  inputs: [MEASURE_WORDS_FILE, COLLOCATIONS_FILE, OPPOSITES_FILE, CONTRASTS_FOLDER, PHRASEBOOK_FOLDER],
  corpora: ['hsk-2021'],
  async run({ dataOf, corpusFolder, log }) {
    const { entries } = dataOf(lexiconStep);
    const reader = createWordReader(entries, dataOf(annotatorStep));
    const records = new Map<string, UsageRecord>();
    function recordOf(id: string): UsageRecord {
      const record = records.get(id) ?? {};
      records.set(id, record);
      return record;
    }
    function addWords(word: Entry, list: 'measureWords' | 'opposites', others: readonly Entry[]) {
      const record = recordOf(word.id);
      record[list] = [...new Set([...(record[list] ?? []), ...others.map(({ id }) => id)])];
    }

    const marked = entries.filter(({ senses }) => senses.some((sense) => sense.includes('verb-object')));
    for (const { id } of [...separableVerbs(corpusFolder('hsk-2021'), reader), ...marked])
      recordOf(id).isSeparable = true;

    for (const { word, others } of readMeasureWords(reader, log)) addWords(word, 'measureWords', others);
    for (const word of entries.filter(({ measureWords }) => measureWords.length > 0)) {
      const listed = word.measureWords.flatMap(
        ({ simplified, traditional, pinyin }) =>
          reader.entryOf(pinyin ? `${simplified}[${pinyin}]` : simplified, (one) => one.traditional === traditional) ??
          [],
      );
      addWords(word, 'measureWords', listed);
    }

    for (const { word, others } of readOpposites(reader, log)) {
      addWords(word, 'opposites', others);
      for (const other of others) addWords(other, 'opposites', [word]);
    }

    // The phrases step reports the bad lines of these two.
    const written = readCollocations(reader, () => {});
    const shared = [...written.flatMap(({ phrases }) => phrases), ...readPhrasebook(reader, () => {})];
    const uses = [
      ...written.flatMap(({ word, phrases }) => phrases.map((phrase) => ({ id: word.id, phrase }))),
      ...shared
        .filter(isCollocation)
        .flatMap((phrase) => phrase.tokens.map(({ entryId }) => ({ id: entryId ?? '', phrase }))),
    ];
    for (const [id, own] of groupBy(uses, (use) => use.id)) {
      recordOf(id).collocations = uniqueBy(own, ({ phrase }) => textOf(phrase.tokens))
        .slice(0, MOST_COLLOCATIONS)
        .map(({ phrase }) => packPhrase(phrase));
    }

    const sets = readContrasts(reader, log).map((set): ContrastRecord =>
      set.map(({ entry, use, example }) => [entry.id, use, packPhrase(example)]),
    );
    sets.forEach((set, number) => {
      for (const id of new Set(set.map(([entry]) => entry))) (recordOf(id).contrasts ??= []).push(number);
    });

    const bytes = await writeDatabase(USAGE_SCHEMA, {
      usage: [...records].map(([id, record]) => [id, JSON.stringify(record)]),
      contrast: sets.map((set, number) => [number, JSON.stringify(set)]),
    });
    return { data: null, parts: [{ file: `${USAGE_PART}.db`, bytes, bundled: true }] };
  },
};
