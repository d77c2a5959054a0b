const forPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,plugins}/**/*.test.{ts,tsx}'],
  setupFiles: ['./jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|jose|@noble|@exodus|subsrt-ts))',
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

// The first render of a cold run takes about ten seconds.
module.exports = { testTimeout: 120_000, maxWorkers: '100%', projects: ['ios', 'android'].map(forPlatform) };
