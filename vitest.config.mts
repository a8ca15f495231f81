import { defineConfig } from 'vitest/config';

// The contract, the server and their fault tests. Jest runs the phone's tests: see jest.config.mjs.
export default defineConfig({
  test: {
    include: [
      '{contract,server}/src/**/*.test.ts',
      'dev/{checks,faults,released,server}/**/*.test.ts',
    ],
    // Each file starts its own server on its own database, so only the loaded modules are shared.
    isolate: false,
    // A file with two server processes holds about 35 of PostgreSQL's usual 100 connections.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
