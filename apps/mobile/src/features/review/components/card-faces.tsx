import type { PromptCue, Flashcard, Prompt } from '@mandarin/content/flashcards';
import { hanGlyphs, isHan } from '@mandarin/content/text';
import { sentenceOf } from '@mandarin/study/packs';
import { isEverydayCharacter, type Card } from '@mandarin/study/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { PlayButton, useSpeech } from '@/features/audio';
import { CardLinks } from '@/features/links';
import { SubjectReading, useSubject } from '@/features/packs';
import { useSnapshot } from '@/study/store';
import { useScript } from '@/hooks/use-script';
import { clamp } from '@/common/clamp';
import { corner, layout, space, textSize, themedStyles } from '@/theme';

const GLYPH_SIZE = { front: 144, back: 96, backInShortWindow: 56 };
const SHORT_WINDOW = 780;

interface FaceProps {
  card: Card;
  flashcard: Flashcard;
}

export function CardFront({ card, flashcard, onReveal }: FaceProps & { onReveal: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { prompt, glyph, example } = flashcard;
  const sentence = useSentence(card);
  // 长 alone doesn't say that zhǎng is meant, nor 面 noodles.
  const context = isHan(glyph) && !isEverydayCharacter(card.subjectId) ? (sentence ?? example?.word) : undefined;
  // A subject that the content lacks is asked by its glyph in every mode.
  const question = prompt.shows === 'glyph' && card.mode !== 'pinyin' ? 'recognise' : card.mode;
  return (
    <>
      {/* "Show answer" does the same for keyboards and screen readers. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onReveal} style={StyleSheet.absoluteFill} />
      <View style={styles.tapsThrough}>
        <AppText variant="overline" color="softText" centered>
          {t(`review.mode.${question}.question`)}
        </AppText>
        {prompt.shows === 'glyph' && <Headword text={glyph} largest={GLYPH_SIZE.front} />}
        {prompt.shows === 'glyph' && context && <TextNote title={t('review.asIn')} text={context} />}
        {prompt.shows === 'meaning' && (
          <AppText variant="title" centered>
            <Meaning text={prompt.meaning} />
          </AppText>
        )}
      </View>
      {prompt.shows === 'sound' && <SoundPrompt card={card} pinyin={prompt.pinyin} />}
      {prompt.shows !== 'glyph' && <Hints prompt={prompt} />}
    </>
  );
}

/** As large as fits on one line. A long phrase wraps instead. */
function Headword({ text, largest }: { text: string; largest: number }) {
  const styles = useStyles();
  const room = Math.min(useWindowDimensions().width, layout.contentMaxWidth) - 5 * space.lg;
  const size = clamp(Math.floor(room / [...text].length), textSize.display, largest);
  return (
    <HanText size={size} allowFontScaling={false} style={styles.centered}>
      {text}
    </HanText>
  );
}

/** What leaves a prompt with one answer. */
function Hints({ prompt }: { prompt: Exclude<Prompt, { shows: 'glyph' }> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tapsThrough}>
      {prompt.shows === 'sound' && prompt.meaning !== null && (
        <AppText centered>
          <Meaning text={prompt.meaning} />
        </AppText>
      )}
      <AppText variant="small" color="softText" centered>
        {t('review.answerLength', { count: prompt.length })}
      </AppText>
      {prompt.not.length > 0 && (
        <AppText color="softText" centered>
          {t('review.ruledOut')} <HanText size={textSize.heading}>{prompt.not.join('、')}</HanText>
        </AppText>
      )}
      {prompt.cue && <WordNote {...prompt.cue} />}
    </View>
  );
}

/** A phrase's pinyin has nothing for its punctuation. */
function useSpokenTokens({ subjectId }: Card, pinyin: string) {
  const { simplified } = useSubject(subjectId);
  return useMemo(() => [{ simplified: hanGlyphs(simplified).join(''), pinyin }], [simplified, pinyin]);
}

/** Without a recording the pinyin stands in, so that the card can still be answered. */
function SoundPrompt({ card, pinyin }: { card: Card; pinyin: string }) {
  const { t } = useTranslation();
  const speech = useSpokenTokens(card, pinyin);
  const isUnavailable = useSpeech(speech) === null;
  return (
    <>
      <PlayButton speech={speech} label={t('review.playPrompt')} autoPlay large />
      {isUnavailable && <PinyinText pinyin={pinyin} of={speech[0].simplified} size={textSize.display} />}
    </>
  );
}

export function CardBack({ card, flashcard: { glyph, readings, example } }: FaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { words } = useSubject(card.subjectId);
  const [main, ...others] = readings;
  const speech = useSpokenTokens(card, readings.at(0)?.pinyin ?? '');
  const sentence = useSentence(card);
  return (
    <>
      <Headword text={glyph} largest={height < SHORT_WINDOW ? GLYPH_SIZE.backInShortWindow : GLYPH_SIZE.back} />
      {readings.length === 0 ? (
        <AppText color="softText" centered>
          {t('review.unknownSubject')}
        </AppText>
      ) : (
        <>
          <View style={styles.reading}>
            <SubjectReading
              words={words}
              pinyin={main.pinyin}
              of={glyph}
              size={[...glyph].length > 2 ? textSize.heading : textSize.display}
              style={styles.centered}
            />
            <PlayButton speech={speech} label={t('audio.playText', { text: glyph })} />
          </View>
          <AppText variant="heading" centered>
            <Meaning text={main.meaning} />
          </AppText>
        </>
      )}
      {sentence && <TextNote title={t('review.metIn')} text={sentence} />}
      {others.map(({ pinyin, meaning }) => (
        <AppText key={pinyin} variant="small" color="softText" centered>
          <PinyinText pinyin={pinyin} of={glyph} size={textSize.small} /> <Meaning text={meaning} />
        </AppText>
      ))}
      {example && !sentence && <WordNote {...example} />}
      {isHan(glyph) && <CardLinks glyph={glyph} />}
    </>
  );
}

function useSentence({ subjectId }: Card): string | undefined {
  const script = useScript();
  return useSnapshot((snapshot) => sentenceOf(snapshot, subjectId))?.[script];
}

function TextNote({ title, text }: { title: string; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <AppText variant="overline" color="softText">
        {title}
      </AppText>
      <HanText size={textSize.heading}>{text}</HanText>
    </View>
  );
}

function WordNote({ word, pinyin, meaning }: PromptCue & { pinyin?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <AppText variant="overline" color="softText">
        {t('review.asIn')}
      </AppText>
      <View style={styles.reading}>
        <HanText>{word}</HanText>
        {pinyin !== undefined && <PinyinText pinyin={pinyin} of={word} />}
      </View>
      <AppText variant="small" color="softText" centered>
        <Meaning text={meaning} />
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tapsThrough: { alignSelf: 'stretch', alignItems: 'center', gap: space.md, pointerEvents: 'none' },
  centered: { maxWidth: '100%', textAlign: 'center' },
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
