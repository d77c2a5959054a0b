import type { PassageSummary } from '@mandarin/content/passages';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { HanText } from '@/components/han-text';
import { RaisedCard } from '@/components/raised-card';
import { LockBadge } from '@/features/billing';
import { useScript } from '@/hooks/use-script';
import { space, textSize } from '@/theme';
import { t } from '@/common/i18n';
import { openPassage } from '../navigation';

interface PassageCardProps {
  passage: PassageSummary;
  /** The percentage of its words that the learner knows, once that is worked out. */
  known: number | undefined;
  lastRating: number | undefined;
  locked: boolean;
}

export const PassageCard = memo(function PassageCard({ passage, known, lastRating, locked }: PassageCardProps) {
  const script = useScript();
  const facts = [
    t(`reading.topics.${passage.topic}`),
    passage.isDialogue && t('reading.library.dialogue'),
    passage.series && t('reading.library.part', passage.series),
    t('reading.characters', { count: passage.characterCount }),
  ];
  return (
    <RaisedCard testID="passage-card" onPress={() => openPassage(passage)}>
      <View>
        <View style={styles.head}>
          <HanText style={styles.title}>{passage.title[script]}</HanText>
          {known !== undefined && (
            <AppText variant="smallStrong" color="softText" style={styles.known}>
              {t('reading.library.known', { percent: known })}
            </AppText>
          )}
          {locked && <LockBadge />}
        </View>
        {passage.englishTitle === null ? (
          <HanText size={textSize.body} color="softText" numberOfLines={1}>
            {t('reading.library.opening', { opening: passage.opening[script] })}
          </HanText>
        ) : (
          <AppText color="softText">{passage.englishTitle}</AppText>
        )}
      </View>
      <View style={styles.facts}>
        <Badge accent="reading" label={t('reading.tier', { tier: passage.tier })} />
        {passage.isStarter && <Badge accent="meaning" label={t('reading.library.starter')} />}
        <AppText variant="small" color="softText" style={styles.size}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        {lastRating !== undefined && <Badge label={t('reading.library.lastRating', { percent: lastRating })} />}
      </View>
    </RaisedCard>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  known: { maxWidth: '40%', textAlign: 'right' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  size: { flexGrow: 1, flexShrink: 1 },
});
