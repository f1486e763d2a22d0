import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,gateway,dev,test,scripts}/**/*.test.ts'],
    // Each test has its own server and mocks no module, so files can share one import of the code.
    isolate: false,
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
