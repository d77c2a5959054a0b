import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '@/study/actions';
import { showNotice } from '@/common/notices';

/** Saves a change to the profile at once, and offers a retry if that fails. */
export function useProfileEdit() {
  const { t } = useTranslation();
  const { mutate } = useMutation({
    mutationFn: updateProfile,
    onError: (_error, edit): void =>
      showNotice({ text: t('common.saveFailed'), action: { label: t('common.retry'), onPress: () => mutate(edit) } }),
  });
  return mutate;
}
