import { parseEntryId } from '../dictionary';
import type { ContentPack } from '../pack';
import { briefMeaning, entryMeanings, isIndelicate, labelledSenses, wordingsOf } from '../senses';
import { inRunningForms, type Script } from '../text';
import { promptFor } from './prompt';
import { readSubject, type Subject } from './subject';
import type { Flashcard, FlashcardRequest } from './types';
import { wordsUsing } from './words';

const MOST_OTHER_READINGS = 2;

/** The other everyday readings of a character as it is written on the card: 發 is never fà. */
function otherReadings({ character, simplified, traditional, pinyin }: Subject, script: Script): Flashcard['readings'] {
  const isOnCard = (id: string) => {
    const word = parseEntryId(id);
    return (
      word?.simplified === simplified &&
      (script === 'simplified' || inRunningForms(word.traditional) === inRunningForms(traditional))
    );
  };
  return (character?.readings ?? [])
    .filter((reading) => reading.pinyin !== pinyin && reading.entryIds.some(isOnCard))
    .filter(({ meanings }) => labelledSenses(meanings)[0].label === null && !isIndelicate(meanings[0]))
    .slice(0, MOST_OTHER_READINGS)
    .map((reading) => ({ pinyin: reading.pinyin, meaning: briefMeaning(reading.meanings) }));
}

/** A subject that the content pack lacks still gets a card, so that it can be cleared when it is due. */
export async function flashcardFor(
  pack: ContentPack,
  { subjectId, shows, own, region = 'mainland' }: FlashcardRequest,
  script: Script,
): Promise<Flashcard> {
  const [known, meaningOf] = await Promise.all([readSubject(pack, subjectId), entryMeanings(pack)]);
  const subject = { ...known, pinyin: own?.pinyin || known.pinyin, meaning: own?.meaning || known.meaning };
  const { pinyin, meaning } = subject;
  const words = await wordsUsing(pack, subject);
  const { prompt, word: example = words.at(0) } = await promptFor(pack, { subject, shows, script, region, words });
  const studied = pinyin || meaning ? [{ pinyin: pinyin ?? '', meaning: meaning ?? '' }] : [];
  return {
    prompt,
    glyph: subject[script],
    readings: [...studied, ...otherReadings(subject, script)],
    example: example
      ? { word: example[script], pinyin: example.pinyin, meaning: wordingsOf(meaningOf(example))[0] }
      : null,
  };
}
