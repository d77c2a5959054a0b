import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { Paywall, TrialOptions, useLocks } from '@/features/billing';
import { goBack } from '@/common/routes';

/** Anyone can write a link, so only a path inside the app is followed. */
const isOwnPath = (next: unknown): next is Extract<Href, string> => typeof next === 'string' && /^\/\w/.test(next);

export default function PaywallRoute() {
  const { t } = useTranslation();
  const { subscribed } = useLocks();
  // The locked screen that the learner was on the way to.
  const { next } = useLocalSearchParams();
  const bar = (
    <TitleBar title={t(subscribed ? 'billing.subscription' : 'billing.title')}>
      <TrialOptions />
    </TitleBar>
  );
  return (
    <Screen bar={bar}>
      <Paywall onUnlocked={() => (isOwnPath(next) ? router.replace(next) : goBack())} />
    </Screen>
  );
}
