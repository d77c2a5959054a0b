require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
// Importing expo-av needs its native module. The player's own test gives it a fuller stand-in.
jest.mock('expo-av/build/Audio', () => ({}));
// It takes Node's Buffer as a sign of Node's TextDecoder, but here that is Expo's, which lacks UTF-16. A phone has no Buffer.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
