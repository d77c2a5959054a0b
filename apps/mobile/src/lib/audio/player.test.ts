import * as Audio from 'expo-av/build/Audio';
import { AppState, Platform } from 'react-native';
import { playMp3 } from './player';

const mockFiles = new Set<string>();
const mockSounds: FakeSound[] = [];

class FakeSound {
  status: object = { isLoaded: true, isPlaying: true, isBuffering: false, positionMillis: 0 };
  report: (status: object) => void = () => undefined;
  loadAsync = jest.fn(async () => undefined);
  setPositionAsync = jest.fn(async () => undefined);
  playAsync = jest.fn(async () => undefined);
  unloadAsync = jest.fn(async () => undefined);
  setStatusAsync = jest.fn(async () => undefined);
  getStatusAsync = async () => this.status;
  setOnPlaybackStatusUpdate = (report: FakeSound['report']) => (this.report = report);
}
const mockNewSound = () => mockSounds[mockSounds.push(new FakeSound()) - 1];

jest.mock('expo-av/build/Audio', () => ({
  Sound: jest.fn(() => mockNewSound()),
  setAudioModeAsync: jest.fn(async () => undefined),
  PitchCorrectionQuality: { Medium: 'medium' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent: string, name: string) => ({
    uri: `${parent}/${name}`,
    exists: true,
    create: () => undefined,
    delete: () => mockFiles.clear(),
  })),
  File: jest.fn((folder: { uri: string }, name: string) => {
    const uri = `${folder.uri}/${name}`;
    return { uri, exists: true, write: () => mockFiles.add(uri), delete: () => mockFiles.delete(uri) };
  }),
}));

const MP3 = new Uint8Array(96);
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function play(options = {}) {
  const [onPosition, onEnd] = [jest.fn(), jest.fn()];
  const playback = playMp3(MP3, { onPosition, onEnd, ...options });
  await pass();
  return { playback, onPosition, onEnd, sound: mockSounds.at(-1)! };
}

beforeAll(() => jest.useFakeTimers());

test('plays a file from an exact place with the pitch kept, and leaves no file behind', async () => {
  mockFiles.add('file:///cache/speech/left-by-a-killed-run.mp3');
  const { playback, sound, onEnd } = await play({ rate: 0.75, fromMs: 500 });
  const pitch = { shouldCorrectPitch: true, pitchCorrectionQuality: 'medium' };
  expect(mockFiles.size).toBe(1);
  expect(sound.loadAsync).toHaveBeenCalledWith({ uri: [...mockFiles][0] }, { rate: 0.75, ...pitch });
  // iOS heeds tolerances only once the sound has loaded.
  expect(sound.setPositionAsync).toHaveBeenCalledWith(500, { toleranceMillisBefore: 0, toleranceMillisAfter: 0 });

  playback.setRate(1.25);
  await pass();
  expect(sound.setStatusAsync).toHaveBeenCalledWith({ rate: 1.25, ...pitch });

  sound.report({ isLoaded: true, didJustFinish: true });
  playback.stop();
  await pass();
  expect(onEnd.mock.calls).toEqual([['finished']]);
  expect(sound.unloadAsync).toHaveBeenCalledTimes(1);
  expect(mockFiles.size).toBe(0);
});

test('polls the position until another sound takes its place', async () => {
  const first = await play();
  first.sound.status = { ...first.sound.status, positionMillis: 40 };
  await pass(100);
  const second = await play();
  await pass(100);
  expect(first.onPosition.mock.calls).toEqual([[40], [40], [40]]);
  expect(first.onEnd).toHaveBeenCalledWith('stopped');
  expect(second.onEnd).not.toHaveBeenCalled();
  expect(mockFiles.size).toBe(1);
});

test('a sound that is stopped while it loads is never heard', async () => {
  const playback = playMp3(MP3, {});
  const sound = mockSounds.at(-1)!;
  sound.loadAsync.mockImplementation(async () => void playback.stop());
  await pass();
  expect(sound.playAsync).not.toHaveBeenCalled();
  expect(sound.unloadAsync).toHaveBeenCalled();
  expect(mockFiles.size).toBe(0);
});

test('a sound that is slow to begin is waited for', async () => {
  const { sound, onEnd } = await play();
  sound.status = { ...sound.status, isPlaying: false };
  await pass(5000);
  expect(onEnd).not.toHaveBeenCalled();
});

test('a sound that the system pauses ends as stopped', async () => {
  const { sound, onEnd } = await play();
  await pass(100);
  sound.status = { ...sound.status, isPlaying: false };
  await pass(2000);
  expect(onEnd.mock.calls).toEqual([['stopped']]);
});

test('a sound ends as stopped when the app goes to the background, and stays silent on its return', async () => {
  const [[, changeState]] = jest.mocked(AppState.addEventListener).mock.calls;
  const { sound, onEnd } = await play();
  changeState('inactive');
  expect(onEnd).not.toHaveBeenCalled();
  changeState('background');
  changeState('active');
  await pass(100);
  expect([onEnd.mock.calls, sound.unloadAsync.mock.calls.length, mockFiles.size]).toEqual([[['stopped']], 1, 0]);
});

test('iOS is asked once to sound with the silent switch on, and Android’s audio mode is left alone', async () => {
  await play();
  await play();
  expect(jest.mocked(Audio.setAudioModeAsync).mock.calls).toEqual(
    Platform.OS === 'ios' ? [[expect.objectContaining({ playsInSilentModeIOS: true })]] : [],
  );
});

test('a file that won’t load, or that fails later, ends as failed', async () => {
  const onEnd = jest.fn();
  playMp3(MP3, { onEnd });
  mockSounds.at(-1)!.loadAsync.mockRejectedValue(new Error('Unsupported'));
  const late = await pass().then(() => play());
  late.sound.report({ isLoaded: false, error: 'Decoding failed' });
  await pass();
  expect([onEnd.mock.calls, late.onEnd.mock.calls]).toEqual([[['failed']], [['failed']]]);
  expect(mockFiles.size).toBe(0);
});
