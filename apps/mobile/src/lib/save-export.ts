import { dayOf } from '@mandarin/study/days';
import { deviceZone } from './device-zone';
import { saveTextFile } from './user-files';

/** Saves an export under `name` and today's date. */
export const saveExport = (name: string, text: string): Promise<void> =>
  saveTextFile(`${name}-${dayOf(Date.now(), deviceZone())}.json`, text, 'application/json');
