import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { showNotice } from '@/common/notices';
import { layout, space } from '@/theme';

export function PassageCredit({ sourceUrl }: { sourceUrl: string | null }) {
  const { t } = useTranslation();
  const open = (url: string) =>
    Linking.openURL(url).catch(() => showNotice({ text: t('reading.reader.sourceFailed') }));
  return (
    <View>
      <AppText variant="caption" color="softText">
        {t(sourceUrl === null ? 'reading.reader.written' : 'reading.reader.credit')}
      </AppText>
      {sourceUrl !== null && (
        <Tappable role="link" onPress={() => void open(sourceUrl)} style={styles.link}>
          <AppText variant="smallStrong" color="reading">
            {t('reading.reader.source')}
          </AppText>
          <Icon name="open-in-new" color="reading" size={space.lg} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: layout.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
