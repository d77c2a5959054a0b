import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/app-text';
import { IconAction } from '@/components/icon-action';
import { Tappable } from '@/components/tappable';
import { dismissNotice, useNotice } from '@/lib/notices';
import { corner, layout, space, themedStyles } from '@/theme';

const SHOWN_FOR_MS = 4000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

export function NoticeHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { notice } = useNotice();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    if (notice.action) return;
    const timer = setTimeout(dismissNotice, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { text, action } = notice;
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={[styles.notice, !action && styles.untouchable]}>
        <AppText variant="smallStrong" color="surface" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <>
            <Tappable
              style={styles.action}
              onPress={() => {
                dismissNotice();
                action.onPress();
              }}
            >
              <AppText variant="button" color="primaryTint">
                {action.label}
              </AppText>
            </Tappable>
            <IconAction icon="close" color="surface" label={t('common.close')} onPress={dismissNotice} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  host: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.button,
    backgroundColor: palette.text,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { minHeight: layout.touchTarget, justifyContent: 'center', paddingHorizontal: space.sm },
}));
