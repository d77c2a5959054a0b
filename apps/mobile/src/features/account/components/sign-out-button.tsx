import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import { showNotice } from '@/common/notices';
import { signOut } from '../actions';
import { describeUnsent } from '../describe-stake';

export function SignOutButton({ label }: { label: string }) {
  const { t } = useTranslation();
  const signingOut = useMutation({
    mutationFn: signOut,
    onSuccess(stake) {
      const unsent = stake && !stake.isAccountGone && stake.unsent > 0 ? ` ${describeUnsent(t, stake.unsent)}.` : '';
      showNotice({ text: t('account.signedOut') + unsent });
    },
    onError: () => showNotice({ text: t('common.saveFailed') }),
  });
  return <RaisedButton kind="plain" label={label} busy={signingOut.isPending} onPress={() => signingOut.mutate()} />;
}
