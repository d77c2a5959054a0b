import type { Piece } from '@mandarin/content/passages';
import { isHan } from '@mandarin/content/text';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, Text, View, type TextProps, type TextStyle, type HostInstance } from 'react-native';
import type { Place } from '../types';

/** Made once for a run of text, since it is shared by hundreds of characters. */
export interface Lettering {
  text: TextProps;
  spoken: TextStyle;
  inWord: TextStyle;
  selected: TextStyle;
}

interface CharacterProps extends TextProps {
  piece: Piece;
  onTap: (place: Place, glyph: HostInstance) => void;
}

function Character({ piece: { token, offset, text }, onTap, ...rest }: CharacterProps) {
  const ref = useRef<Text>(null);
  return (
    <Text {...rest} ref={ref} role="button" onPress={() => ref.current && onTap({ token, offset }, ref.current)}>
      {text}
    </Text>
  );
}

export interface WordGroupProps {
  pieces: readonly Piece[];
  lettering: Lettering;
  spokenToken: number | null;
  selected: Place | null;
  onTap: CharacterProps['onTap'];
  /** Called when one of its tokens starts to be spoken. */
  onSpoken: (word: HostInstance) => void;
}

/** A word with its punctuation. It moves to the next line whole, and breaks only when it is wider than a line. */
export const WordGroup = memo(function WordGroup(props: WordGroupProps) {
  const { pieces, lettering, spokenToken, selected, onTap, onSpoken } = props;
  const ref = useRef<View>(null);
  useEffect(() => {
    if (spokenToken !== null && ref.current) onSpoken(ref.current);
  }, [spokenToken, onSpoken]);

  return (
    <View ref={ref} collapsable={false} style={styles.group}>
      {pieces.map((piece, index) => {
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
      })}
    </View>
  );
});

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' } });
