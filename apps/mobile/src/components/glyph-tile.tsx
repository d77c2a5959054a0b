import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { textSize } from '@/theme';
import { HanText } from './han-text';
import { PinyinText } from './pinyin-text';
import { Tile, type TileProps } from './tile';

export const GLYPH_TILE_WIDTH = 58;

interface GlyphTileProps extends Pick<TileProps, 'learned' | 'marksUnlearned'> {
  glyph: string;
  /** Numbered pinyin. */
  pinyin?: string | null;
  onPress: (glyph: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** One character with its reading. */
export const GlyphTile = memo(function GlyphTile({ glyph, pinyin, onPress, style, ...marks }: GlyphTileProps) {
  const write = useReadingWriter();
  const label = pinyin ? `${glyph}, ${write.word(pinyin, glyph)}` : glyph;
  return (
    <Tile label={label} {...marks} onPress={() => onPress(glyph)} style={[styles.tile, style]}>
      <HanText>{glyph}</HanText>
      {pinyin ? <PinyinText pinyin={pinyin} of={glyph} size={textSize.caption} numberOfLines={1} /> : null}
    </Tile>
  );
});

const styles = StyleSheet.create({
  tile: { minWidth: GLYPH_TILE_WIDTH, minHeight: GLYPH_TILE_WIDTH, justifyContent: 'center' },
});
