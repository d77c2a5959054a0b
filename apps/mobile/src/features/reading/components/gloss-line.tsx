import type { Gloss } from '@mandarin/content/passages';
import { readingWithin } from '@mandarin/content/regional';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { useLocalReading } from '@/hooks/use-local-reading';
import { useScript } from '@/hooks/use-script';
import { space, textSize } from '@/theme';

interface GlossLineProps {
  gloss: Gloss;
  /** The word that a character stands in. */
  word?: Gloss | null;
  large?: boolean;
}

/** A character or word beside its reading and meaning. */
export function GlossLine({ gloss, word, large }: GlossLineProps) {
  const { t } = useTranslation();
  const script = useScript();
  const pinyin = readingWithin(useLocalReading(), gloss, word);
  return (
    <View style={styles.line}>
      <HanText size={large ? space.page : textSize.display} maxFontSizeMultiplier={1.3} style={styles.text}>
        {gloss[script]}
      </HanText>
      <View style={styles.words}>
        {pinyin !== null && <PinyinText pinyin={pinyin} of={null} size={large ? textSize.heading : textSize.body} />}
        <AppText variant={large ? 'body' : 'small'} color={large ? 'text' : 'softText'}>
          <Meaning text={gloss.meaning ?? t('reading.popover.noMeaning')} />
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { maxWidth: '55%' },
  words: { flex: 1 },
});
