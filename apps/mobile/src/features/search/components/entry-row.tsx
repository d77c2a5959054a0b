import type { Entry } from '@mandarin/content/dictionary';
import { excerptOf, type Highlight } from '@mandarin/content/search';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { PinyinText } from '@/components/pinyin-text';
import { Tappable } from '@/components/tappable';
import { useScript } from '@/hooks/use-script';
import { useSensesInScript } from '@/hooks/use-senses-in-script';
import { layout, space, textSize, typeface } from '@/theme';
import { entryRoute } from '../entry-route';
import { WordLevel } from './word-level';

/** A longer word takes a line of its own, above its reading. */
const LONGEST_BESIDE = 3;

interface EntryRowProps {
  entry: Entry;
  highlight?: Highlight;
  /** Called just before the entry opens. */
  onOpen?: (entry: Entry) => void;
}

/** A word in a list: both of its forms, its reading, its meaning and its level. A tap opens it. */
export const EntryRow = memo(function EntryRow({ entry, highlight, onOpen }: EntryRowProps) {
  const script = useScript();
  const otherScript = script === 'simplified' ? 'traditional' : 'simplified';
  const isLong = [...entry[script]].length > LONGEST_BESIDE;
  const headword = <HanText size={isLong ? textSize.title : textSize.title + space.xs}>{entry[script]}</HanText>;
  const senses = useSensesInScript(entry.senses);
  const open = () => {
    onOpen?.(entry);
    router.push(entryRoute(entry, script));
  };
  return (
    <Tappable role="link" onPress={open} style={styles.row}>
      {!isLong && headword}
      <View style={styles.words}>
        {isLong && headword}
        <View style={styles.reading}>
          <PinyinText pinyin={entry.pinyin} style={styles.shrinks} />
          {entry[otherScript] !== entry[script] && (
            <HanText script={otherScript} size={textSize.body} color="softText" style={styles.shrinks}>
              {entry[otherScript]}
            </HanText>
          )}
        </View>
        <AppText variant="small" color="softText" numberOfLines={2}>
          {excerptOf(senses, highlight).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </AppText>
      </View>
      <WordLevel entry={entry} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: layout.touchTarget + space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  shrinks: { flexShrink: 1 },
  match: { fontFamily: typeface.heavy },
});
