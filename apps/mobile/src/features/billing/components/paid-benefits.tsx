import { sentencesPart } from '@mandarin/content/sentences';
import { VOICE_STYLES, voicePart } from '@mandarin/content/speech';
import { locksFor } from '@mandarin/study/entitlement';
import { LEVELS } from '@mandarin/study/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { RaisedCard } from '@/components/raised-card';
import { useContentPack } from '@/hooks/use-content';
import { space, type Accent } from '@/theme';

interface Benefit {
  icon: IconName;
  accent: Accent;
  text: string;
}

/** What a plan opens in this content pack, which may have been built without some corpora. */
function useBenefits(): Benefit[] {
  const { t } = useTranslation();
  const { has, manifest } = useContentPack();
  const { isLocked } = locksFor('none');
  const hasSentences = LEVELS.some((level) => isLocked({ level }) && has(sentencesPart(level)));
  const passages = manifest.counts.passagesByTier.reduce(
    (total, count, index) => total + (isLocked({ tier: index + 1 }) ? count : 0),
    0,
  );
  const voices = VOICE_STYLES.filter((style) => manifest.parts[voicePart(style)]?.bundled === false).length;
  const benefits: (Benefit | false)[] = [
    {
      icon: 'school-outline',
      accent: 'meaning',
      text: t(`billing.benefits.${hasSentences ? 'levelsWithSentences' : 'levels'}`),
    },
    passages > 0 && {
      icon: 'book-open-page-variant-outline',
      accent: 'reading',
      text: t('billing.benefits.tiers', { count: passages }),
    },
    voices > 0 && { icon: 'account-voice', accent: 'sound', text: t('billing.benefits.voices', { count: voices }) },
  ];
  return benefits.filter((benefit) => benefit !== false);
}

export function PaidBenefits() {
  const { t } = useTranslation();
  return (
    <RaisedCard title={t('billing.benefits.title')}>
      {useBenefits().map(({ icon, accent, text }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} color={accent} />
          <AppText style={styles.words}>{text}</AppText>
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
