import type { Card } from '@mandarin/study/records';
import { savedForm } from '@mandarin/study/review';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Tappable } from '@/components/tappable';
import { StageBadge } from '@/features/study/components/stage-badge';
import { useSnapshot } from '@/features/study/store';
import { routes } from '@/lib/routes';
import { layout, space } from '@/theme';

/** Above the card: its mode and stage, and once the answer shows, the way to the character's page. */
export function CardCaption({ card, revealed }: { card: Card; revealed: boolean }) {
  const { t } = useTranslation();
  const form = useSnapshot(({ cards }) => savedForm(cards, card.characterId));
  return (
    <View style={styles.caption}>
      <Badge accent="reading" label={t(`review.mode.${card.mode}.name`)} />
      <StageBadge stage={card.stage} />
      {revealed && (
        <Tappable style={styles.link} onPress={() => router.push(routes.character(form ?? card.characterId))}>
          <AppText variant="button" color="primary">
            {t('review.openDetail')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  link: { minHeight: layout.touchTarget, marginLeft: 'auto', justifyContent: 'center' },
});
