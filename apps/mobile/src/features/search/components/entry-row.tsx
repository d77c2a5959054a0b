import type { Entry } from '@mandarin/content/dictionary';
import { excerptOf, type Highlight } from '@mandarin/content/search';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { Tappable } from '@/components/tappable';
import { AddToPackIcon } from '@/features/packs';
import { useScript } from '@/hooks/use-script';
import { useSensesInScript } from '@/hooks/use-senses-in-script';
import { space, textSize } from '@/theme';
import { entryRoute } from '../entry-route';
import { markedText } from './marked-text';
import { RowNote } from './row-note';
import { useRowStyles } from './row-styles';
import { SideNote } from './side-note';
import { WordLevel } from './word-level';

interface EntryRowProps {
  entry: Entry;
  highlight?: Highlight;
  /** When it is used. */
  note?: string;
  /** What it means in one sentence, in place of its senses. */
  meaning?: string;
  /** A line parts it from the row above. */
  isRuled?: boolean;
  /** Called just before the entry opens. */
  onOpen?: () => void;
}

/** A word in a list: both of its forms, its reading, its meaning and its level. A tap opens it. */
export const EntryRow = memo(function EntryRow({ entry, highlight, note, meaning, isRuled, onOpen }: EntryRowProps) {
  const row = useRowStyles();
  const script = useScript();
  const otherScript = script === 'simplified' ? 'traditional' : 'simplified';
  const senses = useSensesInScript(entry.senses);
  const open = () => {
    onOpen?.();
    router.push(entryRoute(entry, script));
  };
  return (
    <View style={[row.row, isRuled && row.ruled]}>
      <Tappable role="link" onPress={open} style={[row.link, styles.link]}>
        <View style={styles.words}>
          <HanText size={textSize.title} style={styles.shrinks}>
            {entry[script]}
          </HanText>
          <PinyinText pinyin={entry.pinyin} of={entry.simplified} style={styles.shrinks} />
          {entry[otherScript] !== entry[script] && (
            <HanText script={otherScript} size={textSize.body} color="softText" style={styles.shrinks}>
              {entry[otherScript]}
            </HanText>
          )}
          {note !== undefined && <RowNote note={note} />}
          <AppText variant="small" color="softText" numberOfLines={note === undefined ? 2 : 1} style={styles.line}>
            {meaning === undefined ? markedText(excerptOf(senses, highlight)) : <Meaning text={meaning} />}
          </AppText>
          {entry.regional && <SideNote use={entry.regional} />}
        </View>
        <WordLevel entry={entry} />
      </Tappable>
      <AddToPackIcon word={entry} />
    </View>
  );
});

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  shrinks: { flexShrink: 1 },
  line: { width: '100%' },
});
