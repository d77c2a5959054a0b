/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterPrebuild, folderOf } from '@/test-support/native-project';
import { expo } from '../app.json';
import withDownloadsBackup from './downloads-backup';

test('marks the downloads folder at launch in Expo’s own template, once however often it is applied', async () => {
  const [delegate] = await afterPrebuild(withDownloadsBackup, 'ios', ['HelloWorld/AppDelegate.swift']);
  expect(delegate.match(/isExcludedFromBackup/g)).toHaveLength(1);
  expect(delegate).toMatch(/setResourceValues\(values\)\s+}\s+return super.application\(application, didFinish/);
});

test('the app uses the plugin, and lets iOS back up the learner’s records', () => {
  expect(expo.plugins).toContain('./plugins/downloads-backup.js');
  expect(expo.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  const storage = join(folderOf('@react-native-async-storage/async-storage'), 'ios/RNCAsyncStorage.mm');
  expect(readFileSync(storage, 'utf8')).toContain('@"RCTAsyncStorageExcludeFromBackup"');
});
