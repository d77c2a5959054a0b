import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { removeAllDownloads } from '@/lib/content/downloads';
import { routes } from '@/common/routes';
import { eraseDevice, lastSync } from '../actions';
import { describeStake } from '../describe-stake';

/** Leads to Onboarding, and from there to Home. */
async function resetApp(): Promise<void> {
  // First, since erasing the records closes this sheet, and a failure after that could not be shown.
  await removeAllDownloads();
  await eraseDevice();
  router.dismissTo(routes.home);
}

/** Syncs one last time, and says what would be lost before it lets anything be erased. */
export function ResetSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { data: stake, isPending } = useQuery({ queryKey: ['last-sync'], queryFn: lastSync, gcTime: 0 });
  const resetting = useMutation({ mutationFn: resetApp });
  const StakeText = stake?.isAccountGone || stake?.unsent ? ErrorText : AppText;
  return (
    <Sheet title={t('settings.data.resetTitle')} onClose={onClose}>
      <AppText>{t('settings.data.resetConsequence')}</AppText>
      {stake && <StakeText>{describeStake(t, stake)}</StakeText>}
      {resetting.isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      {isPending ? (
        <AppText role="status" color="softText">
          {t('account.lastSync')}
        </AppText>
      ) : (
        <RaisedButton
          kind="danger"
          label={t('settings.data.resetConfirm')}
          busy={resetting.isPending}
          onPress={() => resetting.mutate()}
        />
      )}
      <RaisedButton kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
