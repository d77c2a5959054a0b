import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { corner, raisedSurface, raisedTint, space, sunk, themedStyles } from '@/theme';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';

export interface TileProps extends Omit<TappableProps, 'children'> {
  label: string;
  learned?: boolean;
  children: ReactNode;
}

/** A small raised button in a grid. A learned one is tinted and ticked. */
export function Tile({ label, learned, children, style, ...rest }: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      aria-label={learned ? `${label}, ${t('common.learned')}` : label}
      style={[styles.tile, learned && styles.learned, style]}
      pressedStyle={sunk}
    >
      {children}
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
  tick: { position: 'absolute', top: space.xs / 2, right: space.xs / 2 },
}));
