import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import { showNotice } from '@/lib/notices';
import { signOut } from '../actions';

export function SignOutButton({ label }: { label: string }) {
  const { t } = useTranslation();
  const signingOut = useMutation({
    mutationFn: signOut,
    onSuccess: () => showNotice({ text: t('account.signedOut') }),
    onError: () => showNotice({ text: t('common.saveFailed') }),
  });
  return <RaisedButton kind="plain" label={label} onPress={() => signingOut.mutate()} />;
}
