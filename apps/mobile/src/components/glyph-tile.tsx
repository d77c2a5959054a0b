import { markedPinyin } from '@mandarin/content/pinyin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, raisedSurface, raisedTint, space, sunk, textSize, themedStyles } from '@/theme';
import { HanText } from './han-text';
import { Icon } from './icon';
import { PinyinText } from './pinyin-text';
import { Tappable } from './tappable';

export const GLYPH_TILE_WIDTH = 58;

interface GlyphTileProps {
  glyph: string;
  /** Numbered pinyin. */
  pinyin?: string | null;
  learned?: boolean;
  onPress: (glyph: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** One character with its reading. A learned one is tinted and ticked. */
export const GlyphTile = memo(function GlyphTile({ glyph, pinyin, learned, onPress, style }: GlyphTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = [glyph, pinyin && markedPinyin(pinyin), learned && t('common.learned')].filter(Boolean).join(', ');
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress(glyph)}
      style={[styles.tile, learned && styles.learned, style]}
      pressedStyle={sunk}
    >
      <HanText>{glyph}</HanText>
      {pinyin ? <PinyinText pinyin={pinyin} size={textSize.caption} numberOfLines={1} /> : null}
      {learned && (
        <View style={styles.tick}>
          <Icon name="check-circle" color="primary" size={space.md} />
        </View>
      )}
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  tile: {
    ...raisedSurface(palette),
    minWidth: GLYPH_TILE_WIDTH,
    minHeight: GLYPH_TILE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: corner.tile,
  },
  learned: raisedTint(palette),
  tick: { position: 'absolute', top: space.xs / 2, right: space.xs / 2 },
}));
