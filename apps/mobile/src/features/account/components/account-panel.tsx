import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { Loading } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { StatePanel } from '@/components/state-panel';
import { API_ADDRESS } from '@/lib/api-address';
import { useSyncState } from '../client';
import { AccountDetails } from './account-details';
import { SignInForm } from './sign-in-form';
import { SignOutButton } from './sign-out-button';

export function AccountPanel() {
  const { t } = useTranslation();
  const { state } = useSyncState();
  if (API_ADDRESS === null) return <StatePanel glyph="空" accent="meaning" message={t('account.noServer')} />;
  if (!state) return <Loading />;
  if (state.status === 'signed-in') return <AccountDetails state={state} />;

  const hasLapsed = state.status === 'sign-in-again';
  return (
    <>
      <RaisedCard title={t(hasLapsed ? 'account.signInAgain' : 'account.pitchTitle')}>
        <AppText color="softText">{t(hasLapsed ? 'account.lapsed' : 'account.pitch')}</AppText>
      </RaisedCard>
      <RaisedCard>
        <SignInForm knownEmail={state.email} />
      </RaisedCard>
      {hasLapsed && <SignOutButton label={t('account.stayGuest')} />}
    </>
  );
}
