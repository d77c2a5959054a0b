import { newProfile } from '@mandarin/study/profile';
import { openStudyStore } from '@mandarin/study/store';
import { renderRouter, screen } from 'expo-router/testing-library';
import { keyValue } from '@/lib/storage/key-value';
import { SCREENS } from '../../../e2e/support/screens';

// expo-sqlite needs its native module, so the real content pack is read with the builder's SQLite.
jest.mock('@/lib/content/pack-files', () => {
  const { readFileSync } = require('node:fs');
  const { readDatabase } = require('@mandarin/content-builder/sqlite');
  const read = (path) => readFileSync(`${process.cwd()}/../../build/content/${path}`);
  const opened = new Map();
  return {
    loadManifest: async () => JSON.parse(read('manifest.json')),
    partLoader(manifest) {
      const readBytes = async (_name, part) => new Uint8Array(read(`${manifest.hash}/${part.file}`));
      async function openDatabase(name, part) {
        if (!opened.has(name)) opened.set(name, readDatabase(await readBytes(name, part)));
        return opened.get(name);
      }
      return { readBytes, openDatabase };
    },
  };
});
jest.mock('@/lib/content/part-shelf', () => ({
  partShelf: { holds: async () => false, partialSize: async () => 0, removeAllBut: async () => undefined },
}));
jest.mock('@/lib/api-address', () => ({ API_ADDRESS: 'http://127.0.0.1:9' }));
jest.mock('expo/fetch', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// expo-router's test library puts in Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

beforeAll(async () => {
  const store = await openStudyStore(keyValue);
  await store.importRecords([newProfile({ script: 'simplified', startLevel: 1, dailyGoal: 20, timezone: 'UTC' }, 0)]);
});

test.each(SCREENS)('$route renders', async ({ at, shows }) => {
  renderRouter('./app', { initialUrl: at });
  expect(await screen.findAllByText(shows, {}, { timeout: 20_000 })).not.toHaveLength(0);
});
