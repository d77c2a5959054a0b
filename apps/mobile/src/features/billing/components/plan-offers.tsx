import type { PlanOffer } from '@mandarin/study/billing';
import type { BillingPlan } from '@mandarin/study/entitlement';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { corner, raisedSurface, raisedTint, space, themedStyles } from '@/theme';

interface PlanOffersProps {
  offers: readonly PlanOffer[];
  chosen: BillingPlan;
  onChoose: (plan: BillingPlan) => void;
}

export function PlanOffers({ offers, chosen, onChoose }: PlanOffersProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('billing.plans')} style={styles.offers}>
      {offers.map(({ plan, price }) => {
        const isChosen = plan === chosen;
        const ink = isChosen ? 'primaryInk' : 'text';
        return (
          <Tappable
            key={plan}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(plan)}
            style={[styles.offer, isChosen && styles.chosen]}
            sinks
          >
            <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color={isChosen ? 'primary' : 'softText'} />
            <AppText variant="heading" color={ink} style={styles.name}>
              {t(`billing.plan.${plan}`)}
            </AppText>
            <AppText variant="strong" color={ink}>
              {t(`billing.price.${plan}`, { price })}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  offers: { gap: space.sm },
  offer: {
    ...raisedSurface(palette),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: corner.card,
  },
  chosen: { ...raisedTint(palette), borderColor: palette.primary, borderBottomColor: palette.primary },
  name: { flexGrow: 1 },
}));
