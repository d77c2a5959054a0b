import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { Tile, type TileProps } from '@/components/tile';
import { space } from '@/theme';

/** A drawing or a part, with a few words beneath it. It is as tall as its row. */
export function CaptionTile({ caption, children, style, ...rest }: TileProps & { caption?: string }) {
  return (
    <Tile {...rest} style={[styles.tile, style]}>
      {children}
      {caption ? (
        <AppText variant="caption" color="softText" centered numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  caption: { alignSelf: 'stretch', paddingHorizontal: space.xs / 2 },
});
