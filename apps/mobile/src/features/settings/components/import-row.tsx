import { BACKUP_MAX_MB, BackupError } from '@mandarin/study/backup';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showNotice } from '@/common/notices';
import { importRecords } from '../actions';
import { BringBackSheet, skippedKinds } from './bring-back-sheet';
import { TaskRow } from '@/components/task-row';

export function ImportRow(words: { title: string; detail: string }) {
  const { t } = useTranslation();
  const { mutate, reset, data, isPending, error } = useMutation({
    mutationFn: importRecords,
    // The result holds the whole file.
    gcTime: 0,
    onSuccess(result) {
      if (!result || skippedKinds(result.skipped).length > 0) return;
      showNotice({ text: t('settings.data.imported', { count: result.newCount }) });
    },
  });
  const message =
    error instanceof BackupError
      ? t(`settings.data.refused.${error.fault}`, { max: BACKUP_MAX_MB, record: error.recordNumber })
      : error && t('settings.data.importFailed');
  return (
    <>
      <TaskRow {...words} icon="tray-arrow-down" busy={isPending} error={message} onPress={() => mutate()} />
      {data && skippedKinds(data.skipped).length > 0 && (
        <BringBackSheet records={data.records} skipped={data.skipped} onClose={reset} />
      )}
    </>
  );
}
