import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.js',
    setupFiles: 'test/support/setupTestFile.js',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
  },
});
