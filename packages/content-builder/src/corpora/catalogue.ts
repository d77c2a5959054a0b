import type { Credit } from '@mandarin/content/pack';

/** Some paths of a public GitHub repository at one commit. */
export interface Corpus {
  /** What it gives the app, as the credits name it. */
  what: string;
  repository: string;
  commit: string;
  /** Patterns for git's sparse checkout. */
  paths: readonly string[];
  licence: string;
  credit: string;
  /** A Debian package that installs the same paths under `/usr/share/<its name>`. */
  debianPackage?: string;
}

export const CORPORA = {
  'hsk-2025': {
    what: 'HSK levels',
    repository: 'krmanik/HSK-3.0',
    commit: 'e0ae92f2b1924495384de86e9f074e0804230549',
    paths: [
      'New HSK (2025)/HSK Hanzi/HSK_Level_*_hanzi.txt',
      'Scripts and data/新版HSK考试大纲-词汇_cleaned.txt',
      'License.md',
    ],
    licence: 'CC BY-SA 4.0',
    credit: 'HSK examination syllabus (2025), transcribed by Mani (krmanik)',
  },
  'hsk-2021': {
    what: 'HSK levels',
    repository: 'ivankra/hsk30',
    commit: '4ff9e3915ce87baaecd7ebe263085573a4ea3192',
    paths: ['hsk30-chars.csv', 'hsk30-expanded.csv', 'LICENSE'],
    licence: 'MIT',
    credit: 'Standard GF 0025-2021, cleaned by ivankra',
  },
  wiktionary: {
    what: 'Dictionary',
    repository: 'Vuizur/Wiktionary-Dictionaries',
    commit: '6e7d2f1f0c7abb528f5bac8c710d557ccb74ef4d',
    paths: ['Chinese-English Wiktionary dictionary stardict/*', 'Mandarin-English Wiktionary dictionary stardict/*'],
    licence: 'CC BY-SA 3.0',
    credit: 'English Wiktionary contributors, extracted by kaikki.org',
  },
  'wiktionary-english': {
    what: 'English search',
    repository: 'open-dsl-dict/wiktionary-dict',
    commit: '74c2c11f3398606ef334dd6d0d3ecb9555a44faf',
    paths: ['src/en-cmn-enwiktionary.txt', 'LICENSE'],
    licence: 'CC BY-SA 3.0',
    credit: 'English Wiktionary contributors, extracted by Matthias Buchmeier',
  },
  polyphones: {
    what: 'Readings',
    repository: 'kakaobrain/g2pM',
    commit: '170526efad0a3ef9b55a9ad4579f73218f9be06c',
    paths: ['data/dev.sent', 'data/dev.lb', 'LICENSE'],
    licence: 'Apache-2.0; the sentences are CC BY-SA 3.0',
    credit:
      'Chinese Polyphones with Pinyin, by Kyubyong Park, Seanie Lee and their annotators; Chinese Wikipedia contributors',
  },
  'grammar-patterns': {
    what: 'Grammar patterns',
    repository: 'openlanguageprofiles/olp-zh-zerotohero',
    commit: '472ce7a317b48421c146473752e4940aca6ee55d',
    paths: ['zerotohero-zh-grammar.csv'],
    licence: 'CC0',
    credit: 'Chinese Zero to Hero',
  },
  'tatoeba-2025': {
    what: 'Sentences',
    repository: 'Roxaleen/hsk-annotated-corpus',
    commit: 'a9d25b68222d2fdf047de12937aa9f832de6bd8b',
    paths: ['data/cleaned/sentences_tatoeba.csv', 'data/raw/sentences/tatoeba_cmn_sentences.tsv'],
    licence: 'CC BY 2.0 FR',
    credit: 'Tatoeba contributors',
  },
  'tatoeba-manythings': {
    what: 'Sentences',
    repository: 'DaoChaShao/py-st-dl-translater-2.0',
    commit: '620408eda1721f683e2413778ad19e4f94691053',
    paths: ['data/cmn.txt'],
    licence: 'CC BY 2.0 FR',
    credit: 'Tatoeba contributors, selected by manythings.org',
  },
  'tatoeba-challenge': {
    what: 'Sentences',
    repository: 'Helsinki-NLP/OPUS-MT-testsets',
    commit: 'ac0f19c0be3cb4e0d9450fcb2d7a9847c4bdd180',
    paths: [
      'testsets/eng-cmn_Han?/tatoeba-test-v2021-08-07.cmn_Han?',
      'testsets/eng-cmn_Han?/tatoeba-test-v2021-08-07.eng',
    ],
    licence: 'CC BY 2.0 FR',
    credit: 'Tatoeba contributors, packaged by Helsinki-NLP',
  },
  'wiktionary-examples': {
    what: 'Sentences',
    repository: 'Roxaleen/hsk-annotated-corpus',
    commit: 'a9d25b68222d2fdf047de12937aa9f832de6bd8b',
    paths: ['data/cleaned/sentences_kaikki.csv'],
    licence: 'CC BY-SA',
    credit: 'English Wiktionary contributors, extracted by kaikki.org',
  },
  jec: {
    what: 'Sentences',
    repository: 'marmooo/graded-enja-corpus',
    commit: 'e8d2b943f02f87289666ed1f1761fae68edfda27',
    paths: ['jec.tsv'],
    licence: 'CC BY 3.0',
    credit: 'JEC Basic Sentence Data, Kurohashi Lab, Kyoto University, and NICT',
  },
  xstorycloze: {
    what: 'Sentences',
    repository: 'Clouditera/opencompass',
    commit: '22d6f1ed0f94622199c04bc2220c34a6def5f2a2',
    paths: ['data/xstory_cloze/zh_*.jsonl', 'data/xstory_cloze/en_*.jsonl'],
    licence: 'CC BY-SA 4.0',
    credit: 'XStoryCloze, Meta AI',
  },
  flores: {
    what: 'Sentences',
    repository: 'Helsinki-NLP/OPUS-MT-testsets',
    commit: 'ac0f19c0be3cb4e0d9450fcb2d7a9847c4bdd180',
    paths: [
      'datasets/facebook/flores/flores200_dataset/devtest/eng_Latn.devtest',
      'datasets/facebook/flores/flores200_dataset/devtest/zho_Hans.devtest',
      'datasets/facebook/flores/flores200_dataset/metadata_devtest.tsv',
    ],
    licence: 'CC BY-SA 4.0',
    credit: 'FLORES-200, Meta AI; Wikinews, Wikivoyage and Wikijunior contributors',
  },
  ntrex: {
    what: 'Sentences',
    repository: 'MicrosoftTranslator/NTREX',
    commit: '8561f6a622db9edad1217683e5c83daefd8bb2bf',
    paths: ['NTREX-128/newstest2019-src.eng.txt', 'NTREX-128/newstest2019-ref.zho-CN.txt', 'LICENSE.md'],
    licence: 'CC BY-SA 4.0',
    credit: 'NTREX-128, Microsoft',
  },
  'ud-pud': {
    what: 'Sentences',
    repository: 'UniversalDependencies/UD_Chinese-PUD',
    commit: '2849afd946a8c01b3e9acdf3e7afa8670cf2777d',
    paths: ['zh_pud-ud-test.conllu', 'LICENSE.txt'],
    licence: 'CC BY-SA 3.0',
    credit: 'Universal Dependencies, Chinese PUD',
  },
  'tico-19': {
    what: 'Sentences',
    repository: 'tico-19/tico-19.github.io',
    commit: 'd97615f9cffa28ec7de571e00fbd513e5a1c7fc7',
    paths: ['data/TM/all.en-zh.tmx', 'LICENSE.md'],
    licence: 'CC0',
    credit: 'TICO-19; Wikimedia contributors',
  },
  covost: {
    what: 'Sentences',
    repository: 'Gldkslfmsd/hearing2translate',
    commit: '6aac4cdf7daf5315a03634d7cf03f6a87296118f',
    paths: ['manifests/covost2/zh-en.jsonl'],
    licence: 'CC0',
    credit: 'Common Voice contributors; CoVoST 2, Meta AI',
  },
  wmt24pp: {
    what: 'Sentences',
    repository: 'loggg-lee/reproduce-transformer',
    commit: '935e8989a51d8d35914a06f054ce3e44bc43e148',
    paths: ['en-zh_CN.jsonl'],
    licence: 'Apache-2.0',
    credit: 'WMT24++, Google',
  },
  xcopa: {
    what: 'Sentences',
    repository: 'cambridgeltl/xcopa',
    commit: 'e2e9d7f105a758ee869cd13e0fe251ef93a29840',
    paths: ['data/zh/*.jsonl', 'LICENSE.md'],
    licence: 'CC BY 4.0',
    credit: 'XCOPA, Cambridge Language Technology Lab',
  },
  copa: {
    what: 'Sentences',
    repository: 'drwiner/COPA',
    commit: '0d59e0efc834004be53ba7569a7793ea8fb13741',
    paths: ['datasets/copa-all.xml'],
    licence: 'BSD-2-Clause',
    credit: 'COPA, University of Southern California',
  },
  'wikipedia-cmrc': {
    what: 'Passages',
    repository: 'cingtiye/Chinese_question_sentence_judgment',
    commit: '5ba62f37c2ec1a21bc6180b3a6d11dcb4b494f6b',
    paths: ['data/cmrc2018_public.zip'],
    licence: 'CC BY-SA 4.0',
    credit: 'Chinese Wikipedia contributors, collected in CMRC 2018',
  },
  'wikipedia-drcd': {
    what: 'Passages',
    repository: 'DRCKnowledgeTeam/DRCD',
    commit: 'b944790de5af02c5fbb7cd9cb1473d27d169eebf',
    paths: ['DRCD_dev.json', 'DRCD_test.json'],
    licence: 'CC BY-SA 3.0',
    credit: 'Chinese Wikipedia contributors, collected in DRCD',
  },
  'wikipedia-extract-1': {
    what: 'Passages',
    repository: 'dabaitudiu/goseeker',
    commit: '4e1aada88f489af4454e69c71c30c6902d77d133',
    paths: ['corpus/wiki_00'],
    licence: 'CC BY-SA 3.0',
    credit: 'Chinese Wikipedia contributors',
  },
  'wikipedia-extract-2': {
    what: 'Passages',
    repository: 'dabaitudiu/goseeker',
    commit: 'a5bcb01f3066eaeb6ca1501f717aeb12375f285f',
    paths: ['corpus/wiki_01'],
    licence: 'CC BY-SA 3.0',
    credit: 'Chinese Wikipedia contributors',
  },
  'wikipedia-extract-3': {
    what: 'Passages',
    repository: 'KazuhiraDZ/NLP-Learning',
    commit: '5f02ac2d39d9a3daf2f2ccf8605133471ae89f6c',
    paths: ['wiki_00'],
    licence: 'CC BY-SA 3.0',
    credit: 'Chinese Wikipedia contributors',
  },
  'taiwan-strokes': {
    what: 'Taiwan stroke order',
    repository: 'parsimonhi/animCJK',
    commit: 'ec5e17cca76c87587790bcbce5ea0b4d4fb753d6',
    paths: ['graphicsZhHant.txt', 'licenses/COPYING.txt', 'licenses/APL/english/ARPHICPL.TXT'],
    licence: 'Arphic Public License',
    credit: 'AnimCJK, by FM&SH, from fonts by Arphic Technology',
  },
  'voice-chen-wang': {
    what: 'Voice',
    repository: 'hugolpz/audio-cmn',
    commit: 'ff9ed3d0c631195bd2c06f39450f3264c7124040',
    paths: ['64k/syllabs/*.mp3'],
    licence: 'CC BY-SA 3.0',
    credit: 'Wang Chen, Hugo Lopez and Nicolas Vion',
  },
  'voice-yue-tan': {
    what: 'Voice',
    repository: 'hugolpz/audio-cmn',
    commit: 'ff9ed3d0c631195bd2c06f39450f3264c7124040',
    paths: ['64k/hsk/*.mp3'],
    licence: 'CC BY-SA 3.0 US',
    credit: 'Yue Tan, Shtooka collection cmn-caen-tan',
  },
  'voice-ya-li': {
    what: 'Voice',
    repository: 'ssb22/yali-voice',
    commit: 'faf0bd8a1e121243d3ad3a5b380136787c018233',
    paths: ['wav-syllables/*.wav'],
    licence: 'GPL-3.0-or-later',
    credit: 'Cheng Ya Li, edited by Cameron Wong and Silas S. Brown',
  },
  'voice-gcin': {
    what: 'Voice',
    repository: 'audreyt/gcin-voice-data',
    commit: 'c1dd8267e26eb4834c28e41a44341dcffbfa3020',
    paths: ['ogg/*/3.ogg', 'README'],
    licence: 'LGPL-3.0 or GPL-3.0',
    credit: 'Edward Der-Hua Liu, gcin voice data',
    debianPackage: 'gcin-voice',
  },
} satisfies Record<string, Corpus>;

export type CorpusName = keyof typeof CORPORA;

export const creditFor = ({ what, credit, licence, repository }: Corpus): Credit => ({
  what,
  credit,
  licence,
  url: `https://github.com/${repository}`,
});
