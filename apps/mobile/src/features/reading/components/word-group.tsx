import type { TokenPiece } from '@mandarin/content/passages';
import { isHan } from '@mandarin/content/text';
import { memo, useEffect, useRef } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type TextProps,
  type TextStyle,
  type HostInstance,
  type ViewStyle,
} from 'react-native';
import { space } from '@/theme';
import { readingWidth } from '../reading-width';
import type { TextPlace } from '../types';

/** Made once for a run of text, since it is shared by hundreds of characters. */
export interface Lettering {
  text: TextProps;
  /** Leaves room above a word for its reading. */
  word: ViewStyle;
  reading: TextStyle;
  /** The size of a reading's type, as the device scales it. */
  readingSize: number;
  spoken: TextStyle;
  inWord: TextStyle;
  selected: TextStyle;
}

interface CharacterProps extends TextProps {
  piece: TokenPiece;
  onTap: (place: Omit<TextPlace, 'section'>, glyph: HostInstance) => void;
}

function Character({ piece: { token, offset, text }, onTap, ...rest }: CharacterProps) {
  const ref = useRef<Text>(null);
  return (
    <Text {...rest} ref={ref} role="button" onPress={() => ref.current && onTap({ token, offset }, ref.current)}>
      {text}
    </Text>
  );
}

/** The pieces between two places where a line may break: one word at most, with its punctuation. */
export interface Group {
  pieces: readonly TokenPiece[];
  /** The word's place among the tokens, and its reading as it is shown. */
  word: { token: number; reading: string } | null;
}

export interface WordGroupProps {
  group: Group;
  lettering: Lettering;
  showsReading: boolean;
  spokenToken: number | null;
  selected: TextPlace | null;
  onTap: CharacterProps['onTap'];
  /** Called when one of its tokens starts to be spoken. */
  onSpoken: (word: HostInstance) => void;
}

/**
 * A word with its punctuation. It moves to the next line whole, and breaks only when it is wider than a line. The room
 * for its reading is there whether or not that shows, so that no line ever moves.
 */
export const WordGroup = memo(function WordGroup(props: WordGroupProps) {
  const { group, lettering, showsReading, spokenToken, selected, onTap, onSpoken } = props;
  const { pieces, word } = group;
  const ref = useRef<View>(null);
  useEffect(() => {
    if (spokenToken !== null && ref.current) onSpoken(ref.current);
  }, [spokenToken, onSpoken]);

  function drawn(piece: TokenPiece, index: number) {
    const isSpoken = piece.token === spokenToken;
    const inWord = piece.token === selected?.token;
    const isSelected = inWord && piece.offset === selected.offset;
    const text = {
      ...lettering.text,
      testID: isSpoken ? 'spoken' : undefined,
      style: [
        lettering.text.style,
        inWord && lettering.inWord,
        isSpoken && lettering.spoken,
        isSelected && lettering.selected,
      ],
    };
    return isHan(piece.text) ? (
      <Character key={index} {...text} aria-expanded={isSelected || undefined} piece={piece} onTap={onTap} />
    ) : (
      <Text key={index} {...text}>
        {piece.text}
      </Text>
    );
  }

  const own = word ? pieces.filter(({ token }) => token === word.token) : pieces;
  const minWidth = word ? Math.ceil(readingWidth(word.reading) * lettering.readingSize) + space.xs : 0;
  const wordView = (
    <View ref={ref} collapsable={false} style={[styles.group, styles.word, lettering.word, { minWidth }]}>
      {own.map(drawn)}
      {word && showsReading && !selected && (
        <Text aria-hidden testID="reading" numberOfLines={1} style={lettering.reading}>
          {word.reading}
        </Text>
      )}
    </View>
  );
  if (!word || own.length === pieces.length) return wordView;
  return (
    <View style={styles.group}>
      {pieces.filter(({ token }) => token < word.token).map(drawn)}
      {wordView}
      {pieces.filter(({ token }) => token > word.token).map(drawn)}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', maxWidth: '100%' },
  word: { justifyContent: 'center' },
});
