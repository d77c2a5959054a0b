/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { compileModsAsync } from 'expo/config-plugins';
import { expo } from '../app.json';
import withDownloadsBackup from './downloads-backup';

const folderOf = (library: string) => dirname(require.resolve(`${library}/package.json`));

test('marks the downloads folder at launch in Expo’s own template, once however often it is applied', async () => {
  const projectRoot = mkdtempSync(join(tmpdir(), 'downloads-backup-'));
  try {
    execFileSync('tar', ['xzf', join(folderOf('expo'), 'template.tgz'), '--strip-components=1', '-C', projectRoot]);
    for (let run = 0; run < 2; run++) {
      await compileModsAsync(withDownloadsBackup({ name: 'app', slug: 'app' }), { projectRoot, platforms: ['ios'] });
    }
    const delegate = readFileSync(join(projectRoot, 'ios/HelloWorld/AppDelegate.swift'), 'utf8');
    expect(delegate.match(/isExcludedFromBackup/g)).toHaveLength(1);
    expect(delegate).toMatch(/setResourceValues\(values\)\s+}\s+return super.application\(application, didFinish/);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
});

test('the app uses the plugin, and lets iOS back up the learner’s records', () => {
  expect(expo.plugins).toContain('./plugins/downloads-backup.js');
  expect(expo.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  const storage = join(folderOf('@react-native-async-storage/async-storage'), 'ios/RNCAsyncStorage.mm');
  expect(readFileSync(storage, 'utf8')).toContain('@"RCTAsyncStorageExcludeFromBackup"');
});
