import { defineConfig } from 'vitest/config';

// The contract, the server and their fault tests. Jest runs the phone's tests: see dev/jest.config.js.
export default defineConfig({
  test: {
    include: ['{contract,server}/src/**/*.test.ts', 'dev/{faults,server}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
