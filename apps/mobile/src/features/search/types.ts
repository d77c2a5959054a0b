import type { Entry } from '@mandarin/content/dictionary';

export interface WordDetails {
  entry: Entry;
  /** Each with the reading that it has in the word. */
  characters: Entry[];
  related: Record<'measureWords' | 'otherReadings' | 'variantOf' | 'seeAlso', Entry[]>;
}
