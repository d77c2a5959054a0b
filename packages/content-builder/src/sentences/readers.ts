import { join } from 'node:path';
import type { SentenceCorpus } from '@mandarin/content/sentences';
import { z } from 'zod';
import { readAlignedLines, readColumns, readJsonLines, readLines, readTable, readXml } from '../corpora/files';

/** A sentence and its translation, as a corpus has them. */
export interface SentencePair {
  chinese: string;
  english: string;
  isNews?: boolean;
  /** The word that it was written as an example of. */
  word?: string;
  /** Its number at Tatoeba, and who wrote it there. */
  tatoeba?: { id: number; author: string | null };
}

type Reader = (folder: string, folderOf: (name: 'copa') => string | null) => SentencePair[];

/** The Chinese sentences of Tatoeba in their own script, translated or not. */
export const tatoebaOriginals = (folder: string): { id: number; text: string }[] =>
  readColumns(join(folder, 'data/raw/sentences/tatoeba_cmn_sentences.tsv'), 3).map(([id, , text]) => ({
    id: Number(id),
    text,
  }));

const sentenceTable = (file: string) =>
  readTable(file, ['sentence', 'translation']).map((row) => ({ chinese: row.sentence, english: row.translation }));

const manythings: Reader = (folder) =>
  readColumns(join(folder, 'data/cmn.txt'), 3).map(([english, chinese, credit]) => {
    const [, id, author] = /& #(\d+) \((.+)\)$/.exec(credit) ?? [];
    return { chinese, english, tatoeba: id ? { id: Number(id), author } : undefined };
  });

const challenge: Reader = (folder) =>
  ['Hans', 'Hant'].flatMap((script) => {
    const stem = join(folder, `testsets/eng-cmn_${script}/tatoeba-test-v2021-08-07`);
    return readAlignedLines(`${stem}.cmn_${script}`, `${stem}.eng`).map(([chinese, english]) => ({ chinese, english }));
  });

const PLACEHOLDER = /(?<![A-Za-z])[XYＸＹ](?![A-Za-z光射])/;

const jec: Reader = (folder) =>
  readColumns(join(folder, 'jec.tsv'), 4)
    .map(([, , english, chinese]) => ({ chinese, english }))
    .filter(({ chinese }) => !PLACEHOLDER.test(chinese));

const STORY_LINES = [
  'input_sentence_1',
  'input_sentence_2',
  'input_sentence_3',
  'input_sentence_4',
  'sentence_quiz1',
  'sentence_quiz2',
] as const;
const storySchema = z.looseRecord(z.enum(['story_id', ...STORY_LINES]), z.string());

const xstorycloze: Reader = (folder) =>
  ['train', 'eval'].flatMap((split) => {
    const stories = (language: string) =>
      readJsonLines(join(folder, `data/xstory_cloze/${language}_${split}.jsonl`), storySchema);
    const translations = new Map(stories('en').map((story) => [story.story_id, story]));
    return stories('zh').flatMap((story) =>
      STORY_LINES.map((line) => ({ chinese: story[line], english: translations.get(story.story_id)?.[line] ?? '' })),
    );
  });

const flores: Reader = (folder) => {
  const dataset = join(folder, 'datasets/facebook/flores/flores200_dataset');
  const origins = readTable(join(dataset, 'metadata_devtest.tsv'), ['domain'], { delimiter: '\t', quote: false });
  return readAlignedLines(join(dataset, 'devtest/zho_Hans.devtest'), join(dataset, 'devtest/eng_Latn.devtest')).map(
    ([chinese, english], at) => ({ chinese, english, isNews: origins[at]?.domain === 'wikinews' }),
  );
};

const ntrex: Reader = (folder) => {
  const stem = join(folder, 'NTREX-128/newstest2019');
  const lines = readAlignedLines(`${stem}-ref.zho-CN.txt`, `${stem}-src.eng.txt`);
  return lines.map(([chinese, english]) => ({ chinese, english, isNews: true }));
};

const pud: Reader = (folder) =>
  readLines(join(folder, 'zh_pud-ud-test.conllu'))
    .join('\n')
    .split('\n\n')
    .map((block) => {
      const field = (name: string) => new RegExp(`^# ${name} = (.*)$`, 'm').exec(block)?.[1] ?? '';
      return { chinese: field('text'), english: field('text_en'), isNews: field('sent_id').startsWith('n') };
    });

const segment = z.object({ seg: z.string() });
const memorySchema = z.object({
  tmx: z.object({ body: z.object({ tu: z.array(z.object({ prop: z.string(), tuv: z.tuple([segment, segment]) })) }) }),
});

const tico: Reader = (folder) =>
  readXml(join(folder, 'data/TM/all.en-zh.tmx'), memorySchema).tmx.body.tu.map(({ prop, tuv: [english, chinese] }) => ({
    chinese: chinese.seg,
    english: english.seg,
    isNews: prop.includes('wikinews'),
  }));

const covost: Reader = (folder) =>
  readJsonLines(
    join(folder, 'manifests/covost2/zh-en.jsonl'),
    z.object({ src_ref: z.string(), tgt_ref: z.string() }),
  ).map((row) => ({ chinese: row.src_ref, english: row.tgt_ref }));

const wmtSchema = z.object({ domain: z.string(), is_bad_source: z.boolean(), source: z.string(), target: z.string() });

const wmt: Reader = (folder) =>
  readJsonLines(join(folder, 'en-zh_CN.jsonl'), wmtSchema)
    .filter((row) => !row.is_bad_source)
    .map((row) => ({ chinese: row.target, english: row.source, isNews: row.domain === 'news' }));

const copaSchema = z.object({
  'copa-corpus': z.object({ item: z.array(z.object({ p: z.string(), a1: z.string(), a2: z.string() })).length(1000) }),
});
const xcopaSchema = z.object({
  premise: z.string(),
  choice1: z.string(),
  choice2: z.string(),
  idx: z.int().min(0).max(499),
  changed: z.boolean(),
});
/** Where each file's rows start among COPA's items, which hold the English. */
const COPA_OFFSETS = { val: 400, test: 500 };

const xcopa: Reader = (folder, folderOf) => {
  const copa = folderOf('copa');
  if (!copa) return [];
  const items = readXml(join(copa, 'datasets/copa-all.xml'), copaSchema)['copa-corpus'].item;
  return Object.entries(COPA_OFFSETS).flatMap(([split, offset]) =>
    readJsonLines(join(folder, `data/zh/${split}.zh.jsonl`), xcopaSchema)
      .filter((row) => !row.changed)
      .flatMap(({ premise, choice1, choice2, idx }) => [
        { chinese: premise, english: items[offset + idx].p },
        { chinese: choice1, english: items[offset + idx].a1 },
        { chinese: choice2, english: items[offset + idx].a2 },
      ]),
  );
};

export const READERS: Readonly<Record<SentenceCorpus, Reader>> = {
  'tatoeba-manythings': manythings,
  'tatoeba-challenge': challenge,
  'tatoeba-2025': (folder) => sentenceTable(join(folder, 'data/cleaned/sentences_tatoeba.csv')),
  'wiktionary-examples': (folder) => sentenceTable(join(folder, 'data/cleaned/sentences_kaikki.csv')),
  xcopa,
  xstorycloze,
  jec,
  flores,
  ntrex,
  'ud-pud': pud,
  wmt24pp: wmt,
  'tico-19': tico,
  covost,
};
