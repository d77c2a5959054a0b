import type { Entry } from '@mandarin/content/dictionary';
import { hanGlyphs } from '@mandarin/content/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { PlayButton } from '@/features/audio/components/play-button';
import { AddToPackButton } from '@/features/packs/components/add-to-pack-button';
import { useScript } from '@/hooks/use-script';
import { useSensesInScript } from '@/hooks/use-senses-in-script';
import { space, textSize } from '@/theme';

/** A saying would fill the screen at the size of a word. */
const HEADWORD = { size: 56, longSize: 36, longFrom: 5 };

function OtherReading({ label, pinyin }: { label: string; pinyin: string }) {
  return (
    <View style={styles.line}>
      <AppText variant="small" color="softText">
        {label}
      </AppText>
      <PinyinText pinyin={pinyin} />
    </View>
  );
}

/** The word itself: its forms, readings and senses. */
export function WordHeader({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const script = useScript();
  const otherScript = script === 'simplified' ? 'traditional' : 'simplified';
  const glyphs = hanGlyphs(entry[script]);
  const senses = useSensesInScript(entry.senses);
  return (
    <RaisedCard>
      <HanText selectable size={[...entry[script]].length < HEADWORD.longFrom ? HEADWORD.size : HEADWORD.longSize}>
        {entry[script]}
      </HanText>
      <View style={styles.line}>
        <PinyinText selectable pinyin={entry.pinyin} size={textSize.title} style={styles.shrinks} />
        {entry[otherScript] !== entry[script] && (
          <HanText selectable script={otherScript} size={textSize.heading} color="softText" style={styles.shrinks}>
            {entry[otherScript]}
          </HanText>
        )}
      </View>
      {entry.taiwanPinyin && <OtherReading label={t('search.word.inTaiwan')} pinyin={entry.taiwanPinyin} />}
      {entry.otherPinyin.map((pinyin) => (
        <OtherReading key={pinyin} label={t('search.word.alsoRead')} pinyin={pinyin} />
      ))}
      <View role="list" style={styles.senses}>
        {senses.map((sense, index) => (
          <View key={sense} role="listitem" style={styles.sense}>
            {senses.length > 1 && (
              <AppText variant="strong" color="softText">
                {index + 1}
              </AppText>
            )}
            <AppText selectable style={styles.fills}>
              {sense}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <PlayButton speech={entry} />
        {glyphs.length > 0 && <AddToPackButton glyphs={glyphs} style={styles.fills} />}
      </View>
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  shrinks: { flexShrink: 1 },
  senses: { gap: space.xs, paddingVertical: space.xs },
  sense: { flexDirection: 'row', gap: space.sm },
  fills: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});
