import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { tokenVault } from './token-vault';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh', accountId: 'mei', receivedAt: 1 };

it('keeps both tokens as one value that stays on this device', async () => {
  await tokenVault.write(TOKENS);
  const [[key, text, options]] = jest.mocked(setItemAsync).mock.calls;
  expect(options).toEqual({ keychainAccessible: 'this device only' });

  jest.mocked(getItemAsync).mockResolvedValueOnce(text);
  expect(await tokenVault.read()).toEqual(TOKENS);
  await tokenVault.write(null);
  expect(deleteItemAsync).toHaveBeenCalledWith(key, options);
});

it('has no tokens when there are none, or they are unreadable', async () => {
  jest
    .mocked(getItemAsync)
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce('{"accessToken":')
    .mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await Promise.all([1, 2, 3].map(tokenVault.read))).toEqual([null, null, null]);
});
