import { NavigationContext } from '@react-navigation/native';
import { router } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack, routes } from '@/common/routes';
import { useRouteKey } from '@/hooks/use-kept-state';
import { layout, space } from '@/theme';
import { AppText } from './app-text';
import { IconAction } from './icon-action';

interface TitleBarProps {
  title: string;
  /** A tab's own screen: a larger title and no way back. */
  topLevel?: boolean;
  /** Shown at the right. */
  children?: ReactNode;
}

export function TitleBar({ title, topLevel, children }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const [stack] = useState(() => navigation?.getState());
  // A screen that was opened by its address has no tabs under it.
  const hasTabsBelow = stack?.routes[0].name === '(tabs)';
  const routeKey = useRouteKey();
  // One screen above the tabs, Back is enough.
  const isDeep = !topLevel && (stack?.routes.findIndex(({ key }) => key === routeKey) ?? 0) > Number(hasTabsBelow);

  function leaveStack() {
    router.dismissAll();
    if (!hasTabsBelow) router.replace(routes.home);
  }

  return (
    <View style={styles.bar}>
      {!topLevel && <IconAction icon="chevron-left" label={t('common.back')} onPress={goBack} style={styles.back} />}
      <AppText
        variant={topLevel ? 'title' : 'heading'}
        role="heading"
        aria-level={1}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
      {isDeep && <IconAction icon="home-outline" label={t('common.toTabs')} onPress={leaveStack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: layout.touchTarget + space.xl, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
