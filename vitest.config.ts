import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/api,scripts}/**/*.test.ts'],
    maxWorkers: '100%',
    // A worker's files share their modules, so a test must put back whatever it replaces.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    // Some tests walk the whole content pack or start PostgreSQL.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
