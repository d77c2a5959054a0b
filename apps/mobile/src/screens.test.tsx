import { newProfile } from '@mandarin/study/profile';
import { openStudyStore } from '@mandarin/study/store';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, ScrollView, View } from 'react-native';
import { keyValue } from '@/lib/storage/key-value';
import { SCREENS } from '../../../e2e/support/screens';

// expo-sqlite needs its native module, so the real content pack is read with the builder's SQLite.
jest.mock('@/lib/content/pack-files', () => {
  const { readFileSync } = jest.requireActual('node:fs');
  const { readDatabase } = jest.requireActual('@mandarin/content-builder/sqlite');
  const read = (path) => readFileSync(`${process.cwd()}/../../build/content/${path}`);
  const opened = new Map();
  return {
    loadManifest: async () => JSON.parse(read('manifest.json')),
    partLoader() {
      const readBytes = async (_name, part) => new Uint8Array(read(`${part.sha256}/${part.file}`));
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
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// expo-router's test library puts in Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

const PATIENTLY = { timeout: 20_000 };

beforeAll(async () => {
  const store = await openStudyStore(keyValue);
  await store.importRecords(newProfile({ script: 'simplified', startLevel: 1, dailyGoal: 20, timezone: 'UTC' }, 0));
});

test.each(SCREENS)('$route renders', async ({ at, shows }) => {
  renderRouter('./app', { initialUrl: at });
  expect(await screen.findAllByText(shows, {}, PATIENTLY)).not.toHaveLength(0);
});

async function press(text: string | RegExp) {
  const [target] = await screen.findAllByText(text, {}, PATIENTLY);
  await act(async () => fireEvent.press(target));
}

async function openPopover() {
  jest.mocked(View.prototype.measureInWindow).mockImplementation((measured) => measured(0, 0, 320, 640));
  renderRouter('./app', { initialUrl: '/read' });
  fireEvent.changeText(await screen.findByLabelText('Search tier 1 titles', {}, PATIENTLY), 'cats');
  await press('Cats');
  await screen.findByText(/Model-written/, {}, PATIENTLY);
  await press('睡');
}

test('with the keyboard open, no scroll view around a sheet takes the tap on its button', async () => {
  await openPopover();
  await press('Add to pack');
  await press('New pack');
  const around = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((view) => view.findAllByProps({ children: 'Create and add' }).length > 0);
  expect(around.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual(['handled', 'handled']);
});

test('a screen deep in the stack is unmounted, and comes back with its choice and its place', async () => {
  const byStrokes = { name: 'By strokes', includeHiddenElements: true };
  const list = () => screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.onContentSizeChange)!;
  const sizes = { contentSize: { width: 320, height: 5000 }, layoutMeasurement: { width: 320, height: 640 } };
  renderRouter('./app', { initialUrl: encodeURI('/radical/水') });
  await press('By strokes');
  fireEvent.scroll(list(), { nativeEvent: { contentOffset: { x: 0, y: 700 }, ...sizes } });

  const hops = [...'请清情晴青精'];
  for (const glyph of hops) await act(async () => router.push({ pathname: '/map/[glyph]', params: { glyph } }));
  expect(screen.queryByText(byStrokes.name, byStrokes)).toBeNull();

  for (let left = hops.length; left > 0; left--) await act(async () => router.back());
  expect(await screen.findByRole('radio', byStrokes, PATIENTLY)).toBeChecked();
  fireEvent(list(), 'contentSizeChange', 320, 5000);
  expect(list().instance.scrollTo).toHaveBeenLastCalledWith({ y: 700, animated: false });
});

if (Platform.OS === 'android') {
  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the back button leaves a detail, then closes the popover, and only then leaves the passage', async () => {
    await openPopover();
    await press('Open detail');
    await pressBack();
    expect(screen.getByText('Open detail')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Open detail')).toBeNull();
    expect(screen.getByText('Finish')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Finish')).toBeNull();
  });

  test('the back button leaves a review for Home, and keeps the answers given', async () => {
    renderRouter('./app', { initialUrl: '/' });
    await press('Review');
    for (const label of ['Show answer', 'Good']) {
      await screen.findByText(label, {}, PATIENTLY);
      // Buttons that have just appeared ignore a double tap.
      await act(async () => jest.advanceTimersByTime(300));
      await press(label);
    }
    await screen.findByText('2 / 20', {}, PATIENTLY);
    await pressBack();
    expect(await screen.findByText('19 new cards for today', {}, PATIENTLY)).toBeOnTheScreen();
  });
}
