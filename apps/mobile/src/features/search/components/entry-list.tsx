import type { Entry } from '@mandarin/content/dictionary';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { EntryRow } from './entry-row';

/** A few entries within a card. */
export function EntryList({ entries }: { entries: readonly Entry[] }) {
  return (
    <View>
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <EntryRow entry={entry} />
        </Fragment>
      ))}
    </View>
  );
}
