import type { HeldSignIn } from '@mandarin/study/sync';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { showNotice } from '@/lib/notices';

/** Asks before a sign-in erases the progress of the account that was on this device. */
export function ReplaceProgressSheet({ held, onClose }: { held: HeldSignIn; onClose: () => void }) {
  const { t } = useTranslation();
  const replacing = useMutation({
    mutationFn: held.replace,
    // Erasing the records starts the app over from Home.
    onSuccess: () => showNotice({ text: t('account.replace.done') }),
  });
  return (
    <ConfirmSheet
      title={t('account.replace.title')}
      consequence={t('account.replace.consequence', { email: held.otherEmail })}
      confirmLabel={t('account.replace.confirm')}
      busy={replacing.isPending}
      error={replacing.error && t('common.saveFailed')}
      onConfirm={() => replacing.mutate()}
      onClose={() => replacing.isPending || onClose()}
    />
  );
}
