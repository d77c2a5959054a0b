import type { GlyphInfo, GlyphReading } from '../characters';
import type { Entry } from '../dictionary';
import type { ContentPack } from '../pack';
import type { Script } from '../text';
import { BLANK, blankGlyphs, safeSenses, type Answer } from './conceal';
import { rivalsOf } from './rivals';
import { briefMeaning, glossesOf } from './senses';
import { studiedForm } from './studied-form';
import type { Cue, Flashcard, FlashcardRequest, Prompt } from './types';
import { tellingWord, wordsUsing } from './words';

const MOST_READINGS = 3;
const MARGINAL_SENSE = /^(used in|surname|(old )?variant of) /;
const SENSES_OF_A_WORD = 1;

interface Subject {
  info: GlyphInfo;
  reading: Pick<GlyphReading, 'pinyin' | 'meanings'>;
  words: readonly Entry[];
  script: Script;
}

/** A reading without its marginal senses, or nothing if it leads with one. */
const worthTeaching = ({ pinyin, meanings }: GlyphReading): Subject['reading'][] =>
  MARGINAL_SENSE.test(meanings[0])
    ? []
    : [{ pinyin, meanings: meanings.filter((sense) => !MARGINAL_SENSE.test(sense)) }];

const cueFrom = (word: Entry, script: Script, answer: Answer): Cue => ({
  word: blankGlyphs(word[script], answer.glyphs),
  meaning: briefMeaning(safeSenses(word.senses, answer), SENSES_OF_A_WORD),
});

/** The prompt, and the word that it uses if it needs one. */
async function promptFor(
  pack: ContentPack,
  shows: Prompt['shows'],
  { info, reading: { pinyin, meanings }, words, script }: Subject,
): Promise<{ prompt: Prompt; word?: Entry }> {
  if (shows === 'glyph') return { prompt: { shows } };
  const answer = { glyphs: [info.glyph, info.simplified, info.traditional, ...info.siblings], pinyin };
  const meaning = briefMeaning(safeSenses(meanings, answer));
  const glosses = glossesOf(meaning);
  const rivals = await rivalsOf(pack, info.id, shows === 'sound' ? [pinyin] : glosses);
  // A meaning such as "(particle)" or "used in ＿萄" names no character by itself either.
  const isVague = shows === 'meaning' && (glosses.length === 0 || meaning.includes(BLANK));
  const needsCue = rivals.length > 0 || isVague;
  const telling = needsCue ? await tellingWord(pack, words, info.id, rivals) : undefined;
  const word = needsCue ? (telling ?? words.at(0)) : undefined;
  const cue = word ? cueFrom(word, script, answer) : null;
  if (shows === 'meaning') return { prompt: { shows, meaning, cue }, word };
  return { prompt: { shows, pinyin, cue, meaning: needsCue && !telling ? meaning : null }, word };
}

/** A character that the content pack lacks still gets a card, so that it can be cleared when it is due. */
export async function flashcardFor(pack: ContentPack, request: FlashcardRequest, script: Script): Promise<Flashcard> {
  const { glyph, source, sourceScript, info } = await studiedForm(pack, request, script);
  if (!info) return { prompt: { shows: 'glyph' }, glyph, readings: [], example: null };

  const [{ pinyin }, ...others] = info.readings;
  // A character's own short meaning teaches better than the first senses of its dictionary entry.
  const reading = { pinyin, meanings: info.meaning.split('; ') };
  const readings = [reading, ...others.flatMap(worthTeaching)].slice(0, MOST_READINGS);
  const words = await wordsUsing(pack, { glyph: source, pinyin, level: info.level }, sourceScript);
  const { prompt, word } = await promptFor(pack, request.shows, { info, reading, words, script });
  const example = word ?? words.at(0);
  return {
    prompt,
    glyph,
    readings: readings.map(({ pinyin, meanings }) => ({ pinyin, meaning: briefMeaning(meanings) })),
    example: example
      ? { word: example[script], pinyin: example.pinyin, meaning: briefMeaning(example.senses, SENSES_OF_A_WORD) }
      : null,
  };
}
