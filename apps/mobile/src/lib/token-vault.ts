import { heldTokensSchema, type HeldTokens, type Kept } from '@mandarin/study/sync';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'tokens';
// A backup must not carry the session to a second phone, where the two would void each other's refresh tokens.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The account's tokens, in the Keychain or under a key in Android's Keystore. No other module touches either. */
export const tokenVault: Kept<HeldTokens> = {
  async read() {
    try {
      const text = await getItemAsync(KEY, OPTIONS);
      return text === null ? null : heldTokensSchema.parse(JSON.parse(text));
    } catch {
      // Android can lose the key that it encrypted with. Signing in again mends that.
      return null;
    }
  },
  write: (tokens) => (tokens ? setItemAsync(KEY, JSON.stringify(tokens), OPTIONS) : deleteItemAsync(KEY, OPTIONS)),
};
