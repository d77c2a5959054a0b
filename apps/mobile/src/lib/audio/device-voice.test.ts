import { getAvailableVoicesAsync } from 'expo-speech';
import { AppState, Platform } from 'react-native';
import { findDeviceVoice, speakText } from './device-voice';

/** What the engine has yet to finish. As on phones, it queues, refuses a long text, and reports a stop afterwards. */
const mockQueue = [];
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak(text, options) {
    if (text.length > 4000) throw new Error('Speech input text is too long!');
    mockQueue.push({ text, ...options });
  },
  async stop() {
    for (const { onStopped } of mockQueue.splice(0)) setTimeout(onStopped);
  },
}));

const VOICE = { identifier: 'voice', language: 'zh-CN' };
const finishUtterance = () => mockQueue.shift().onDone();

function say(text, from = 0) {
  const [onReach, onEnd] = [jest.fn(), jest.fn()];
  return { playback: speakText(text, VOICE, { from, onReach, onEnd }), onReach, onEnd };
}

async function found(...voices) {
  jest
    .mocked(getAvailableVoicesAsync)
    .mockResolvedValue(voices.map(([identifier, language]) => ({ identifier, language })));
  return (await findDeviceVoice())?.identifier ?? null;
}

beforeAll(() => jest.useFakeTimers());

test('takes a Mandarin voice, the mainland’s first, and never a Cantonese one', async () => {
  const others = [
    ['yue-hk-local', 'zh-HK'],
    ['yue-local', 'yue-HK'],
    ['zu-local', 'zha'],
    ['en-local', 'en-US'],
  ];
  expect(await found(...others)).toBeNull();
  expect(await found(...others, ['tw-local', 'zh-TW'])).toBe('tw-local');
  expect(await found(['tw-local', 'zh-TW'], ['eloquence-local', 'zh-CN'], ['cn-local', 'zh-CN'])).toBe('cn-local');
});

test('with Taiwan usage, takes a voice from Taiwan first', async () => {
  await found(['cn-local', 'zh-CN'], ['tw-local', 'zh-TW']);
  expect((await findDeviceVoice('taiwan')).identifier).toBe('tw-local');
});

test('on Android, takes no voice that may send its text to a server', async () => {
  const voices = [
    ['cmn-cn-x-ccc-network', 'zh-CN'],
    ['zh-CN-language', 'zh-CN'],
  ];
  expect((await found(...voices)) === null).toBe(Platform.OS === 'android');
});

test('an engine that fails or never answers has no voice', async () => {
  jest
    .mocked(getAvailableVoicesAsync)
    .mockRejectedValueOnce(new Error())
    .mockReturnValueOnce(new Promise(() => {}));
  const finding = Promise.all([findDeviceVoice(), findDeviceVoice()]);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await finding).toEqual([null, null]);
});

test('says a sentence at a time from the given place, and reports each word’s place in the whole text', () => {
  const { onReach, onEnd } = say('他说：“你好。”我们走吧！', 3);
  expect(mockQueue).toMatchObject([{ text: '“你好。”', voice: 'voice' }]);
  finishUtterance();
  mockQueue[0].onStart();
  mockQueue[0].onBoundary({ charIndex: 2 });
  finishUtterance();
  expect([onReach.mock.calls.flat(), onEnd.mock.calls]).toEqual([[8, 10], [['finished']]]);
});

test('a text without a full stop is still said whole', () => {
  const text = '好𠮷'.repeat(3000);
  say(text);
  let heard = '';
  for (; mockQueue.length > 0; finishUtterance()) heard += mockQueue[0].text;
  expect(heard).toBe(text);
});

test('a new speed goes on from the word that was reached', async () => {
  const { playback, onEnd } = say('我们走吧。');
  mockQueue[0].onBoundary({ charIndex: 2 });
  playback.setRate(0.75);
  await jest.runAllTimersAsync();
  expect(mockQueue).toMatchObject([{ text: '走吧。', rate: 0.75 }]);
  expect(onEnd).not.toHaveBeenCalled();
});

test('ends once as stopped for another sound, and for the background', async () => {
  const [[, changeState]] = jest.mocked(AppState.addEventListener).mock.calls;
  const [first, second] = [say('一。'), say('二。')];
  changeState('background');
  await jest.runAllTimersAsync();
  expect([first.onEnd.mock.calls, second.onEnd.mock.calls, mockQueue]).toEqual([[['stopped']], [['stopped']], []]);
});

test.each([
  ['onStopped', 'stopped'],
  ['onError', 'failed'],
])('the engine’s own %s ends it as %s, with the rest unsaid', (event, ending) => {
  const { onEnd } = say('一。二。');
  mockQueue.shift()[event]();
  expect([onEnd.mock.calls, mockQueue]).toEqual([[[ending]], []]);
});
