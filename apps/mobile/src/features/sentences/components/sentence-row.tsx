import { highlightedText, type Sentence, type ExampleSubject } from '@mandarin/content/sentences';
import { Text, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { PlayButton } from '@/features/audio';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useScript } from '@/hooks/use-script';
import { relief, space, textSize, themedStyles } from '@/theme';
import { t } from '@/common/i18n';

export function SentenceRow({ sentence, subject }: { sentence: Sentence; subject: ExampleSubject }) {
  const write = useReadingWriter();
  const styles = useStyles();
  const runs = highlightedText(sentence.tokens, subject, useScript());
  const { tatoeba, level, source, corpus } = sentence;
  const credit = tatoeba
    ? t(tatoeba.author ? 'sentences.tatoebaAuthor' : 'sentences.tatoebaNumber', {
        id: tatoeba.id,
        author: tatoeba.author ?? '',
      })
    : t(`sentences.corpus.${corpus}`);
  // No community wrote the app's own sentences.
  const origin = corpus === 'written' ? [credit] : [t(`sentences.source.${source}`), credit];
  return (
    <View testID="sentence" style={styles.row}>
      <View style={styles.words}>
        <HanText size={textSize.heading}>
          {runs.map(({ text, isSubject }, index) => (
            <Text key={index} style={isSubject && styles.subject}>
              {text}
            </Text>
          ))}
        </HanText>
        <AppText variant="small" color="softText" style={styles.pinyin}>
          {write.running(sentence.tokens)}
        </AppText>
        <AppText>{sentence.translation}</AppText>
        <AppText variant="caption" color="softText">
          {[t('common.level', { level }), ...origin].join(' · ')}
        </AppText>
      </View>
      <PlayButton
        speech={sentence.tokens}
        label={t('audio.playText', { text: runs.map(({ text }) => text).join('') })}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingTop: space.sm,
    borderTopWidth: relief.border / 2,
    borderTopColor: palette.border,
  },
  words: { flex: 1, gap: space.xs / 2 },
  subject: { color: palette.primary, fontWeight: '700' },
  // Nunito lacks ǐ, ǒ and ǚ.
  pinyin: { fontFamily: 'System' },
}));
