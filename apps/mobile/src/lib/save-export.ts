import { BACKUP_MAX_MB, isTooLargeToImport } from '@mandarin/study/backup';
import { dayOf } from '@mandarin/study/days';
import { deviceZone } from './device-zone';
import { i18n } from './i18n';
import { dismissNotice, showNotice } from './notices';
import { saveJsonFile } from './user-files';

/** Saves an export under `name` and today's date. The learner is told if it could not be imported again. */
export async function saveExport(name: string, text: string): Promise<void> {
  await saveJsonFile(`${name}-${dayOf(Date.now(), deviceZone())}.json`, text);
  if (!isTooLargeToImport(text)) return;
  showNotice({
    text: i18n.t('settings.data.exportTooLarge', { max: BACKUP_MAX_MB }),
    action: { label: i18n.t('settings.data.understood'), onPress: dismissNotice },
  });
}
