import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps}/*/src/**/*.test.ts', '{dev,bench,test}/**/*.test.ts'],
    exclude: ['test/cluster/**', '**/node_modules/**'],
    setupFiles: ['test/support/vitest-setup.ts'],
    // Nothing is mocked, so a worker's files can share modules. Importing the server takes seconds.
    isolate: false,
    // Also on two cores, since workers wait on I/O. More would exceed PostgreSQL's 100 connections.
    maxWorkers: 3,
    // These only end a hung test. No test depends on how long something takes.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
  },
});
