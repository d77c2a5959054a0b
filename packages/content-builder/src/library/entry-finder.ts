import type { Entry } from '@mandarin/content/dictionary';
import type { EntryFinder } from '@mandarin/content/senses';
import { groupBy } from '../collections';

export function entryFinder(entries: readonly Entry[]): EntryFinder {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const bySimplified = groupBy(entries, (entry) => entry.simplified);
  return { byId: (id) => byId.get(id), bySimplified: (spelling) => bySimplified.get(spelling) ?? [] };
}
