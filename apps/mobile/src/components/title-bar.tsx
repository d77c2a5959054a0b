import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/lib/routes';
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
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: layout.touchTarget + space.xl, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
