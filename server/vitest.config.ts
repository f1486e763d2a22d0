import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,gateway,dev,test,scripts}/**/*.test.ts'],
    // Each test has its own server and mocks no module, so files can share one import of the code.
    isolate: false,
    restoreMocks: true,
    // Generous, because a passing test never waits for them and a loaded machine stalls for seconds.
    expect: { poll: { timeout: 90_000 } },
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
});
