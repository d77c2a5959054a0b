import type { TextSummary } from '@mandarin/study/texts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { HanText } from '@/components/han-text';
import { IconAction } from '@/components/icon-action';
import { RaisedCard } from '@/components/raised-card';
import { space, textSize } from '@/theme';
import { openOwnText } from '../use-adding';

interface OwnTextCardProps {
  text: TextSummary;
  lastRating: number | undefined;
  onEdit: () => void;
}

export function OwnTextCard({ text: { id, title, tier, characterCount }, lastRating, onEdit }: OwnTextCardProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <RaisedCard testID="own-text-card" onPress={() => openOwnText(id)} style={styles.card}>
        <HanText size={textSize.heading} numberOfLines={2}>
          {title}
        </HanText>
        <View style={styles.facts}>
          <Badge accent="reading" label={t('ownTexts.tier', { tier })} />
          <AppText variant="small" color="softText">
            {t('reading.characters', { count: characterCount })}
          </AppText>
          {lastRating !== undefined && <Badge label={t('reading.library.lastRating', { percent: lastRating })} />}
        </View>
      </RaisedCard>
      <IconAction icon="pencil-outline" color="softText" label={t('ownTexts.edit', { title })} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
