export const USAGE_PART = 'usage';

export const USAGE_SCHEMA = `
  CREATE TABLE usage (entry TEXT PRIMARY KEY, json TEXT) WITHOUT ROWID;
  CREATE TABLE contrast (id INTEGER PRIMARY KEY, json TEXT)`;

export type PackedPhrase = [tokens: string, english: string];

/** What is known of how one entry is used. Words are entry ids. */
export interface UsageRecord {
  isSeparable?: boolean;
  measureWords?: string[];
  collocations?: PackedPhrase[];
  opposites?: string[];
  /** The ids of the sets of near-synonyms that it is in. */
  contrasts?: number[];
}

/** A set of near-synonyms, each with what sets it apart and an example. */
export type ContrastRecord = [entry: string, use: string, example: PackedPhrase][];
