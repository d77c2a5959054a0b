/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import withSecureStore from 'expo-secure-store/app.plugin';
import { afterPrebuild, folderOf } from '@/test-support/native-project';
import { expo } from '../app.json';
import withRecordsBackup from './records-backup';

const [, secureStoreOptions] = expo.plugins.find((plugin) => plugin[0] === 'expo-secure-store');
const withPlugins = (config) => withRecordsBackup(withSecureStore(config, secureStoreOptions));

test('Android backs up and transfers the records’ database, and nothing else', async () => {
  expect(expo.plugins).toContain('./plugins/records-backup.js');
  const paths = ['AndroidManifest.xml', 'res/xml/records_backup.xml', 'res/xml/records_extraction.xml'];
  const [manifest, ...rules] = await afterPrebuild(
    withPlugins,
    'android',
    paths.map((path) => `app/src/main/${path}`),
  );
  expect(manifest).toContain('android:fullBackupContent="@xml/records_backup"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/records_extraction"');

  const supplier = 'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java';
  const source = readFileSync(join(folderOf('@react-native-async-storage/async-storage'), supplier), 'utf8');
  const [, database] = /DATABASE_NAME = "(\w+)"/.exec(source);
  expect(rules.join().match(/<include[^>]*>/g)).toEqual(
    Array(3).fill(`<include domain="database" path="${database}"/>`),
  );
});

test('iOS is not told that the app uses Face ID', async () => {
  const [properties] = await afterPrebuild(withPlugins, 'ios', ['HelloWorld/Info.plist']);
  expect(properties).toContain('CFBundleName');
  expect(properties).not.toContain('NSFaceIDUsageDescription');
});
