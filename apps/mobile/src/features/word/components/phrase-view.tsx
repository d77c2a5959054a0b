import { textOf, type Phrase } from '@mandarin/content/phrases';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { RaisedCard } from '@/components/raised-card';
import { PlayButton } from '@/features/audio';
import { AddToPackButton } from '@/features/packs';
import { phraseReading, RowNote, savablePhrase } from '@/features/search';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useScript } from '@/hooks/use-script';
import { space, textSize } from '@/theme';
import { EntriesCard } from './entries-card';

interface PhraseViewProps extends Pick<ComponentProps<typeof EntriesCard>, 'words'> {
  phrase: Phrase;
}

/** A phrase or a sentence, and each of its words. */
export function PhraseView({ phrase, words }: PhraseViewProps) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const text = textOf(phrase.tokens, useScript());
  return (
    <>
      <RaisedCard>
        <HanText selectable size={textSize.display}>
          {text}
        </HanText>
        <AppText selectable color="softText" style={styles.pinyin}>
          {phraseReading(write, phrase)}
        </AppText>
        {phrase.english ? <AppText selectable>{phrase.english}</AppText> : null}
        {phrase.note ? <RowNote note={phrase.note} /> : null}
        {phrase.origin && (
          <AppText variant="caption" color="softText">
            {t(`search.origins.${phrase.origin}`)}
          </AppText>
        )}
        <View style={styles.actions}>
          <PlayButton speech={phrase.tokens} label={t('audio.playText', { text })} />
          <AddToPackButton {...savablePhrase(phrase)} style={styles.fills} />
        </View>
      </RaisedCard>
      <EntriesCard title={t('word.phrase.words')} words={words} />
    </>
  );
}

const styles = StyleSheet.create({
  // Nunito lacks ǐ, ǒ and ǚ.
  pinyin: { fontFamily: 'System' },
  fills: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});
