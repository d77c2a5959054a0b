import { router, useLocalSearchParams, type Href } from 'expo-router';
import { Paywall } from '@/features/billing/components/paywall';
import { goBack } from '@/lib/routes';

/** Anyone can write a link, so only a path inside the app is followed. */
const isOwnPath = (next: unknown): next is Extract<Href, string> => typeof next === 'string' && /^\/\w/.test(next);

export default function PaywallRoute() {
  // The locked screen that the learner was on the way to.
  const { next } = useLocalSearchParams();
  return <Paywall onUnlocked={() => (isOwnPath(next) ? router.replace(next) : goBack())} />;
}
