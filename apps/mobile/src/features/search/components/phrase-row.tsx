import type { ReadingWriter } from '@mandarin/content/notation';
import { textOf, type Phrase } from '@mandarin/content/phrases';
import { markedPieces, type Highlight } from '@mandarin/content/search';
import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { RaisedButton } from '@/components/raised-button';
import { Tappable } from '@/components/tappable';
import { PlayButton } from '@/features/audio';
import { AddToPackIcon } from '@/features/packs';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useScript } from '@/hooks/use-script';
import { routes } from '@/common/routes';
import { space, textSize, themedStyles } from '@/theme';
import { t } from '@/common/i18n';
import { savablePhrase } from '../savable-phrase';
import { markedText } from './marked-text';
import { RowNote } from './row-note';
import { useRowStyles } from './row-styles';

/** A sentence's pinyin starts with a capital, and that of a few words only where a name does. */
export function phraseReading(write: ReadingWriter, { tokens }: Phrase): string {
  const reading = write.running(tokens);
  const keepsCapital = /[。！？]/.test(textOf(tokens)) || /^[A-Z]/.test(tokens[0]?.pinyin ?? 'A');
  return keepsCapital ? reading : reading.charAt(0).toLowerCase() + reading.slice(1);
}

/** Plans no speech until it is pressed, since a keystroke draws several. */
function IdlePlayButton({ phrase, label }: { phrase: Phrase; label: string }) {
  const [isWoken, setIsWoken] = useState(false);
  if (isWoken) return <PlayButton autoPlay speech={phrase.tokens} label={label} />;
  return <RaisedButton iconOnly kind="plain" icon="volume-high" label={label} onPress={() => setIsWoken(true)} />;
}

interface PhraseRowProps {
  phrase: Phrase;
  /** The places of the tokens to mark. */
  matchedTokens?: readonly number[];
  highlight?: Highlight;
  /** Where it comes from, if that is more than its origin says. */
  credit?: string;
  /** Shown above it, as part of its link. */
  children?: ReactNode;
  isRuled?: boolean;
  onOpen?: () => void;
}

/** A phrase or a sentence in a list, with its pinyin, English and sound. A tap opens its words. */
export const PhraseRow = memo(function PhraseRow(props: PhraseRowProps) {
  const { phrase, matchedTokens, highlight, children, isRuled, onOpen } = props;
  const { tokens, english, note, origin = 'written' } = phrase;
  const [row, styles, script] = [useRowStyles(), useStyles(), useScript()];
  const write = useReadingWriter();
  const text = textOf(tokens, script);
  const credit = props.credit ?? (origin === 'written' ? undefined : t(`search.origins.${origin}`));
  const open = () => {
    onOpen?.();
    router.push(routes.phrase(textOf(tokens), english));
  };
  const markedToken = (token: Phrase['tokens'][number], at: number) =>
    matchedTokens?.includes(at) ? (
      <Text key={at} style={styles.match}>
        {token[script]}
      </Text>
    ) : (
      token[script]
    );
  return (
    <View style={[row.row, isRuled && row.ruled]}>
      <Tappable role="link" onPress={open} style={[row.link, styles.link]}>
        {children}
        <HanText size={children ? textSize.lead : textSize.heading}>
          {matchedTokens ? tokens.map(markedToken) : text}
        </HanText>
        <AppText variant="small" color="softText" style={styles.pinyin}>
          {phraseReading(write, phrase)}
        </AppText>
        <AppText variant="small">{highlight ? markedText(markedPieces(english, highlight)) : english}</AppText>
        {note ? <RowNote note={note} /> : null}
        {credit !== undefined && (
          <AppText variant="caption" color="softText">
            {credit}
          </AppText>
        )}
      </Tappable>
      <IdlePlayButton key={text} phrase={phrase} label={t('audio.playText', { text })} />
      <AddToPackIcon {...savablePhrase(phrase)} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  link: { paddingRight: space.sm },
  match: { color: palette.primary, fontWeight: '700' },
  // Nunito lacks ǐ, ǒ and ǚ.
  pinyin: { fontFamily: 'System' },
}));
