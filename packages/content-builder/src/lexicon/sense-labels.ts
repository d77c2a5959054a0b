import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import { groupBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';
import { everydayFirst } from '../entries/senses';

export const SENSE_LABELS_FILE = join(WRITTEN_FOLDER, 'sense-labels.txt');

/** Gives the senses that our list names their label, as the dictionary writes its own, and puts them after the rest. */
export function labelStraySenses(entries: readonly Entry[], file = SENSE_LABELS_FILE): void {
  const bySimplified = groupBy(entries, ({ simplified }) => simplified);
  let label = '';
  readLines(file).forEach((line, index) => {
    if (line.startsWith('#')) return;
    if (line.startsWith('[')) return void (label = line.slice(1, -1));
    const [word, quotes = ''] = line.split(' | ');
    for (const quote of quotes.split(' / ')) {
      const isQuoted = (sense: string) => quote !== '' && sense.includes(quote);
      const holders = bySimplified.get(word)?.filter(({ senses }) => senses.some(isQuoted)) ?? [];
      if (holders.length === 0) throw new CorpusError(file, index + 1, `${word} has no sense with "${quote}"`);
      for (const entry of holders) {
        entry.senses = everydayFirst(entry.senses.map((sense) => (isQuoted(sense) ? `(${label}) ${sense}` : sense)));
      }
    }
  });
}
