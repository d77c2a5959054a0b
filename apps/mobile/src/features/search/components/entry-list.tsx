import type { Entry } from '@mandarin/content/dictionary';
import { View } from 'react-native';
import { EntryRow } from './entry-row';

interface EntryListProps {
  /** Each may come with what its row says of it. */
  words: readonly (Entry | { entry: Entry; note?: string; meaning?: string })[];
}

/** A few entries within a card. */
export function EntryList({ words }: EntryListProps) {
  return (
    <View>
      {words.map((word, index) => (
        <EntryRow key={index} {...('entry' in word ? word : { entry: word })} isRuled={index > 0} />
      ))}
    </View>
  );
}
