import type { Entry } from '@mandarin/content/dictionary';
import { inRunningForms, type Script } from '@mandarin/content/text';
import { groupBy } from '../collections';

/** The entries that a script spells so, the commonest first. */
export type WordFinder = (spelling: string, script: Script) => Entry[];

/** `entries` has the commonest first. */
export function createWordFinder(entries: readonly Entry[]): WordFinder {
  const simplified = groupBy(entries, (entry) => entry.simplified);
  const traditional = groupBy(entries, (entry) => inRunningForms(entry.traditional));
  return (spelling, script) =>
    (script === 'simplified' ? simplified.get(spelling) : traditional.get(inRunningForms(spelling))) ?? [];
}

/** Reads `大夫[dai4 fu5]`, or a bare word. */
export function splitReading(word: string): { spelling: string; reading?: string } {
  const [spelling, reading] = word.split(/[[\]]/);
  return { spelling, reading };
}
