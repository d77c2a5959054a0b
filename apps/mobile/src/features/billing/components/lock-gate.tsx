import type { Lockable } from '@mandarin/study/entitlement';
import { Redirect, router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { Loading } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { routes } from '@/common/routes';
import { useCheckIsDue } from '../queries';
import { useLocks } from '../use-locks';
import { LockBadge } from './lock-badge';

interface LockGateProps {
  content: Lockable;
  /** The title of a card that stands in for the children while they are locked. Without it the screen is locked. */
  section?: string;
  children: ReactNode;
}

/** Shows its children unless their content is locked. A locked screen gives way to the Paywall. */
export function LockGate({ content, section, children }: LockGateProps) {
  const { isLocked } = useLocks();
  if (!isLocked(content)) return children;
  return section === undefined ? <PaywallRedirect /> : <LockedSection content={content} title={section} />;
}

function PaywallRedirect() {
  const next = usePathname();
  // A subscriber who was away for over a week is locked out only until the check answers.
  if (useCheckIsDue()) return <Loading />;
  return <Redirect href={{ pathname: routes.paywall, params: { next } }} />;
}

function LockedSection({ content, title }: { content: Lockable; title: string }) {
  const { t } = useTranslation();
  return (
    <RaisedCard title={title} aside={<LockBadge />}>
      <AppText variant="small" color="softText">
        {'level' in content ? t('billing.lockedLevel', content) : t('billing.locked')}
      </AppText>
      <RaisedButton kind="plain" label={t('billing.seePlans')} onPress={() => router.push(routes.paywall)} />
    </RaisedCard>
  );
}
