import type { Entry } from '@mandarin/content/dictionary';
import { inRunningForms, inStandardForms } from '@mandarin/content/text';
import { groupBy, maxBy } from '../collections';
import { isSingleGlyph } from '../entries/draft';
import { USUAL_FORMS } from '../entries/usual-forms';

/** Common glyphs that only traditional text has. */
const TRADITIONAL = /[們這個為來說時會對沒過還麼嗎國學見長開問現點裡發愛東車書電話]/;
const LEAD_TO_OVERTAKE = 2;

/**
 * Where a word has two traditional spellings (計畫 and 計劃), the one that people write in these sentences
 * takes its frequency and its level.
 */
export function preferWrittenForms(entries: readonly Entry[], sentences: readonly string[]): void {
  const text = inStandardForms(sentences.filter((sentence) => TRADITIONAL.test(sentence)).join('\n'));
  function sightings({ traditional }: Entry): number {
    if (USUAL_FORMS.has(traditional)) return text.length + LEAD_TO_OVERTAKE;
    return inRunningForms(traditional) === traditional ? text.split(traditional).length - 1 : -LEAD_TO_OVERTAKE;
  }
  const words = entries.filter((entry) => !isSingleGlyph(entry) && entry.frequency > 0);
  for (const forms of groupBy(words, (entry) => entry.simplified + entry.pinyin).values()) {
    if (forms.length < 2) continue;
    const [leader, written] = [maxBy(forms, (entry) => entry.frequency), maxBy(forms, sightings)];
    if (!leader || !written || sightings(written) < sightings(leader) + LEAD_TO_OVERTAKE) continue;
    [leader.frequency, written.frequency] = [written.frequency, leader.frequency];
    [leader.hskLevel, written.hskLevel] = [written.hskLevel, leader.hskLevel ?? written.hskLevel];
    written.wordClasses = leader.wordClasses;
  }
}
