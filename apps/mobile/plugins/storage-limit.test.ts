/** @jest-environment node */
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { compileModsAsync } from 'expo/config-plugins';
import { expo } from '../app.json';
import withStorageLimit from './storage-limit';

async function gradlePropertiesAfterPrebuild(before: string): Promise<string[]> {
  const projectRoot = mkdtempSync(join(tmpdir(), 'storage-limit-'));
  const file = join(projectRoot, 'android/gradle.properties');
  try {
    mkdirSync(dirname(file));
    writeFileSync(file, before);
    await compileModsAsync(withStorageLimit({ name: 'app', slug: 'app' }), { projectRoot, platforms: ['android'] });
    return readFileSync(file, 'utf8').split('\n').filter(Boolean);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

test.each([
  ['adds the limit', 'hermesEnabled=true\n'],
  ['replaces an earlier limit', 'hermesEnabled=true\nAsyncStorage_db_size_in_MB=6\n'],
])('%s in gradle.properties', async (_name, before) => {
  expect(await gradlePropertiesAfterPrebuild(before)).toEqual(['hermesEnabled=true', 'AsyncStorage_db_size_in_MB=512']);
});

test('the app uses the plugin, and AsyncStorage reads the property', () => {
  expect(expo.plugins).toContain('./plugins/storage-limit.js');
  const library = dirname(require.resolve('@react-native-async-storage/async-storage/package.json'));
  expect(readFileSync(join(library, 'android/config.gradle'), 'utf8')).toContain("'AsyncStorage_db_size_in_MB'");
});
