import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { corner, layout, relief, space, themedStyles } from '@/theme';

export const TABS = [
  { name: 'index', icon: 'home-variant-outline' },
  { name: 'read', icon: 'book-open-page-variant-outline' },
  { name: 'characters', icon: 'ideogram-cjk-variant' },
  { name: 'search', icon: 'magnify' },
] as const satisfies readonly { name: string; icon: IconName }[];

const RAIL_WIDTH = 112;

/** The four tabs, along the bottom or as a rail at the left. The active one sits on a tinted pill. */
export function TabStrip({ state, navigation, insets, isRail }: BottomTabBarProps & { isRail: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = isRail
    ? [styles.rail, { paddingTop: insets.top + space.lg, marginLeft: insets.left }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }];
  return (
    <View role="tablist" style={[styles.strip, frame]}>
      {state.routes.map((route, index) => {
        const { name, icon } = TABS[index];
        const isActive = state.index === index;
        const ink = isActive ? 'primaryInk' : 'softText';
        const open = () => {
          const { defaultPrevented } = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive && !defaultPrevented) navigation.navigate(route.name, route.params);
        };
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={open}
            style={[styles.tab, !isRail && styles.tabInBar, isActive && styles.active]}
          >
            <Icon name={icon} color={ink} />
            <AppText variant="badge" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`shell.tabs.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { padding: space.sm, gap: space.xs, backgroundColor: palette.surface, borderColor: palette.border },
  bar: { flexDirection: 'row', borderTopWidth: relief.border },
  rail: { width: RAIL_WIDTH, borderRightWidth: relief.border },
  tab: {
    minHeight: layout.touchTarget + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.card,
  },
  tabInBar: { flex: 1 },
  active: { backgroundColor: palette.primaryTint },
}));
