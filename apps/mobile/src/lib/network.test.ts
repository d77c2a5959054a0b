import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { isOnline, onReconnect } from './network';

const stateOf = (isConnected: boolean | null) => ({ isConnected }) as NetInfoState;

test('NetInfo is told to probe no host', () => {
  const [[settings]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(settings.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('a connection of %s counts as online: %s', async (isConnected, online) => {
  jest.mocked(NetInfo.refresh).mockResolvedValueOnce(stateOf(isConnected));
  expect(await isOnline()).toBe(online);
});

test('a reconnection is told once, and only after the network was lost', () => {
  const listener = jest.fn();
  onReconnect(listener);
  const [[report]] = jest.mocked(NetInfo.addEventListener).mock.calls;
  [true, null, true, false, null, true, true].forEach((isConnected) => report(stateOf(isConnected)));
  expect(listener).toHaveBeenCalledTimes(1);
});
