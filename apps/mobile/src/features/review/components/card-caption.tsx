import type { Card } from '@mandarin/study/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Tappable } from '@/components/tappable';
import { useSubject } from '@/features/packs';
import { useNotationName } from '@/hooks/use-notation';
import { StageBadge } from '@/study/stage-badge';
import { layout, space } from '@/theme';
import { UndoButton } from './undo-button';

interface CardCaptionProps {
  card: Card;
  revealed: boolean;
  onUndo?: () => void;
}

/** Above the card: its mode and stage, and once the answer shows, the way to its subject's page. */
export function CardCaption({ card, revealed, onUndo }: CardCaptionProps) {
  const { t } = useTranslation();
  const notationName = useNotationName();
  const { page } = useSubject(card.subjectId);
  return (
    <View style={styles.caption}>
      <Badge accent="reading" label={t(`review.mode.${card.mode}.name`, notationName)} />
      <StageBadge stage={card.stage} />
      <View style={styles.gap} />
      {onUndo && !revealed && <UndoButton onUndo={onUndo} />}
      {revealed && page && (
        <Tappable style={styles.link} onPress={() => router.push(page)}>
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
  gap: { flexGrow: 1 },
  link: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
