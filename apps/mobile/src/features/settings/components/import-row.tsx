import { BACKUP_MAX_MB, BackupError } from '@mandarin/study/backup';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showNotice } from '@/lib/notices';
import { importRecords } from '../actions';
import { TaskRow } from './task-row';

export function ImportRow(words: { title: string; detail: string }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: importRecords,
    onSuccess(count) {
      if (count !== null) showNotice({ text: t('settings.data.imported', { count }) });
    },
  });
  const message =
    error instanceof BackupError
      ? t(`settings.data.refused.${error.fault}`, { max: BACKUP_MAX_MB, record: error.recordNumber })
      : error && t('settings.data.importFailed');
  return <TaskRow {...words} icon="tray-arrow-down" busy={isPending} error={message} onPress={() => mutate()} />;
}
