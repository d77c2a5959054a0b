import type { FurtherSentences as Further } from '@mandarin/content/search';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { useLocks } from '@/features/billing';
import { routes } from '@/common/routes';
import { layout, space } from '@/theme';

/** Says how many more sentences the paid plan or a download holds, and leads there. */
export function FurtherSentences({ further }: { further: readonly Further[] }) {
  const { t } = useTranslation();
  const { isLocked } = useLocks();
  const count = further.reduce((total, level) => total + level.count, 0);
  const needsPlan = further.some(({ level }) => isLocked({ level }));
  return (
    <Tappable onPress={() => router.push(needsPlan ? routes.paywall : routes.downloads)} style={styles.row}>
      <Icon name={needsPlan ? 'lock-outline' : 'download'} color="softText" size={space.lg} />
      <AppText variant="small" color="softText" style={styles.fills}>
        {t(needsPlan ? 'search.furtherPaid' : 'search.furtherDownload', { count })}
      </AppText>
      <Icon name="chevron-right" color="softText" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fills: { flex: 1 },
});
