import type { Entry } from '../dictionary';
import type { ContentPack } from '../pack';
import { localReadingIn } from '../regional';
import { entryMeanings, wordingsOf } from '../senses';
import { hanGlyphs, type Region, type Script } from '../text';
import { BLANK, blankGlyphs, safeMeaning } from './conceal';
import { glossesOf, meaningRivals, peersOf, type Rival } from './rivals';
import type { Subject } from './subject';
import type { Prompt } from './types';
import { bestCue } from './words';

const MOST_RULED_OUT = 4;

interface Asked {
  subject: Subject;
  shows: Prompt['shows'];
  script: Script;
  region: Region;
  /** Words that hold the subject, if it is a character. */
  words: readonly Entry[];
}

/** The front of a card, and the word that it uses if it needs one. What can't be asked is shown. */
export async function promptFor(
  pack: ContentPack,
  { subject, shows, script, region, words }: Asked,
): Promise<{ prompt: Prompt; word?: Entry }> {
  const { pinyin, simplified, traditional, character } = subject;
  if (shows === 'glyph' || (shows === 'sound' && !pinyin)) return { prompt: { shows: 'glyph' } };
  const answer = {
    glyphs: [...hanGlyphs(simplified + traditional), ...(character?.siblings ?? [])],
    pinyin: pinyin ?? '',
  };
  const meaning = safeMeaning(subject.meaning ?? '', answer);
  const asked = { simplified, traditional, pinyin: answer.pinyin.toLowerCase(), meaning };
  const [peers, meaningOf] = await Promise.all([peersOf(pack, asked, script, region), entryMeanings(pack)]);

  const localReading = await localReadingIn(pack, region);
  const heard = localReading(simplified, asked.pinyin);
  const sameSound = (peer: Rival) => localReading(peer.simplified, peer.pinyin) === heard;
  const rivals = shows === 'sound' ? peers.filter(sameSound) : meaningRivals(peers, meaning);
  // A meaning such as "(particle)" or "part of “grape”" names no character by itself either.
  const isVague =
    shows === 'meaning' && (glossesOf(meaning).length === 0 || meaning.includes(BLANK) || /^part of “/.test(meaning));
  const cueMeaning = (word: Entry) => wordingsOf(safeMeaning(meaningOf(word), answer)).at(0) ?? '';
  const { word, left } =
    rivals.length > 0 || isVague
      ? await bestCue(pack, words.filter(cueMeaning), simplified, rivals)
      : { word: undefined, left: rivals };
  if (shows === 'meaning' && !meaning && !word) return { prompt: { shows: 'glyph' } };

  const stillFitting = shows === 'sound' && meaning ? meaningRivals(left, meaning) : left;
  const hints = {
    length: [...simplified].length,
    cue: word ? { word: blankGlyphs(word[script], answer.glyphs), meaning: cueMeaning(word) } : null,
    not: [...new Set(stillFitting.map((rival) => rival[script]))].slice(0, MOST_RULED_OUT),
  };
  if (shows === 'meaning') return { prompt: { shows, meaning, ...hints }, word };
  return { prompt: { shows, pinyin: answer.pinyin, meaning: (left.length > 0 && meaning) || null, ...hints }, word };
}
