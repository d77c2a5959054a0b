import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { RaisedCard } from '@/components/raised-card';
import { space, type Accent } from '@/theme';

const BENEFITS = [
  { name: 'levels', icon: 'school-outline', accent: 'meaning' },
  { name: 'tiers', icon: 'book-open-page-variant-outline', accent: 'reading' },
  { name: 'voices', icon: 'account-voice', accent: 'sound' },
] as const satisfies { name: string; icon: IconName; accent: Accent }[];

export function PaidBenefits() {
  const { t } = useTranslation();
  return (
    <RaisedCard title={t('billing.benefits.title')}>
      {BENEFITS.map(({ name, icon, accent }) => (
        <View key={name} style={styles.benefit}>
          <Icon name={icon} color={accent} />
          <AppText style={styles.words}>{t(`billing.benefits.${name}`)}</AppText>
        </View>
      ))}
      <AppText variant="small" color="softText">
        {t('billing.benefits.alwaysFree')}
      </AppText>
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
