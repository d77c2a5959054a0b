import { newProfile } from '@mandarin/study/profile';
import { openStudyStore } from '@mandarin/study/store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { deviceValue } from './device-value';
import { keyValue } from './key-value';

beforeEach(() => AsyncStorage.clear());

test('the records outlive the app in AsyncStorage', async () => {
  const profile = { script: 'traditional', startLevel: 2, dailyGoal: 30, timezone: 'Asia/Taipei' } as const;
  await (await openStudyStore(keyValue)).update(() => newProfile(profile, 5));
  expect((await openStudyStore(keyValue)).snapshot().profile).toMatchObject(profile);
});

test('a key that the native side leaves out reads as null', async () => {
  jest.mocked(AsyncStorage.multiGet).mockResolvedValueOnce([['gone', undefined as never]]);
  expect(await keyValue.getMany(['gone'])).toEqual([null]);
});

test('a device value falls back when it is missing or damaged, and a reset removes it', async () => {
  const recent = deviceValue('recent', z.array(z.string()), []);
  expect(await recent.read()).toEqual([]);
  await recent.write(['好']);
  expect(await recent.read()).toEqual(['好']);
  await (await openStudyStore(keyValue)).reset();
  expect(await recent.read()).toEqual([]);
  await keyValue.setMany([['device/recent', '["cut']]);
  expect(await recent.read()).toEqual([]);
});
