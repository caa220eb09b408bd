import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // A browser on a busy machine can stall; the report names any test that was retried.
    retry: process.env.CI ? 1 : 0,
    // Each worker drives a browser and a server.
    maxWorkers: '50%',
  },
});
