import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, raisedSurface, raisedTint, space, themedStyles } from '@/theme';
import { t } from '@/common/i18n';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';

export interface TileProps extends Omit<TappableProps, 'children'> {
  label: string;
  learned?: boolean;
  /** In a list to work through, one that is not learned gets an empty ring. */
  marksUnlearned?: boolean;
  children: ReactNode;
}

/** A small raised button in a grid. A learned one is tinted and ticked. */
export function Tile({ label, learned, marksUnlearned, children, style, ...rest }: TileProps) {
  const styles = useStyles();
  const mark = learned ? 'learned' : marksUnlearned && 'unlearned';
  return (
    <Tappable
      {...rest}
      aria-label={mark ? `${label}, ${t(`common.${mark}`)}` : label}
      style={[styles.tile, learned && styles.learned, style]}
      sinks
    >
      {children}
      {mark === 'unlearned' && <View style={styles.ring} />}
      {learned && (
        <View style={styles.tick}>
          <Icon name="check-circle" color="primary" size={space.md} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { ...raisedSurface(palette), alignItems: 'center', paddingVertical: space.xs, borderRadius: corner.tile },
  learned: raisedTint(palette),
  ring: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: space.sm,
    height: space.sm,
    borderWidth: 1,
    borderColor: palette.softText,
    borderRadius: space.xs,
  },
  tick: { position: 'absolute', top: space.xs / 2, right: space.xs / 2 },
}));
