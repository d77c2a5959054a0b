import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable, type TappableProps } from '@/components/tappable';
import { corner, raisedSurface, raisedTint, space, sunk, themedStyles } from '@/theme';
import { joined } from '../wording';

interface CaptionTileProps extends Omit<TappableProps, 'children'> {
  label: string;
  caption?: string;
  learned?: boolean;
  children: ReactNode;
}

/** A drawing or a part, with a few words beneath it. */
export function CaptionTile({ label, caption, learned, children, style, ...rest }: CaptionTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      aria-label={joined(', ', label, learned && t('common.learned'))}
      style={[styles.tile, learned && styles.learned, style]}
      pressedStyle={sunk}
    >
      {children}
      {caption !== undefined && (
        <AppText variant="caption" color="softText" centered numberOfLines={1} style={styles.caption}>
          {caption || ' '}
        </AppText>
      )}
      {learned && (
        <View style={styles.tick}>
          <Icon name="check-circle" color="primary" size={space.md} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    ...raisedSurface(palette),
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: corner.tile,
  },
  learned: raisedTint(palette),
  caption: { alignSelf: 'stretch', paddingHorizontal: space.xs / 2 },
  tick: { position: 'absolute', top: space.xs / 2, right: space.xs / 2 },
}));
