import type { Entry } from '@mandarin/content/dictionary';
import { saidAs } from '@mandarin/content/usage';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { PinyinText } from '@/components/pinyin-text';
import { useLocalReading } from '@/hooks/use-local-reading';
import { useSideReadings } from '@/hooks/use-taiwan-readings';
import { space, textSize } from '@/theme';

/** A word's reading on the learner's side, then its tones as they are said and its other readings. */
export function WordReadings({ entry: { simplified, pinyin, otherPinyin } }: { entry: Entry }) {
  const { t } = useTranslation();
  const own = useLocalReading()(simplified, pinyin);
  const sides = useSideReadings()(simplified, pinyin);
  const said = saidAs({ simplified, pinyin: own });
  const named = [own, ...sides.map((side) => side.pinyin)];
  const others = [
    ...(said ? [{ label: t('word.saidAs'), reading: said }] : []),
    ...sides.map((side) => ({ label: t(`word.sides.reading.${side.kind}`), reading: side.pinyin })),
    ...otherPinyin.filter((other) => !named.includes(other)).map((reading) => ({ label: t('word.alsoRead'), reading })),
  ];
  return (
    <View style={styles.line}>
      <PinyinText selectable pinyin={own} of={null} size={textSize.title} style={styles.shrinks} />
      {others.map(({ label, reading }) => (
        <View key={label + reading} style={[styles.line, styles.shrinks]}>
          <AppText variant="small" color="softText">
            {label}
          </AppText>
          <PinyinText pinyin={reading} of={null} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  shrinks: { flexShrink: 1 },
});
