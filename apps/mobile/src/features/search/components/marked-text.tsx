import type { ExcerptPiece } from '@mandarin/content/search';
import { StyleSheet, Text } from 'react-native';
import { typeface } from '@/theme';

/** English with what matched in bold, for the inside of a `Text`. */
export const markedText = (pieces: readonly ExcerptPiece[]) =>
  pieces.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );

const styles = StyleSheet.create({ match: { fontFamily: typeface.heavy } });
