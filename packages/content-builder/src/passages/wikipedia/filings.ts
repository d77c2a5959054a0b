import { TOPICS, type Topic } from '@mandarin/content/passages';
import { CorpusError } from '../../corpora/corpus-error';

/** Where an article belongs, against the classifier or for want of its answer. */
export type Filing = Topic | 'left-out';

const FILINGS: readonly Filing[] = [...TOPICS, 'left-out'];

/** Reads lines of "topic: name | name | ...". A line that starts with # is a comment. */
export function parseFilings(lines: readonly string[], file: string): Map<string, Filing> {
  const filings = new Map<string, Filing>();
  lines.forEach((line, index) => {
    if (!line.trim() || line.startsWith('#')) return;
    const filing = FILINGS.find((known) => line.startsWith(`${known}:`));
    if (!filing) throw new CorpusError(file, index + 1, `expected one of these and a colon: ${FILINGS.join(', ')}`);
    for (const name of line.slice(filing.length + 1).split('|')) {
      if (filings.has(name.trim())) throw new CorpusError(file, index + 1, `${name.trim()} is listed twice`);
      filings.set(name.trim(), filing);
    }
  });
  return filings;
}
