import { WORD_MAX_LENGTH, type ListWord, type UnreadRow } from '@mandarin/content/word-lists';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { HanText } from '@/components/han-text';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { useScript } from '@/hooks/use-script';
import { space } from '@/theme';
import { t } from '@/common/i18n';

export function FoundRow({ word, isSaved }: { word: ListWord; isSaved: boolean }) {
  const script = useScript();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <View style={styles.heading}>
          <HanText style={styles.shrinks}>{word[script]}</HanText>
          {word.pinyin !== null && (
            <PinyinText pinyin={word.pinyin} of={word.isOwn ? null : word.simplified} style={styles.shrinks} />
          )}
        </View>
        <AppText variant="small" color="softText" numberOfLines={2}>
          <Meaning text={word.meaning} />
        </AppText>
      </View>
      {(isSaved || word.isOwn) && <Badge label={t(isSaved ? 'wordLists.savedBadge' : 'wordLists.ownBadge')} />}
    </View>
  );
}

export function UnreadLine({ row: { line, reason, text } }: { row: UnreadRow }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant="strong">
          {t('wordLists.line', { line, reason: t(`wordLists.reason.${reason}`, { max: WORD_MAX_LENGTH }) })}
        </AppText>
        <AppText variant="small" color="softText" numberOfLines={1}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  shrinks: { flexShrink: 1 },
});
