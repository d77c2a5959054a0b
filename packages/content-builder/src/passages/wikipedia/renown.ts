import { addTo, groupBy } from '../../collections';

/** For each title of two or more characters, the number of texts that hold it. */
export function countMentions(titles: readonly string[], texts: readonly string[]): Map<string, number> {
  const byStart = groupBy(new Set(titles), (title) => title.slice(0, 2));
  const mentions = new Map<string, number>();
  for (const text of texts) {
    const found = new Set<string>();
    for (let at = 0; at < text.length - 1; at++) {
      for (const title of byStart.get(text.slice(at, at + 2)) ?? []) if (text.startsWith(title, at)) found.add(title);
    }
    for (const title of found) addTo(mentions, title);
  }
  return mentions;
}

interface Signs {
  /** From a corpus of much-read or early articles. */
  prominent: boolean;
  /** Articles that name the subject, its own included. */
  mentions: number;
  /** Of the title as a dictionary word; null when the dictionary lacks it. */
  frequency: number | null;
  /** The article needs a bracket after its name, so the name's fame belongs to a namesake. */
  hasNamesake: boolean;
}

/** How well known a subject is likely to be: 0 for one that nothing else mentions, about 15 for 中国. */
export function renownOf({ prominent, mentions, frequency, hasNamesake }: Signs): number {
  const ofName = Math.log2(Math.max(1, mentions)) / 2 + (frequency === null ? 0 : 2 + Math.log10(1 + frequency));
  return (prominent ? 3 : 0) + (hasNamesake ? 0 : ofName);
}
