import { packTokens, unpackTokens } from '@mandarin/content/annotate';
import { spellingKey, type Entry } from '@mandarin/content/dictionary';
import {
  packWordings,
  PHRASE_ORIGINS,
  PHRASES_PART,
  PHRASES_SCHEMA,
  textOf,
  type PatternRecord,
  type PhraseRecord,
} from '@mandarin/content/phrases';
import { isTelling, readingKey, stemsOf, type EnglishForms } from '@mandarin/content/search';
import { annotatorStep } from '../annotate/annotator-step';
import { memoized, uniqueBy } from '../collections';
import { readEnglishForms } from '../dictionary/english-data';
import { readTranslatedSenses, type TranslatedSense } from '../dictionary/wiktionary-english';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { isUnsuitable } from '../text/unsuitable';
import { COLLOCATIONS_FILE, readCollocations } from './written-usage';
import { createWordReader, type WordReader } from '../written/words';
import { isBorneOut } from './borne-out';
import { holderRows, wordsIn } from './holders';
import { PATTERNS_FILE, readGrammarPatterns } from './patterns';
import { PHRASEBOOK_FOLDER, readPhrasebook, type WordedPhrase } from './phrasebook';
import { sentenceIndexStep } from './sentence-index-step';

const AS_WRITTEN = new Map<string, string>();
const RELATED_SENSES = 2;

/** What Wiktionary translates with several words. The dictionary's index has the rest. */
const listedPhrases = (senses: readonly TranslatedSense[], reader: WordReader): WordedPhrase[] =>
  senses
    .filter(({ english, wordClass }) => english.includes(' ') && wordClass !== 'prop')
    .flatMap(({ english, translations: [chinese] }) =>
      reader.entryOf(chinese) || isUnsuitable(chinese, english)
        ? []
        : { tokens: reader.annotate(chinese), english, origin: 'wiktionary', wordings: [english] },
    );

/** The stems that are a whole gloss of an entry: "cellphone" finds a phrase with 手机, whatever its English says. */
const glossStems = ({ senses }: Entry, forms: EnglishForms) =>
  senses
    .slice(0, RELATED_SENSES)
    .flatMap((sense) => sense.replace(/\([^)]*\)/g, '').split(';'))
    .map((gloss) => stemsOf(gloss, forms).filter(isTelling))
    .flatMap((stems) => (stems.length === 1 ? stems : []));

export const phrasesStep: Step<null> = {
  name: 'phrases',
  module: import.meta.url,
  needs: [lexiconStep, sentenceIndexStep, annotatorStep],
  inputs: [PHRASEBOOK_FOLDER, COLLOCATIONS_FILE, PATTERNS_FILE],
  corpora: ['wiktionary-english', 'grammar-patterns'],
  async run({ dataOf, corpusFolder, log }) {
    const { entries } = dataOf(lexiconStep);
    const [reader, forms] = [createWordReader(entries, dataOf(annotatorStep)), readEnglishForms()];
    const entryById = new Map(entries.map((entry) => [entry.id, entry]));
    const stemsOfEntry = memoized((id: string | null) => {
      const entry = entryById.get(id ?? '');
      return entry ? glossStems(entry, forms) : [];
    });
    const keyOf = ({ tokens }: WordedPhrase) => spellingKey(textOf(tokens), AS_WRITTEN);
    // "check-in" is also typed as one word.
    const stemmed = (wordings: readonly string[]) =>
      wordings.flatMap((wording) => [wording, wording.replaceAll('-', '')]).map((wording) => stemsOf(wording, forms));

    const collocations = readCollocations(reader, log).flatMap(({ phrases }) => phrases);
    const mined = dataOf(sentenceIndexStep).map(({ tokens, english }): WordedPhrase => ({
      tokens: unpackTokens(tokens),
      english,
      origin: 'sentences',
      wordings: [english],
    }));
    const all: WordedPhrase[] = [
      ...readPhrasebook(reader, log),
      ...collocations.map((phrase) => ({
        ...phrase,
        origin: 'written' as const,
        wordings: phrase.english.split('; '),
      })),
      ...listedPhrases(readTranslatedSenses(corpusFolder('wiktionary-english')), reader),
      ...mined.filter((phrase) => isBorneOut(phrase, entryById, forms)),
    ];
    const phrases = uniqueBy(all, (phrase) => `${keyOf(phrase)} ${stemsOf(phrase.english, forms)}`).map(
      (phrase, id) => {
        const { tokens, english, note = null, origin = 'written' } = phrase;
        const wordings = stemmed(phrase.wordings);
        const related = [...new Set(tokens.flatMap(({ entryId }) => stemsOfEntry(entryId)))].filter(
          (stem) => !wordings.flat().includes(stem),
        );
        const record: PhraseRecord = {
          id,
          key: keyOf(phrase),
          letters: origin === 'written' ? readingKey(tokens.map(({ pinyin }) => pinyin ?? '').join(' ')).letters : null,
          tokens: packTokens(tokens),
          english,
          note,
          origin: PHRASE_ORIGINS.indexOf(origin),
          wordings: packWordings(wordings),
          related: related.join(' '),
        };
        return { record, keys: [...wordsIn(tokens), ...wordings.flat(), ...related] };
      },
    );
    const patterns = readGrammarPatterns(reader, corpusFolder('grammar-patterns'), log).map(
      ({ structure, meaning, wordings, example }): PatternRecord => ({
        ...structure,
        meaning,
        wordings: packWordings(stemmed(wordings)),
        tokens: packTokens(example.tokens),
        english: example.english,
      }),
    );
    const bytes = await writeDatabase(PHRASES_SCHEMA, {
      phrase: phrases.map(({ record }) => Object.values(record)),
      holder: holderRows(phrases.map(({ keys }) => keys)),
      pattern: patterns.map((record) => Object.values(record)),
    });
    return { data: null, parts: [{ file: `${PHRASES_PART}.db`, bytes, bundled: true }] };
  },
};
