import type { Cue, Flashcard } from '@mandarin/content/flashcards';
import type { Card } from '@mandarin/study/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { PinyinText } from '@/components/pinyin-text';
import { PlayButton } from '@/features/audio/components/play-button';
import { useSpeechPlan } from '@/features/audio/queries';
import { corner, space, textSize, themedStyles } from '@/theme';

const GLYPH_SIZE = { front: 144, back: 96, backInShortWindow: 56 };
// A card that scrolls can't be swiped up, so in a short window the back gives up size, and then its example.
const WINDOW_HEIGHT_FOR = { largeGlyph: 780, example: 640 };

interface FaceProps {
  card: Card;
  flashcard: Flashcard;
}

export function CardFront({ card, flashcard, onReveal }: FaceProps & { onReveal: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { prompt, glyph } = flashcard;
  // A character that the content lacks is asked by its glyph in every mode.
  const question = prompt.shows === 'glyph' && card.mode !== 'pinyin' ? 'recognise' : card.mode;
  return (
    <>
      {/* "Show answer" does the same for keyboards and screen readers. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onReveal} style={StyleSheet.absoluteFill} />
      <View style={styles.tapsThrough}>
        <AppText variant="overline" color="softText" centered>
          {t(`review.mode.${question}.question`)}
        </AppText>
        {prompt.shows === 'glyph' && (
          <HanText size={GLYPH_SIZE.front} allowFontScaling={false}>
            {glyph}
          </HanText>
        )}
        {prompt.shows === 'meaning' && (
          <AppText variant="title" centered>
            {prompt.meaning}
          </AppText>
        )}
      </View>
      {prompt.shows === 'sound' && <SoundPrompt characterId={card.characterId} pinyin={prompt.pinyin} />}
      {prompt.shows !== 'glyph' && (
        <View style={styles.tapsThrough}>
          {prompt.shows === 'sound' && prompt.meaning !== null && <AppText centered>{prompt.meaning}</AppText>}
          {prompt.cue && <WordNote {...prompt.cue} />}
        </View>
      )}
    </>
  );
}

/** Without a recording the pinyin stands in, so that the card can still be answered. */
function SoundPrompt({ characterId, pinyin }: { characterId: string; pinyin: string }) {
  const { t } = useTranslation();
  const speech = useMemo(() => [{ simplified: characterId, pinyin }], [characterId, pinyin]);
  const isUnavailable = useSpeechPlan(speech) === null;
  return (
    <>
      <PlayButton speech={speech} label={t('review.playPrompt')} autoPlay large />
      {isUnavailable && <PinyinText pinyin={pinyin} size={textSize.display} />}
    </>
  );
}

export function CardBack({ card, flashcard: { glyph, readings, example } }: FaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [main, ...others] = readings;
  return (
    <>
      <HanText
        size={height < WINDOW_HEIGHT_FOR.largeGlyph ? GLYPH_SIZE.backInShortWindow : GLYPH_SIZE.back}
        allowFontScaling={false}
      >
        {glyph}
      </HanText>
      {readings.length === 0 ? (
        <AppText color="softText" centered>
          {t('review.unknownCharacter')}
        </AppText>
      ) : (
        <>
          <View style={styles.reading}>
            <PinyinText pinyin={main.pinyin} size={textSize.display} />
            <PlayButton
              speech={{ simplified: card.characterId, pinyin: main.pinyin }}
              label={t('audio.playText', { text: glyph })}
            />
          </View>
          <AppText variant="heading" centered>
            {main.meaning}
          </AppText>
        </>
      )}
      {others.map(({ pinyin, meaning }) => (
        <AppText key={pinyin} variant="small" color="softText" centered>
          <PinyinText pinyin={pinyin} size={textSize.small} /> {meaning}
        </AppText>
      ))}
      {example && height >= WINDOW_HEIGHT_FOR.example && <WordNote {...example} />}
    </>
  );
}

function WordNote({ word, pinyin, meaning }: Cue & { pinyin?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <AppText variant="overline" color="softText">
        {t('review.asIn')}
      </AppText>
      <View style={styles.reading}>
        <HanText>{word}</HanText>
        {pinyin !== undefined && <PinyinText pinyin={pinyin} />}
      </View>
      <AppText variant="small" color="softText" centered>
        {meaning}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tapsThrough: { alignSelf: 'stretch', alignItems: 'center', gap: space.md, pointerEvents: 'none' },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
  },
  note: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: space.sm,
    padding: space.md,
    borderRadius: corner.card,
    backgroundColor: palette.background,
  },
}));
