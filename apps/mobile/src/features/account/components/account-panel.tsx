import { isAccountGone } from '@mandarin/study/sync';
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

const PREAMBLES = {
  guest: { title: 'account.pitchTitle', about: 'account.pitch' },
  'sign-in-again': { title: 'account.signInAgain', about: 'account.lapsed' },
  'account-gone': { title: 'account.goneTitle', about: 'account.gone' },
} as const;

export function AccountPanel() {
  const { t } = useTranslation();
  const { state } = useSyncState();
  if (API_ADDRESS === null) return <StatePanel glyph="空" accent="meaning" message={t('account.noServer')} />;
  if (!state) return <Loading />;
  if (state.status === 'signed-in') return <AccountDetails state={state} />;

  const { title, about } = PREAMBLES[state.status];
  return (
    <>
      <RaisedCard title={t(title)}>
        <AppText color="softText">{t(about, { email: state.email })}</AppText>
        {state.status !== 'guest' && <SignOutButton label={t('account.stayGuest')} />}
      </RaisedCard>
      <RaisedCard>
        <SignInForm knownEmail={isAccountGone(state.standing) ? '' : state.email} />
      </RaisedCard>
    </>
  );
}
