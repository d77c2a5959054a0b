import { referredEntries, type Counterpart, type Entry } from '../dictionary';
import type { ContentPack } from '../pack';

export interface CounterpartEntries extends Omit<Counterpart, 'words'> {
  entries: Entry[];
}

/** What the other side of the Strait says for each sense of a word. */
export const counterpartsOf = (pack: ContentPack, { regional }: Entry): Promise<CounterpartEntries[]> =>
  Promise.all(
    (regional?.counterparts ?? []).map(async ({ words, ...rest }) => ({
      ...rest,
      entries: await referredEntries(pack, words),
    })),
  );
