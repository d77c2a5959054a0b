import type { Reliability as Grade, SoundFamily } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { space, type Accent } from '@/theme';
import { describeFamily } from '../wording';

const ACCENTS: Record<Grade, Accent> = { strong: 'primary', fair: 'sound', weak: 'danger' };

/** How far a sound part can be trusted, and the count behind that. */
export function Reliability({ family }: { family: SoundFamily }) {
  const { t } = useTranslation();
  return (
    <View style={styles.lines}>
      <Badge accent={ACCENTS[family.reliability]} label={t(`links.family.reliability.${family.reliability}`)} />
      <AppText variant="small" color="softText">
        {describeFamily(t, family)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { alignItems: 'flex-start', gap: space.xs } });
