import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Icon } from '@/components/icon';
import { dismissNotice, useNotice } from '@/common/notices';
import { corner, layout } from '@/theme';

const SHOWN_FOR_MS = 4000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 76;

export function NoticeHost() {
  const { t } = useTranslation();
  const { notice } = useNotice();

  useEffect(() => {
    // iOS has no live regions.
    if (notice && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);

  if (!notice) return null;
  const { text, action } = notice;
  return (
    <Snackbar
      key={text}
      visible
      role="status"
      elevation={0}
      duration={action && !notice.passes ? Infinity : SHOWN_FOR_MS}
      onDismiss={dismissNotice}
      action={action}
      icon={() => <Icon name="close" color="surface" />}
      iconAccessibilityLabel={t('common.close')}
      onIconPress={action && dismissNotice}
      // A plain notice must not take a tap that was meant for the screen beneath it.
      pointerEvents={action ? 'box-none' : 'none'}
      wrapperStyle={styles.wrapper}
      style={styles.notice}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: layout.contentMaxWidth, alignSelf: 'center' },
  notice: { borderRadius: corner.button },
});
