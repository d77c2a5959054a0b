import type { Entry } from '@mandarin/content/dictionary';
import type { Annotator } from '../text/annotator';
import type { Report } from '../written/lines';
import { foundPairs } from './found-pairs';
import type { RegionalData } from './pair';
import { readReadingRules } from './reading-rules';
import { regionalUses } from './uses';
import { createWordFinder } from './word-finder';
import { readFalseFriends, readWrittenPairs } from './written-pairs';

/** All that differs between the mainland and Taiwan. `entries` has the commonest first. */
export function readRegionalData(entries: readonly Entry[], annotate: Annotator, report: Report): RegionalData {
  const find = createWordFinder(entries);
  const { pairs: written, addedEntries } = readWrittenPairs(find, annotate, report);
  const pairs = [...written, ...foundPairs(entries, find, written)];
  const falseFriends = readFalseFriends(createWordFinder([...entries, ...addedEntries]), report);
  return {
    readingRules: readReadingRules(entries, find, report),
    pairs,
    addedEntries,
    uses: regionalUses(entries, find, pairs, falseFriends),
  };
}
